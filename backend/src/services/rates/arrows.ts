// Decides what a quote becomes when a reading is accepted. Each side moves by
// itself, and one that stays keeps its arrow, previous price and time.
import {
  changedAtOf,
  isStale,
  midpoint,
  pricesOf,
  type Side,
  type SidePrice,
} from '@rates/contract';
import type { Reading } from '../../sources/types';
import type { BookId, PriceChange, StoredQuote } from './book';
import { isJump } from './validation';

export interface Acceptance {
  now: number;
  /** Earlier than `now` when the page dates itself long ago. */
  fetchedAt: number;
  /** The reading comes from another source than the quote did. */
  newOrigin?: boolean;
}

export function advanceQuote(
  sourceId: BookId,
  old: StoredQuote | undefined,
  reading: Reading,
  { now, fetchedAt, newOrigin = false }: Acceptance,
): { quote: StoredQuote; change: PriceChange | null } {
  const { code, kind, buy, sell } = reading;
  // Changes stay in order even if the clock is set back.
  const at = old ? Math.max(now, changedAtOf(old) + 1) : fetchedAt;
  // A cash price against a transfer price is no rise or fall.
  const like = old?.kind === kind && !newOrigin ? old : undefined;

  const side = (name: Side): SidePrice => {
    const price = reading[name];
    if (old?.[name].price === price) {
      return like?.[name] ?? { ...old[name], previous: null };
    }
    return { price, previous: like?.[name].price ?? null, changedAt: at };
  };

  const quote: StoredQuote = {
    code,
    kind,
    buy: side('buy'),
    sell: side('sell'),
    fetchedAt,
    lastJump:
      old && isJump(reading, pricesOf(old))
        ? { ratio: midpoint(reading) / midpoint(pricesOf(old)), at }
        : (old?.lastJump ?? null),
  };
  if (old?.buy.price === buy && old.sell.price === sell) {
    return { quote, change: null };
  }
  const isNews = like && !isStale(like, now) && !isStale(quote, now);
  const announcedFrom = isNews ? pricesOf(like) : null;
  return {
    quote,
    change: { sourceId, code, kind, buy, sell, at, announcedFrom },
  };
}
