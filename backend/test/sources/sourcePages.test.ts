import { MINUTE, toTicks } from '@rates/contract';
import { describe, expect, it } from 'vitest';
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

const MODIFIED = 'Mon, 19 Oct 2026 10:00:00 GMT';

/** Answers 304 to any conditional request, as a careless site does. */
const cached =
  (body, headers: object = { etag: '"v1"' }) =>
  (request, response) => {
    const { 'if-none-match': tag, 'if-modified-since': since } =
      request.headers;
    (tag || since ? status(304) : html(body, headers))(request, response);
  };

async function afterOnePoll(handler, hints = {}) {
  const sites = await startSites({ [ADIB]: handler });
  const client = startClient(sites);
  return { sites, client, first: await client.poll('adib', hints) };
}

describe('an unchanged page', () => {
  it.each([
    [{ etag: '"v1"' }, { 'if-none-match': '"v1"' }],
    [{ 'last-modified': MODIFIED }, { 'if-modified-since': MODIFIED }],
  ])('is asked about by %o, and not parsed again', async (given, asked) => {
    const date = 'Mon, 19 Oct 2026 11:00:00 GMT';
    const { sites, client, first } = await afterOnePoll(
      cached(ratesTable(), { ...given, date }),
    );
    expect(await client.poll('adib')).toEqual(first);
    expect(await client.poll('adib')).toEqual(first);
    expect(sites.requests[2].headers).toMatchObject(asked);
    expect(client.parsed).toHaveLength(1);
  });

  it('is known by its bytes when the site has no validators', async () => {
    const { sites, client, first } = await afterOnePoll(html(ratesTable()));
    expect(await client.poll('adib')).toEqual(first);
    expect(client.parsed).toHaveLength(1);

    sites.routes[ADIB] = html(ratesTable(48.25));
    expect(dollarIn(await client.poll('adib'))).toBe(48.25);
  });

  it('is read again when the dollar hint arrives or moves far', async () => {
    const { client } = await afterOnePoll(cached(ratesTable()));
    const parses = [];
    for (const usd of [48, 48.3, 55]) {
      await client.poll('adib', { usd: toTicks(usd) });
      parses.push(client.parsed.length);
    }
    expect(parses).toEqual([2, 2, 3]);
  });
});

describe('a 304', () => {
  it('never vouches for a page that failed to read', async () => {
    const { sites, client } = await afterOnePoll(cached(ratesTable()));
    sites.routes[ADIB] = html('Back soon', { etag: '"v2"' });
    await expect(client.poll('adib')).rejects.toThrow();

    sites.routes[ADIB] = cached('Back soon');
    await expect(client.poll('adib')).rejects.toMatchObject({
      kind: 'unreadable',
    });
    sites.routes[ADIB] = status(304);
    await expect(client.poll('adib')).rejects.toThrow();
  });

  it('is checked with a full download every five minutes', async () => {
    const { sites, client } = await afterOnePoll(cached(ratesTable()));
    sites.routes[ADIB] = cached(ratesTable(48.25));
    client.clock.time += 4 * MINUTE;
    expect(dollarIn(await client.poll('adib'))).toBe(48.1);
    client.clock.time += MINUTE;
    expect(dollarIn(await client.poll('adib'))).toBe(48.25);
  });

  it('is not invited by a page written in the second it was sent', async () => {
    const headers = { 'last-modified': MODIFIED, date: MODIFIED };
    const { sites, client } = await afterOnePoll(cached(ratesTable(), headers));
    sites.routes[ADIB] = cached(ratesTable(48.25), headers);
    expect(dollarIn(await client.poll('adib'))).toBe(48.25);
  });

  it('counts for nothing when another page gives it', async () => {
    const { sites, client } = await afterOnePoll(cached(ratesTable()));
    sites.routes[ADIB] = redirect('new');
    sites.routes['/sites/adib/new'] = cached(ratesTable(48.25));
    expect(dollarIn(await client.poll('adib'))).toBe(48.25);
  });
});

it('fails on a page whose prices are all zero', async () => {
  const zeros = ratesTable().replace(/\d+\.\d+/g, '0');
  const sites = await startSites({ [ADIB]: html(zeros) });
  await expect(startClient(sites).poll('adib')).rejects.toMatchObject({
    kind: 'unreadable',
  });
});
