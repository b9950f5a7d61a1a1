// The year before the demo began, as the collector would have recorded it.
import {
  DAY,
  GOLD_ID,
  GOLD_ITEMS,
  HOUR,
  MINUTE,
  toTicks,
  type PricePair,
  type UnitId,
} from '@rates/contract';
import { checkGoldPage } from '../../backend/src/services/rates/goldPage';
import type { Reading } from '../../backend/src/sources/types';
import { BANK_SITES } from './bankSites';
import {
  bankRates,
  repricedAt,
  type Prices,
  type RateRow,
} from './market/bankRates';
import { goldPrices, goldRepricedAt, marketGold } from './market/goldPrices';
import { leadingPrices } from './pages/wording';

/** What one source showed at one moment. */
interface PastPage {
  at: number;
  readings: Reading[];
}

// Closer together towards the present, so that every chart range has a shape
// and the whole year is still written in about a second.
const SAMPLING = [
  { from: 365 * DAY, step: 6 * DAY },
  { from: 90 * DAY, step: 3 * DAY },
  { from: 30 * DAY, step: DAY },
  { from: 7 * DAY, step: 6 * HOUR },
  { from: DAY, step: 80 * MINUTE },
  { from: 2 * HOUR, step: 20 * MINUTE },
];

/** Times relative to the demo's start, ending with the start itself. */
const MOMENTS = SAMPLING.flatMap(({ from, step }, index) => {
  const count = Math.ceil((from - (SAMPLING[index + 1]?.from ?? 0)) / step);
  return Array.from({ length: count }, (_, n) => n * step - from);
}).concat(0);

function inTicks({ buy, sell }: Prices): PricePair {
  return { buy: toTicks(buy), sell: toTicks(sell) };
}

function pastGold(elapsed: number): Reading[] {
  const anchor = marketGold(elapsed);
  // The first source gives the ounce in dollars, so the collector computes it.
  const printed = GOLD_ITEMS.filter(item => item !== 'ounce');
  return checkGoldPage(
    printed.map(code => ({
      code,
      kind: 'cash',
      ...inTicks(goldPrices(anchor, code)),
    })),
  ).readings;
}

/** What the collector should make of a row. */
export function readingOf(row: RateRow): Reading {
  const kind = row.cash ? 'cash' : 'transfer';
  return { code: row.code, kind, ...inTicks(leadingPrices(row)) };
}

/** Oldest first. The last page is the one on show at `startedAt`. */
export function pastPages(id: UnitId, startedAt: number): PastPage[] {
  return MOMENTS.map(elapsed =>
    id === GOLD_ID
      ? { at: startedAt + goldRepricedAt(elapsed), readings: pastGold(elapsed) }
      : {
          at: startedAt + repricedAt(id, elapsed),
          readings: bankRates(id, BANK_SITES[id], elapsed).map(readingOf),
        },
  );
}
