import type { InsertObject } from 'kysely';
import type { Db } from './engine';
import type { Tables } from './tables';

// Keeps a statement under both engines' limits on bound values.
const ROWS_PER_STATEMENT = 1000;

export async function insertInBatches<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly InsertObject<Tables, Table>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await db.insertInto(table).values(batch).execute();
  }
}
