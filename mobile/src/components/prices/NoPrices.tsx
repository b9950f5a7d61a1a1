import { t } from '../../i18n';
import type { RootState } from '../../store';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/syncSlice';
import EmptyState from '../common/EmptyState';
import SkeletonRows from './SkeletonRows';
import { useRefresh } from './useRefresh';

function selectReason(state: RootState) {
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (state.sync.lastError) {
    return 'failed';
  }
  return state.rates.digest === null ? 'loading' : 'empty';
}

/** Stands in for a list that has no prices, and says why it has none. */
export default function NoPrices() {
  const reason = useAppSelector(selectReason);
  const { refreshing, refresh } = useRefresh();
  if (reason === 'loading') {
    return <SkeletonRows />;
  }
  return (
    <EmptyState
      title={t(`common.noPrices.${reason}.title`)}
      message={t(`common.noPrices.${reason}.message`)}
      action={{ label: t('common.retry'), onPress: refresh, busy: refreshing }}
    />
  );
}
