import { isDeepStrictEqual } from 'node:util';
import type { Market } from '../services/rates/book';
import { emptyBook } from '../services/rates/book';
import { marketOf, rowsOf } from './bookRows';
import type { Db } from './engine';

/** Call it in a transaction: the three tables must be read as of one moment. */
export async function loadMarket(transaction: Db): Promise<Market> {
  return marketOf({
    sources: await transaction.selectFrom('sources').selectAll().execute(),
    quotes: await transaction.selectFrom('quotes').selectAll().execute(),
    holds: await transaction.selectFrom('holds').selectAll().execute(),
  });
}

export function readMarket(db: Db): Promise<Market> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(loadMarket);
}

function missingFrom<Row>(rows: Row[], others: Row[]): Row[] {
  return rows.filter(row => !others.some(o => isDeepStrictEqual(row, o)));
}

/** Writes only the rows in which `after` differs from `before`. */
export async function saveMarket(
  transaction: Db,
  before: Market,
  after: Market,
): Promise<void> {
  for (const book of after.values()) {
    if (book === before.get(book.id)) {
      continue;
    }
    const old = rowsOf(before.get(book.id) ?? emptyBook(book.id));
    const next = rowsOf(book);
    for (const row of next.sources) {
      await transaction
        .insertInto('sources')
        .values(row)
        .onConflict(conflict => conflict.column('id').doUpdateSet(row))
        .execute();
    }
    for (const table of ['quotes', 'holds'] as const) {
      type Row = (typeof old)[typeof table][number];
      const gone = missingFrom<Row>(old[table], next[table]);
      const added = missingFrom<Row>(next[table], old[table]);
      if (gone.length > 0) {
        const codes = gone.map(row => row.code);
        await transaction
          .deleteFrom(table)
          .where('source_id', '=', book.id)
          .where('code', 'in', codes)
          .execute();
      }
      if (added.length > 0) {
        await transaction.insertInto(table).values(added).execute();
      }
    }
  }
}
