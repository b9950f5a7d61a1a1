import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { expect, it } from 'vitest';
import { sqliteFile } from '../../src/db/sqlite';
import { Phone } from '../services/alerts/phone';
import { onPostgres, startTestBackend } from '../support/testBackend';

async function setPostgresReadOnly(url, readOnly) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query('set default_transaction_read_only = off');
  await client.query(
    `alter database ${client.database} set default_transaction_read_only = ${readOnly}`,
  );
  // The setting reaches only new connections.
  await client.query(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and pid <> pg_backend_pid()`,
  );
  await client.end();
}

/** Answers a function that lets writes through again. */
async function blockWrites({ settings }) {
  if (onPostgres) {
    await setPostgresReadOnly(settings.DATABASE_URL, true);
    return () => setPostgresReadOnly(settings.DATABASE_URL, false);
  }
  const other = new Sqlite(sqliteFile(settings));
  other.exec('begin immediate');
  return () => other.close();
}

it('serves reads, refuses writes clearly and says so while unwritable', async () => {
  const backend = await startTestBackend();
  await backend.show('cib', { USD: [48.1, 48.3] });
  const phone = await Phone.install(backend);
  const unblock = await blockWrites(backend.parts);

  await expect(backend.show('cib', { USD: [48.2, 48.3] })).rejects.toThrow();
  expect((await backend.quote('cib')).buy).toBe(48.1);
  expect(
    await backend.get('/history?bankId=cib&currency=USD&range=1D'),
  ).toHaveLength(1);
  expect(await phone.save({ currencies: ['GBP'] })).toMatchObject({
    status: 503,
    body: { error: { code: 'database_unavailable' } },
  });
  expect(await backend.get('/health')).toMatchObject({
    status: 'failing',
    database: 'unwritable',
  });

  await unblock();
  await backend.collect('cib');
  expect(await backend.quote('cib')).toMatchObject({ buy: 48.2, buyDir: 'up' });
  await expect
    .poll(() => backend.get('/health'))
    .toMatchObject({ database: 'ok' });
});
