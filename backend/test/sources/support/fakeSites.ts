// Loopback sites that a test scripts path by path, and a client aimed at them.
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CURRENCY_CODES, toPounds } from '@rates/contract';
import { onTestFinished } from 'vitest';
import { createLog } from '../../../src/core/log';
import { readSettings } from '../../../src/core/settings';
import { LIMITS } from '../../../src/sources/limits';
import { createSourceClient } from '../../../src/sources/sourceClient';

export const silentLog = createLog('silent');

/** Answers 404 for any path that `routes` lacks. The query is optional. */
export async function startSites(routes: Record<string, RequestListener> = {}) {
  const requests = [];
  const server = createServer((request, response) => {
    const { url, method, headers } = request;
    requests.push({ url, method, headers });
    (routes[url] ?? routes[url.split('?')[0]] ?? status(404))(
      request,
      response,
    );
  });
  const sites = {
    url: '',
    routes,
    requests,
    connections: 0,
    paths: () => requests.map(request => request.url),
  };
  server.on('connection', () => sites.connections++);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  sites.url = `http://127.0.0.1:${server.address().port}`;
  onTestFinished(() => server.close().closeAllConnections());
  return sites;
}

export function status(code, headers = {}, body = ''): RequestListener {
  return (_request, response) => response.writeHead(code, headers).end(body);
}

export const redirect = location => status(302, { location });

export const html = (body, headers = {}) =>
  status(
    200,
    { 'content-type': 'text/html; charset=utf-8', ...headers },
    `<!doctype html><html><body>${body}</body></html>`,
  );

export const link = (href, text = 'Exchange rates') =>
  `<a href="${href}">${text}</a>`;

export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==',
  'base64',
);

// In the order of the contract's currencies.
const IN_DOLLARS = [1, 1.16, 1.33, 0.267, 3.26, 0.272, 1.25, 0.71, 0.155, 0.1];

export function ratesTable(dollar = 48.1, count = IN_DOLLARS.length) {
  const rows = IN_DOLLARS.slice(0, count).map((worth, index) => {
    const [buy, sell] = [dollar, dollar + 0.1].map(p => (p * worth).toFixed(4));
    return `<tr><td>${CURRENCY_CODES[index]}</td><td>${buy}</td><td>${sell}</td></tr>`;
  });
  return `<table><tr><th>Currency</th><th>Buy</th><th>Sell</th></tr>${rows.join('')}</table>`;
}

export const dollarIn = page =>
  toPounds(page.readings.find(reading => reading.code === 'USD').buy);

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'rates-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function tempFile(name, content, mode = 0o644) {
  const path = join(tempFolder(), name);
  writeFileSync(path, content, { mode });
  return path;
}

export function handClock() {
  const clock = { time: Date.UTC(2026, 9, 20), now: () => clock.time };
  return clock;
}

export function settingsFor(sites, environment = {}) {
  return readSettings({
    CHROMIUM_PATH: 'off',
    ...environment,
    SOURCES_BASE_URL: sites.url,
  });
}

export function startClient(
  sites,
  { environment = {}, limits = {}, remembered = new Map() } = {},
) {
  const clock = handClock();
  const parsed = [];
  const client = createSourceClient({
    settings: settingsFor(sites, environment),
    clock,
    log: silentLog,
    limits: { ...LIMITS, ...limits },
    memory: {
      recall: async id => remembered.get(id) ?? null,
      remember: async (id, url) => void remembered.set(id, url),
    },
    onPage: (_id, page) => parsed.push(page.url.pathname),
  });
  onTestFinished(() => client.close());
  return {
    ...client,
    poll: (id, hints = {}) => client.poll(id, hints),
    clock,
    remembered,
    parsed,
  };
}

/** adib has a known address; qnb has only a home page. */
export const ADIB = '/sites/adib/Foreign-Currencies';
export const QNB = '/sites/qnb/';
