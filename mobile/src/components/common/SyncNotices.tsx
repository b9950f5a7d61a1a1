import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useTextScale } from '../../platform/textScale';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/syncSlice';
import { GUTTER, LARGE_TEXT, space } from '../../theme';
import { useLastUpdatedText } from '../prices/useLastUpdatedText';
import { useRefresh } from '../prices/useRefresh';
import Notice from './Notice';

/** Says when the prices on screen are a demo, or are no longer arriving. */
export default function SyncNotices() {
  const isDemo = useAppSelector(state => state.rates.demo);
  const isOnline = useAppSelector(selectIsOnline);
  const time = useLastUpdatedText();
  const { refreshing, refresh } = useRefresh();
  // The notices never scroll away, and the header refreshes too.
  const hasRoom = useTextScale() <= LARGE_TEXT;

  if (isOnline && !isDemo) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {isDemo && <Notice testID="demo-notice" text={t('common.demo')} />}
      {!isOnline && (
        <Notice
          testID="offline-banner"
          text={
            time
              ? t('common.offline', { time })
              : t('common.offlineWithoutPrices')
          }
          action={
            time && hasRoom
              ? { label: t('common.retry'), onPress: refresh, busy: refreshing }
              : undefined
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    gap: space.xs,
    paddingHorizontal: GUTTER,
    paddingBottom: space.sm,
  },
});
