import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { plotOf, type Period, type TimedPrices } from '../../chart/plot';
import { space } from '../../theme';
import Card from '../common/Card';
import { PLOT_HEIGHT } from './chartLook';
import ChartTooltip, { spokenPoint } from './ChartTooltip';
import DragSurface from './DragSurface';
import PlotGuides from './PlotGuides';
import PriceAxis from './PriceAxis';
import StepLines from './StepLines';
import TimeAxis from './TimeAxis';

interface Props {
  points: TimedPrices[];
  period: Period;
  now: number;
}

export default function HistoryChart({ points, period, now }: Props) {
  const { start, end } = period;
  const [width, setWidth] = useState(0);
  // A time, not an index, so that the cursor stays put when a price arrives.
  const [pickedAt, setPickedAt] = useState<number>();
  const plot = useMemo(
    () => plotOf(points, { start, end }, { width, height: PLOT_HEIGHT }),
    [points, start, end, width],
  );
  const cursor = plot.marks.find(mark => mark.point.at === pickedAt);

  return (
    <Card style={styles.card}>
      <ChartTooltip point={cursor?.point} now={now} />
      <View style={styles.axes}>
        <PriceAxis levels={plot.levels} />
        <View style={styles.fill}>
          <View
            testID="chart-plot"
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
            style={styles.plot}
          >
            <PlotGuides plot={plot} cursor={cursor} />
            {width > 0 && <StepLines plot={plot} />}
            <DragSurface
              plot={plot}
              cursor={cursor}
              spoken={cursor && spokenPoint(cursor.point, now)}
              onPick={mark => setPickedAt(mark.point.at)}
            />
          </View>
          <TimeAxis period={period} now={now} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Dragging with a mouse would otherwise select the labels.
  card: { gap: space.xl, ...({ userSelect: 'none' } as object) },
  axes: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
});
