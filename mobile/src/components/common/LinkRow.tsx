import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palette } from '../../theme';
import AppText from './AppText';
import ListRow from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  /** The current choice, shown at the row's end. */
  value?: string;
  onPress(): void;
  disabled?: boolean;
  testID?: string;
}

export default function LinkRow({ value, ...rest }: Props) {
  return (
    <ListRow {...rest}>
      {value ? (
        <AppText variant="caption" tone="secondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      <ChevronLeft size={18} color={palette.secondary} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '45%' },
});
