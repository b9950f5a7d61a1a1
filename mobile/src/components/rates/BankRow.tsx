import {
  bankOf,
  currencyOf,
  type BankId,
  type CurrencyCode,
  type SidePrice,
} from '@rates/contract';
import { memo, useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { rates } from '../../i18n/ar/rates';
import { totalText } from '../../rates/amount';
import { selectBankRow } from '../../rates/bankList';
import { useAppSelector } from '../../store/hooks';
import QuoteRow from '../prices/QuoteRow';
import type { QuoteLayout } from '../prices/useQuoteLayout';
import BankLogo from './BankLogo';

interface Props {
  bankId: BankId;
  currency: CurrencyCode;
  /** The user's amount, in thousandths of the currency. */
  amount: number | null;
  layout: QuoteLayout;
  detailsOpen: boolean;
  onToggleDetails(bankId: BankId): void;
  onOpenChart(bankId: BankId): void;
}

/** Follows its own quote, so that one bank's change draws one row. */
function BankRow({
  bankId,
  currency,
  amount,
  layout,
  detailsOpen,
  onToggleDetails,
  onOpenChart,
}: Props) {
  const row = useAppSelector(
    state => selectBankRow(state, bankId, currency),
    shallowEqual,
  );
  // Kept, so that a new price or amount leaves the name's side alone.
  const badge = useMemo(() => <BankLogo bankId={bankId} />, [bankId]);
  const openChart = useCallback(
    () => onOpenChart(bankId),
    [bankId, onOpenChart],
  );
  const total = (thousandths: number, { price }: SidePrice) =>
    totalText(thousandths, price, currencyOf(currency).unit);

  return (
    <QuoteRow
      testID={`bank-${bankId}`}
      subject={`${bankId} ${currency}`}
      badge={badge}
      title={bankOf(bankId).nameAr}
      layout={layout}
      {...(row && {
        subtitle: row.note,
        quote: row,
        stale: row.stale,
        showMove: true,
        sideNames: rates.columns,
        best: { buy: row.isBestBuy, sell: row.isBestSell },
        totals: amount
          ? { buy: total(amount, row.buy), sell: total(amount, row.sell) }
          : undefined,
        details: { open: detailsOpen, onToggle: () => onToggleDetails(bankId) },
        onPress: openChart,
      })}
    />
  );
}

export default memo(BankRow);
