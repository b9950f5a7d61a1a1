import { StyleSheet } from 'react-native';
import { palette, radius, space } from '../../theme';
import AppText from './AppText';
import Tappable from './Tappable';

interface Props {
  label: string;
  onPress(): void;
  selected?: boolean;
  /** `checkbox` for any of several, `radio` for one, `button` for an action. */
  role?: 'checkbox' | 'radio' | 'button';
  disabled?: boolean;
  testID?: string;
}

export default function Chip({
  label,
  selected = false,
  role = 'checkbox',
  ...rest
}: Props) {
  return (
    <Tappable
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected]}
    >
      <AppText tone={selected ? 'gold' : 'text'} strong={selected} centered>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  selected: { backgroundColor: palette.goldTint, borderColor: palette.gold },
});
