import { DAY } from '@rates/contract';
import { expect, it, onTestFinished, onTestFinished, vi } from 'vitest';
import { LogoKeeper, startLogoJob } from '../../../src/services/logos/logoJob';
import { LIMITS } from '../../../src/sources/limits';
import { ReaderPool } from '../../../src/sources/readerPool';
import {
  html,
  PNG,
  QNB,
  redirect,
  settingsFor,
  silentLog,
  startSites,
  status,
} from '../../sources/support/fakeSites';
import { startTestBackend } from '../../support/testBackend';

const ICO = Buffer.from('000001000100101000000100200068040000', 'hex');
const icon = (href, more = '') => `<link rel="icon" href="${href}" ${more}>`;
const file = (bytes, type = 'image/png') =>
  status(200, { 'content-type': type }, bytes);

async function start(routes) {
  const sites = await startSites(routes);
  const backend = await startTestBackend();
  const readers = new ReaderPool(LIMITS, silentLog);
  onTestFinished(() => readers.close());
  const parts = {
    readers,
    settings: settingsFor(sites),
    clock: backend.clock,
    log: silentLog,
    db: backend.parts.database.db,
  };
  const keeper = new LogoKeeper(parts);
  return {
    sites,
    backend,
    parts,
    refresh: () => keeper.refresh(new AbortController().signal),
    logo: (id = 'qnb', headers = {}) =>
      fetch(`${backend.url}/logos/${id}`, { headers }),
  };
}

const bytesOf = async reply => Buffer.from(await reply.arrayBuffer());

it('serves the icon that best fits, typed by its content', async () => {
  const { refresh, logo } = await start({
    [QNB]: html(icon('small.ico') + icon('big', 'sizes="144x144"')),
    [`${QNB}small.ico`]: file(ICO),
    [`${QNB}big`]: file(PNG, 'text/html'),
  });
  await refresh();

  const reply = await logo();
  expect(await bytesOf(reply)).toEqual(PNG);
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-type': 'image/png',
    'x-content-type-options': 'nosniff',
    'cache-control': 'public, max-age=604800',
  });
  const again = await logo('qnb', {
    'if-none-match': reply.headers.get('etag'),
  });
  expect(again.status).toBe(304);
});

it.each([
  ['an SVG', file('<svg xmlns="http://www.w3.org/2000/svg"><script/></svg>')],
  ['a web page', file('<html>Not found</html>')],
  ['too large', file(Buffer.concat([PNG, Buffer.alloc(100 * 1024)]))],
  ['empty', file('')],
])('falls back to favicon.ico from an icon that is %s', async (_name, bad) => {
  const { refresh, logo } = await start({
    [QNB]: html(icon('icon.png')),
    [`${QNB}icon.png`]: bad,
    [`${QNB}favicon.ico`]: file(ICO),
  });
  await refresh();
  expect((await logo()).headers.get('content-type')).toBe('image/x-icon');
});

it("takes nothing from another site, and answers 404 in the API's shape", async () => {
  const other = await startSites({ '/': file(PNG) });
  const { refresh, logo } = await start({
    [QNB]: html(icon(other.url)),
    [`${QNB}favicon.ico`]: redirect(other.url),
  });
  await refresh();

  expect(other.connections).toBe(0);
  for (const id of ['qnb', 'no-such-bank']) {
    const reply = await logo(id);
    expect(reply.status).toBe(404);
    expect(await reply.json()).toMatchObject({ error: { code: 'not_found' } });
  }
});

it('asks again monthly, or daily after a failure, and keeps the old logo', async () => {
  const { sites, backend, refresh, logo } = await start({
    [QNB]: html(''),
    [`${QNB}favicon.ico`]: file(PNG),
  });
  const visitsAfter = async days => {
    backend.clock.advance(days * DAY);
    await refresh();
    return sites.paths().filter(path => path === QNB).length;
  };
  expect(await visitsAfter(0)).toBe(1);
  expect(await visitsAfter(29)).toBe(1);

  sites.routes[QNB] = status(403);
  expect(await visitsAfter(1)).toBe(2);
  expect(await visitsAfter(0.5)).toBe(2);
  expect(await visitsAfter(0.5)).toBe(3);
  expect(await bytesOf(await logo())).toEqual(PNG);
});

it('stops at once in the middle of a download', async () => {
  const { sites, parts } = await start({ '/sites/cbe/': () => {} });
  const job = startLogoJob(parts);
  onTestFinished(() => job.stop());
  await vi.waitUntil(() => sites.paths().includes('/sites/cbe/'), {
    timeout: 30_000,
  });
  await job.stop();
  expect(sites.paths().at(-1)).toBe('/sites/cbe/');
});
