// Decides whether a gold page agrees with itself, and fills in the pound and
// the ounce where it gives none that does.
import {
  FINE_GRAMS,
  toPounds,
  toTicks,
  type GoldItem,
  type PricePair,
  type Ticks,
} from '@rates/contract';
import type { Reading } from '../../sources/types';
import { agreeWithin, priceFault } from './validation';

// Dealers round each karat separately, which costs up to about 0.1%.
const KARAT_PERCENT = 0.2;
// A coin or a bar may carry a small premium over its weight.
const PIECE_PERCENT = 2;

export interface GoldPageCheck {
  /** All five items, or none. */
  readings: Reading[];
  faults: { reading: Reading; reason: string }[];
}

function scaled(prices: PricePair, from: GoldItem, to: GoldItem): PricePair {
  const scale = (price: Ticks) => {
    const pounds = (toPounds(price) * FINE_GRAMS[to]) / FINE_GRAMS[from];
    return toTicks(Number(pounds.toFixed(2)));
  };
  return { buy: scale(prices.buy), sell: scale(prices.sell) };
}

export function checkGoldPage(page: Reading[]): GoldPageCheck {
  const find = (code: GoldItem) => page.find(reading => reading.code === code);
  const karat = (code: GoldItem): Reading =>
    find(code) ?? { code, kind: 'cash', buy: 0, sell: 0 };
  const k21 = karat('k21');

  const faults = (['k24', 'k21', 'k18'] as const).flatMap(code => {
    const reading = karat(code);
    const reason =
      priceFault(reading) ??
      (agreeWithin(KARAT_PERCENT, reading, scaled(k21, 'k21', code))
        ? null
        : 'out of proportion with 21 karat');
    return reason ? [{ reading, reason }] : [];
  });
  if (faults.length > 0) {
    return { readings: [], faults };
  }

  const piece = (code: GoldItem, madeOf: GoldItem): Reading => {
    const byWeight = scaled(karat(madeOf), madeOf, code);
    const given = find(code);
    if (given) {
      const fits = agreeWithin(PIECE_PERCENT, given, byWeight);
      const reason =
        priceFault(given) ??
        (fits ? null : 'out of proportion with its weight');
      if (!reason) {
        return given;
      }
      faults.push({ reading: given, reason });
    }
    return { code, kind: 'computed', ...byWeight };
  };
  const pieces = [piece('pound', 'k21'), piece('ounce', 'k24')];
  return { readings: [karat('k24'), k21, karat('k18'), ...pieces], faults };
}
