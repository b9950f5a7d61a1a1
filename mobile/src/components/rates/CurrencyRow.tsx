import { bankOf, currencyOf, type CurrencyCode } from '@rates/contract';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { t } from '../../i18n';
import { selectCurrencyRow } from '../../rates/currencyList';
import { useAppSelector } from '../../store/hooks';
import { dotted, isolateLtr } from '../../utils/bidi';
import QuoteRow from '../prices/QuoteRow';
import type { QuoteLayout } from '../prices/useQuoteLayout';
import Flag from './Flag';

interface Props {
  currency: CurrencyCode;
  layout: QuoteLayout;
  onOpen(currency: CurrencyCode): void;
}

function CurrencyRow({ currency, layout, onOpen }: Props) {
  const { bankId, buy, sell, kind, stale } = useAppSelector(
    state => selectCurrencyRow(state, currency),
    shallowEqual,
  );
  const { nameAr, unit } = currencyOf(currency);
  const bank = bankId && bankOf(bankId);
  const notes = dotted(
    unit === 100 && t('prices.perHundredYen'),
    bank && !bank.isCentral && bank.nameAr,
    kind === 'transfer' && t('prices.transfer'),
    stale && t('prices.stale'),
  );
  return (
    <QuoteRow
      testID={`currency-${currency}`}
      subject={`${bankId} ${currency} ${kind}`}
      badge={<Flag currency={currency} />}
      title={nameAr}
      subtitle={notes ? dotted(isolateLtr(currency), notes) : currency}
      quote={buy && sell && { buy, sell }}
      stale={stale}
      layout={layout}
      onPress={() => onOpen(currency)}
    />
  );
}

export default memo(CurrencyRow);
