import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BANK_IDS, DAY, GOLD_SOURCE_IDS, HOUR } from '@rates/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startStandIn } from '../src/standIn';
import { control } from './control';

const NOON_IN_CAIRO = Date.parse('2026-11-02T10:00:00Z');
const CIB_DOLLAR = { bankId: 'cib', currency: 'USD', buy: 48.1, sell: 48.25 };

async function start(options = {}) {
  const clock = { now: () => NOON_IN_CAIRO };
  const standIn = await startStandIn({ still: true, clock, ...options });
  onTestFinished(standIn.stop);
  const visit = (path, headers = {}) =>
    fetch(`${standIn.url}/sites/${path}`, { headers });
  return {
    ...control(standIn.url),
    url: standIn.url,
    visit,
    text: async path => (await visit(path)).text(),
  };
}

test('an unchanged page answers 304, and a changed one does not', async () => {
  const { visit, quote } = await start();
  const etag = (await visit('cib/any/path')).headers.get('etag');
  const again = () => visit('cib/any/path', { 'if-none-match': etag });
  expect((await again()).status).toBe(304);
  await quote(CIB_DOLLAR);
  expect((await again()).status).toBe(200);
});

test('a still market stays put while its pages follow the clock', async () => {
  const { text, advance } = await start();
  const before = await text('cib/');
  expect(await text('cbe/')).toContain('02/11/2026');
  await advance(20 * DAY);
  expect(await text('cib/')).toBe(before);
  expect(await text('cbe/')).toContain('22/11/2026');
  expect(await text('banque-misr/')).toContain('22-11-2026 12:00:00');
});

test('a moving market moves, but for a quote that was set', async () => {
  const { visit, quote, advance } = await start({ still: false });
  const rates = async () => (await (await visit('cib/')).json()).rates;
  await quote(CIB_DOLLAR);
  const [dollar, euro] = await rates();
  await advance(HOUR);
  const [laterDollar, laterEuro] = await rates();
  expect(dollar).toEqual({ currencyID: 'USD', buyRate: 48.1, sellRate: 48.25 });
  expect(laterDollar).toEqual(dollar);
  expect(laterEuro).not.toEqual(euro);
});

test('empty sites answer 404 until given a page or a price', async () => {
  const { visit, text, quote, gold, page } = await start({ empty: true });
  for (const id of [...BANK_IDS, ...GOLD_SOURCE_IDS]) {
    expect((await visit(`${id}/`)).status, id).toBe(404);
  }
  await quote(CIB_DOLLAR);
  await gold({ item: 'k21', buy: 6300, sell: 6370 });
  await page('qnb', 'given');
  expect(JSON.parse(await text('cib/')).rates).toHaveLength(1);
  expect(await text('gold-price-today/egypt')).toContain('7,280 جنيه');
  expect(await text('qnb/x')).toBe('given');
});

test('a given page is served byte for byte until a quote is set', async () => {
  const { visit, page, quote } = await start();
  const bytes = Buffer.from([0xff, 0xfe, 0, 0xc7]);
  await page('alexbank', bytes);
  const served = await (await visit('alexbank/?operation=Cash')).arrayBuffer();
  expect(Buffer.from(served)).toEqual(bytes);
  expect((await visit('alexbank/?operation=Cashless')).status).toBe(404);
  await quote({ ...CIB_DOLLAR, bankId: 'alexbank' });
  expect((await visit('alexbank/?operation=Cashless')).status).toBe(200);
});

test('a fault fails or stalls one source until it is mended', async () => {
  const { url, visit, fault } = await start();
  await fault('cib', { status: 503 });
  await fault('qnb', { delayMs: HOUR });
  expect((await visit('cib/')).status).toBe(503);
  expect((await visit('cbe/')).status).toBe(200);
  await expect(
    fetch(`${url}/sites/qnb/`, { signal: AbortSignal.timeout(100) }),
  ).rejects.toThrow(/timeout/);
  await fault('cib', {});
  expect((await visit('cib/')).status).toBe(200);
});

test('prices may be typed as text, in either kind of digit', async () => {
  const { text, quote } = await start({ empty: true });
  await quote({ bankId: 'cib', currency: 'usd', buy: '٤٨٫١٠', sell: '48.25' });
  expect(await text('cib/')).toContain('"buyRate":48.1,"sellRate":48.25');
});

test.each([
  ['PUT', 'quote', { ...CIB_DOLLAR, bankId: 'nobank' }, 'bankId'],
  ['PUT', 'quote', { ...CIB_DOLLAR, currency: 'XXX' }, 'currency'],
  ['PUT', 'quote', { ...CIB_DOLLAR, buy: 'much' }, 'buy'],
  ['PUT', 'quote', { ...CIB_DOLLAR, sell: '' }, 'sell'],
  ['PUT', 'quote', undefined, 'not JSON'],
  ['PUT', 'gold', { item: 'k14', buy: 1, sell: 2 }, 'item'],
  ['PUT', 'page/gold', {}, 'sourceId'],
  ['PUT', 'fault/cib', { status: 42 }, 'status'],
  ['PUT', 'fault/cib', { delay: 5 }, 'delay'],
  ['POST', 'clock', { advanceMs: -1 }, 'advanceMs'],
])('%s %s with %j is refused', async (method, route, body, cause) => {
  const { url } = await start();
  const response = await fetch(`${url}/control/${route}`, {
    method,
    body: JSON.stringify(body),
  });
  expect(response.status).toBe(400);
  expect((await response.json()).error.message).toContain(cause);
});

test('a state file carries the scenario across a restart', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'stand-in-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const stateFile = join(folder, 'state.json');
  const first = await start({ stateFile });
  await first.quote(CIB_DOLLAR);
  await first.advance(3 * DAY);
  const clock = { now: () => NOON_IN_CAIRO + DAY };
  const second = await start({ stateFile, clock });
  expect(await second.text('cib/')).toBe(await first.text('cib/'));
  expect(await second.text('cbe/')).toContain('06/11/2026');
});
