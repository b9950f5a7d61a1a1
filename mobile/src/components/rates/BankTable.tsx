import type { BankId, CurrencyCode } from '@rates/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { rates } from '../../i18n/ar/rates';
import { useTextScale } from '../../platform/textScale';
import { amountText, readAmount } from '../../rates/amount';
import { selectWidestText } from '../../rates/bankList';
import { useAppSelector } from '../../store/hooks';
import { GUTTER, LARGE_TEXT, space } from '../../theme';
import { isolateLtr } from '../../utils/bidi';
import Card from '../common/Card';
import Divider from '../common/Divider';
import QuoteHeading from '../prices/QuoteHeading';
import { useQuoteLayout } from '../prices/useQuoteLayout';
import BankFields from './BankFields';
import BankList from './BankList';
import NothingFound from './NothingFound';
import SortTabs from './SortTabs';

interface Props {
  currency: CurrencyCode;
  onOpenChart(bankId: BankId): void;
}

function headingFor(amount: number | null, currency: CurrencyCode): string {
  return amount
    ? t('rates.amount.totals', {
        amount: isolateLtr(`${amountText(amount)} ${currency}`),
      })
    : t('rates.bank');
}

/** One currency's banks, under their search, amount and sort controls. */
export default function BankTable({ currency, onOpenChart }: Props) {
  const [query, setQuery] = useState('');
  const [typedAmount, setTypedAmount] = useState('');
  const reading = readAmount(typedAmount);
  const amount = reading.kind === 'amount' ? reading.thousandths : null;
  const layout = useQuoteLayout(
    useAppSelector(state => selectWidestText(state, currency, amount)),
  );
  // Large text would leave the rows no room under fixed controls.
  const controlsScroll = useTextScale() > LARGE_TEXT;

  const controls = (
    <View style={[styles.controls, controlsScroll && styles.insideCard]}>
      <BankFields
        currency={currency}
        query={query}
        onQueryChange={setQuery}
        typedAmount={typedAmount}
        reading={reading}
        onAmountChange={setTypedAmount}
      />
      <SortTabs />
    </View>
  );
  const heading = (
    <>
      {controlsScroll && controls}
      <QuoteHeading
        title={headingFor(amount, currency)}
        layout={layout}
        sideNames={rates.columns}
      />
      <Divider />
    </>
  );

  return (
    <View style={styles.page}>
      {!controlsScroll && controls}
      <Card style={styles.card}>
        {!controlsScroll && heading}
        <BankList
          currency={currency}
          query={query}
          amount={amount}
          layout={layout}
          header={controlsScroll ? heading : undefined}
          nothingFound={
            <NothingFound
              borderless
              title={t('rates.noBankFound')}
              onClear={() => setQuery('')}
            />
          }
          onOpenChart={onOpenChart}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: GUTTER, paddingBottom: space.xs },
  card: { flex: 1, paddingVertical: 0, overflow: 'hidden' },
  controls: { gap: space.xs, paddingBottom: space.xs },
  insideCard: { paddingTop: space.md },
});
