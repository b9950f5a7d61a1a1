import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { builtFile } from '../../src/core/builtFile';
import {
  ADIB,
  html,
  QNB,
  ratesTable,
  startSites,
  status,
  tempFile,
  tempFolder,
} from '../sources/support/fakeSites';

async function check(routes, args, environment = {}, onStart = () => {}) {
  const sites = await startSites(routes);
  const cwd = tempFolder();
  const env = {
    ...environment,
    CHROMIUM_PATH: 'off',
    SOURCES_BASE_URL: sites.url,
  };
  return new Promise(resolve =>
    onStart(
      execFile(
        process.execPath,
        [builtFile('rates.js'), 'check', ...args],
        { cwd, env },
        (error, stdout, stderr) =>
          resolve({ code: error?.code ?? 0, stdout, stderr, cwd, sites }),
      ),
    ),
  );
}

it("prints one source's address and prices, and writes nothing", async () => {
  const crossed = ratesTable().replace('55.9120', '55.0000');
  const { code, stdout, cwd, sites } = await check({ [ADIB]: html(crossed) }, [
    'ADIB',
  ]);
  expect(code).toBe(0);
  expect(stdout).toContain(`adib: ${sites.url}${ADIB}`);
  expect(stdout).toMatch(/USD +48\.1000 +48\.2000 +cash/);
  expect(stdout).toMatch(/EUR left out: /);
  expect(sites.paths()).toEqual([ADIB]);
  expect(readdirSync(cwd)).toEqual([]);
});

it('reports every source that is on as JSON, and fails if any did', async () => {
  const { code, stdout } = await check(
    { [ADIB]: status(403), [QNB]: html(ratesTable()) },
    ['--json'],
    { SOURCES_FILE: tempFile('sources.json', '{"hdb": {"enabled": false}}') },
  );
  const checks = JSON.parse(stdout);
  const byId = Object.fromEntries(checks.map(entry => [entry.id, entry]));
  expect(code).toBe(1);
  expect(checks).toHaveLength(33);
  expect(byId.adib).toMatchObject({
    failure: { kind: 'blocked' },
    readings: [],
  });
  expect(byId.qnb.failure).toBeNull();
  expect(byId.qnb.readings[0]).toEqual({
    currencyCode: 'USD',
    buy: 48.1,
    sell: 48.2,
    kind: 'cash',
  });
});

it('saves a page that it could not read, byte for byte', async () => {
  const page = Buffer.from('<p>\xc3\xd3\xda\xc7\xd1</p>', 'latin1');
  const { code, stdout, cwd } = await check({ [ADIB]: status(200, {}, page) }, [
    'adib',
    '--save',
    'pages',
  ]);
  expect(code).toBe(1);
  expect(stdout).toContain('adib: unreadable: ');
  expect(readFileSync(join(cwd, 'pages/adib-1.html'))).toEqual(page);
});

it('names an unknown source or a bad settings file, and polls nothing', async () => {
  const SOURCES_FILE = tempFile('sources.json', '{"qnb": {"url": 1}}');
  expect(await check({}, ['qbn'])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('"qbn"'),
  });
  expect(await check({}, [], { SOURCES_FILE })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('qnb.url'),
    sites: { requests: [] },
  });
});

it('ends quietly when its output is cut short, as by `head`', async () => {
  const { code, stderr } = await check(
    { [ADIB]: html(ratesTable()) },
    ['adib'],
    {},
    child => child.stdout.destroy(),
  );
  expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
});
