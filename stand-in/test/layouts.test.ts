// Every layout, through the real fetcher, reader and acceptance rules.
import { BANK_IDS, DAY, GOLD_ITEMS, HOUR } from '@rates/contract';
import { expect, onTestFinished, test } from 'vitest';
import { describeNeeding } from '../../backend/test/support/needs';
import { programs } from '../../backend/test/support/programs';
import { startTestBackend } from '../../backend/test/support/testBackend';
import { goldPrices } from '../src/market/goldPrices';
import { startStandIn } from '../src/standIn';
import { control } from './control';

const WITHOUT_BROWSER = BANK_IDS.filter(id => id !== 'nbe');

async function start(options = {}, chromium = 'off') {
  const { url, scenario, stop } = await startStandIn({
    still: true,
    ...options,
  });
  onTestFinished(stop);
  const backend = await startTestBackend({
    env: { SOURCES_BASE_URL: url, CHROMIUM_PATH: chromium },
    clock: scenario,
    sources: null,
  });

  async function expectSamePrices(ids) {
    const read = {};
    const shown = {};
    for (const id of ids) {
      for (const quote of await backend.get(`/quotes?bank=${id}`)) {
        const { currencyCode, kind, buy, sell } = quote;
        read[`${id} ${currencyCode}`] = `${kind} ${buy} ${sell}`;
      }
      for (const { code, cash, transfer } of scenario.rows(id)) {
        const { buy, sell } = cash ?? transfer;
        shown[`${id} ${code}`] = `${cash ? 'cash' : 'transfer'} ${buy} ${sell}`;
      }
    }
    expect(Object.keys(shown)).not.toHaveLength(0);
    expect(read).toEqual(shown);
  }
  return { ...control(url), backend, scenario, expectSamePrices };
}

test("every bank's page gives its prices, as they move", async () => {
  const clock = { now: () => Date.parse('2027-01-06T10:00:00Z') };
  const { backend, advance, expectSamePrices } = await start({
    still: false,
    clock,
  });
  for (const time of [0, HOUR, 40 * DAY]) {
    await advance(time);
    await backend.collect();
    await expectSamePrices(WITHOUT_BROWSER);
  }
  expect((await backend.get('/health')).sources).toEqual({
    working: 31,
    blocked: 1,
    unreadable: 1,
    'no-browser': 1,
  });
});

test('a quote that is set comes out as cash at every bank', async () => {
  const { backend, quote, expectSamePrices } = await start({ empty: true });
  for (const bankId of WITHOUT_BROWSER) {
    await quote({ bankId, currency: 'USD', buy: 48.1, sell: 48.25 });
  }
  await backend.collect();
  await expectSamePrices(WITHOUT_BROWSER);

  for (const bankId of WITHOUT_BROWSER) {
    await quote({ bankId, currency: 'JPY', buy: 31.1234, sell: 31.5 });
    await quote({ bankId, currency: 'DKK', buy: 7, sell: 7.5001 });
  }
  await backend.collect();
  await expectSamePrices(WITHOUT_BROWSER);
});

test('sell below buy reaches the collector from every bank', async () => {
  const { backend, quote } = await start();
  for (const bankId of WITHOUT_BROWSER) {
    await quote({ bankId, currency: 'USD', buy: 48.25, sell: 48.1 });
  }
  await backend.collect();
  const rejected = backend.logged
    .filter(line => line.code === 'USD' && line.reason === 'sell is below buy')
    .map(line => line.source);
  expect(rejected.sort()).toEqual(WITHOUT_BROWSER.toSorted());
  expect(await backend.get('/quotes?currency=USD')).toEqual([]);
});

test.each([
  ['isagha', 'gold-price-today'],
  ['gold-price-today', 'isagha'],
])('%s gives the gold prices', async (source, other) => {
  const { backend, scenario, gold, fault } = await start();
  await fault(other, { status: 500 });
  for (const item of GOLD_ITEMS) {
    const { buy, sell } = goldPrices(scenario.gold(), item);
    const set = { buy: Math.floor(buy) + 5, sell: Math.floor(sell) + 15 };
    await gold({ item, ...set });
    await backend.collect(other, source);
    const items = await backend.get('/gold');
    expect(items).toHaveLength(5);
    expect(items).toContainEqual(
      expect.objectContaining({ item, source, ...set }),
    );
  }
});

describeNeeding('chromium', 'the page that a script draws', () => {
  test('gives its prices', async () => {
    const { backend, expectSamePrices } = await start({}, programs.chromium);
    await backend.collect('cbe', 'nbe');
    await expectSamePrices(['nbe']);
  });
});
