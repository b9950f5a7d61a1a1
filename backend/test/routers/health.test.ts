import { MINUTE } from '@rates/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { writeMeta } from '../../src/db/metaQueries';
import { startTestBackend } from '../support/testBackend';

async function start({ collectorSeenAgo = 0 } = {}) {
  const backend = await startTestBackend({ env: { ADMIN_TOKEN: 'token' } });
  const { db } = backend.parts.database;
  const seenAt = String(Date.now() - collectorSeenAgo);
  await writeMeta(db, 'collector_seen_at', seenAt);
  await backend.show('cib', { USD: [48.1, 48.2] });
  const health = async () => {
    const response = await fetch(`${backend.url}/health`);
    return { code: response.status, ...(await response.json()) };
  };
  return { backend, db, health };
}

test('a running service is healthy, and counts its sources', async () => {
  const { backend, health } = await start();
  await backend.collect('qnb');
  expect(await health()).toEqual({
    code: 200,
    status: 'ok',
    problems: [],
    database: 'ok',
    collector: 'running',
    lastReadAt: '2027-01-06T10:00:00.000Z',
    sources: { working: 1, unreachable: 1, 'not-polled': 32 },
  });
});

test('minutes without any price are degraded, not down', async () => {
  const { backend, health } = await start();
  backend.clock.advance(6 * MINUTE);
  expect(await health()).toMatchObject({ code: 200, status: 'degraded' });
});

test('a collector that has stopped is reported', async () => {
  const { health } = await start({ collectorSeenAgo: 2 * MINUTE });
  expect(await health()).toMatchObject({
    code: 503,
    collector: 'stopped',
    problems: ['The collector has stopped.'],
  });
});

test('a database that takes no writes is reported', async () => {
  const { db, health } = await start();
  // Both engines read a view, and refuse to insert into this one.
  await sql`alter table meta rename to kept`.execute(db);
  await sql`create view meta as select distinct * from kept`.execute(db);
  expect(await health()).toMatchObject({
    code: 503,
    database: 'unwritable',
    collector: 'running',
  });
});

test('only the operator is told why the database cannot be read', async () => {
  const { backend, db, health } = await start();
  await sql`alter table meta rename to kept`.execute(db);
  await sql`alter table rejections rename to lost`.execute(db);
  const report = await health();
  expect(report).toMatchObject({ code: 503, database: 'unreachable' });
  expect(JSON.stringify(report)).not.toContain('meta');

  const headers = { authorization: 'Bearer token' };
  const read = async path =>
    (await fetch(backend.url + path, { headers })).text();
  expect(await read('/admin')).toMatch(/role="alert">[^<]*meta/);
  expect(await read('/metrics')).toContain('rates_database_writable 0');
  expect(await backend.quote('cib')).toMatchObject({ buy: 48.1 });
});
