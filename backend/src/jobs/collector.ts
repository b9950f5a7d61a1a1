// Polls each source on a timer of its own, so that none waits for another.
import type { Clock } from '../core/clock';
import { messageOf } from '../core/errors';
import type { Log } from '../core/log';
import type { Board } from '../services/rates/board';
import { marketDollar } from '../services/rates/book';
import type { Ledger } from '../services/rates/ledger';
import { SourceError } from '../sources/sourceError';
import type { SourceClient, SourceId } from '../sources/types';
import { POLL_EVERY, pollDelay } from './pollDelay';

interface Parts {
  sources: SourceClient;
  ledger: Pick<Ledger, 'recordPage' | 'recordFailure'>;
  board: Pick<Board, 'snapshot'>;
  clock: Clock;
  log: Log;
}

export class Collector {
  private readonly underWay = new Map<SourceId, Promise<unknown>>();
  private readonly timers = new Map<SourceId, NodeJS.Timeout>();
  private readonly failuresInARow = new Map<SourceId, number>();
  /** Resolves once every source has been polled since the latest `start`. */
  firstRound: Promise<void> = Promise.resolve();
  private isScheduled = false;
  private isClosed = false;

  constructor(private readonly parts: Parts) {}

  get sourceIds(): readonly SourceId[] {
    return this.parts.sources.ids;
  }

  start(): void {
    this.isScheduled = true;
    this.firstRound = this.pollEverySource();
  }

  stop(): void {
    this.isScheduled = false;
    this.timers.forEach(clearTimeout);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.stop();
    await this.parts.sources.close();
    await Promise.all(this.underWay.values());
  }

  /**
   * Polls now, whatever the back-off, and resolves once the board shows the
   * result. Rejects if a result could not be saved.
   */
  async collectNow(ids = this.sourceIds): Promise<void> {
    const results = await Promise.allSettled(ids.map(id => this.pollEarly(id)));
    const unsaved = results.find(result => result.status === 'rejected');
    if (unsaved) {
      throw unsaved.reason;
    }
  }

  private async pollEverySource(): Promise<void> {
    // What could not be saved is logged where it happens.
    await this.collectNow().catch(() => {});
    const noneAnswered = this.sourceIds.every(id =>
      this.failuresInARow.get(id),
    );
    if (noneAnswered && !this.isClosed) {
      this.parts.log.error(
        'No source answered, so there are no new prices to show. To see the app without reaching the banks, run `npm run demo`.',
      );
    }
  }

  /** Sources polled together come due one by one, which staggers them. */
  private pollEarly(id: SourceId): Promise<void> {
    const place = this.sourceIds.indexOf(id) / this.sourceIds.length;
    return this.enqueue(id, (place * POLL_EVERY) / 2);
  }

  private enqueue(id: SourceId, headStart: number): Promise<void> {
    const earlier = this.underWay.get(id) ?? Promise.resolve();
    const poll = earlier.then(() => this.poll(id, headStart));
    const logged = poll.catch(err =>
      this.parts.log.error({ source: id, err }, 'a poll could not be saved'),
    );
    this.underWay.set(id, logged);
    return poll;
  }

  private async poll(id: SourceId, headStart: number): Promise<void> {
    if (this.isClosed) {
      return;
    }
    clearTimeout(this.timers.get(id));
    const startedAt = Date.now();
    const outcome = await this.read(id);
    if (this.isClosed) {
      return;
    }
    const failure = outcome instanceof SourceError ? outcome : null;
    const failures = failure ? (this.failuresInARow.get(id) ?? 0) + 1 : 0;
    this.failuresInARow.set(id, failures);
    const delay = pollDelay(failure, failures);
    // A wait that the site asked for, or a back-off, is never cut short.
    const isRoutine = delay === POLL_EVERY && !failure?.retryAfterMs;
    const used = isRoutine ? Date.now() - startedAt + headStart : 0;
    this.schedule(id, delay - used);

    const { ledger } = this.parts;
    await (outcome instanceof SourceError
      ? ledger.recordFailure(id, outcome)
      : ledger.recordPage(id, outcome));
  }

  private async read(id: SourceId) {
    const { sources, board, clock } = this.parts;
    const others = [...board.snapshot.market.values()].filter(
      book => book.id !== id,
    );
    try {
      const now = clock.now();
      return await sources.poll(id, { usd: marketDollar(others, now), now });
    } catch (error) {
      return error instanceof SourceError
        ? error
        : new SourceError('unreachable', messageOf(error));
    }
  }

  private schedule(id: SourceId, delay: number): void {
    if (this.isScheduled) {
      const due = () => void this.enqueue(id, 0);
      this.timers.set(id, setTimeout(due, Math.max(delay, 0)));
    }
  }
}
