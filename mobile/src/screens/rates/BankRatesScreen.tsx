import { currencyOf, type BankId } from '@rates/contract';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/common/Card';
import Divider from '../../components/common/Divider';
import ScreenFrame from '../../components/common/ScreenFrame';
import LastUpdated from '../../components/prices/LastUpdated';
import QuoteHeading from '../../components/prices/QuoteHeading';
import { useQuoteLayout } from '../../components/prices/useQuoteLayout';
import BankFilters from '../../components/rates/BankFilters';
import BankList from '../../components/rates/BankList';
import Flag from '../../components/rates/Flag';
import NothingFound from '../../components/rates/NothingFound';
import { t } from '../../i18n';
import { rates } from '../../i18n/ar/rates';
import type { StackScreenProps } from '../../navigation/screenProps';
import { useTextScale } from '../../platform/textScale';
import { amountText, readAmount } from '../../rates/amount';
import { selectWidestText } from '../../rates/bankList';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sortChosen } from '../../store/uiPrefsSlice';
import { GUTTER, LARGE_TEXT, space } from '../../theme';
import { isolateLtr } from '../../utils/bidi';

export default function BankRatesScreen({
  navigation,
  route,
}: StackScreenProps<'BankRates'>) {
  const { currency } = route.params;

  const dispatch = useAppDispatch();
  const sort = useAppSelector(state => state.uiPrefs);
  const [query, setQuery] = useState('');
  const [typedAmount, setTypedAmount] = useState('');
  const reading = readAmount(typedAmount);
  const amount = reading.kind === 'amount' ? reading.thousandths : null;
  const layout = useQuoteLayout(
    useAppSelector(state => selectWidestText(state, currency, amount)),
  );
  // Large text would leave the rows no room under fixed controls.
  const controlsScroll = useTextScale() > LARGE_TEXT;
  const openChart = useCallback(
    (bankId: BankId) => navigation.navigate('RateChart', { bankId, currency }),
    [currency, navigation],
  );

  const filters = (
    <BankFilters
      currency={currency}
      query={query}
      onQueryChange={setQuery}
      typedAmount={typedAmount}
      reading={reading}
      onAmountChange={setTypedAmount}
      sort={sort}
      onSortChange={order => dispatch(sortChosen(order))}
    />
  );
  const heading = (
    <>
      <QuoteHeading
        title={
          amount
            ? t('rates.amount.totals', {
                amount: isolateLtr(`${amountText(amount)} ${currency}`),
              })
            : t('rates.bank')
        }
        layout={layout}
        sideNames={rates.columns}
      />
      <Divider />
    </>
  );

  return (
    <ScreenFrame
      title={currencyOf(currency).nameAr}
      badge={<Flag currency={currency} />}
      aside={<LastUpdated />}
      scroll={false}
    >
      <View style={styles.page}>
        {!controlsScroll && filters}
        <Card style={styles.card}>
          {!controlsScroll && heading}
          <BankList
            currency={currency}
            query={query}
            amount={amount}
            layout={layout}
            header={
              controlsScroll ? (
                <View style={styles.scrollingControls}>
                  {filters}
                  {heading}
                </View>
              ) : undefined
            }
            nothingFound={
              <NothingFound
                title={t('rates.noBankFound')}
                onClear={() => setQuery('')}
              />
            }
            onOpenChart={openChart}
          />
        </Card>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: GUTTER, paddingBottom: space.sm },
  card: { flex: 1, paddingVertical: 0, overflow: 'hidden' },
  scrollingControls: { paddingTop: space.md },
});
