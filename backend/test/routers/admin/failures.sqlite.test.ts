// Broken sites, fetched and read for real, as the operator sees them.
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer, get } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { load } from 'cheerio';
import { expect, onTestFinished, test } from 'vitest';
import { ratesPicture } from '../../../../stand-in/src/pages/pictures';
import { startStandIn } from '../../../../stand-in/src/standIn';
import { control } from '../../../../stand-in/test/control';
import { systemClock } from '../../../src/core/clock';
import { createLog } from '../../../src/core/log';
import { readSettings } from '../../../src/core/settings';
import { LIMITS } from '../../../src/sources/limits';
import { createSourceClient } from '../../../src/sources/sourceClient';
import { startTestBackend, temporaryFolder } from '../../support/testBackend';

/** The stand-in, but for one site whose pages never end. */
async function withEndlessSite(standInUrl, id) {
  const server = createServer(({ url }, response) => {
    if (url.startsWith(`/sites/${id}/`)) {
      const read = () => endless.push(Buffer.alloc(65_536, 'x'));
      const endless = new Readable({ read });
      endless.pipe(response);
      return;
    }
    get(standInUrl + url, page =>
      page.pipe(response.writeHead(page.statusCode, page.headers)),
    );
  }).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

function hungBrowser() {
  const path = join(temporaryFolder(), 'chromium');
  writeFileSync(path, '#!/bin/sh\nexec sleep 600\n', { mode: 0o755 });
  return path;
}

test('each broken site costs only itself, and shows with its cause', async () => {
  const standIn = await startStandIn({ still: true });
  onTestFinished(standIn.stop);
  const { fault, page } = control(standIn.url);
  await fault('hsbc', { status: 404 });
  await page('egbank', ratesPicture().body);
  await page('adib', `${'<div>'.repeat(10_000)}USD 48.10 48.20`);

  const sources = createSourceClient({
    settings: readSettings({
      SOURCES_BASE_URL: await withEndlessSite(standIn.url, 'saib'),
      CHROMIUM_PATH: hungBrowser(),
    }),
    clock: systemClock,
    log: createLog('silent'),
    memory: { recall: async () => null, remember: async () => {} },
    limits: { ...LIMITS, renderMs: 1000 },
  });
  const backend = await startTestBackend({
    env: { ADMIN_TOKEN: 'token' },
    clock: systemClock,
    sources,
  });
  await backend.collect();

  const headers = { authorization: 'Bearer token' };
  const $ = load(
    await (await fetch(`${backend.url}/admin`, { headers })).text(),
  );
  const broken = $('tr[id]:not(:has(.working))')
    .toArray()
    .map(row => [
      row.attribs.id,
      `${$(row).find('.state').text()}: ${$(row).find('bdi').text()}`,
    ]);
  expect(Object.fromEntries(broken)).toEqual({
    hsbc: expect.stringMatching(/^no page: .*404/),
    ealb: expect.stringMatching(/^unreadable: .*no named prices/),
    egbank: expect.stringMatching(/^unreadable: .*picture/),
    idb: expect.stringMatching(/^blocked: .*403/),
    saib: expect.stringMatching(/^unreadable: .*larger than/),
    adib: expect.stringMatching(/^unreadable: .*(deep|nest)/),
    nbe: expect.stringMatching(/^unreachable: .*Chromium did not finish/),
  });
});
