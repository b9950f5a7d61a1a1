import { request } from 'node:http';
import { gunzipSync } from 'node:zlib';
import { MINUTE, unpackQuote } from '@rates/contract';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../support/testBackend';

// Unlike fetch, this sends only the headers given and leaves the body as it is.
function rawGet(url, headers = {}) {
  return new Promise((resolve, reject) => {
    request(url, { headers }, async response => {
      const body = Buffer.concat(await response.toArray());
      resolve({ status: response.statusCode, headers: response.headers, body });
    })
      .on('error', reject)
      .end();
  });
}

describe('the catalogue', () => {
  it('lists 18 currencies and 32 banks', async () => {
    const backend = await startTestBackend();
    const currencies = await backend.get('/currencies');
    const banks = await backend.get('/banks');

    expect(currencies).toHaveLength(18);
    expect(currencies.filter(currency => currency.unit === 100)).toEqual([
      { code: 'JPY', nameAr: 'ين ياباني', unit: 100, sortOrder: 12 },
    ]);
    expect(new Set(banks.map(bank => bank.id)).size).toBe(32);
    expect(banks.filter(bank => bank.isCentral)).toMatchObject([
      { id: 'cbe', logoUrl: '/logos/cbe', active: true },
    ]);
  });
});

describe('/quotes', () => {
  it('answers by currency or by bank, with only the quotes that exist', async () => {
    const backend = await startTestBackend();
    expect(await backend.get('/quotes?currency=USD')).toEqual([]);
    await backend.show('cib', { USD: [48.1, 48.2], EUR: [56, 56.4] });
    await backend.show('cbe', { USD: [48.1234, 48.2345] });

    const dollars = await backend.get('/quotes?currency=USD');
    expect(dollars.map(quote => quote.bankId)).toEqual(['cbe', 'cib']);
    expect(dollars[0]).toMatchObject({
      currencyCode: 'USD',
      buy: 48.1234,
      sell: 48.2345,
      prevBuy: null,
      buyDir: 'flat',
      changedAt: '2027-01-06T10:00:00.000Z',
      fetchedAt: '2027-01-06T10:00:00.000Z',
    });
    const atCib = await backend.get('/quotes?bank=cib');
    expect(atCib.map(quote => quote.currencyCode)).toEqual(['USD', 'EUR']);
    expect(await backend.get('/quotes?currency=%20usd&bank=')).toEqual(dollars);
  });

  it.each([
    ['/quotes', 400, 'give currency, bank or both'],
    ['/quotes?currency=XXX', 400, 'currency: expected one of USD'],
    ['/quotes?currency=USD&currency=EUR', 400, 'currency:'],
    ['/quotes?bank=nowhere', 400, 'bank: expected one of cbe'],
    ['/history?item=k21', 400, 'range:'],
    ['/history?bankId=cib&range=1D', 400, 'bankId and currency'],
    [`/sync?have=${'a'.repeat(2000)}`, 400, 'have:'],
    ['/live', 426, 'WebSocket'],
    ['/no-such-route', 404, 'No such route'],
    ['/%zz', 400, 'not a valid url'],
  ])('refuses %.40s, naming the cause', async (path, status, cause) => {
    const backend = await startTestBackend();
    const response = await fetch(backend.url + path);

    expect(response.status).toBe(status);
    expect(await response.json()).toEqual({
      error: {
        code: expect.any(String),
        message: expect.stringContaining(cause),
      },
    });
  });

  it('is compressed on request, and its ETag holds until a price moves', async () => {
    const backend = await startTestBackend();
    await backend.show('cib', { USD: [48.1, 48.2] });
    const url = `${backend.url}/quotes?currency=USD`;
    const plain = await rawGet(url);
    const zipped = await rawGet(url, { 'accept-encoding': 'br, gzip' });
    const declined = await rawGet(url, { 'accept-encoding': 'gzip;q=0' });
    const ifChanged = { 'if-none-match': plain.headers.etag };

    expect(gunzipSync(zipped.body)).toEqual(plain.body);
    expect(declined.body).toEqual(plain.body);
    expect((await rawGet(url, ifChanged)).status).toBe(304);
    await backend.show('cib', { USD: [48.15, 48.2] });
    const moved = await rawGet(url, ifChanged);
    expect(JSON.parse(moved.body)[0].buy).toBe(48.15);
  });

  it('counts successful reads without logging them', async () => {
    const backend = await startTestBackend();
    await backend.get('/quotes?currency=USD');
    await backend.get('/quotes?currency=XXX');

    await expect
      .poll(() => backend.logged.filter(line => line.msg === 'request'))
      .toMatchObject([{ status: 400, reqId: expect.any(String) }]);
  });
});

describe('/sync', () => {
  it('sends only the units that differ, with every read time', async () => {
    const backend = await startTestBackend();
    await backend.show('cbe', { USD: [48.1, 48.2] });
    await backend.show('cib', { USD: [48.1, 48.3] });
    const first = await backend.get('/sync');
    const have = first.units.map(unit => unit.hash).join('.');

    backend.clock.advance(MINUTE);
    await backend.collect('cbe');
    expect(await backend.get(`/sync?have=${have}`)).toEqual({
      now: first.now + 60,
      digest: first.digest,
      readAges: { cbe: 0, cib: 60 },
      units: [],
    });

    const byDigest = `/sync?have=${first.digest}`;
    expect((await backend.get(byDigest)).units).toEqual([]);

    await backend.show('cib', { USD: [48.25, 48.3] });
    expect((await backend.get(byDigest)).units).toHaveLength(2);
    const { units, digest } = await backend.get(`/sync?have=${have}`);
    expect(units.map(unit => unit.id)).toEqual(['cib']);
    expect(digest).not.toBe(first.digest);
  });

  it('gives a quote that the last read missed a time of its own', async () => {
    const backend = await startTestBackend();
    const start = backend.clock.now();
    await backend.show('cib', { USD: [48.1, 48.2], EUR: [56, 56.4] });
    backend.clock.advance(MINUTE);
    await backend.show('cib', { USD: [48.1, 48.2] });

    const { units } = await backend.get('/sync');
    const times = units[0].quotes.map(
      packed => unpackQuote(packed, start + MINUTE).fetchedAt,
    );
    expect(times).toEqual([start + MINUTE, start]);
  });

  it('keeps its time moving while no price does', async () => {
    const backend = await startTestBackend();
    const { now } = await backend.get('/sync');
    backend.clock.advance(MINUTE);

    expect((await backend.get('/sync')).now).toBe(now + 60);
  });

  it('says when prices come from the stand-in', async () => {
    const env = { SOURCES_BASE_URL: 'http://127.0.0.1:1' };
    const backend = await startTestBackend({ env });

    expect((await backend.get('/sync')).demo).toBe(true);
  });
});

it('describes every public route in /openapi.json', async () => {
  const backend = await startTestBackend();
  const { paths } = await backend.get('/openapi.json');

  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(['/currencies', '/quotes', '/history', '/sync']),
  );
  expect(paths['/quotes'].get.parameters[0]).toMatchObject({
    name: 'currency',
    schema: { enum: expect.arrayContaining(['USD']) },
  });
});
