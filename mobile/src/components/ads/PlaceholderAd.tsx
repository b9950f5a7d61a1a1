import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { palette, radius } from '../../theme';
import AppText from '../common/AppText';

const STANDARD_BANNER_HEIGHT = 50;

export default function PlaceholderAd() {
  return (
    <View style={styles.box}>
      <AppText variant="caption" tone="secondary" centered>
        {t('subscription.adSpace')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    height: STANDARD_BANNER_HEIGHT,
    justifyContent: 'center',
    borderColor: palette.line,
    borderRadius: radius.md,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
});
