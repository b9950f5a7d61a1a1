import { existsSync } from 'node:fs';
import { createLog } from '../core/log';
import { readSettings } from '../core/settings';
import { copyTables } from '../db/copyTables';
import { openDatabase } from '../db/openDatabase';
import { sqliteFile } from '../db/sqlite';
import {
  copyDatabase,
  refuseIfInUse,
  restoreDatabase,
} from '../db/sqliteFiles';

function ownFile(postgresTool: string): string {
  const settings = readSettings(process.env);
  if (settings.DATABASE_URL) {
    throw new Error(`DATABASE_URL names PostgreSQL: use ${postgresTool}.`);
  }
  return sqliteFile(settings);
}

export function backupCommand(backup: string): void {
  copyDatabase(ownFile('pg_dump'), backup);
  console.log(`Backed up to ${backup}.`);
}

export function restoreCommand(backup: string): void {
  const kept = restoreDatabase(backup, ownFile('pg_restore'));
  console.log(`Restored ${backup}.`);
  if (kept) {
    console.log(`The database that it replaced is kept as ${kept}.`);
  }
}

export async function copyToPostgresCommand(): Promise<void> {
  const settings = readSettings(process.env);
  const file = sqliteFile(settings);
  if (!settings.DATABASE_URL) {
    throw new Error('Set DATABASE_URL to the empty PostgreSQL database.');
  }
  if (!existsSync(file)) {
    throw new Error(`There is no database at ${file}. Check DATA_DIR.`);
  }
  refuseIfInUse(file);
  const log = createLog('silent');
  const to = await openDatabase(settings, log);
  try {
    const local = { ...settings, DATABASE_URL: undefined };
    const from = await openDatabase(local, log);
    const copied = await copyTables(from.db, to.db).finally(from.close);
    for (const [table, rows] of Object.entries(copied)) {
      console.log(`${table}: ${rows} rows`);
    }
  } finally {
    await to.close();
  }
}
