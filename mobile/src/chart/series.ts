// What a saved history can still say, given the price that the app now holds.
import {
  changedAtOf,
  RANGE_SPANS,
  SIDES,
  type HistoryRange,
  type Quote,
} from '@rates/contract';
import { isFiniteNumber, isRecord } from '../utils/guards';
import type { Period, TimedPrices } from './plot';

export interface SavedSeries {
  /** Names a price and a range. */
  key: string;
  /** Oldest first. */
  points: TimedPrices[];
  /** The source's last good read when the points were asked for. */
  knownUntil: number;
}

export function isTimedPrices(value: unknown): value is TimedPrices {
  return (
    isRecord(value) && [value.at, value.buy, value.sell].every(isFiniteNumber)
  );
}

/** The time matters as well: a price can move away and come back. */
export function isUpToDate({ points }: SavedSeries, quote?: Quote): boolean {
  const last = points.at(-1);
  return (
    !!last &&
    !!quote &&
    changedAtOf(quote) <= last.at &&
    SIDES.every(side => quote[side].price === last[side])
  );
}

/**
 * Ends where knowledge does. Carrying a line on to the present would claim
 * that the price held while the phone was offline or the source was silent.
 */
export function periodOf(
  series: SavedSeries,
  range: HistoryRange,
  quote?: Quote,
): Period {
  const confirmedAt =
    quote && isUpToDate(series, quote) ? quote.fetchedAt : series.knownUntil;
  const end = Math.max(confirmedAt, series.points.at(-1)?.at ?? 0);
  return { start: end - RANGE_SPANS[range], end };
}
