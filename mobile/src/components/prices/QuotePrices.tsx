import { SIDES, type Side, type SidePrice } from '@rates/contract';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { space } from '../../theme';
import AppText from '../common/AppText';
import ArrowPrice from './ArrowPrice';
import type { QuoteLayout } from './useQuoteLayout';

export interface QuotePricesProps {
  /** Whose prices they are, such as "cib USD". */
  subject: string;
  /** "Not available" when missing. */
  quote?: Record<Side, SidePrice>;
  layout: QuoteLayout;
  /** "Buy" and "sell" unless given. */
  sideNames?: Record<Side, string>;
  stale?: boolean;
  showMove?: boolean;
  best?: Record<Side, boolean>;
  totals?: Record<Side, string>;
}

/** A row's buy and sell, in their columns or under their own names. */
export default function QuotePrices({
  quote,
  layout: { mode, columnWidth },
  sideNames,
  best,
  totals,
  ...shared
}: QuotePricesProps) {
  const cell = [styles[mode], mode === 'columns' && { width: columnWidth }];
  if (!quote) {
    return (
      <AppText tone="secondary" style={styles.missing}>
        {t('prices.unavailable')}
      </AppText>
    );
  }
  return (
    <View style={mode !== 'lines' && styles.pair}>
      {SIDES.map(side => (
        <ArrowPrice
          {...shared}
          key={side}
          side={side}
          value={quote[side]}
          heading={
            mode === 'lines'
              ? (sideNames?.[side] ?? t(`prices.side.${side}`))
              : undefined
          }
          best={best?.[side]}
          total={totals?.[side]}
          style={cell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  // From the left, so that prices of two and four decimals line up.
  columns: { alignItems: 'flex-end' },
  stacked: { flex: 1 },
  lines: { alignSelf: 'stretch' },
  missing: { paddingHorizontal: space.xs },
});
