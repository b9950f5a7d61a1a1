import { DAY } from './time';

export const RANGE_SPANS = {
  '1D': DAY,
  '1W': 7 * DAY,
  '1M': 30 * DAY,
  '3M': 91 * DAY,
  '1Y': 365 * DAY,
} as const;

export type HistoryRange = keyof typeof RANGE_SPANS;

export const HISTORY_RANGES = Object.keys(RANGE_SPANS) as HistoryRange[];

export const MAX_CHART_POINTS = 300;

/** The fields that every point of `/history` has: pounds, and an ISO time. */
export interface HistoryPoint {
  buy: number;
  sell: number;
  at: string;
}
