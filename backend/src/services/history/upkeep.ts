import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { RANGE_SPANS } from '@rates/contract';
import type { Db } from '../../db/engine';
import {
  allSeries,
  lastPoints,
  removePointsBefore,
} from '../../db/historyQueries';
import { extendOutline } from './outline';

/** Drops what is over a year old, and brings each outline up to date. */
export async function tidyHistory(
  db: Db,
  now: number,
  signal?: AbortSignal,
): Promise<void> {
  for (const series of await allSeries(db)) {
    // The price in force a year ago stays, and so does the one before it.
    const [oldestKept] = await lastPoints(db, 'history', series, {
      before: now - RANGE_SPANS['1Y'],
      count: 2,
    });
    if (oldestKept) {
      await removePointsBefore(db, series, oldestKept.at);
    }
    do {
      await yieldToRequests(null, { signal });
    } while (await extendOutline(db, series));
  }
}
