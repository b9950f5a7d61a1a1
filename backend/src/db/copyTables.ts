import type { Db } from './engine';
import { insertInBatches } from './insertInBatches';
import type { Tables } from './tables';

const ROWS_IN_MEMORY = 10_000;

/** Copies all of a SQLite database into an empty one, or nothing. */
export async function copyTables(
  from: Db,
  to: Db,
): Promise<Record<string, number>> {
  const tables = (await from.introspection.getTables())
    .map(table => table.name as keyof Tables)
    // It describes the database that it is in.
    .filter(name => name !== 'meta');

  return to.transaction().execute(async transaction => {
    const copied: Record<string, number> = {};
    for (const table of tables) {
      const existing = transaction.selectFrom(table).selectAll().limit(1);
      if (await existing.executeTakeFirst()) {
        throw new Error(`The target already has ${table}. Name an empty one.`);
      }
      let count = 0;
      const rows = [];
      for await (const row of from.selectFrom(table).selectAll().stream()) {
        rows.push(row);
        if (++count % ROWS_IN_MEMORY === 0) {
          await insertInBatches(transaction, table, rows.splice(0));
        }
      }
      await insertInBatches(transaction, table, rows);
      copied[table] = count;
    }
    return copied;
  });
}
