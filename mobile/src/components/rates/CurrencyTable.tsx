import { CURRENCY_CODES, type CurrencyCode } from '@rates/contract';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../i18n';
import {
  FEATURED_CURRENCIES,
  selectListHeading,
} from '../../rates/currencyList';
import { useAppSelector } from '../../store/hooks';
import { palette, space } from '../../theme';
import { searchCurrencies } from '../../utils/search';
import { usePainted } from '../../utils/usePainted';
import AppText from '../common/AppText';
import Card from '../common/Card';
import { ROW_MIN_HEIGHT } from '../common/ListRow';
import SearchField from '../common/SearchField';
import QuoteHeading from '../prices/QuoteHeading';
import { useQuoteLayout } from '../prices/useQuoteLayout';
import BestBuyCard from './BestBuyCard';
import CurrencyRow from './CurrencyRow';
import NothingFound from './NothingFound';

interface Props {
  onOpen(currency: CurrencyCode): void;
}

// The least that the header, search, cards and tab bar take.
const HEIGHT_BESIDE_ROWS = 320;

/** The search field, the best-price cards, and a row for each currency. */
export default function CurrencyTable({ onOpen }: Props) {
  const heading = useAppSelector(selectListHeading);
  const layout = useQuoteLayout();
  const [query, setQuery] = useState('');
  const found = searchCurrencies(query);
  // Rows below the screen's edge wait for the second frame.
  const room = useWindowDimensions().height - HEIGHT_BESIDE_ROWS;
  const drawn = usePainted()
    ? CURRENCY_CODES
    : CURRENCY_CODES.slice(0, Math.max(1, Math.ceil(room / ROW_MIN_HEIGHT)));

  return (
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
            <BestBuyCard key={currency} currency={currency} onOpen={onOpen} />
          ))}
        </View>
      </View>
      <Card style={[styles.rows, found.length === 0 && styles.hidden]}>
        <QuoteHeading title={heading} layout={layout} />
        {drawn.map(currency => (
          // Hiding a row is quicker to undo than removing it.
          <View
            key={currency}
            style={found.includes(currency) ? styles.row : styles.hidden}
          >
            <CurrencyRow currency={currency} layout={layout} onOpen={onOpen} />
          </View>
        ))}
      </Card>
      {found.length === 0 && (
        <NothingFound
          title={t('rates.noCurrencyFound')}
          onClear={() => setQuery('')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  rows: { paddingVertical: 0 },
  row: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
  hidden: { display: 'none' },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
