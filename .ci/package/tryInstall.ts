// Uses an installed package as an operator would: tryInstall.ts FOLDER NODE
import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { freePort } from '../../backend/test/support/ports';
import { startStandIn } from '../../stand-in/src/standIn';

const [folder, node] = process.argv.slice(2);
const standIn = await startStandIn({ still: true });
const port = await freePort();
const options = {
  cwd: folder,
  env: {
    PATH: [dirname(node), process.env.PATH].join(delimiter),
    PORT: String(port),
    SOURCES_BASE_URL: standIn.url,
    ADMIN_TOKEN: 'a-token-for-the-package-check',
    LOG_LEVEL: 'error',
  },
};
const bin = join(folder, 'node_modules/.bin/rates');
const rates = async (...args) =>
  (await promisify(execFile)(bin, args, options)).stdout;
const get = path => fetch(`http://127.0.0.1:${port}${path}`);

async function dollarQuotes() {
  for (let tries = 0; tries < 120; tries++) {
    const quotes = await get('/quotes?currency=USD').then(
      response => response.json(),
      () => [],
    );
    if (quotes.length >= 29) {
      return quotes;
    }
    await sleep(500);
  }
  throw new Error('The installed service did not collect the banks.');
}

const server = spawn(bin, ['serve'], { ...options, stdio: 'inherit' });
const exited = once(server, 'exit');
try {
  for (const tool of ['react-native', 'expo', 'metro', 'typescript', 'tsx']) {
    assert(!existsSync(join(folder, 'node_modules', tool)), `${tool} came too`);
  }
  const atCib = (await dollarQuotes()).find(quote => quote.bankId === 'cib');
  const page = await (await get('/')).text();
  const script = await get(page.match(/<script src="([^"]+)"/)[1]);
  assert.equal(script.status, 200);
  await script.arrayBuffer();

  await rates('check', 'cib', '--save', 'saved');
  const saved = join('saved', readdirSync(join(folder, 'saved'))[0]);
  const [dollar] = JSON.parse(await rates('read', saved, '--json'));
  assert.deepEqual([dollar.buy, dollar.sell], [atCib.buy, atCib.sell]);
  assert.deepEqual(JSON.parse(await rates('held', '--json')), []);
  await rates('backup', 'backup.sqlite');
} finally {
  server.kill();
  await exited;
  await standIn.stop();
}
assert.equal(server.exitCode, 0);
assert.match(await rates('restore', 'backup.sqlite'), /Restored/);
console.log('The install serves prices, the app and its commands.');
