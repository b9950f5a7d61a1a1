import { load } from 'cheerio';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { html } from '../../../src/routers/admin/html';
import { SourceError } from '../../../src/sources/sourceError';
import { startTestBackend } from '../../support/testBackend';
import { ADMIN_TOKEN, startWithHolds } from './heldBackend';

const BEARER = { authorization: `Bearer ${ADMIN_TOKEN}` };
const BROWSER = {
  authorization: `Basic ${btoa(`anyone:${ADMIN_TOKEN}`)}`,
  accept: 'text/html',
};
const JUMP = { sourceId: 'cib', code: 'USD', buy: '70.5', sell: '70.75' };
const ROUTES = [
  ['GET', '/admin'],
  ['GET', '/admin/held'],
  ['POST', '/admin/accept'],
  ['POST', '/admin/collect'],
  ['GET', '/metrics'],
];

async function openPage({ url }) {
  return load(await (await fetch(`${url}/admin`, { headers: BROWSER })).text());
}

function post({ url }, path, fields, headers = {}) {
  return fetch(url + path, {
    method: 'POST',
    body: new URLSearchParams(fields),
    headers: { ...BROWSER, ...headers },
    redirect: 'manual',
  });
}

function submit(backend, form) {
  return post(backend, form.attr('action'), form.serialize(), {
    origin: backend.url,
  });
}

async function statusesWith({ url }, headers) {
  const replies = ROUTES.map(([method, path]) =>
    fetch(url + path, { method, headers }),
  );
  return new Set((await Promise.all(replies)).map(reply => reply.status));
}

describe('access', () => {
  test('without ADMIN_TOKEN the routes do not exist', async () => {
    const backend = await startTestBackend();
    expect(await statusesWith(backend, BEARER)).toEqual(new Set([404]));
  });

  test('a missing or wrong token is asked for again', async () => {
    const backend = await startWithHolds();
    for (const authorization of [
      '',
      'Bearer',
      `Bearer ${ADMIN_TOKEN}x`,
      `Basic ${btoa('anyone:')}`,
      `Digest ${ADMIN_TOKEN}`,
    ]) {
      const statuses = await statusesWith(backend, { authorization });
      expect(statuses, authorization).toEqual(new Set([401]));
    }
    const { headers } = await fetch(`${backend.url}/admin`);
    expect(headers.get('www-authenticate')).toMatch(/^Basic /);
  });

  test.each([
    { 'sec-fetch-site': 'cross-site' },
    { 'sec-fetch-site': 'same-site' },
    { origin: 'http://127.0.0.1:1' },
    { origin: 'null' },
  ])('a form sent with %j changes nothing', async headers => {
    const backend = await startWithHolds();
    const reply = await post(backend, '/admin/accept', JUMP, headers);
    expect(reply.status).toBe(403);
    expect(await backend.quote('cib')).toMatchObject({ buy: 48.1 });
  });
});

describe('buttons', () => {
  test('accept publishes a jump and a waiting first quote', async () => {
    const backend = await startWithHolds();
    const $ = await openPage(backend);
    expect($('main').text()).toContain('a jump from 48.1 / 48.2');
    for (const form of $('form[action$=accept]')) {
      expect((await submit(backend, $(form))).status).toBe(303);
    }
    expect(await backend.quote('cib')).toMatchObject({
      buy: 70.5,
      buyDir: 'up',
    });
    expect(await backend.quote('qnb', 'EUR')).toMatchObject({ sell: 55.4321 });
    expect((await openPage(backend))('form[action$=accept]')).toHaveLength(0);
  });

  test('accept refuses prices that changed after the page was drawn', async () => {
    const backend = await startWithHolds();
    const form = (await openPage(backend))('form[action$=accept]').first();
    await backend.show('cib', { USD: [705, 707.5] });
    const reply = await submit(backend, form);
    expect(reply.status).toBe(409);
    expect(load(await reply.text())('[role=alert]').text()).toContain(
      'now shows USD at 705 / 707.5',
    );
    expect(await backend.quote('cib')).toMatchObject({ buy: 48.1 });
  });

  test('test polls that source alone, and returns to its row', async () => {
    const backend = await startWithHolds();
    backend.sources.show('alexbank', { USD: [48, 48.1] });
    const form = (await openPage(backend))('#alexbank form');
    const reply = await submit(backend, form);
    expect(reply.headers.get('location')).toBe('/admin#alexbank');
    const $ = await openPage(backend);
    expect($('#alexbank .state').text()).toBe('working');
    expect($('#cbe .state').text()).toBe('not polled');
  });

  test('a script polls every source with an empty request', async () => {
    const backend = await startWithHolds();
    const request = { method: 'POST', headers: BEARER };
    const reply = await fetch(`${backend.url}/admin/collect`, request);
    expect(await reply.json()).toEqual({ ok: true });
    expect((await backend.get('/health')).sources.unreachable).toBe(32);
  });
});

describe("a bank's text", () => {
  test('stays text on the page', async () => {
    const backend = await startWithHolds();
    const text = '</bdi><script>alert(1)</script><img src=x onerror="a">&amp;';
    const { ledger } = backend.parts;
    await ledger.recordFailure('hsbc', new SourceError('unreadable', text));
    await ledger.recordPage('adib', {
      readings: [],
      skipped: [{ code: 'USD', reason: text }],
      datedAt: null,
    });
    const $ = await openPage(backend);
    expect($('script, img')).toHaveLength(0);
    expect($('bdi').filter((_, cell) => $(cell).text() === text)).toHaveLength(
      2,
    );
  });

  test('comes back unchanged from an element or an attribute', () => {
    const unit = fc.constantFrom(...`<>&"'\`/\\=$;# aع{}`);
    fc.assert(
      fc.property(fc.string({ unit }), text => {
        const $ = load(html`<b title="${text}">${[text]}</b>`.text);
        expect([$('b').attr('title'), $('b').text()]).toEqual([text, text]);
      }),
      { seed: 5 },
    );
  });
});

test('/metrics carries what the page shows', async () => {
  const backend = await startWithHolds();
  await backend.quote('cib');
  const reply = await fetch(`${backend.url}/metrics`, { headers: BEARER });
  expect((await reply.text()).split('\n')).toEqual(
    expect.arrayContaining([
      'rates_database_writable 1',
      'rates_source_state{source="cib",state="awaiting-confirmation"} 1',
      'rates_source_held{source="qnb"} 1',
      'rates_source_rejections{source="cib"} 1',
      'rates_source_read_timestamp_seconds{source="cib"} 1799229600',
      'rates_alerts{count="installations"} 0',
      'rates_http_responses_total{route="/quotes",status="200"} 1',
      expect.stringMatching(/^process_resident_memory_bytes \d+/),
    ]),
  );
});
