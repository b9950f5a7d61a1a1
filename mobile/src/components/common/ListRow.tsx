import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import AppText from './AppText';
import Tappable from './Tappable';

export const ROW_MIN_HEIGHT = 58;

interface Props extends Omit<ComponentProps<typeof Tappable>, 'children'> {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  /** Greys the title, for a row that has nothing current to offer. */
  muted?: boolean;
  /** Drawn at the row's end. */
  children?: ReactNode;
}

/** A badge, and a name over a secondary line. A button if given `onPress`. */
function ListRow({
  title,
  subtitle,
  badge,
  muted,
  children,
  style,
  ...rest
}: Props) {
  const content = (
    <>
      {badge}
      <View style={styles.names}>
        <AppText strong tone={muted ? 'secondary' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </>
  );
  return rest.onPress ? (
    <Tappable {...rest} style={[styles.row, style]}>
      {content}
    </Tappable>
  ) : (
    <View testID={rest.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

export default memo(ListRow);

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  names: { flex: 1 },
});
