import { bankOf, type BankId, type CurrencyCode } from '@rates/contract';
import { shallowEqual } from 'react-redux';
import QuoteRow from '../../components/prices/QuoteRow';
import type { QuoteLayout } from '../../components/prices/useQuoteLayout';
import BankLogo from '../../components/rates/BankLogo';
import { selectBankRow } from '../../rates/bankList';
import { useAppSelector } from '../../store/hooks';

interface Props {
  bankId: BankId;
  currency: CurrencyCode;
  layout: QuoteLayout;
}

/** The price that the chart leads up to. */
export default function BankPrice({ bankId, currency, layout }: Props) {
  const row = useAppSelector(
    state => selectBankRow(state, bankId, currency),
    shallowEqual,
  );
  return (
    <QuoteRow
      subject={`${bankId} ${currency}`}
      badge={<BankLogo bankId={bankId} />}
      title={bankOf(bankId).nameAr}
      subtitle={row?.note}
      quote={row ?? undefined}
      stale={row?.stale}
      showMove
      layout={layout}
    />
  );
}
