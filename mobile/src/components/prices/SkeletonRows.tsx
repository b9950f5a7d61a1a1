import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { palette, radius, space } from '../../theme';
import { BADGE_SIZE } from '../common/Badge';
import Card from '../common/Card';
import { ROW_MIN_HEIGHT } from '../common/ListRow';

const ROWS = 8;

export default function SkeletonRows() {
  return (
    <Card
      divided
      accessible
      role="progressbar"
      aria-label={t('common.noPrices.loading')}
    >
      {Array.from({ length: ROWS }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.badge} />
          <View style={[styles.bar, styles.name]} />
          <View style={styles.bar} />
          <View style={styles.bar} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    height: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: palette.line,
  },
  bar: {
    flex: 1,
    height: space.md,
    borderRadius: radius.sm,
    backgroundColor: palette.line,
  },
  name: { flex: 2 },
});
