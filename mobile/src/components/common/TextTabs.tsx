import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../theme';
import AppText from './AppText';
import Tappable from './Tappable';

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export default function TextTabs<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <AppText tone={selected ? 'gold' : 'secondary'} strong={selected}>
              {option.label}
            </AppText>
            {selected && <View style={styles.underline} />}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  tab: {
    flexGrow: 1,
    paddingVertical: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: {
    position: 'absolute',
    bottom: 2,
    width: 20,
    height: 2,
    borderRadius: 1,
    backgroundColor: palette.gold,
  },
});
