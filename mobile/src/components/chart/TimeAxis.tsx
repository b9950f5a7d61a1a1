import { DAY } from '@rates/contract';
import { StyleSheet, View } from 'react-native';
import type { Period } from '../../chart/plot';
import { useTextScale } from '../../platform/textScale';
import { LARGE_TEXT, space } from '../../theme';
import { dayText, momentText } from '../../utils/timeText';
import AppText from '../common/AppText';

interface Props {
  period: Period;
  now: number;
}

export default function TimeAxis({ period: { start, end }, now }: Props) {
  const text = end - start > DAY ? dayText : momentText;
  const roomy = useTextScale() <= LARGE_TEXT;
  // Time runs left to right, and a row is filled from the right.
  const times = roomy ? [end, (start + end) / 2, start] : [end, start];
  return (
    <View aria-hidden style={styles.axis}>
      {times.map((time, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            index === 0 && styles.newest,
            time === start && styles.oldest,
          ]}
        >
          <AppText variant="caption" tone="secondary">
            {text(time, now)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', gap: space.xs, marginTop: space.sm },
  cell: { flex: 1, alignItems: 'center' },
  newest: { alignItems: 'flex-start' },
  oldest: { alignItems: 'flex-end' },
});
