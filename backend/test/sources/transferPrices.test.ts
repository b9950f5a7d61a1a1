import { MINUTE } from '@rates/contract';
import { expect, it } from 'vitest';
import { CATALOGUE } from '../../src/sources/catalogue';
import { withTransfers } from '../../src/sources/transferPrices';
import {
  dollarIn,
  html,
  ratesTable,
  startClient,
  startSites,
  status,
} from './support/fakeSites';

const CASH = `/sites/alexbank${CATALOGUE.alexbank.rates}`;
const TRANSFERS = `/sites/alexbank${CATALOGUE.alexbank.transfers}`;

async function start(transfers) {
  const sites = await startSites({
    [CASH]: html(ratesTable(48.1, 2)),
    [TRANSFERS]: transfers,
  });
  return { sites, client: startClient(sites) };
}

const kinds = page => page.readings.map(({ code, kind }) => `${code} ${kind}`);

it('uses transfer prices only where there is no cash price', async () => {
  const { client } = await start(html(ratesTable(48.3, 3)));
  const page = await client.poll('alexbank');
  expect(kinds(page)).toEqual(['USD cash', 'EUR cash', 'GBP transfer']);
  expect(dollarIn(page)).toBe(48.1);
});

it('fills a blank cash row, but not a half-blank or unreadable one', () => {
  const row = (code, buy, sell) => ({ code, buy, sell, kind: 'cash' });
  const cash = {
    readings: [row('USD', 0, 0), row('EUR', 5, 0)],
    skipped: [{ code: 'GBP', reason: 'two prices' }],
  };
  const readings = ['USD', 'EUR', 'GBP'].map(code => row(code, 1, 2));
  expect(kinds(withTransfers(cash, { readings }))).toEqual([
    'EUR cash',
    'USD transfer',
  ]);
});

it.each([status(500), status(404), html('Back soon')])(
  'gives the cash prices alone once the second address fails (%#)',
  async failing => {
    const { sites, client } = await start(html(ratesTable(48.3, 3)));
    await client.poll('alexbank');
    sites.routes[TRANSFERS] = failing;
    expect(kinds(await client.poll('alexbank'))).toEqual([
      'USD cash',
      'EUR cash',
    ]);
  },
);

it('leaves the second address alone for as long as it asks', async () => {
  const { sites, client } = await start(status(429, { 'retry-after': '120' }));
  for (let minute = 0; minute < 3; minute++) {
    await client.poll('alexbank');
    client.clock.time += MINUTE;
  }
  expect(sites.paths()).toEqual([CASH, TRANSFERS, CASH, CASH, TRANSFERS]);
});
