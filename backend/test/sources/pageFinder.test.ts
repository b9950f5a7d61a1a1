import { HOUR } from '@rates/contract';
import { describe, expect, it } from 'vitest';
import { CATALOGUE } from '../../src/sources/catalogue';
import {
  ADIB,
  dollarIn,
  html,
  link,
  QNB,
  ratesTable,
  redirect,
  startClient,
  startSites,
  status,
} from './support/fakeSites';

const TICKER = ratesTable(47, 3);
const FULL = html(ratesTable(48.1));
const ROBOTS = `${QNB}robots.txt`;

async function start(routes, options = {}) {
  const sites = await startSites(routes);
  return { sites, client: startClient(sites, options) };
}

describe('finding the rates page', () => {
  it('follows the link, and goes straight there after a restart', async () => {
    const { sites, client } = await start({
      [QNB]: html(link('about', 'من نحن') + link('ar/p7', 'أسعار الصرف')),
      [`${QNB}ar/p7`]: FULL,
    });
    expect(dollarIn(await client.poll('qnb'))).toBe(48.1);
    expect(sites.paths()).toEqual([ROBOTS, QNB, `${QNB}ar/p7`]);

    await startClient(sites, { remembered: client.remembered }).poll('qnb');
    expect(sites.paths().slice(3)).toEqual([`${QNB}ar/p7`]);
  });

  it.each([
    ['is gone', status(404)],
    ['holds no rates', html('Our site has a new look')],
    ['now leads to the home page', redirect('/sites/adib/')],
  ])('searches when the known address %s', async (_name, known) => {
    const { sites, client } = await start({
      [ADIB]: known,
      '/sites/adib/': html(TICKER + link('fx')),
      '/sites/adib/fx': FULL,
    });
    expect(dollarIn(await client.poll('adib'))).toBe(48.1);
    expect(client.remembered.get('adib')).toBe(`${sites.url}/sites/adib/fx`);
  });

  it('returns to the known address when the remembered one goes', async () => {
    const { sites, client } = await start({ [ADIB]: FULL });
    client.remembered.set('adib', `${sites.url}/sites/adib/old`);
    await client.poll('adib');
    expect(sites.paths()).toEqual(['/sites/adib/old', ADIB]);
  });

  it('ignores a remembered address that is off the site', async () => {
    const other = await startSites({ [ADIB]: FULL });
    const remembered = new Map([['adib', other.url + ADIB]]);
    const { client } = await start({ [ADIB]: FULL }, { remembered });
    await client.poll('adib');
    expect(other.connections).toBe(0);
  });

  it.each(['cbe', 'isagha'])('takes no other page for %s', async id => {
    const { sites, client } = await start({ [`/sites/${id}/`]: FULL });
    await expect(client.poll(id)).rejects.toMatchObject({ kind: 'no-page' });
    expect(sites.requests).toHaveLength(1);
  });

  it("refuses the home page that the central bank's address leads to", async () => {
    const { client } = await start({
      [`/sites/cbe${CATALOGUE.cbe.rates}`]: redirect('/sites/cbe/en/home'),
      '/sites/cbe/en/home': FULL,
    });
    await expect(client.poll('cbe')).rejects.toThrow('to the home page');
  });

  it('goes through a forwarding page, a menu and a frame', async () => {
    const { client } = await start({
      [QNB]: html('<meta http-equiv="Refresh" content="0; URL=en/">'),
      [`${QNB}en/`]: html(link('menu', 'Rates')),
      [`${QNB}en/menu`]: html(link('today', 'Foreign currency rates')),
      [`${QNB}en/today`]: html('<iframe src="../apps/ExchangeRates"></iframe>'),
      [`${QNB}apps/ExchangeRates`]: FULL,
    });
    expect(dollarIn(await client.poll('qnb'))).toBe(48.1);
  });

  it('tries four links at most, and none off the site', async () => {
    const other = await startSites();
    const own = Array.from({ length: 9 }, (_, n) => link(`p${n}`));
    const { sites, client } = await start({
      [QNB]: html(link(other.url + QNB) + link('../cib/') + own.join('')),
    });
    await expect(client.poll('qnb')).rejects.toMatchObject({ kind: 'no-page' });
    expect(sites.paths().slice(2)).toEqual(
      [0, 1, 2, 3].map(n => `${QNB}p${n}`),
    );
    expect(other.connections).toBe(0);
  });

  it('stops at the first refusal', async () => {
    const { sites, client } = await start({
      [QNB]: html(link('a') + link('b')),
      [`${QNB}a`]: status(429, { 'retry-after': '600' }),
      [`${QNB}b`]: FULL,
    });
    await expect(client.poll('qnb')).rejects.toMatchObject({
      kind: 'blocked',
      retryAfterMs: 600_000,
    });
    expect(sites.paths()).not.toContain(`${QNB}b`);
  });
});

describe('robots.txt', () => {
  const rules = text => status(200, {}, text);

  it('keeps links and their redirects out of what it forbids', async () => {
    const { sites, client } = await start({
      [ROBOTS]: rules('User-agent: *\nDisallow: /private/'),
      [QNB]: html(link('private/a') + link('moved') + link('open')),
      [`${QNB}moved`]: redirect('private/b'),
      [`${QNB}open`]: FULL,
    });
    await client.poll('qnb');
    expect(sites.paths()).toEqual([ROBOTS, QNB, `${QNB}moved`, `${QNB}open`]);
  });

  it.each([
    ['names us', rules('User-agent: BankRatesTracker\nDisallow: /'), /forbids/],
    ['cannot be had', status(500), /HTTP 500/],
  ])('ends the search when it %s', async (_name, robots, cause) => {
    const { sites, client } = await start({ [ROBOTS]: robots, [QNB]: FULL });
    await expect(client.poll('qnb')).rejects.toThrow(cause);
    expect(sites.paths()).toEqual([ROBOTS]);
  });
});

describe("a home page's ticker", () => {
  it('loses to a full page, even behind a page that repeats it', async () => {
    const { client } = await start({
      [QNB]: html(TICKER + link('a') + link('b')),
      [`${QNB}a`]: html(TICKER),
      [`${QNB}b`]: FULL,
    });
    expect(dollarIn(await client.poll('qnb'))).toBe(48.1);
  });

  it('serves while there is nothing fuller, and is reviewed hourly', async () => {
    const { sites, client } = await start({
      [QNB]: html(TICKER + link('fx')),
      [`${QNB}fx`]: status(500),
    });
    expect(dollarIn(await client.poll('qnb'))).toBe(47);

    sites.routes[`${QNB}fx`] = FULL;
    await client.poll('qnb');
    expect(sites.paths().slice(3)).toEqual([QNB]);
    client.clock.time += HOUR;
    expect(dollarIn(await client.poll('qnb'))).toBe(48.1);
  });

  it.each([
    ['shows no rates', html('Rates are being updated')],
    ['sends us to the home page', redirect(QNB)],
  ])('does not stand in for a working page that %s', async (_name, lapse) => {
    const { sites, client } = await start({
      [QNB]: html(TICKER + link('fx')),
      [`${QNB}fx`]: FULL,
    });
    await client.poll('qnb');
    sites.routes[`${QNB}fx`] = lapse;
    await expect(client.poll('qnb')).rejects.toMatchObject({
      kind: 'unreadable',
    });
    sites.routes[`${QNB}fx`] = FULL;
    expect(dollarIn(await client.poll('qnb'))).toBe(48.1);
  });
});
