// One lasting connection hears the other processes and holds the leader's
// lock. Losing it loses both, until it is made again.
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@rates/contract';
import { sql } from 'kysely';
import pg from 'pg';
import type { Log } from '../core/log';
import type { Db, Peers, Topic } from './engine';

const TOPICS: Topic[] = ['prices', 'installations'];
const LEADER_LOCK = 7_261_001;
const PRICES_LOCK = 7_261_002;
const CHECK_EVERY = SECOND;

export class PostgresPeers implements Peers {
  private readonly announcements = new EventEmitter();
  private readonly closing = new AbortController();
  private running?: Promise<void>;
  private onLeadChange?: (leading: boolean) => void;
  private leading = false;

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly log: Log,
  ) {}

  async lockPrices(transaction: Db): Promise<void> {
    await sql`select pg_advisory_xact_lock(${PRICES_LOCK})`.execute(
      transaction,
    );
  }

  async announce(transaction: Db, topic: Topic, payload = ''): Promise<void> {
    await sql`select pg_notify(${topic}, ${payload})`.execute(transaction);
  }

  onAnnouncement(topic: Topic, handle: (payload: string | null) => void): void {
    this.announcements.on(topic, handle);
    this.running ??= this.stayConnected();
  }

  standForLeader(onChange: (leading: boolean) => void): void {
    this.onLeadChange = onChange;
    this.running ??= this.stayConnected();
  }

  async close(): Promise<void> {
    this.closing.abort();
    await this.running;
  }

  private async stayConnected(): Promise<void> {
    do {
      const client = new pg.Client({
        ...this.config,
        query_timeout: 10 * SECOND,
      });
      // The next check fails on a broken connection, and reports it.
      client.on('error', () => {});
      try {
        await this.attend(client);
      } catch (err) {
        this.log.warn({ err }, 'lost touch with the other processes');
      }
      this.setLeading(false);
      await client.end();
    } while (await this.pause());
  }

  private async attend(client: pg.Client): Promise<void> {
    client.on('notification', ({ channel, payload }) =>
      this.announcements.emit(channel, payload ?? ''),
    );
    await client.connect();
    // The server then frees the lock of a leader that hangs or is cut off.
    await client.query(`set idle_session_timeout = '30s'`);
    for (const topic of TOPICS) {
      await client.query(`listen ${topic}`);
      this.announcements.emit(topic, null);
    }
    do {
      if (this.onLeadChange && !this.leading) {
        const { rows } = await client.query<{ won: boolean }>(
          `select pg_try_advisory_lock(${LEADER_LOCK}) as won`,
        );
        this.setLeading(rows[0]?.won === true);
      } else {
        await client.query('select 1');
      }
    } while (await this.pause());
  }

  private setLeading(leading: boolean): void {
    if (leading !== this.leading) {
      this.leading = leading;
      this.onLeadChange?.(leading);
    }
  }

  /** False once closed. */
  private pause(): Promise<boolean> {
    const { signal } = this.closing;
    return sleep(CHECK_EVERY, true, { signal }).catch(() => false);
  }
}
