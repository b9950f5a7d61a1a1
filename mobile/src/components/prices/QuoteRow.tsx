import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { space, TOUCH_TARGET } from '../../theme';
import ListRow from '../common/ListRow';
import Tappable from '../common/Tappable';
import ChangeDetails from './ChangeDetails';
import QuotePrices, { type QuotePricesProps } from './QuotePrices';

interface Props extends QuotePricesProps {
  badge: ReactNode;
  title: string;
  subtitle?: string;
  onPress?(): void;
  /**
   * With this, the name takes `onPress`, and a tap on the prices shows what
   * they were before and when they changed.
   */
  details?: { open: boolean; onToggle(): void };
  testID?: string;
}

/** A name and its two prices, in the layout that `useQuoteLayout` chose. */
export default function QuoteRow({
  badge,
  title,
  subtitle,
  onPress,
  details,
  testID,
  ...prices
}: Props) {
  const { quote, stale, layout } = prices;
  const inColumns = layout.mode === 'columns';
  const arrangement = inColumns ? styles.columns : styles.stacked;
  const name = (onNamePress?: () => void) => (
    <ListRow
      badge={badge}
      title={title}
      subtitle={subtitle}
      muted={stale || !quote}
      onPress={onNamePress}
      style={inColumns ? styles.nameBeside : styles.nameAbove}
    />
  );

  if (!details || !quote) {
    const Whole = onPress ? Tappable : View;
    return (
      <Whole testID={testID} onPress={onPress} style={arrangement}>
        {name()}
        <QuotePrices {...prices} />
      </Whole>
    );
  }
  return (
    <View testID={testID}>
      <View style={arrangement}>
        {name(onPress)}
        <Tappable
          aria-expanded={details.open}
          accessibilityHint={t('prices.detailsHint')}
          onPress={details.onToggle}
          style={styles.prices}
        >
          <QuotePrices {...prices} />
        </Tappable>
      </View>
      {details.open && <ChangeDetails quote={quote} />}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center' },
  stacked: { paddingBottom: space.xs },
  nameBeside: { flex: 1, paddingVertical: space.xs },
  nameAbove: { minHeight: TOUCH_TARGET, paddingBottom: 0 },
  prices: { alignSelf: 'stretch', justifyContent: 'center' },
});
