// A dense series is summed up ahead of time, so that a year of it costs about
// the same to chart however often its price moved.
import { HOUR } from '@rates/contract';
import type { Db } from '../../db/engine';
import {
  addOutline,
  lastPoints,
  pointsBetween,
  type Point,
  type Series,
} from '../../db/historyQueries';
import { landmarks } from './downsample';

const SPAN = 12 * HOUR;
const POINTS_PER_STEP = 500;

/** Outlines the next stretch of a series; false when too little is left. */
export async function extendOutline(db: Db, series: Series): Promise<boolean> {
  const [end] = await lastPoints(db, 'history_outline', series, { count: 1 });
  const stretch = await pointsBetween(db, 'history', series, {
    from: end ? end.at + 1 : 0,
    limit: POINTS_PER_STEP,
  });
  if (stretch.length < POINTS_PER_STEP) {
    return false;
  }
  await addOutline(db, series, landmarks(stretch, SPAN));
  return true;
}

/** Real points from `first` on, among them the last, highest and lowest. */
export async function outlinedPoints(
  db: Db,
  series: Series,
  first: Point,
): Promise<Point[]> {
  // The span that the range cuts through has its extremes read afresh.
  const edge = (Math.floor(first.at / SPAN) + 1) * SPAN;
  const head = await pointsBetween(db, 'history', series, {
    from: first.at,
    before: edge,
  });
  const middle = await pointsBetween(db, 'history_outline', series, {
    from: edge,
  });
  const end = middle.at(-1);
  const tail = await pointsBetween(db, 'history', series, {
    from: end ? end.at + 1 : edge,
  });
  return [...head, ...middle, ...tail];
}
