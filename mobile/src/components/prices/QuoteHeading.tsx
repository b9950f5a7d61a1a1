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
  const inColumns = layout.mode === 'columns';
  const cell = inColumns
    ? [styles.column, { width: layout.columnWidth }]
    : styles.fill;
  return (
    <View style={[styles.heading, inColumns && styles.line]}>
      <AppText
        variant="caption"
        tone="secondary"
        style={inColumns && styles.fill}
      >
        {title}
      </AppText>
      {layout.mode !== 'lines' && (
        <View style={styles.line}>
          {SIDES.map(side => (
            <View key={side} style={cell}>
              <AppText variant="caption" tone="secondary" style={styles.side}>
                {sideNames?.[side] ?? t(`prices.side.${side}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  column: { alignItems: 'flex-end' },
  fill: { flex: 1 },
  side: { paddingHorizontal: space.xs },
});
