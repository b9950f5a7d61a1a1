// A receipt records one batch of updates in one small row, because each
// journal entry that many installations now share is written only once.
import type { Db } from '../../db/engine';
import { loadInstallations, storeJournals } from '../../db/installationQueries';
import type { Installation, Journal, Update } from './types';

type Field = keyof Journal;

interface Receipt {
  entries: Journal[];
  /** `entries` are indices into the list above. */
  updates: [key: string, revision: number, seenAt: number, entries: number[]][];
}

export async function addReceipt(
  db: Db,
  serial: number,
  updates: readonly Update[],
): Promise<void> {
  const receipt: Receipt = { entries: [], updates: [] };
  const indices = new Map<unknown, number>();
  for (const { installation, previous } of updates) {
    const { key, revision, seenAt, journal } = installation;
    const changed: number[] = [];
    for (const field of Object.keys(journal) as Field[]) {
      const value = journal[field];
      if (value !== previous[field]) {
        const index =
          indices.get(value) ?? receipt.entries.push({ [field]: value }) - 1;
        indices.set(value, index);
        changed.push(index);
      }
    }
    receipt.updates.push([key, revision, seenAt, changed]);
  }
  const body = JSON.stringify(receipt);
  await db.insertInto('alert_receipts').values({ serial, body }).execute();
}

export async function removeReceiptsBefore(db: Db, serial: number) {
  await db.deleteFrom('alert_receipts').where('serial', '<', serial).execute();
}

/** Brings the rows up to date with what the last run left. Safe to repeat. */
export async function replayReceipts(db: Db): Promise<void> {
  const rows = await db
    .selectFrom('alert_receipts')
    .selectAll()
    .orderBy('serial')
    .execute();
  for (const { serial, body } of rows) {
    const { entries, updates }: Receipt = JSON.parse(body);
    const stored = await loadInstallations(
      db,
      updates.map(([key]) => key),
    );
    const replayed = updates.flatMap(
      ([key, revision, seenAt, changed]): Installation[] => {
        const old = stored.get(key);
        const changes = changed.map(index => entries[index]);
        const journal = Object.assign({}, old?.journal, ...changes);
        return old ? [{ ...old, revision, seenAt, journal }] : [];
      },
    );
    await storeJournals(db, replayed);
    await removeReceiptsBefore(db, serial + 1);
  }
}
