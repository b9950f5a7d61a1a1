import { execFileSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, it } from 'vitest';
import { Phone, startMarket } from '../services/alerts/phone';
import { programs } from '../support/programs';
import { runRates } from '../support/serverProcess';
import {
  newStorage,
  startTestBackend,
  temporaryFolder,
} from '../support/testBackend';

const everythingAt = backend =>
  Promise.all(
    ['/sync', '/history?bankId=cib&currency=USD&range=1D'].map(backend.get),
  );

it('copies a SQLite installation into PostgreSQL, once', async () => {
  const old = await startTestBackend({ env: { DATA_DIR: temporaryFolder() } });
  await old.show('cib', { USD: [48.1, 48.3] });
  const phone = await Phone.install(old);
  old.clock.advance(1000);
  await old.show('cib', { USD: [48.2, 48.3] });
  const before = await everythingAt(old);
  const env = { ...(await newStorage()), DATA_DIR: old.env.DATA_DIR };
  const copy = () => runRates(['copy-to-postgres'], env);

  expect((await copy()).stderr).toContain('Stop the service');
  await old.service.stop();
  expect((await copy()).stdout).toContain('history: 2 rows');
  expect((await copy()).stderr).toContain('Name an empty one');

  const moved = await startTestBackend({ env, clock: old.clock });
  expect(await everythingAt(moved)).toEqual(before);
  expect(await phone.at(moved).poll()).toEqual(['USD cib 48.1>48.2']);
});

it('comes back whole from pg_dump and pg_restore', async () => {
  const backend = await startMarket();
  const phone = await Phone.install(backend);
  const tool = name => join(dirname(realpathSync(programs.postgres)), name);
  const file = join(temporaryFolder(), 'rates.dump');
  const env = await newStorage();
  execFileSync(tool('pg_dump'), ['-Fc', '-f', file, backend.env.DATABASE_URL]);
  execFileSync(tool('pg_restore'), ['-d', env.DATABASE_URL, file]);

  const restored = await startTestBackend({ env, clock: backend.clock });
  expect(await everythingAt(restored)).toEqual(await everythingAt(backend));
  expect((await phone.at(restored).save()).status).toBe(200);
});
