// Serves the installations that are in touch, many to a database round trip.
// A hand-over is stored before it is sent, and only if nobody wrote the row
// since it was read, so neither a crash nor a second process repeats an alert.
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { CurrencyCode } from '@rates/contract';
import type { Clock } from '../../core/clock';
import type { Log } from '../../core/log';
import { followedCurrencies } from './following';
import type { InstallationStore } from './installationStore';
import { decide, Presence, type Listener, type Turn } from './presence';
import type { Trails } from './types';

// Large enough to share the cost of a commit, small enough not to stall reads.
const BATCH_SIZE = 1000;

export class Dispatcher {
  private readonly presences = new Map<string, Presence>();
  private readonly waiting = new Set<Presence>();
  private running?: Promise<void>;
  /** A pass under way may already have read the trails that `run` is about. */
  private passWanted = false;
  private stopped = false;
  private failing = false;

  constructor(
    private readonly store: InstallationStore,
    private readonly currentTrails: () => Promise<Trails>,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {}

  /** Installations with a socket that has been answered. */
  get connected(): number {
    return [...this.presences.values()].filter(({ listeners }) =>
      listeners.some(listener => listener.sent !== null),
    ).length;
  }

  join(key: string, listener: Listener): void {
    const presence = this.presences.get(key) ?? new Presence(key);
    this.presences.set(key, presence);
    presence.join(listener);
    this.serve(presence);
  }

  leave(key: string, listener: Listener): void {
    const presence = this.presences.get(key);
    if (presence) {
      presence.leave(listener);
      this.dropIfIdle(presence);
    }
  }

  acknowledge(key: string, ids: readonly string[]): void {
    const presence = this.presences.get(key);
    if (presence) {
      presence.noteAcks(ids);
      this.serve(presence);
    }
  }

  /** After a write from elsewhere to one row or, with null, to any. */
  reread(key: string | null): void {
    for (const each of key === null ? this.presences.keys() : [key]) {
      const presence = this.presences.get(each);
      if (presence) {
        presence.forget();
        this.serve(presence);
      }
    }
  }

  wakeFollowers(moved: ReadonlySet<CurrencyCode>): void {
    for (const presence of this.presences.values()) {
      const following = presence.installation?.following;
      // Undefined: its choices are being read, and may name any currency.
      if (
        following === undefined ||
        (following && followedCurrencies(following).some(c => moved.has(c)))
      ) {
        this.serve(presence);
      }
    }
  }

  /** Serves those whose wait has ended, and retries after a failure. */
  tick(): Promise<void> {
    const now = this.clock.now();
    for (const presence of this.presences.values()) {
      if (presence.wakeAt <= now) {
        this.waiting.add(presence);
      }
    }
    this.run();
    return this.running ?? Promise.resolve();
  }

  /** Brings the trails up to date even if nobody waits, which wakes followers. */
  run(): void {
    if (!this.stopped) {
      this.passWanted = true;
      this.running ??= this.drain();
    }
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.running;
  }

  private serve(presence: Presence): void {
    this.waiting.add(presence);
    this.run();
  }

  private holds(presence: Presence): boolean {
    return this.presences.get(presence.key) === presence;
  }

  private dropIfIdle(presence: Presence): void {
    if (presence.isIdle && this.holds(presence)) {
      this.presences.delete(presence.key);
      this.waiting.delete(presence);
    }
  }

  private async drain(): Promise<void> {
    try {
      do {
        // What arrives in this turn of the event loop joins the batch.
        await yieldToRequests();
        this.passWanted = false;
        await this.serveBatch(await this.currentTrails());
        if (this.waiting.size === 0) {
          await this.store.tidy?.();
        }
      } while ((this.passWanted || this.waiting.size > 0) && !this.stopped);
    } catch (err) {
      this.failWaiting(err);
    }
    this.running = undefined;
  }

  private async serveBatch(market: Trails): Promise<void> {
    const turns: Turn[] = [];
    for (const presence of this.waiting) {
      this.waiting.delete(presence);
      if (turns.push(presence.beginTurn()) === BATCH_SIZE) {
        break;
      }
    }
    const unfinished = new Set(turns);
    try {
      const unread = turns.filter(turn => !turn.installation);
      const keys = unread.map(turn => turn.presence.key);
      const read = await this.store.load(keys);
      for (const turn of unread) {
        turn.installation = read.get(turn.presence.key);
      }
      const now = this.clock.now();
      const moment = { market, now, marks: new Map() };
      turns.forEach(turn => decide(turn, moment));
      const updates = turns.flatMap(turn => turn.update ?? []);
      const stored = await this.store.record(updates);
      this.failing &&= updates.length === 0;
      for (const turn of turns) {
        if (!turn.update || stored.has(turn.presence.key)) {
          unfinished.delete(turn);
          turn.presence.endTurn(turn, now);
          this.dropIfIdle(turn.presence);
        }
      }
    } finally {
      for (const turn of unfinished) {
        // One that has left must not meet its successor in a batch.
        if (this.holds(turn.presence)) {
          turn.presence.abandonTurn(turn);
          this.waiting.add(turn.presence);
        }
      }
    }
  }

  private failWaiting(error: unknown): void {
    if (!this.failing) {
      this.log.error({ err: error }, 'alerts are waiting for the database');
    }
    this.failing = true;
    for (const presence of this.waiting) {
      presence.failPolls(error);
      this.dropIfIdle(presence);
    }
  }
}
