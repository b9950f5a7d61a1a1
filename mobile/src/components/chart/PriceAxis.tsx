import { TICKS_PER_POUND, type Ticks } from '@rates/contract';
import { StyleSheet, View } from 'react-native';
import { priceText } from '../../utils/priceText';
import AppText from '../common/AppText';
import { PLOT_HEIGHT } from './chartLook';

// Holds a label at the largest text size.
const CELL = 40;

interface Props {
  /** Lowest first. */
  levels: Ticks[];
}

export default function PriceAxis({ levels }: Props) {
  const whole = levels.every(level => level % TICKS_PER_POUND === 0);
  return (
    <View aria-hidden style={styles.axis}>
      {levels.map(level => (
        <View key={level} style={styles.cell}>
          <AppText variant="caption" tone="secondary">
            {whole ? priceText(level).replace('.00', '') : priceText(level)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    height: PLOT_HEIGHT + CELL,
    marginVertical: -CELL / 2,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  cell: { height: CELL, justifyContent: 'center' },
});
