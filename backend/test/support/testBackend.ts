// The real service on a database of its own, stopped when the test ends. The
// `postgres` project runs the same tests on PostgreSQL.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { createLog } from '../../src/core/log';
import { readSettings } from '../../src/core/settings';
import { startService } from '../../src/service';
import { newDatabase } from './postgresServer';
import { ScriptedSources } from './scriptedSources';

export const onPostgres = Boolean(inject('postgresUrl'));

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'rates-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings that name a new, empty database. */
export async function newStorage() {
  return {
    DATA_DIR: temporaryFolder(),
    DATABASE_URL: onPostgres
      ? await newDatabase(inject('postgresUrl'))
      : undefined,
  };
}

export class TestClock {
  time: number;

  constructor(start = '2027-01-06T10:00:00Z') {
    this.time = Date.parse(start);
  }

  now() {
    return this.time;
  }

  advance(ms) {
    this.time += ms;
  }

  set(iso) {
    this.time = Date.parse(iso);
  }
}

/**
 * `sources: null` uses the real fetcher, for which `env` must hold
 * SOURCES_BASE_URL. Pass another backend's `env` and `clock` for a second
 * process on the same database.
 */
export async function startTestBackend({
  env: given = {},
  clock = new TestClock(),
  sources = new ScriptedSources(),
  scheduled = false,
} = {}) {
  if (!sources && !given.SOURCES_BASE_URL) {
    throw new Error('A test may fetch only from a stand-in.');
  }
  const env = {
    PORT: '0',
    ...(given.DATA_DIR ? {} : await newStorage()),
    ...given,
  };
  const logged = [];
  const log = createLog('info', { write: l => logged.push(JSON.parse(l)) });
  const start = () =>
    startService(readSettings(env), { clock, sources, log, scheduled });

  const backend = {
    env,
    clock,
    sources,
    logged,
    service: await start(),
    get url() {
      return backend.service.url;
    },
    /** The database, board, ledger, collector and alerts. */
    get parts() {
      return backend.service.backend;
    },
    /** Polls the named sources, or all of them. */
    collect: (...ids) =>
      backend.parts.collector.collectNow(ids.length > 0 ? ids : undefined),
    /** Sets a source's page, as in `pageOf`, and polls it. */
    async show(id, prices, datedAt = null) {
      sources.show(id, prices, datedAt);
      await backend.collect(id);
    },
    get: async path => (await fetch(backend.url + path)).json(),
    quote: async (bank, currency = 'USD') =>
      (await backend.get(`/quotes?bank=${bank}&currency=${currency}`))[0],
    /** `whileDown` runs between the stop and the start. */
    async restart(whileDown = async () => {}) {
      await backend.service.stop();
      await whileDown();
      backend.service = await start();
    },
  };
  onTestFinished(() => backend.service.stop());
  return backend;
}
