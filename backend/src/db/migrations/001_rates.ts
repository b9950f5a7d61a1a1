import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';
import type { Engine } from '../engine';

const required = (column: ColumnDefinitionBuilder) => column.notNull();

export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  const table = (name: string, key: string[]) =>
    db.schema
      .createTable(name)
      .addPrimaryKeyConstraint(`${name}_key`, key as never[])
      // SQLite then keeps a series' rows side by side, in order of time.
      .modifyEnd(sql.raw(engine === 'sqlite' ? 'without rowid' : ''));

  const seriesTable = (name: string, ...moreKey: string[]) =>
    table(name, ['source_id', 'code', ...moreKey])
      .addColumn('source_id', 'text', required)
      .addColumn('code', 'text', required)
      .addColumn('buy', 'bigint', required)
      .addColumn('sell', 'bigint', required);

  const tables = [
    table('meta', ['name'])
      .addColumn('name', 'text', required)
      .addColumn('value', 'text', required),
    table('sources', ['id'])
      .addColumn('id', 'text', required)
      .addColumn('read_at', 'bigint')
      .addColumn('attempted_at', 'bigint')
      .addColumn('failure_kind', 'text')
      .addColumn('failure_message', 'text')
      .addColumn('origin', 'text'),
    table('source_pages', ['source_id'])
      .addColumn('source_id', 'text', required)
      .addColumn('url', 'text', required),
    seriesTable('quotes')
      .addColumn('kind', 'text', required)
      .addColumn('prev_buy', 'bigint')
      .addColumn('prev_sell', 'bigint')
      .addColumn('buy_changed_at', 'bigint', required)
      .addColumn('sell_changed_at', 'bigint', required)
      .addColumn('fetched_at', 'bigint')
      .addColumn('jump_ratio', 'double precision')
      .addColumn('jumped_at', 'bigint'),
    seriesTable('holds')
      .addColumn('kind', 'text', required)
      .addColumn('polls', 'integer', required)
      .addColumn('witnessed', 'integer', required)
      .addColumn('changed_at', 'bigint', required)
      .addColumn('fetched_at', 'bigint', required),
    table('rejections', ['source_id', 'code', 'shown', 'reason'])
      .addColumn('source_id', 'text', required)
      .addColumn('code', 'text', required)
      .addColumn('shown', 'text', required)
      .addColumn('reason', 'text', required)
      .addColumn('at', 'bigint', required),
    seriesTable('history', 'at')
      .addColumn('at', 'bigint', required)
      .addColumn('kind', 'text', required)
      .addColumn('prev_buy', 'bigint')
      .addColumn('prev_sell', 'bigint'),
    seriesTable('history_outline', 'at').addColumn('at', 'bigint', required),
    table('logos', ['bank_id'])
      .addColumn('bank_id', 'text', required)
      .addColumn('media_type', 'text', required)
      .addColumn('bytes', engine === 'sqlite' ? 'blob' : 'bytea', required)
      .addColumn('fetched_at', 'bigint', required),
  ];
  for (const definition of tables) {
    await definition.execute();
  }
}
