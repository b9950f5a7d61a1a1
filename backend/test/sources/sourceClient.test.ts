import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { describe, expect, it, vi } from 'vitest';
import {
  ADIB,
  dollarIn,
  html,
  PNG,
  QNB,
  ratesTable,
  startClient,
  startSites,
  status,
  tempFile,
  tempFolder,
} from './support/fakeSites';

const DRAWN = html('<div id="app"></div><script src="app.js"></script>');

function* endless() {
  for (;;) {
    yield Buffer.alloc(64 * 1024, 'x');
  }
}

/** A "Chromium" that notes its process id and then never answers. */
function hungBrowser() {
  const pidFile = join(tempFolder(), 'pids');
  const script = `#!/bin/sh\necho $$ >> '${pidFile}'\nexec sleep 120\n`;
  return {
    environment: { CHROMIUM_PATH: tempFile('chromium', script, 0o755) },
    pids: () =>
      existsSync(pidFile)
        ? readFileSync(pidFile, 'utf8').split('\n').filter(Boolean).map(Number)
        : [],
  };
}

const expectGone = pid => expect(() => process.kill(pid, 0)).toThrow('ESRCH');

it.each([
  ['a 404', status(404), 'no-page', /HTTP 404/],
  [
    'a picture',
    status(200, { 'content-type': 'image/png' }, PNG),
    'unreadable',
    /Foreign-Currencies/,
  ],
  [
    'a page with a picture',
    html('<img src="rates.png">'),
    'unreadable',
    /Foreign-Currencies/,
  ],
  [
    'a firewall page',
    html(
      '<title>Request Rejected</title>The requested URL was rejected. Your support ID is: 1<script></script>',
    ),
    'blocked',
    /Foreign-Currencies/,
  ],
  [
    'an endless body',
    (_request, response) => Readable.from(endless()).pipe(response),
    'unreadable',
    /larger than/,
  ],
  [
    'a page 10,000 deep',
    html('<div>'.repeat(10_000)),
    'unreadable',
    /Foreign-Currencies/,
  ],
])(
  '%s costs only its source, and starts no browser',
  async (_name, page, kind, cause) => {
    const sites = await startSites({ [ADIB]: page, [QNB]: html(ratesTable()) });
    const { environment, pids } = hungBrowser();
    const client = startClient(sites, { environment });

    const failure = client.poll('adib').catch(error => error);
    expect(dollarIn(await client.poll('qnb'))).toBe(48.1);
    expect(await failure).toMatchObject({
      kind,
      message: expect.stringMatching(cause),
    });
    expect(pids()).toEqual([]);

    sites.routes[ADIB] = html(ratesTable(48.25));
    expect(dollarIn(await client.poll('adib'))).toBe(48.25);
  },
);

describe('a page that needs a browser', () => {
  it.each(['off', 'no-such-browser'])(
    'says so when CHROMIUM_PATH is %s',
    async CHROMIUM_PATH => {
      const sites = await startSites({ [ADIB]: DRAWN, [QNB]: DRAWN });
      const client = startClient(sites, { environment: { CHROMIUM_PATH } });
      for (const id of ['adib', 'qnb']) {
        await expect(client.poll(id)).rejects.toMatchObject({
          kind: 'no-browser',
          message: expect.stringContaining('no Chromium'),
        });
      }
    },
  );

  it('says why the browser would not start', async () => {
    const script = '#!/bin/sh\necho "No usable sandbox" >&2\nexit 1\n';
    const environment = { CHROMIUM_PATH: tempFile('chromium', script, 0o755) };
    const sites = await startSites({ [ADIB]: DRAWN });
    await expect(
      startClient(sites, { environment }).poll('adib'),
    ).rejects.toThrow('Chromium stopped: No usable sandbox');
  });

  it('kills a hung browser', async () => {
    const sites = await startSites({ [ADIB]: DRAWN });
    const { environment, pids } = hungBrowser();
    const client = startClient(sites, {
      environment,
      limits: { renderMs: 2000 },
    });
    await expect(client.poll('adib')).rejects.toMatchObject({
      kind: 'unreachable',
      message: expect.stringContaining('Chromium did not finish within 2 s'),
    });
    expect(pids()).toHaveLength(1);
    pids().forEach(expectGone);
  });

  it('waits its turn without delaying plain sources, until close', async () => {
    const sites = await startSites({
      [ADIB]: DRAWN,
      '/sites/aaib/en/rates': DRAWN,
      '/sites/egbank/En/ExchangeRate': DRAWN,
      [QNB]: html(ratesTable()),
    });
    const { environment, pids } = hungBrowser();
    const client = startClient(sites, {
      environment,
      limits: { renderMs: 600_000 },
    });
    const waiting = Promise.allSettled(
      ['adib', 'aaib', 'egbank'].map(id => client.poll(id)),
    );
    await vi.waitUntil(() => pids().length === 2, { timeout: 30_000 });

    expect(dollarIn(await client.poll('qnb'))).toBe(48.1);
    await client.close();
    expect(pids()).toHaveLength(2);
    pids().forEach(expectGone);
    expect(await waiting).toMatchObject(Array(3).fill({ status: 'rejected' }));
  });
});
