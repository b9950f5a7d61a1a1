// Decides whether a reading makes sense by itself and on its own page.
import {
  isWithinPercent,
  midpoint,
  SIDES,
  toTicks,
  type PricePair,
} from '@rates/contract';
import type { Reading } from '../../sources/types';

export const JUMP_PERCENT = 20;
// Far above any real price, and well inside what the database can count.
const HIGHEST_PRICE = toTicks(1e9);
// A price per yen, or per 10,000, falls far outside.
const DOLLARS_PER_100_YEN = { least: 0.2, most: 5 };

export function agreeWithin(
  percent: number,
  prices: PricePair,
  reference: PricePair,
): boolean {
  return SIDES.every(side =>
    isWithinPercent(prices[side], reference[side], percent),
  );
}

export function isJump(prices: PricePair, before: PricePair): boolean {
  return !agreeWithin(JUMP_PERCENT, prices, before);
}

/** Why these prices can never be shown, or null. */
export function priceFault({ buy, sell }: PricePair): string | null {
  if (!(buy > 0 && sell > 0)) {
    return 'a price is blank, zero or negative';
  }
  if (sell < buy) {
    return 'sell is below buy';
  }
  return sell > HIGHEST_PRICE ? 'a price is impossibly large' : null;
}

/** One of `dollars` must fit, so that a typo in the dollar costs only itself. */
export function unitFault(reading: Reading, dollars: number[]): string | null {
  if (reading.code !== 'JPY' || dollars.length === 0) {
    return null;
  }
  const { least, most } = DOLLARS_PER_100_YEN;
  const fits = dollars
    .map(dollar => midpoint(reading) / dollar)
    .some(worth => worth >= least && worth <= most);
  return fits ? null : `100 yen is not between ${least} and ${most} dollars`;
}
