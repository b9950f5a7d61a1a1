import {
  MAX_CHART_POINTS,
  RANGE_SPANS,
  type HistoryRange,
} from '@rates/contract';
import type { Db } from '../../db/engine';
import {
  lastPoints,
  pointsBetween,
  type Point,
  type Series,
} from '../../db/historyQueries';
import { downsample } from './downsample';
import { outlinedPoints } from './outline';

// A day of changes every minute is still read whole.
const MOST_READ_WHOLE = 1500;

/**
 * The points inside a range, led by the price in force when it began. An empty
 * range gets the last two, so fewer than two always means too little history.
 */
export async function chartPoints(
  db: Db,
  series: Series,
  range: HistoryRange,
  now: number,
): Promise<Point[]> {
  const from = now - RANGE_SPANS[range];
  const opening = await pointsBetween(db, 'history', series, {
    from,
    limit: MOST_READ_WHOLE + 1,
  });
  const [first] = opening;
  const lead = await lastPoints(db, 'history', series, {
    before: from,
    count: first ? 1 : 2,
  });
  const inside =
    first && opening.length > MOST_READ_WHOLE
      ? await outlinedPoints(db, series, first)
      : opening;
  return [...lead, ...downsample(inside, MAX_CHART_POINTS - lead.length)];
}
