// Reads and writes installations so that no write is built on a stale copy,
// however many processes share the database.
import type { Database } from '../../db/engine';
import {
  editInstallation,
  loadInstallations,
  storeJournals,
} from '../../db/installationQueries';
import type { AlertState, Installation, Update } from './types';

export interface InstallationStore {
  load(keys: string[]): Promise<Map<string, Installation>>;
  /** Resolves to the keys that are now durable; the rest had changed meanwhile. */
  record(updates: readonly Update[]): Promise<Set<string>>;
  /** Undefined if there is no such installation. */
  edit(
    key: string,
    now: number,
    change: (state: AlertState) => AlertState,
  ): Promise<Installation | undefined>;
  /** Makes the table show all that was recorded. */
  flush?(): Promise<void>;
  /** Upkeep, for when no copy is on its way to `record`. */
  tidy?(): Promise<void>;
}

export function rowStore({ db, peers }: Database): InstallationStore {
  return {
    load: keys => loadInstallations(db, keys),
    record: updates =>
      storeJournals(
        db,
        updates.map(update => update.installation),
      ),
    edit: (key, now, change) =>
      db.transaction().execute(async transaction => {
        const edited = await editInstallation(transaction, key, now, change);
        if (edited) {
          await peers.announce(transaction, 'installations', key);
        }
        return edited;
      }),
  };
}
