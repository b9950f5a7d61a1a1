// Translates between a book and the rows that store it.
import { emptyBook, type Book, type Market } from '../services/rates/book';
import type { HoldRow, QuoteRow, SourceRow } from './tables';

export interface BookRows {
  sources: SourceRow[];
  quotes: QuoteRow[];
  holds: HoldRow[];
}

export function rowsOf(book: Book): BookRows {
  return {
    sources: [
      {
        id: book.id,
        read_at: book.readAt,
        attempted_at: book.attemptedAt,
        failure_kind: book.failure?.kind ?? null,
        failure_message: book.failure?.message ?? null,
        origin: book.origin,
      },
    ],
    quotes: [...book.quotes.values()].map(quote => ({
      source_id: book.id,
      code: quote.code,
      kind: quote.kind,
      buy: quote.buy.price,
      sell: quote.sell.price,
      prev_buy: quote.buy.previous,
      prev_sell: quote.sell.previous,
      buy_changed_at: quote.buy.changedAt,
      sell_changed_at: quote.sell.changedAt,
      fetched_at: quote.fetchedAt === book.readAt ? null : quote.fetchedAt,
      jump_ratio: quote.lastJump?.ratio ?? null,
      jumped_at: quote.lastJump?.at ?? null,
    })),
    holds: [...book.holds.values()].map(hold => ({
      source_id: book.id,
      code: hold.code,
      kind: hold.kind,
      buy: hold.buy,
      sell: hold.sell,
      polls: hold.polls,
      witnessed: hold.witnessed ? 1 : 0,
      changed_at: hold.changedAt,
      fetched_at: hold.fetchedAt,
    })),
  };
}

export function marketOf({ sources, quotes, holds }: BookRows): Market {
  const market = new Map(
    sources.map(row => [
      row.id,
      {
        ...emptyBook(row.id),
        readAt: row.read_at,
        attemptedAt: row.attempted_at,
        failure: row.failure_kind && {
          kind: row.failure_kind,
          message: row.failure_message ?? '',
        },
        origin: row.origin,
      },
    ]),
  );
  for (const row of quotes) {
    const book = market.get(row.source_id);
    book?.quotes.set(row.code, {
      code: row.code,
      kind: row.kind,
      buy: {
        price: row.buy,
        previous: row.prev_buy,
        changedAt: row.buy_changed_at,
      },
      sell: {
        price: row.sell,
        previous: row.prev_sell,
        changedAt: row.sell_changed_at,
      },
      fetchedAt: row.fetched_at ?? book.readAt ?? 0,
      lastJump:
        row.jump_ratio === null || row.jumped_at === null
          ? null
          : { ratio: row.jump_ratio, at: row.jumped_at },
    });
  }
  for (const row of holds) {
    market.get(row.source_id)?.holds.set(row.code, {
      code: row.code,
      kind: row.kind,
      buy: row.buy,
      sell: row.sell,
      polls: row.polls,
      witnessed: row.witnessed === 1,
      changedAt: row.changed_at,
      fetchedAt: row.fetched_at,
    });
  }
  return market;
}
