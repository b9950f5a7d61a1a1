// The readings that wait for a witness or for the operator, in pounds.
import {
  pricesOf,
  toPounds,
  type PriceCode,
  type PricePair,
  type Side,
} from '@rates/contract';
import { toIso } from '../../core/clock';
import { SOURCE_IDS } from '../../sources/catalogue';
import type { SourceId } from '../../sources/types';
import type { Market } from '../rates/book';

type Pounds = Record<Side, number>;

export interface HeldReading extends Pounds {
  sourceId: SourceId;
  code: PriceCode;
  reason: 'jump' | 'first-quote';
  /** The last accepted prices; null for a first quote. */
  accepted: Pounds | null;
  polls: number;
  witnessed: boolean;
  fetchedAt: string;
}

function inPounds({ buy, sell }: PricePair): Pounds {
  return { buy: toPounds(buy), sell: toPounds(sell) };
}

export function heldReadings(market: Market): HeldReading[] {
  return SOURCE_IDS.flatMap(sourceId => {
    const book = market.get(sourceId);
    return [...(book?.holds.values() ?? [])].map(hold => {
      const quote = book?.quotes.get(hold.code);
      return {
        sourceId,
        code: hold.code,
        ...inPounds(hold),
        reason: quote ? 'jump' : 'first-quote',
        accepted: quote ? inPounds(pricesOf(quote)) : null,
        polls: hold.polls,
        witnessed: hold.witnessed,
        fetchedAt: toIso(hold.fetchedAt),
      };
    });
  });
}

/** Why it is held, in the same words on the page and at the command line. */
export function whyHeld({ accepted, polls, witnessed }: HeldReading): string {
  if (!accepted) {
    return 'a first quote that no other bank confirms';
  }
  const seen = polls === 1 ? 'once' : `${polls} times`;
  const witness = witnessed ? 'with a witness' : 'with no witness';
  return `a jump from ${accepted.buy} / ${accepted.sell}, read ${seen}, ${witness}`;
}
