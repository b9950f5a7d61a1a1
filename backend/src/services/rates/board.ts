// A process's copy of the prices in memory. Reads are served from here, so
// they carry on while the database is away.
import { EventEmitter } from 'node:events';
import type { Db } from '../../db/engine';
import { readMarket } from '../../db/rateQueries';
import { snapshotOf, type Snapshot } from './snapshot';

interface BoardEvents {
  /** After every reload: read times or source failures may be all that differs. */
  refresh: [];
  /** After a reload in which some quote differs. */
  change: [before: Snapshot];
}

export class Board extends EventEmitter<BoardEvents> {
  snapshot: Snapshot = snapshotOf(new Map());
  private lastReload: Promise<unknown> = Promise.resolve();
  private nextReload?: Promise<void>;

  constructor(private readonly db: Db) {
    super();
  }

  /** Resolves once the board shows all that was committed before the call. */
  refresh(): Promise<void> {
    // Callers share a reload that has yet to begin, never one under way.
    if (!this.nextReload) {
      this.nextReload = this.lastReload.then(() => {
        this.nextReload = undefined;
        return this.reload();
      });
      this.lastReload = this.nextReload.catch(() => {});
    }
    return this.nextReload;
  }

  private async reload(): Promise<void> {
    const before = this.snapshot;
    this.snapshot = snapshotOf(await readMarket(this.db));
    this.emit('refresh');
    if (this.snapshot.digest !== before.digest) {
      this.emit('change', before);
    }
  }
}
