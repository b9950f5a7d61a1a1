// What the made-up dealers charge for gold at a given moment.
import { FINE_GRAMS, MINUTE, type GoldItem } from '@rates/contract';
import type { Prices } from './bankRates';
import { drift, roundTo } from './drift';

/** One item's prices, from which all the others follow. */
export interface GoldAnchor extends Prices {
  item: GoldItem;
}

const OPENING_21_KARAT = 6250;
const SEED = 44;
// Gold swings further than the pound does.
const VOLATILITY = 3;
const STEP = 5;
const HALF_SPREAD = 20;

export function goldRepricedAt(elapsed: number): number {
  const every = 2 * MINUTE;
  return Math.floor(elapsed / every) * every;
}

export function marketGold(elapsed: number): GoldAnchor {
  const factor = drift(SEED, goldRepricedAt(elapsed)) ** VOLATILITY;
  const middle = Math.round((OPENING_21_KARAT * factor) / STEP) * STEP;
  return { item: 'k21', buy: middle - HALF_SPREAD, sell: middle + HALF_SPREAD };
}

export function goldPrices(anchor: GoldAnchor, item: GoldItem): Prices {
  const ratio = FINE_GRAMS[item] / FINE_GRAMS[anchor.item];
  // The collector works the ounce out from the gram, which then needs digits.
  const decimals = item === anchor.item || anchor.item === 'ounce' ? 4 : 2;
  return {
    buy: roundTo(anchor.buy * ratio, decimals),
    sell: roundTo(anchor.sell * ratio, decimals),
  };
}
