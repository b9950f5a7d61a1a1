import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useTextScale } from '../../platform/textScale';
import { GUTTER, LARGE_TEXT, palette, space } from '../../theme';
import AppText from './AppText';
import Tappable from './Tappable';

interface Props {
  title: string;
  badge?: ReactNode;
  aside?: ReactNode;
  onBack?(): void;
}

export default function ScreenHeader({ title, badge, aside, onBack }: Props) {
  // The header never scrolls away, so large text takes a smaller title.
  const variant = useTextScale() > LARGE_TEXT ? 'price' : 'title';
  return (
    <View style={styles.header}>
      <View style={styles.lead}>
        {onBack && (
          <Tappable
            aria-label={t('common.back')}
            onPress={onBack}
            style={styles.back}
          >
            <ArrowRight size={24} color={palette.text} />
          </Tappable>
        )}
        {badge}
        <AppText role="heading" variant={variant} style={styles.title}>
          {title}
        </AppText>
      </View>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: GUTTER,
  },
  lead: {
    minHeight: 56,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  back: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -space.sm,
  },
  title: { flexShrink: 1 },
});
