import { toTicks, type HistoryPoint, type HistoryRange } from '@rates/contract';
import type { TimedPrices } from '../chart/plot';
import { isTimedPrices } from '../chart/series';
import type { ChartSubject } from '../navigation/routes';
import { http } from './client';

/** Rejects on a failure, and on an answer that is not a list of points. */
export async function requestHistory(
  subject: ChartSubject,
  range: HistoryRange,
): Promise<TimedPrices[]> {
  const { data } = await http.get<HistoryPoint[]>('/history', {
    params: { ...subject, range },
  });
  const points = data.map(({ at, buy, sell }) => ({
    at: Date.parse(at),
    buy: toTicks(buy),
    sell: toTicks(sell),
  }));
  if (!points.every(isTimedPrices)) {
    throw new Error('The history holds something that is not a price');
  }
  return points;
}
