import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '../../theme';
import AppText from './AppText';
import Tappable from './Tappable';

interface Props {
  text: string;
  action?: { label: string; onPress(): void; busy?: boolean };
  testID?: string;
}

/** A gold strip that says what is unusual, and what can be done about it. */
export default function Notice({ text, action, testID }: Props) {
  return (
    <View testID={testID} style={styles.notice}>
      <AppText
        variant="caption"
        tone="gold"
        aria-live="polite"
        style={styles.text}
      >
        {text}
      </AppText>
      {action && (
        <Tappable
          onPress={action.onPress}
          disabled={action.busy}
          style={styles.action}
        >
          <AppText variant="caption" strong centered>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    backgroundColor: palette.goldTint,
  },
  text: { flex: 1, paddingVertical: space.xs },
  action: { maxWidth: '40%', justifyContent: 'center' },
});
