import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import type { Settings } from '../core/settings';
import type { Database } from './engine';
import type { Tables } from './tables';

// Waiting for a lock blocks every request, so a locked file fails fast.
const LOCK_WAIT_MS = 100;

// Kysely leaves SQLite's migrations outside a transaction, where a crash
// would leave one half done.
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class AtomicMigrationDialect extends SqliteDialect {
  override createAdapter() {
    return new AtomicMigrationAdapter();
  }
}

/** Stand-in prices get a file of their own, so they never mix with real ones. */
export function sqliteFile(settings: Settings): string {
  const name = settings.SOURCES_BASE_URL ? 'demo.sqlite' : 'rates.sqlite';
  return join(settings.DATA_DIR, name);
}

export function connectSqlite(file: string): Database {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new Sqlite(file, { timeout: LOCK_WAIT_MS });
  database.pragma('journal_mode = WAL');
  // What was acknowledged must outlive a power cut, not only a crash.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  const db = new Kysely<Tables>({
    dialect: new AtomicMigrationDialect({ database }),
  });
  return {
    engine: 'sqlite',
    db,
    peers: {
      lockPrices: async () => {},
      announce: async () => {},
      onAnnouncement: () => {},
      standForLeader: onChange => onChange(true),
    },
    close: () => db.destroy(),
  };
}
