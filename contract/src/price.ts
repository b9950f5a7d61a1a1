/** Whole ten-thousandths of a pound, so that equal prices compare equal. */
export type Ticks = number;

export const TICKS_PER_POUND = 10_000;

export function toTicks(pounds: number): Ticks {
  return Math.round(pounds * TICKS_PER_POUND);
}

export function toPounds(ticks: Ticks): number {
  return ticks / TICKS_PER_POUND;
}

export const SIDES = ['buy', 'sell'] as const;

/** The bank's side: `buy` is what it pays you, `sell` is what you pay. */
export type Side = (typeof SIDES)[number];

export type PricePair = Record<Side, Ticks>;

export function midpoint({ buy, sell }: PricePair): number {
  return (buy + sell) / 2;
}

/** Multiplies rather than divides, so that exactly `percent` is within. */
export function isWithinPercent(
  value: number,
  reference: number,
  percent: number,
): boolean {
  return Math.abs(value - reference) * 100 <= reference * percent;
}

/** NaN for an empty list. */
export function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  const below = sorted[Math.floor(middle)] ?? NaN;
  const above = sorted[Math.ceil(middle)] ?? NaN;
  return (below + above) / 2;
}
