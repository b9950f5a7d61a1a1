import { SIDES } from '@rates/contract';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import type { Mark, Plot } from '../../chart/plot';
import { palette } from '../../theme';
import { LINE_COLORS } from './chartLook';

const DOT = 4;

interface Props {
  plot: Plot;
  cursor?: Mark;
}

/** The rules at each price level, and the cursor. */
export default function PlotGuides({ plot, cursor }: Props) {
  const { width, height, levels } = plot;
  return (
    <Svg
      aria-hidden
      width={width + 2 * DOT}
      height={height + 2 * DOT}
      style={styles.guides}
    >
      <G transform={`translate(${DOT} ${DOT})`}>
        {levels.map((level, index) => {
          const y = (index * height) / (levels.length - 1);
          return (
            <Line key={level} x2={width} y1={y} y2={y} stroke={palette.line} />
          );
        })}
        {cursor && (
          <G testID="chart-cursor">
            <Line
              x1={cursor.x}
              x2={cursor.x}
              y2={height}
              stroke={palette.secondary}
            />
            {SIDES.map(side => (
              <Circle
                key={side}
                cx={cursor.x}
                cy={height - cursor[side]}
                r={DOT}
                fill={LINE_COLORS[side]}
              />
            ))}
          </G>
        )}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  // Wider than the plot, so that a dot on its edge is whole.
  guides: { position: 'absolute', top: -DOT, alignSelf: 'center' },
});
