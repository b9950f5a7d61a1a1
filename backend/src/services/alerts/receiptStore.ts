// SQLite writes on the one thread that also sends, and rewrites a page for
// each row. So a batch is made durable as one receipt, and its rows follow a
// little later. That is sound because SQLite has only this one process.
import { SECOND } from '@rates/contract';
import pLimit from 'p-limit';
import type { Db } from '../../db/engine';
import { storeJournals } from '../../db/installationQueries';
import type { InstallationStore } from './installationStore';
import { addReceipt, removeReceiptsBefore } from './receipts';
import type { AlertState, Installation, Update } from './types';

// Long enough for most acknowledgements to share their alert's write.
const FIRST_WRITE_AFTER = 2 * SECOND;
const NEXT_WRITE_AFTER = SECOND / 10;
const ROWS_PER_WRITE = 500;

export class ReceiptStore implements InstallationStore {
  /** Installations that may be ahead of their rows, oldest receipt first. */
  private readonly ahead = new Map<
    string,
    { latest: Installation; firstSerial: number }
  >();
  private readonly oneAtATime = pLimit(1);
  private nextSerial = 0;
  private nextWriteAt = 0;

  constructor(
    private readonly db: Db,
    private readonly rows: InstallationStore,
  ) {}

  load(keys: string[]): Promise<Map<string, Installation>> {
    return this.oneAtATime(async () => {
      const loaded = await this.rows.load(keys);
      for (const [key, row] of loaded) {
        loaded.set(key, this.ahead.get(key)?.latest ?? row);
      }
      return loaded;
    });
  }

  record(updates: readonly Update[]): Promise<Set<string>> {
    return this.oneAtATime(async () => {
      const current = updates.filter(
        ({ installation: { key, revision } }) =>
          revision > (this.ahead.get(key)?.latest.revision ?? 0),
      );
      if (current.length > 0) {
        const serial = this.nextSerial++;
        await addReceipt(this.db, serial, current);
        current.forEach(({ installation }) => this.note(installation, serial));
      }
      return new Set(current.map(({ installation }) => installation.key));
    });
  }

  edit(key: string, now: number, change: (state: AlertState) => AlertState) {
    return this.oneAtATime(async () => {
      await this.writeRows([key]);
      const edited = await this.rows.edit(key, now, change);
      // Its row is up to date, but `record` must learn of the new revision.
      if (edited) {
        this.note(edited, this.nextSerial);
      }
      return edited;
    });
  }

  flush(): Promise<void> {
    return this.oneAtATime(() => this.writeRows([...this.ahead.keys()]));
  }

  async tidy(): Promise<void> {
    if (this.ahead.size === 0 || performance.now() < this.nextWriteAt) {
      return;
    }
    await this.oneAtATime(async () => {
      const keys = [...this.ahead.keys()].slice(0, ROWS_PER_WRITE);
      await this.writeRows(keys);
      keys.forEach(key => this.ahead.delete(key));
      const [oldest] = this.ahead.values();
      await removeReceiptsBefore(
        this.db,
        oldest?.firstSerial ?? this.nextSerial,
      );
      this.nextWriteAt = performance.now() + NEXT_WRITE_AFTER;
    });
  }

  private note(latest: Installation, serial: number): void {
    if (this.ahead.size === 0) {
      this.nextWriteAt = performance.now() + FIRST_WRITE_AFTER;
    }
    const firstSerial = this.ahead.get(latest.key)?.firstSerial ?? serial;
    this.ahead.set(latest.key, { latest, firstSerial });
  }

  private async writeRows(keys: string[]): Promise<void> {
    const latest = keys.flatMap(key => this.ahead.get(key)?.latest ?? []);
    for (let start = 0; start < latest.length; start += ROWS_PER_WRITE) {
      await storeJournals(this.db, latest.slice(start, start + ROWS_PER_WRITE));
    }
  }
}
