// The scheduled work, which one process does for the whole installation.
import { DAY, HOUR, SECOND } from '@rates/contract';
import type { Backend } from '../backend';
import { writeMeta } from '../db/metaQueries';
import { removeRejectionsBefore } from '../db/rejectionQueries';
import { tidyHistory } from '../services/history/upkeep';
import { startLogoJob } from '../services/logos/logoJob';
import type { ReaderPool } from '../sources/readerPool';
import { repeat, type Job } from './repeat';

export const SIGN_OF_LIFE_EVERY = 15 * SECOND;
const REJECTIONS_KEPT_FOR = 30 * DAY;

function startJobs(backend: Backend, readers?: ReaderPool): Job[] {
  const { settings, collector, alerts, clock, log } = backend;
  const { db } = backend.database;
  collector.start();
  return [
    { stop: async () => collector.stop() },
    ...(readers ? [startLogoJob({ settings, clock, log, db, readers })] : []),
    repeat('sign of life', SIGN_OF_LIFE_EVERY, log, () =>
      writeMeta(db, 'collector_seen_at', String(Date.now())),
    ),
    repeat('history', HOUR, log, signal =>
      tidyHistory(db, clock.now(), signal),
    ),
    repeat('clean-up', DAY, log, async signal => {
      await removeRejectionsBefore(db, clock.now() - REJECTIONS_KEPT_FOR);
      await alerts.removeUnused(signal);
    }),
  ];
}

/** Runs the jobs whenever this process is the leader. Logos need `readers`. */
export function runJobsWhileLeading(
  backend: Backend,
  readers?: ReaderPool,
): Job {
  let jobs: Job[] = [];
  let stopped: Promise<unknown> = Promise.resolve();
  let isClosed = false;
  const stopJobs = () => {
    stopped = Promise.all([stopped, ...jobs.map(job => job.stop())]);
    jobs = [];
  };
  backend.database.peers.standForLeader(leading => {
    if (!isClosed) {
      backend.log.info(leading ? 'collecting' : 'no longer collecting');
      stopJobs();
      jobs = leading ? startJobs(backend, readers) : [];
    }
  });
  return {
    async stop() {
      isClosed = true;
      stopJobs();
      await stopped;
    },
  };
}
