import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Tappable from '../common/Tappable';
import { useLastUpdatedText } from './useLastUpdatedText';
import { useRefresh } from './useRefresh';

/** For a header. It also refreshes, for those who cannot pull the list. */
export default function LastUpdated() {
  const time = useLastUpdatedText();
  const { refreshing, refresh } = useRefresh();
  return (
    time && (
      <Tappable
        testID="last-updated"
        accessibilityHint={t('common.refreshHint')}
        disabled={refreshing}
        onPress={refresh}
        style={styles.button}
      >
        <AppText variant="caption" tone="secondary">
          {t('common.lastUpdated', { time })}
        </AppText>
      </Tappable>
    )
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', justifyContent: 'center' },
});
