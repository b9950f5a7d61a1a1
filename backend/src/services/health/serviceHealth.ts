// Whether the installation as a whole is doing its job.
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@rates/contract';
import type { Backend } from '../../backend';
import { messageOf } from '../../core/errors';
import { readMeta } from '../../db/metaQueries';
import { SIGN_OF_LIFE_EVERY } from '../../jobs/leaderJobs';

export const HEALTH_STATES = ['ok', 'degraded', 'failing'] as const;
export const DATABASE_STATES = ['ok', 'unwritable', 'unreachable'] as const;
export const COLLECTOR_STATES = ['running', 'stopped', 'unknown'] as const;

interface Findings {
  database: (typeof DATABASE_STATES)[number];
  /** The driver's own words, which may name a host or a path. */
  databaseCause: string | null;
  collector: (typeof COLLECTOR_STATES)[number];
}

export interface ServiceHealth extends Findings {
  status: (typeof HEALTH_STATES)[number];
  problems: string[];
  /** The newest good read of any source. */
  readAt: number | null;
}

// Leaves a standby collector time to take over before anyone is woken.
const STOPPED_AFTER = 4 * SIGN_OF_LIFE_EVERY;
const NO_PRICES_AFTER = 5 * MINUTE;
const DATABASE_DEADLINE = 3 * SECOND;

/** A database that has gone silent must not silence the report of it. */
export function withinDeadline<T>(query: Promise<T>): Promise<T> {
  const late = sleep(DATABASE_DEADLINE, null, { ref: false }).then(() => {
    throw new Error(`No answer in ${DATABASE_DEADLINE / SECOND} s.`);
  });
  return Promise.race([query, late]);
}

async function examine({ database, probeWrites }: Backend): Promise<Findings> {
  const [seenAt, writeFault] = await Promise.all([
    withinDeadline(readMeta(database.db, 'collector_seen_at')),
    withinDeadline(probeWrites()).catch(messageOf),
  ]);
  // The sign of life goes by the real clock, which the demo does not move.
  const isAlive = Date.now() - Number(seenAt) < STOPPED_AFTER;
  return {
    database: writeFault ? 'unwritable' : 'ok',
    databaseCause: writeFault,
    collector: isAlive ? 'running' : 'stopped',
  };
}

export async function serviceHealth(backend: Backend): Promise<ServiceHealth> {
  const findings = await examine(backend).catch((error): Findings => ({
    database: 'unreachable',
    databaseCause: messageOf(error),
    collector: 'unknown',
  }));
  const listings = [...backend.board.snapshot.listings.values()];
  const readAt = Math.max(0, ...listings.map(listing => listing.readAt));

  const problems: string[] = [];
  if (findings.database !== 'ok') {
    problems.push(
      `The database is ${findings.database}. The last prices are still served, but nothing new is saved.`,
    );
  }
  if (findings.collector === 'stopped') {
    problems.push('The collector has stopped.');
  }
  let status: ServiceHealth['status'] = problems.length > 0 ? 'failing' : 'ok';
  if (backend.clock.now() - readAt > NO_PRICES_AFTER) {
    problems.push(
      `No source has given a price in the past ${NO_PRICES_AFTER / MINUTE} minutes.`,
    );
    status = status === 'ok' ? 'degraded' : status;
  }
  return { ...findings, status, problems, readAt: readAt || null };
}
