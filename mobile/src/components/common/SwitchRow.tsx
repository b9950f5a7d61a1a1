import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme';
import ListRow from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange(value: boolean): void;
  disabled?: boolean;
  testID?: string;
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export default function SwitchRow({ value, onValueChange, ...rest }: Props) {
  return (
    <ListRow
      {...rest}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: 14,
    alignItems: 'flex-start',
    backgroundColor: palette.line,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.gold },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: palette.text,
  },
});
