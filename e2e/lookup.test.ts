import { CURRENCY_CODES, MINUTE, toTicks } from '@rates/contract';
import { expect, it } from 'vitest';
import { priceText } from '../mobile/src/utils/priceText';
import { airplaneMode, cutApi } from './support/browser';
import { openCurrency, shownBanks, spokenPrice } from './support/lookup';
import { describeApp, eventually } from './support/suite';

// Tall enough for the list to draw all 32 rows at once.
const TALL = { height: 2800 };

const cairoClock = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Africa/Cairo',
  timeStyle: 'short',
});

describeApp('rate lookup', app => {
  async function servedPrices(side: string, direction: 1 | -1) {
    const quotes = await app.demo.get('/quotes?currency=USD');
    const prices = quotes.map(quote => quote[side]);
    expect(prices.length).toBeLessThan(32);
    return [
      ...prices.sort((a, b) => direction * (a - b)),
      ...Array(32 - prices.length).fill(null),
    ];
  }

  it('acceptance check 1: 18 currencies with central bank prices and a recent time', async () => {
    await app.demo.collect();
    const page = await app.open();
    const header = await page.getByTestId('last-updated').textContent();
    const recently = [0, 1, 2].map(minutes =>
      cairoClock.format(Date.now() - minutes * MINUTE),
    );
    expect(recently).toContain(header.slice(-5));

    const central = await app.demo.get('/quotes?bank=cbe');
    await eventually(() => page.getByTestId(/^currency-/).count()).toBe(18);
    for (const code of CURRENCY_CODES) {
      const quote = central.find(each => each.currencyCode === code);
      for (const side of ['buy', 'sell'] as const) {
        expect(await spokenPrice(page, `currency-${code}`, side)).toContain(
          priceText(toTicks(quote[side])),
        );
      }
    }
  });

  it('acceptance check 2: USD lists every bank by buy, descending', async () => {
    const page = await app.open(TALL);
    await openCurrency(page, 'USD');
    await eventually(async () =>
      (await shownBanks(page)).map(bank => bank.buy),
    ).toEqual(await servedPrices('buy', -1));
  });

  it('acceptance check 3: lowest sell first, remembered after a restart', async () => {
    const page = await app.open(TALL);
    const expected = await servedPrices('sell', 1);
    const sells = async () => (await shownBanks(page)).map(bank => bank.sell);
    await openCurrency(page, 'USD');
    await page.getByRole('tab', { name: 'الأقل بيعًا' }).click();
    await eventually(sells).toEqual(expected);

    await page.reload();
    await openCurrency(page, 'USD');
    await page
      .getByRole('tab', { name: 'الأقل بيعًا', selected: true })
      .waitFor();
    await eventually(sells).toEqual(expected);
  });

  it('acceptance check 9: cached rates show under the offline banner', async () => {
    const page = await app.open();
    const price = await spokenPrice(page, 'currency-USD', 'buy');
    const header = await page.getByTestId('last-updated').textContent();

    await airplaneMode(page);
    await page.reload();
    expect(await page.getByTestId('offline-banner').textContent()).toContain(
      header.slice(-5),
    );
    expect(await spokenPrice(page, 'currency-USD', 'buy')).toBe(price);
    await openCurrency(page, 'KWD');
    expect(await page.getByTestId('toast').count()).toBe(0);
  });

  it('counts a dead server as offline, and recovers on a retry', async () => {
    const page = await app.open();
    await page.getByTestId('currency-USD').waitFor();
    await cutApi(page);
    await page.reload();
    const banner = page.getByTestId('offline-banner');
    await banner.waitFor();
    await page.unrouteAll();
    await banner.getByRole('button').click();
    await banner.waitFor({ state: 'detached' });
    await eventually(() => page.getByTestId(/^currency-/).count()).toBe(18);
  });

  it("goes back a screen with the browser's back button", async () => {
    const page = await app.open();
    await openCurrency(page, 'USD');
    await eventually(() => page.evaluate('navigation.currentEntry.index')).toBe(
      1,
    );
    await page.goBack();
    await page.getByTestId('bank-list').waitFor({ state: 'detached' });
    expect(await page.getByTestId('currency-USD').isVisible()).toBe(true);
  });

  it('opens over a damaged cache', async () => {
    const page = await app.open();
    await page.getByTestId('currency-USD').waitFor();
    await page.addInitScript(
      'for (const key of Object.keys(localStorage)) localStorage[key] = localStorage[key].slice(0, 30)',
    );
    await page.reload();
    expect(await spokenPrice(page, 'currency-USD', 'buy')).toMatch(/^شراء 48/);
  });

  it('refreshes when the list is pulled down', async () => {
    const page = await app.open();
    await page.getByTestId('currency-USD').waitFor();
    const touch = await page.context().newCDPSession(page);
    const asked = page.waitForRequest(/\/sync\?have=/);
    for (const [type, touchPoints] of [
      ['touchStart', [{ x: 200, y: 300 }]],
      ['touchMove', [{ x: 200, y: 360 }]],
      ['touchMove', [{ x: 200, y: 450 }]],
      ['touchEnd', []],
    ]) {
      await touch.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    expect((await (await asked).response()).ok()).toBe(true);
  });
});
