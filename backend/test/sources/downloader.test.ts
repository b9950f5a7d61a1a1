import { brotliCompressSync, gzipSync } from 'node:zlib';
import { DAY, MINUTE } from '@rates/contract';
import { describe, expect, it, vi } from 'vitest';
import {
  ADIB,
  dollarIn,
  html,
  ratesTable,
  redirect,
  startClient,
  startSites,
  status,
} from './support/fakeSites';

async function failureOf(handler, limits = {}) {
  const sites = await startSites({ [ADIB]: handler });
  const failure = await startClient(sites, { limits })
    .poll('adib')
    .catch(error => error);
  return { ...failure, message: failure.message, paths: sites.paths() };
}

describe('a download', () => {
  it("carries the operator's User-Agent", async () => {
    const sites = await startSites({ [ADIB]: html(ratesTable()) });
    const environment = { COLLECTOR_USER_AGENT: 'Ours/2 (+ops@example.org)' };
    const page = await startClient(sites, { environment }).poll('adib');
    expect(dollarIn(page)).toBe(48.1);
    expect(sites.requests).toMatchObject([
      { headers: { 'user-agent': 'Ours/2 (+ops@example.org)' } },
    ]);
  });

  it.each([
    ['gzip', gzipSync],
    ['br', brotliCompressSync],
  ])('may be compressed with %s', async (encoding, compress) => {
    const headers = { 'content-encoding': encoding };
    const sites = await startSites({
      [ADIB]: status(200, headers, compress(ratesTable())),
    });
    expect(dollarIn(await startClient(sites).poll('adib'))).toBe(48.1);
  });

  it.each([
    [401, 'blocked'],
    [403, 'blocked'],
    [429, 'blocked'],
    [408, 'unreachable'],
    [500, 'unreachable'],
    [503, 'unreachable'],
  ])('takes %i as %s, and asks nothing more', async (code, kind) => {
    expect(await failureOf(status(code))).toMatchObject({
      kind,
      message: expect.stringContaining(`HTTP ${code}`),
      paths: [ADIB],
    });
  });

  it('takes a marked challenge page as blocked', async () => {
    const challenge = status(503, { 'cf-mitigated': 'challenge' });
    expect((await failureOf(challenge)).kind).toBe('blocked');
  });

  it.each([
    ['120', 2 * MINUTE],
    ['Tue, 20 Oct 2026 10:30:00 GMT', 30 * MINUTE],
    ['Tue, 20 Oct 2026 09:00:00 GMT', undefined],
    ['99999999999', DAY],
    ['soon', undefined],
  ])('passes on Retry-After: %s', async (value, wait) => {
    const date = 'Tue, 20 Oct 2026 10:00:00 GMT';
    const busy = status(503, { 'retry-after': value, date });
    expect((await failureOf(busy)).retryAfterMs).toBe(wait);
  });

  it.each([
    ['never answers', () => {}],
    [
      'trickles for ever',
      (_request, response) => {
        const drip = setInterval(() => response.write(' '), 20);
        response.on('close', () => clearInterval(drip));
      },
    ],
  ])('times out on a site that %s', async (_name, handler) => {
    const failure = await failureOf(handler, { downloadMs: 500 });
    expect(failure.kind).toBe('unreachable');
    expect(failure.message).toContain('within 0.5 s');
    expect(failure.paths).not.toContain('/sites/adib/');
  });

  it('does not read a page that was cut short', async () => {
    const failure = await failureOf((_request, response) => {
      response.writeHead(200, { 'content-length': 99_999 });
      response.write(ratesTable(), () => response.destroy());
    });
    expect(failure.kind).toBe('unreachable');
  });

  it('caps the size after decompression', async () => {
    const bomb = gzipSync(Buffer.alloc(64 * 1024 * 1024, ' '));
    const headers = { 'content-encoding': 'gzip' };
    expect(await failureOf(status(200, headers, bomb))).toMatchObject({
      kind: 'unreadable',
      message: expect.stringContaining('larger than 5120 KB'),
    });
  });

  it('ends when the client closes', async () => {
    const sites = await startSites({ [ADIB]: () => {} });
    const client = startClient(sites, { limits: { downloadMs: DAY } });
    const failure = client.poll('adib').catch(error => error);
    await vi.waitUntil(() => sites.requests.length, { timeout: 30_000 });
    await client.close();
    expect((await failure).kind).toBe('unreachable');
  });
});

describe('a redirect', () => {
  it('is followed within the site', async () => {
    const sites = await startSites({
      [ADIB]: redirect('en/fx'),
      '/sites/adib/en/fx': html(ratesTable()),
    });
    expect(dollarIn(await startClient(sites).poll('adib'))).toBe(48.1);
  });

  it('is not followed to another server or another source', async () => {
    const other = await startSites({ [ADIB]: html(ratesTable()) });
    for (const target of [other.url + ADIB, '/sites/cib/rates']) {
      const failure = await failureOf(redirect(target));
      expect(failure.kind).toBe('no-page');
      expect(failure.message).toContain(`${target}, which is out of bounds`);
      expect(failure.paths).not.toContain('/sites/cib/rates');
    }
    expect(other.connections).toBe(0);
  });

  it('is not followed for ever', async () => {
    const failure = await failureOf(redirect(ADIB));
    expect(failure.message).toContain('redirects without end');
    expect(failure.paths.filter(path => path === ADIB)).toHaveLength(6);
  });
});
