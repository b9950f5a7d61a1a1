import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';

interface Props {
  title: string;
  message?: string;
  action?: ComponentProps<typeof Button>;
  /** For a list that is already on a card. */
  borderless?: boolean;
}

export default function EmptyState({
  title,
  message,
  action,
  borderless,
}: Props) {
  return (
    <Card style={[styles.card, borderless && styles.borderless]}>
      <AppText variant="section" centered>
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" centered>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl },
  borderless: { borderWidth: 0 },
  action: { marginTop: space.sm },
});
