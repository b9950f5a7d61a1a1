import { SECOND } from '@rates/contract';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../core/log';
import type { Database } from './engine';
import { PostgresPeers } from './postgresPeers';
import type { Tables } from './tables';

export function connectPostgres(connectionString: string, log: Log): Database {
  const types = new pg.TypeOverrides();
  // Prices and times both stay far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config: pg.ClientConfig = {
    connectionString,
    types,
    connectionTimeoutMillis: 5 * SECOND,
    query_timeout: 30 * SECOND,
    // A process that hangs in mid-transaction must not keep its locks.
    idle_in_transaction_session_timeout: 30 * SECOND,
  };
  const pool = new pg.Pool(config);
  pool.on('error', err => log.warn({ err }, 'idle database connection lost'));
  // The query in hand fails by itself; an unheard event would end the process.
  pool.on('connect', client => client.on('error', () => {}));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const peers = new PostgresPeers(config, log);
  return {
    engine: 'postgres',
    db,
    peers,
    async close() {
      await peers.close();
      await db.destroy();
    },
  };
}
