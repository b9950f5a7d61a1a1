import { selectNow } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { selectLastUpdated } from '../../store/rateSelectors';
import { momentText } from '../../utils/timeText';

/** Null while there are no prices. */
export function useLastUpdatedText(): string | null {
  return useAppSelector(state => {
    const time = selectLastUpdated(state);
    return time === null ? null : momentText(time, selectNow(state));
  });
}
