import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('installations')
    .addColumn('key', 'text', column => column.primaryKey().notNull())
    .addColumn('revision', 'integer', column => column.notNull())
    .addColumn('following', 'text')
    .addColumn('journal', 'text', column => column.notNull())
    .addColumn('seen_at', 'bigint', column => column.notNull())
    .execute();
  // Counts installations without reading their rows.
  await db.schema
    .createIndex('installations_off')
    .on('installations')
    .expression(sql`(following is null)`)
    .execute();
  await db.schema
    .createTable('alert_receipts')
    .addColumn('serial', 'bigint', column => column.primaryKey().notNull())
    .addColumn('body', 'text', column => column.notNull())
    .execute();
  // Finds where a series last began afresh without reading a year of it.
  await db.schema
    .createIndex('history_starts')
    .on('history')
    .columns(['source_id', 'code', 'at'])
    .where(sql.ref('prev_buy'), 'is', null)
    .execute();
}
