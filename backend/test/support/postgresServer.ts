// A PostgreSQL server of the tests' own, in a temporary folder on loopback.
import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './ports';
import { programs } from './programs';

// PostgreSQL refuses to run as root.
function serverAccount() {
  if (process.getuid?.() !== 0) {
    return null;
  }
  const id = flag => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

export async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'rates-postgres-'));
  const account = serverAccount();
  if (account) {
    chownSync(folder, account.uid, account.gid);
  }
  const binaries = dirname(realpathSync(programs.postgres));
  const run = (program, ...args) =>
    promisify(execFile)(join(binaries, program), ['-D', folder, ...args], {
      cwd: folder,
      ...account,
    });
  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -c fsync=off -c max_connections=300`;
  const start = () => run('pg_ctl', 'start', '-l', 'log', '-o', options);
  const stop = () => run('pg_ctl', 'stop', '-m', 'fast');

  await run('initdb', '-U', 'rates', '-A', 'trust', '-E', 'UTF8', '-N');
  await start();
  return {
    url: `postgres://rates@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop().catch(() => {});
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Makes an empty database on the server, and answers its address. */
export async function newDatabase(serverUrl: string) {
  const name = `rates_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(`/${name}`, serverUrl).href;
}
