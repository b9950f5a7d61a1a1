// The year before the demo began, as the collector would have recorded it.
import {
  BANK_IDS,
  DAY,
  GOLD_ID,
  GOLD_ITEMS,
  FINE_GRAMS,
  HOUR,
  MINUTE,
  toTicks,
  type PriceCode,
  type PricePair,
  type QuoteKind,
  type UnitId,
} from '@rates/contract';
import { BANK_SITES } from './bankSites';
import { bankRates, repricedAt, type Prices } from './market/bankRates';
import { goldPrices, goldRepricedAt, marketGold } from './market/goldPrices';

export interface PastPrice extends PricePair {
  code: PriceCode;
  kind: QuoteKind;
}

/** What one source showed at one moment. */
export interface PastPage {
  at: number;
  prices: PastPrice[];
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

function pastGold(elapsed: number): PastPrice[] {
  const anchor = marketGold(elapsed);
  const gram = inTicks(goldPrices(anchor, 'k24'));
  return GOLD_ITEMS.map(code =>
    code === 'ounce'
      ? {
          code,
          // The first source gives the ounce in dollars.
          kind: 'computed',
          buy: Math.round(gram.buy * FINE_GRAMS.ounce),
          sell: Math.round(gram.sell * FINE_GRAMS.ounce),
        }
      : { code, kind: 'cash', ...inTicks(goldPrices(anchor, code)) },
  );
}

/** Oldest first. The last page is the one on show at `startedAt`. */
export function pastPages(id: UnitId, startedAt: number): PastPage[] {
  return MOMENTS.map(elapsed =>
    id === GOLD_ID
      ? { at: startedAt + goldRepricedAt(elapsed), prices: pastGold(elapsed) }
      : {
          at: startedAt + repricedAt(id, elapsed),
          prices: bankRates(id, BANK_SITES[id], elapsed).map(row => ({
            code: row.code,
            kind: row.cash ? 'cash' : 'transfer',
            ...inTicks(row.cash ?? row.transfer),
          })),
        },
  );
}
