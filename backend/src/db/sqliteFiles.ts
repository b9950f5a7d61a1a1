// Backing up and restoring the SQLite file.
import { chmodSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { messageOf } from '../core/errors';

function using<T>(file: string, use: (database: Sqlite.Database) => T): T {
  if (!existsSync(file)) {
    throw new Error(`There is no database at ${file}.`);
  }
  const database = new Sqlite(file, { timeout: 1000 });
  try {
    return use(database);
  } finally {
    database.close();
  }
}

/** A consistent copy, even of a database that is in use. */
export function copyDatabase(from: string, to: string): void {
  if (existsSync(to)) {
    throw new Error(`${to} exists already. Name a new file.`);
  }
  // A copy that was cut short never bears the name of a finished one.
  const partial = `${to}.partial`;
  mkdirSync(dirname(to), { recursive: true, mode: 0o700 });
  rmSync(partial, { force: true });
  using(from, database => database.prepare('vacuum into ?').run(partial));
  chmodSync(partial, 0o600);
  renameSync(partial, to);
}

export function refuseIfInUse(file: string): void {
  try {
    // SQLite leaves WAL mode only when no other process has the file open.
    using(file, database => database.pragma('journal_mode = delete'));
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') {
      throw new Error(`${file} is in use. Stop the service first.`);
    }
  }
}

/** Answers where the database that was replaced is kept, if there was one. */
export function restoreDatabase(backup: string, file: string): string | null {
  refuseIfInUse(file);
  const incoming = `${file}.incoming`;
  rmSync(incoming, { force: true });
  try {
    copyDatabase(backup, incoming);
    using(incoming, database => database.prepare('select * from quotes').get());
  } catch (error) {
    rmSync(incoming, { force: true });
    throw new Error(`${backup} is not a usable backup: ${messageOf(error)}`);
  }
  const kept = existsSync(file) ? `${file}.replaced-${Date.now()}` : null;
  for (const suffix of ['', '-wal', '-shm']) {
    if (existsSync(file + suffix)) {
      renameSync(file + suffix, (kept ?? `${file}.orphan`) + suffix);
    }
  }
  renameSync(incoming, file);
  return kept;
}
