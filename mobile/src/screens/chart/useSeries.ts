import type { HistoryRange, Quote } from '@rates/contract';
import { useEffect, useState } from 'react';
import { requestHistory } from '../../api/history';
import { isUpToDate } from '../../chart/series';
import { t } from '../../i18n';
import type { ChartSubject } from '../../navigation/routes';
import { seriesLoaded } from '../../store/historySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/syncSlice';
import { toastShown } from '../../store/toastSlice';

/** The saved series at once, loaded again whenever `quote` has left it behind. */
export function useSeries(
  subject: ChartSubject,
  range: HistoryRange,
  quote: Quote | undefined,
) {
  const name =
    'item' in subject ? subject.item : `${subject.bankId} ${subject.currency}`;
  const key = `${name} ${range}`;
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const series = useAppSelector(state =>
    state.history.find(saved => saved.key === key),
  );
  const [failed, setFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const shouldLoad = isOnline && !(series && isUpToDate(series, quote));

  useEffect(() => {
    if (!shouldLoad) {
      return;
    }
    let wanted = true;
    const knownUntil = quote?.fetchedAt ?? 0;
    setFailed(false);
    requestHistory(subject, range).then(
      points => wanted && dispatch(seriesLoaded({ key, points, knownUntil })),
      () => {
        if (wanted) {
          setFailed(true);
          dispatch(toastShown(t('chart.notUpdated')));
        }
      },
    );
    return () => {
      wanted = false;
    };
  }, [attempt, dispatch, key, quote, range, shouldLoad, subject]);

  return {
    series,
    whyMissing: !isOnline ? 'offline' : failed ? 'failed' : 'loading',
    retry: () => setAttempt(attempt + 1),
  } as const;
}
