import { SIDES, type Side } from '@rates/contract';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { space } from '../../theme';
import AppText from '../common/AppText';
import type { QuoteLayout } from './useQuoteLayout';

interface Props {
  title: string;
  layout: QuoteLayout;
  /** "Buy" and "sell" unless given. */
  sideNames?: Record<Side, string>;
}

/** The line above a list of `QuoteRow`s. */
export default function QuoteHeading({ title, layout, sideNames }: Props) {
  return (
    <View style={styles.heading}>
      <AppText variant="caption" tone="secondary" style={styles.title}>
        {title}
      </AppText>
      {layout.mode === 'columns' &&
        SIDES.map(side => (
          <AppText
            key={side}
            variant="caption"
            tone="secondary"
            style={[styles.column, { width: layout.columnWidth }]}
          >
            {sideNames?.[side] ?? t(`prices.side.${side}`)}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  column: { paddingHorizontal: space.xs },
});
