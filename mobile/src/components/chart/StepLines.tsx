import { SIDES } from '@rates/contract';
import { memo } from 'react';
import { I18nManager, Platform, StyleSheet, View } from 'react-native';
// The package's root would bundle its eight other kinds of chart.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { stepsOf, type Plot } from '../../chart/plot';
import { LINE_COLORS } from './chartLook';

// Keeps the highest line unclipped. gifted-charts draws one pixel higher than told.
const HEADROOM = 9;

// The library mounts three label views for each vertex of its first line.
const EMPTY_FIRST_LINE = { data: [{ value: 0, spacing: 0 }], thickness: 0 };

const LEFT_TO_RIGHT = Platform.select<object>({
  web: { dir: 'ltr' },
  default: { style: { direction: 'ltr' } },
});

interface Props {
  plot: Plot;
}

/** Only the two lines: the library's axes and pointer assume even spacing. */
function StepLines({ plot }: Props) {
  const lines = SIDES.map(side => ({
    data: stepsOf(plot, side),
    color: LINE_COLORS[side],
  }));
  return (
    <View
      testID="chart-lines"
      aria-hidden
      style={[styles.lines, I18nManager.isRTL && styles.unmirrored]}
    >
      <View {...LEFT_TO_RIGHT}>
        <LineChart
          dataSet={[EMPTY_FIRST_LINE, ...lines]}
          width={plot.width}
          height={plot.height}
          maxValue={plot.height}
          thickness={1.5}
          spacing={0}
          initialSpacing={plot.marks[0]?.x}
          endSpacing={0}
          xAxisThickness={0}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          yAxisExtraHeight={HEADROOM + 1}
          animationDuration={0}
          hideAxesAndRules
          hideDataPoints
          disableScroll
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {
    position: 'absolute',
    top: -HEADROOM,
    width: '100%',
    pointerEvents: 'none',
  },
  // The library mirrors its lines on a right-to-left phone; this undoes it.
  unmirrored: { transform: [{ scaleX: -1 }] },
});

export default memo(StepLines);
