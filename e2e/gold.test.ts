import { GOLD_SOURCE_IDS, HOUR } from '@rates/contract';
import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { airplaneMode } from './support/browser';
import { inspectScreen } from './support/inspect';
import { describeApp, eventually } from './support/suite';

const openGold = (page: Page) =>
  page.getByRole('tab', { name: 'الذهب' }).click();

const pounds = (price: number) =>
  price.toLocaleString('en', {
    minimumFractionDigits: 2,
    maximumFractionDigits: 4,
  });

describeApp('Gold', app => {
  it('lists the five items, names its source, and opens their charts', async () => {
    const page = await app.open();
    await openGold(page);
    const items = await app.demo.get('/gold');
    expect(items).toHaveLength(5);
    for (const { item, buy, sell } of items) {
      const row = await page.getByTestId(`gold-${item}`).innerText();
      expect(row).toContain(pounds(buy));
      expect(row).toContain(pounds(sell));
      expect(row).toMatch(/\d\d:\d\d/);
    }
    await page.getByText(/الأونصة محسوب[^]+المصدر: .iSagha/).waitFor();
    await inspectScreen(page, 'gold');

    await page.getByTestId('gold-k21').click();
    await page.getByRole('tab', { name: 'شهر', exact: true }).click();
    await page.getByRole('slider').press('ArrowLeft');
    await eventually(() =>
      page.getByTestId('chart-tooltip').innerText(),
    ).toContain(pounds(items.find(({ item }) => item === 'k21').sell));
    await inspectScreen(page, 'gold-chart');
  });

  it('acceptance check 11: a new 21k sell price appears with its arrow', async () => {
    const page = await app.open();
    await openGold(page);
    const price = page.getByTestId('gold-k21').getByTestId('price-sell');
    await price.waitFor();
    const items = await app.demo.get('/gold');
    const { buy, sell } = items.find(({ item }) => item === 'k21');

    for (const [rise, arrow] of [
      [25, '↑'],
      [10, '↓'],
    ] as const) {
      await app.demo.setGold('k21', buy, sell + rise);
      await eventually(() => price.innerText()).toContain(
        `${pounds(sell + rise)} ${arrow}`,
      );
    }
  });

  it.each([1, 2])('fits 320 wide with text at %sx', async textScale => {
    const page = await app.open({ width: 320, height: 640, textScale });
    await openGold(page);
    await page.getByTestId('gold-ounce').scrollIntoViewIfNeeded();
    await inspectScreen(page, `gold-320-${textScale}x`);
    await page.getByTestId('gold-ounce').click();
    await page.getByRole('slider').tap();
    await inspectScreen(page, `gold-chart-320-${textScale}x`);
  });

  it('has nothing to show on a first launch offline, and says so', async () => {
    const page = await app.open({ prepare: airplaneMode });
    await openGold(page);
    await page.getByText('لا يوجد اتصال').last().waitFor();
    expect(await page.getByTestId('gold-k21').count()).toBe(0);
    await inspectScreen(page, 'gold-offline');
  });

  it('shows a skeleton, and no price, while the first answer is on its way', async () => {
    const page = await app.open({
      prepare: each => each.route(/\/sync/, () => {}),
    });
    await openGold(page);
    await page.getByRole('progressbar').last().waitFor();
    expect(await page.getByTestId('gold-k21').count()).toBe(0);
    await inspectScreen(page, 'gold-loading');
  });

  it('names the second source when it takes over, and marks old prices', async () => {
    const [first, second] = GOLD_SOURCE_IDS;
    const page = await app.open();
    await openGold(page);
    await app.demo.setFault(first, { status: 503 });
    await app.demo.advanceClock(HOUR);
    await page.getByText('Gold Price Today').waitFor();

    await app.demo.setFault(second, { status: 503 });
    await app.demo.advanceClock(25 * HOUR);
    await page.reload();
    await eventually(() => page.getByText('سعر قديم').count()).toBe(5);
    await inspectScreen(page, 'gold-stale');
  });
});
