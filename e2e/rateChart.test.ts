import { bankOf, DAY, HOUR, MINUTE, type BankId } from '@rates/contract';
import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { airplaneMode } from './support/browser';
import { inspectScreen } from './support/inspect';
import { describeApp, eventually, type AppSuite } from './support/suite';

const WEEK = 7 * DAY;

async function openChart(page: Page, bankId: BankId, currency = 'USD') {
  await page.getByTestId(`currency-${currency}`).click();
  // The list draws only the rows in view.
  await page.getByPlaceholder('ابحث عن بنك').fill(bankOf(bankId).nameAr);
  await page.getByTestId(`bank-${bankId}`).getByRole('button').first().click();
}

const chooseRange = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

const tooltip = async (page: Page) =>
  (await page.getByTestId('chart-tooltip').innerText()).replace(/\s+/g, ' ');

/** Where the buy and sell lines' steps begin, in the page's pixels. */
async function drawnSteps(page: Page) {
  const paths = page.locator('[data-testid=chart-lines] path[d*=L]');
  await paths.first().waitFor({ state: 'attached' });
  const lines = await paths.evaluateAll(found =>
    found.map(path =>
      [...path.getAttribute('d').matchAll(/([\d.e-]+) ([\d.e-]+)/g)].map(
        ([, x, y]) =>
          new DOMPoint(+x, +y).matrixTransform(path.getScreenCTM()).toJSON(),
      ),
    ),
  );
  const [buy, sell] = lines.slice(-2).map(line => {
    return line.filter((vertex, index) => vertex.y !== line[index - 1]?.y);
  });
  return { buy, sell };
}

/** One unbroken drag, reading the tooltip and the cursor at each stop. */
async function dragThrough(page: Page, stops: { x: number; y: number }[]) {
  const seen = [];
  await page.getByRole('slider').hover();
  await page.mouse.down();
  for (const { x, y } of stops) {
    await page.mouse.move(x, y);
    const dot = page.getByTestId('chart-cursor').locator('circle').first();
    await eventually(async () => {
      const box = await dot.boundingBox();
      return Math.hypot(box.x + box.width / 2 - x, box.y + box.height / 2 - y);
    }).toBeLessThan(1);
    seen.push(await tooltip(page));
  }
  await page.mouse.up();
  return seen;
}

/** Moves the demo's clock on to a time in Cairo, such as "Thu 09:00". */
async function advanceTo({ demo }: AppSuite, moment: string) {
  const cairo = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Africa/Cairo',
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
  const now = (await demo.get('/sync')).now * 1000;
  let target = (Math.floor(now / MINUTE) + 1) * MINUTE;
  while (cairo.format(target) !== moment) {
    target += MINUTE;
  }
  await demo.control('POST', 'clock', { advanceMs: target - now });
}

describeApp(
  'Rate chart, on a history made by the test',
  app => {
    it('says that one point is too little, and draws the second as it comes', async () => {
      await app.demo.setQuote('alexbank', 'USD', 48.1, 48.2);
      const page = await app.open();
      await openChart(page, 'alexbank');
      await page.getByText('لا يوجد سجل كافٍ بعد').waitFor();
      await inspectScreen(page, 'chart-too-short');

      await app.demo.advanceClock(HOUR);
      await app.demo.setQuote('alexbank', 'USD', 48.1525, 48.2525);
      await page.getByRole('slider').press('ArrowRight');
      await eventually(() => tooltip(page)).toContain('48.1525 بيع 48.2525');
    });

    it('acceptance check 6: dragging across a week shows each of its ten points', async () => {
      for (const step of [11, 25, 18, 32, 47, 39, 52, 28, 34, 61]) {
        await app.demo.control('POST', 'clock', { advanceMs: 13 * HOUR });
        const [buy, sell] = [4800 + step, 4811 + step];
        await app.demo.setQuote('cib', 'USD', buy / 100, sell / 100);
      }
      const points = await app.demo.get(
        '/history?bankId=cib&currency=USD&range=1W',
      );
      expect(points).toHaveLength(10);

      const page = await app.open();
      await openChart(page, 'cib');
      await chooseRange(page, 'أسبوع');
      const { buy, sell } = await drawnSteps(page);
      expect([buy.length, sell.length]).toEqual([10, 10]);
      const { width } = await page.getByRole('slider').boundingBox();
      expect(buy[1].x - buy[0].x).toBeCloseTo((width * 13 * HOUR) / WEEK, 0);

      expect(await dragThrough(page, buy)).toEqual(
        points.map(point =>
          expect.stringContaining(
            `شراء ${point.buy.toFixed(2)} بيع ${point.sell.toFixed(2)}`,
          ),
        ),
      );
      await inspectScreen(page, 'chart-ten-points');
    });

    it("spaces Thursday's changes by time, and is flat on Saturday", async () => {
      for (const [moment, buy, sell] of [
        ['Thu 09:00', 48.1, 48.2],
        ['Thu 09:05', 48.1234, 48.2234],
        ['Thu 15:00', 48.05, 48.15],
      ] as const) {
        await advanceTo(app, moment);
        await app.demo.setQuote('banque-misr', 'USD', buy, sell);
      }
      await app.demo.advanceClock(HOUR);
      const thursday = await app.open({ width: 640 });
      await openChart(thursday, 'banque-misr');
      const { buy } = await drawnSteps(thursday);
      const { width } = await thursday.getByRole('slider').boundingBox();
      const minutes = buy.map(({ x }) => ((x - buy[0].x) / width) * 24 * 60);
      expect(minutes.map(each => Math.round(each / 5) * 5)).toEqual([
        0, 5, 360,
      ]);
      expect(await dragThrough(thursday, buy)).toEqual([
        'اليوم 09:00 شراء 48.10 بيع 48.20',
        'اليوم 09:05 شراء 48.1234 بيع 48.2234',
        'اليوم 15:00 شراء 48.05 بيع 48.15',
      ]);
      await inspectScreen(thursday, 'chart-thursday');

      await app.demo.advanceClock(2 * DAY);
      const saturday = await app.open();
      await openChart(saturday, 'banque-misr');
      const flat = await drawnSteps(saturday);
      expect([flat.buy.length, flat.sell.length]).toEqual([1, 1]);
      const [reading] = await dragThrough(saturday, flat.buy);
      expect(reading).toMatch(/^\d+ \S+.* 15:00 شراء 48.05 بيع 48.15$/);
      await inspectScreen(saturday, 'chart-flat');
    });
  },
  { empty: true },
);

describeApp('Rate chart, on a year of history', app => {
  it('shows only saved points offline', async () => {
    const page = await app.open();
    await openChart(page, 'cib');
    await chooseRange(page, 'سنة');
    const online = await drawnSteps(page);
    await inspectScreen(page, 'chart-year');

    await airplaneMode(page);
    await page.reload();
    await openChart(page, 'cib');
    await chooseRange(page, 'سنة');
    expect((await drawnSteps(page)).buy).toHaveLength(online.buy.length);
    await inspectScreen(page, 'chart-offline');
    await chooseRange(page, 'شهر');
    await page.getByText('هذا الرسم غير محفوظ').waitFor();
    await inspectScreen(page, 'chart-offline-unsaved');
  });

  it('waits for a slow answer, and offers another try after a failed one', async () => {
    const page = await app.open();
    const held = new Promise(resolve => page.route(/\/history/, resolve));
    await openChart(page, 'nbe');
    await page.getByRole('progressbar').waitFor();
    await inspectScreen(page, 'chart-loading');

    await (await held).fulfill({ status: 500 });
    await page.getByText('تعذّر تحميل الرسم').waitFor();
    await inspectScreen(page, 'chart-failed');

    await page.unroute(/\/history/);
    await page.getByRole('button', { name: 'أعد المحاولة' }).click();
    expect((await drawnSteps(page)).buy).not.toEqual([]);
  });

  it.each([1, 2])('fits 320 wide with text at %sx', async textScale => {
    const page = await app.open({ width: 320, height: 640, textScale });
    await openChart(page, 'cbe', 'JPY');
    await page.getByRole('slider').tap();
    await page.getByTestId('chart-cursor').waitFor();
    await inspectScreen(page, `chart-320-${textScale}x`);
  });
});
