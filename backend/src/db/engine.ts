// What the backend needs of a database beyond its queries.
import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Engine = 'sqlite' | 'postgres';

/** The database or an open transaction. */
export type Db = Kysely<Tables>;

export type Topic = 'prices' | 'installations';

/** How processes that share a database keep in step. SQLite has only one. */
export interface Peers {
  /** Makes other writers of prices wait until this transaction ends. */
  lockPrices(transaction: Db): Promise<void>;
  /** Tells every process, this one too, once the transaction commits. */
  announce(transaction: Db, topic: Topic, payload?: string): Promise<void>;
  /** The payload is null after a gap in which some may have been missed. */
  onAnnouncement(topic: Topic, handle: (payload: string | null) => void): void;
  /** Stands for election as the one process that runs the scheduled jobs. */
  standForLeader(onChange: (leading: boolean) => void): void;
}

export interface Database {
  engine: Engine;
  db: Db;
  peers: Peers;
  close(): Promise<void>;
}
