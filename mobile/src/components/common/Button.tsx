import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { palette, radius, space } from '../../theme';
import AppText from './AppText';
import Tappable from './Tappable';

interface Props {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary';
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export default function Button({
  label,
  variant = 'primary',
  disabled,
  busy,
  style,
  ...rest
}: Props) {
  const tone = variant === 'primary' ? 'onGold' : 'text';
  return (
    <Tappable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[variant], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      <AppText variant="price" tone={tone} centered style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  primary: { backgroundColor: palette.gold, borderColor: palette.gold },
  secondary: { backgroundColor: palette.card, borderColor: palette.line },
  label: { flexShrink: 1 },
});
