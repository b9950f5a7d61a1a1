// The changes that one event makes to the market, gathered to be saved as one.
import { GOLD_ID, type PriceCode, type PricePair } from '@rates/contract';
import type { Reading, SourceId } from '../../sources/types';
import { advanceQuote, type Acceptance } from './arrows';
import {
  emptyBook,
  type Book,
  type BookId,
  type Market,
  type PriceChange,
} from './book';
import type { Surroundings } from './confirmation';

export interface Rejection {
  sourceId: SourceId;
  code: PriceCode;
  /** Null for a row that could not be read. */
  prices: PricePair | null;
  reason: string;
}

export class Revision {
  readonly market: Map<BookId, Book>;
  readonly changes: PriceChange[] = [];
  readonly rejections: Rejection[] = [];

  constructor(
    private readonly before: Market,
    readonly now: number,
  ) {
    this.market = new Map(before);
  }

  /** A copy of the book that is free to change; `before` is left as it was. */
  edit(id: BookId): Book {
    const current = this.market.get(id);
    if (current && current !== this.before.get(id)) {
      return current;
    }
    const copy = current ? structuredClone(current) : emptyBook(id);
    this.market.set(id, copy);
    return copy;
  }

  surroundingsOf(book: Book): Surroundings {
    const others = [...this.market.values()].filter(
      other => other.id !== book.id && other.id !== GOLD_ID,
    );
    return { book, others, now: this.now };
  }

  publish(
    id: BookId,
    reading: Reading,
    acceptance: Omit<Acceptance, 'now'>,
  ): void {
    const book = this.edit(id);
    const old = book.quotes.get(reading.code);
    const { quote, change } = advanceQuote(id, old, reading, {
      ...acceptance,
      now: this.now,
    });
    book.quotes.set(quote.code, quote);
    book.holds.delete(quote.code);
    book.readAt = quote.fetchedAt;
    if (change) {
      this.changes.push(change);
    }
  }
}
