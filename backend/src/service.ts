// Puts a process together from its settings, and takes it apart again.
import { SECOND } from '@rates/contract';
import { buildApp } from './app';
import type { Backend } from './backend';
import { systemClock, type Clock } from './core/clock';
import { createLog, type Log } from './core/log';
import type { Settings } from './core/settings';
import { openDatabase } from './db/openDatabase';
import { pageMemory } from './db/pageQueries';
import { createWriteProbe } from './db/writeProbe';
import { Collector } from './jobs/collector';
import { runJobsWhileLeading } from './jobs/leaderJobs';
import { repeat } from './jobs/repeat';
import { AlertService } from './services/alerts/alertService';
import { Board } from './services/rates/board';
import { Ledger } from './services/rates/ledger';
import { LIMITS } from './sources/limits';
import { ReaderPool } from './sources/readerPool';
import { createSourceClient } from './sources/sourceClient';
import type { SourceClient } from './sources/types';

// Catches up when a reload failed and no later announcement came.
const RELOAD_EVERY = 20 * SECOND;

export interface ServiceOptions {
  clock?: Clock;
  log?: Log;
  /** Takes the place of every call to a site, so no logos are fetched. */
  sources?: SourceClient;
  /** False leaves out the scheduled jobs: sources are polled only when told. */
  scheduled?: boolean;
}

export interface Service {
  url: string;
  backend: Backend;
  collectNow(): Promise<void>;
  stop(): Promise<void>;
}

export async function startService(
  settings: Settings,
  options: ServiceOptions = {},
): Promise<Service> {
  const { clock = systemClock, log = createLog(settings.LOG_LEVEL) } = options;
  const { scheduled = settings.ROLE !== 'api' } = options;
  const closers: (() => Promise<unknown>)[] = [];
  const stop = async () => {
    for (const close of closers.splice(0).reverse()) {
      await close();
    }
  };

  try {
    const database = await openDatabase(settings, log);
    closers.push(() => database.close());
    const { db, peers } = database;

    const board = new Board(db);
    await board.refresh();
    peers.onAnnouncement('prices', () => {
      board.refresh().catch(err => log.warn({ err }, 'prices not reloaded'));
    });
    closers.push(
      repeat('reload', RELOAD_EVERY, log, () => board.refresh()).stop,
    );

    const alerts = new AlertService({ database, board, clock, log });
    closers.push(() => alerts.stop());

    const ledger = new Ledger(database, board, clock, log);
    // Polls and logos share it, since each thread costs some 50 MB.
    const readers = options.sources ? undefined : new ReaderPool(LIMITS, log);
    const sources =
      options.sources ??
      createSourceClient({
        settings,
        clock,
        log,
        readers,
        memory: pageMemory(db),
      });
    const collector = new Collector({ sources, ledger, board, clock, log });
    const probeWrites = createWriteProbe(db);
    const backend: Backend = {
      settings,
      clock,
      log,
      database,
      probeWrites,
      board,
      ledger,
      collector,
      alerts,
    };

    const app = await buildApp(backend);
    // The collector closes first, since a request may be waiting on a poll.
    closers.push(
      () => app.close(),
      () => collector.close(),
    );
    const url = await app.listen({
      host: settings.HOST,
      port: settings.PORT,
      // Lets a crowd that reconnects at once wait in line, not time out.
      backlog: 8192,
    });
    if (scheduled) {
      closers.push(runJobsWhileLeading(backend, readers).stop);
    }
    return { url, backend, collectNow: () => collector.collectNow(), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
