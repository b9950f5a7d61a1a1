import { SIDES } from '@rates/contract';
import { StyleSheet, View } from 'react-native';
import type { TimedPrices } from '../../chart/plot';
import { t } from '../../i18n';
import { useTextScale } from '../../platform/textScale';
import { LARGE_TEXT, palette, radius, space } from '../../theme';
import { priceText } from '../../utils/priceText';
import { clockText, dayText } from '../../utils/timeText';
import AppText from '../common/AppText';
import { LINE_COLORS } from './chartLook';

const KEEPS_LINE_HEIGHT = '\u00A0';

interface Props {
  point?: TimedPrices;
  now: number;
}

function timeOf(point: TimedPrices, now: number): string {
  return `${dayText(point.at, now)} ${clockText(point.at)}`;
}

export function spokenPoint(point: TimedPrices, now: number): string {
  const prices = SIDES.map(
    side => `${t(`prices.side.${side}`)} ${priceText(point[side])}`,
  );
  return [timeOf(point, now), ...prices].join('، ');
}

/** Sits above the plot, where no finger hides it, and is the legend too. */
export default function ChartTooltip({ point, now }: Props) {
  const stacked = useTextScale() > LARGE_TEXT;
  return (
    <View testID="chart-tooltip" style={styles.tooltip}>
      <AppText variant="caption" tone="secondary">
        {point ? timeOf(point, now) : t('chart.hint')}
      </AppText>
      <View style={!stacked && styles.sides}>
        {SIDES.map(side => (
          <View key={side} style={[styles.side, !stacked && styles.half]}>
            <View
              style={[styles.swatch, { backgroundColor: LINE_COLORS[side] }]}
            />
            <AppText variant="caption">{t(`prices.side.${side}`)}</AppText>
            <AppText variant="price">
              {point ? priceText(point[side]) : KEEPS_LINE_HEIGHT}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: palette.raised,
  },
  sides: { flexDirection: 'row' },
  half: { flex: 1 },
  side: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: space.md, height: 3 },
});
