import { Migrator, type Kysely, type Migration } from 'kysely';
import type { Log } from '../core/log';
import type { Settings } from '../core/settings';
import type { Database, Engine } from './engine';
import { readMeta } from './metaQueries';
import * as rates from './migrations/001_rates';
import * as alerts from './migrations/002_alerts';
import { connectPostgres } from './postgres';
import { connectSqlite, sqliteFile } from './sqlite';

type Step = (db: Kysely<unknown>, engine: Engine) => Promise<void>;

const MIGRATIONS: Record<string, Step> = {
  '001_rates': rates.up,
  '002_alerts': alerts.up,
};

async function migrate({ db, engine }: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]): [string, Migration] => [
      name,
      { up: connection => up(connection, engine) },
    ]),
  );
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}

/** A database holds real prices or the stand-in's, and never both. */
async function claimFor(prices: 'real' | 'demo', { db }: Database) {
  if ((await readMeta(db, 'prices')) === null) {
    await db
      .insertInto('meta')
      .values({ name: 'prices', value: prices })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  const held = await readMeta(db, 'prices');
  if (held !== prices) {
    throw new Error(
      `This database holds ${held} prices and cannot take ${prices} ones. Check SOURCES_BASE_URL, or name another database.`,
    );
  }
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(
  settings: Settings,
  log: Log,
): Promise<Database> {
  const database = settings.DATABASE_URL
    ? connectPostgres(settings.DATABASE_URL, log)
    : connectSqlite(sqliteFile(settings));
  try {
    await migrate(database);
    await claimFor(settings.SOURCES_BASE_URL ? 'demo' : 'real', database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
