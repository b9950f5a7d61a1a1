import type { CurrencyCode } from '@rates/contract';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import ScreenFrame from '../../components/common/ScreenFrame';
import SearchField from '../../components/common/SearchField';
import LastUpdated from '../../components/prices/LastUpdated';
import NoPrices from '../../components/prices/NoPrices';
import PullToRefresh from '../../components/prices/PullToRefresh';
import QuoteHeading from '../../components/prices/QuoteHeading';
import { useQuoteLayout } from '../../components/prices/useQuoteLayout';
import BestBuyCard from '../../components/rates/BestBuyCard';
import CurrencyRow from '../../components/rates/CurrencyRow';
import NothingFound from '../../components/rates/NothingFound';
import { t } from '../../i18n';
import {
  FEATURED_CURRENCIES,
  selectListHeading,
} from '../../rates/currencyList';
import { useAppSelector } from '../../store/hooks';
import { selectHasBankQuotes } from '../../store/rateSelectors';
import { space } from '../../theme';
import { searchCurrencies } from '../../utils/search';

export default function CurrencyListScreen() {
  const navigation = useNavigation();
  const hasPrices = useAppSelector(selectHasBankQuotes);
  const heading = useAppSelector(selectListHeading);
  const layout = useQuoteLayout();
  const [query, setQuery] = useState('');
  const found = searchCurrencies(query);
  const open = useCallback(
    (currency: CurrencyCode) => navigation.navigate('BankRates', { currency }),
    [navigation],
  );

  return (
    <ScreenFrame
      title={t('rates.title')}
      aside={<LastUpdated />}
      refreshControl={<PullToRefresh />}
    >
      {hasPrices ? (
        <>
          <SearchField
            label={t('rates.searchCurrency')}
            value={query}
            onChangeText={setQuery}
          />
          <View style={[styles.summary, query !== '' && styles.hidden]}>
            <AppText variant="caption" tone="secondary">
              {t('rates.bestBuys')}
            </AppText>
            <View style={styles.cards}>
              {FEATURED_CURRENCIES.map(currency => (
                <BestBuyCard key={currency} currency={currency} onOpen={open} />
              ))}
            </View>
          </View>
          {found.length > 0 ? (
            <Card divided>
              <QuoteHeading title={heading} layout={layout} />
              {found.map(currency => (
                <CurrencyRow
                  key={currency}
                  currency={currency}
                  layout={layout}
                  onOpen={open}
                />
              ))}
            </Card>
          ) : (
            <NothingFound
              title={t('rates.noCurrencyFound')}
              onClear={() => setQuery('')}
            />
          )}
        </>
      ) : (
        <NoPrices />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  hidden: { display: 'none' },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
