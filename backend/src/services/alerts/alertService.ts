// All that routes, sockets and jobs ask of alerts.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, type AlertChoices, type RateAlert } from '@rates/contract';
import type { Clock } from '../../core/clock';
import { Refusal } from '../../core/errors';
import type { Log } from '../../core/log';
import type { Database } from '../../db/engine';
import {
  addInstallation,
  countInstallations,
  removeInstallations,
} from '../../db/installationQueries';
import type { Board } from '../rates/board';
import { installationKey, newToken } from './credentials';
import { Dispatcher } from './dispatcher';
import { sampleTrail } from './dueAlerts';
import { withChoices } from './following';
import { rowStore, type InstallationStore } from './installationStore';
import { replayReceipts } from './receipts';
import { ReceiptStore } from './receiptStore';
import { SocketSession, type Connection } from './socketSession';
import { TrailCache } from './trailCache';
import type { AlertState, Trails } from './types';

// Waits go by the clock, which can jump, so their ends are looked for.
const TICK_MS = 250;
// The app registers again by itself after a 401, so removal loses nothing.
const KEPT_WITH_ALERTS_ON = 180 * DAY;
const KEPT_WITH_ALERTS_OFF = 7 * DAY;
// Removal reads every row, and first runs as a crowd reconnects after a restart.
const REST_PER_WORK = 9;
const MOST_WAITING_POLLS = 5000;

interface Parts {
  database: Database;
  board: Board;
  clock: Clock;
  log: Log;
}

export function unauthorized(): Refusal {
  const message = "Send this device's token as a Bearer, or register again.";
  return new Refusal(401, 'unauthorized', message);
}

export class AlertService {
  private readonly trails: TrailCache;
  private readonly store: InstallationStore;
  private readonly dispatcher: Dispatcher;
  private readonly ticker: NodeJS.Timeout;
  private replayed?: Promise<void>;
  private waitingPolls = 0;

  constructor(private readonly parts: Parts) {
    const { database, board, clock, log } = parts;
    const { db, peers } = database;
    this.trails = new TrailCache(db, board, clock, moved =>
      this.dispatcher.wakeFollowers(moved),
    );
    const rows = rowStore(database);
    this.store =
      database.engine === 'sqlite' ? new ReceiptStore(db, rows) : rows;
    this.dispatcher = new Dispatcher(
      this.store,
      () => this.prepare(),
      clock,
      log,
    );
    board.on('change', () => this.dispatcher.run());
    peers.onAnnouncement('installations', key => this.dispatcher.reread(key));
    this.ticker = setInterval(() => this.deliverDue(), TICK_MS).unref();
  }

  /** Always a new installation: knowing a device id gives no hold on another. */
  async register(deviceId: string): Promise<string> {
    const { database, clock } = this.parts;
    const token = newToken();
    const key = installationKey(deviceId, token);
    const state = { following: null, journal: {} };
    await addInstallation(database.db, key, state, clock.now());
    return token;
  }

  /** Resolves to the time of saving, once the choices are stored. */
  saveChoices(key: string, choices: AlertChoices): Promise<number> {
    return this.edit(key, (state, trails, now) =>
      withChoices(state, choices, trails, now),
    );
  }

  async askForTest(key: string): Promise<void> {
    await this.edit(key, ({ following, journal }, trails, now) => {
      if (!sampleTrail(following, trails, now)) {
        const message = 'There is no fresh dollar price for a test to show.';
        throw new Refusal(409, 'no_prices', message);
      }
      const test = { id: `test-${randomUUID()}`, askedAt: now };
      return { following, journal: { ...journal, test } };
    });
  }

  /** Takes the acknowledgements, then hands over what is due. */
  async poll(key: string, acks: readonly string[]): Promise<RateAlert[]> {
    if (this.waitingPolls >= MOST_WAITING_POLLS) {
      throw new Refusal(503, 'busy', 'Too many calls are waiting. Try again.');
    }
    this.waitingPolls += 1;
    try {
      return await new Promise((answer, fail) => {
        const refuse = () => fail(unauthorized());
        this.dispatcher.join(key, { sent: null, answer, refuse, fail });
        this.dispatcher.acknowledge(key, acks);
      });
    } finally {
      this.waitingPolls -= 1;
    }
  }

  attach(connection: Connection): SocketSession {
    return new SocketSession(connection, this.dispatcher);
  }

  /** Resolves once every socket has been sent what it is due by now. */
  deliverDue(): Promise<void> {
    return this.dispatcher.tick();
  }

  /** `connected` counts this process's sockets alone. */
  async counts() {
    const stored = await countInstallations(this.parts.database.db);
    return { ...stored, connected: this.dispatcher.connected };
  }

  async removeUnused(signal?: AbortSignal): Promise<number> {
    const { database, clock } = this.parts;
    const seenBefore = {
      alertsOn: clock.now() - KEPT_WITH_ALERTS_ON,
      alertsOff: clock.now() - KEPT_WITH_ALERTS_OFF,
    };
    await this.prepare();
    await this.store.flush?.();
    let removed = 0;
    for (let slice = 0; slice <= 0xff; slice++) {
      const prefix = slice.toString(16).padStart(2, '0');
      const start = performance.now();
      removed += await removeInstallations(database.db, prefix, seenBefore);
      await sleep((performance.now() - start) * REST_PER_WORK, 0, { signal });
    }
    return removed;
  }

  stop(): Promise<void> {
    clearInterval(this.ticker);
    return this.dispatcher.stop();
  }

  /** Precedes any use of the store, so that starting needs no write. */
  private async prepare(): Promise<Trails> {
    // On PostgreSQL too, whose tables may have been copied from SQLite.
    this.replayed ??= replayReceipts(this.parts.database.db).catch(error => {
      this.replayed = undefined;
      throw error;
    });
    await this.replayed;
    return this.trails.current();
  }

  private async edit(
    key: string,
    change: (state: AlertState, trails: Trails, now: number) => AlertState,
  ): Promise<number> {
    const trails = await this.prepare();
    const now = this.parts.clock.now();
    if (
      !(await this.store.edit(key, now, state => change(state, trails, now)))
    ) {
      throw unauthorized();
    }
    this.dispatcher.reread(key);
    return now;
  }
}
