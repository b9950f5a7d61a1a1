// A book is all that is known of one source; the market is every book.
import {
  isBankId,
  isStale,
  median,
  midpoint,
  pricesOf,
  type GOLD_ID,
  type GoldSourceId,
  type PriceCode,
  type PricePair,
  type Quote,
  type Ticks,
} from '@rates/contract';
import type { FailureKind } from '../../sources/sourceError';
import type { Reading, SourceId } from '../../sources/types';

/** The `gold` book copies whichever gold source is on show. */
export type BookId = SourceId | typeof GOLD_ID;

export interface StoredQuote extends Omit<Quote, 'jump'> {
  /** The last jump that was accepted, as new midpoint over old. */
  lastJump: { ratio: number; at: number } | null;
}

/** A valid reading that is not shown: a jump, or an unconfirmed first quote. */
export interface Hold extends Reading {
  /** Polls in a row that gave about this price. */
  polls: number;
  witnessed: boolean;
  changedAt: number;
  fetchedAt: number;
}

export interface Book {
  id: BookId;
  /** The last read that confirmed or changed a quote. */
  readAt: number | null;
  attemptedAt: number | null;
  /** Why the last attempt gave no page, if it did not. */
  failure: { kind: FailureKind; message: string } | null;
  /** In the `gold` book, the source on show. */
  origin: GoldSourceId | null;
  quotes: Map<PriceCode, StoredQuote>;
  holds: Map<PriceCode, Hold>;
}

export type Market = ReadonlyMap<BookId, Book>;

export interface PriceChange extends Reading {
  sourceId: BookId;
  at: number;
  /** The prices before, when the change counts for alerts. */
  announcedFrom: PricePair | null;
}

export function emptyBook(id: BookId): Book {
  return {
    id,
    readAt: null,
    attemptedAt: null,
    failure: null,
    origin: null,
    quotes: new Map(),
    holds: new Map(),
  };
}

export function freshQuotes(
  books: Iterable<Book>,
  code: PriceCode,
  now: number,
): StoredQuote[] {
  return [...books]
    .flatMap(book => book.quotes.get(code) ?? [])
    .filter(quote => !isStale(quote, now));
}

/** What a dollar costs at the banks, if any has a fresh price. */
export function marketDollar(
  books: Iterable<Book>,
  now: number,
): Ticks | undefined {
  const banks = [...books].filter(book => isBankId(book.id));
  const prices = freshQuotes(banks, 'USD', now).map(pricesOf);
  return Math.round(median(prices.map(midpoint))) || undefined;
}
