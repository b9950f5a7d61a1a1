// Each state of the two lookup screens, at three sizes, passes inspection.
import { DAY } from '@rates/contract';
import { beforeAll, describe, it } from 'vitest';
import { airplaneMode, blockSocket } from './support/browser';
import { inspectScreen } from './support/inspect';
import { openCurrency } from './support/lookup';
import { describeApp } from './support/suite';

const SIZES = {
  phone: {},
  narrow: { width: 320, height: 568 },
  large: { width: 320, height: 568, textScale: 2 },
};

describeApp('the lookup screens', app => {
  beforeAll(async () => {
    await app.demo.setFault('banque-misr', { status: 503 });
    await app.demo.advanceClock(2 * DAY);
  });

  it('gives up on a request that is never answered, and offers a retry', async () => {
    const page = await app.open({
      async prepare(fresh) {
        await blockSocket(fresh);
        await fresh.route(/\/sync/, () => {}, { times: 1 });
      },
    });
    await page.getByRole('progressbar').waitFor();

    await page.getByRole('button', { name: 'أعد المحاولة' }).click();

    await page.getByTestId('currency-USD').waitFor();
  });

  describe.each(Object.entries(SIZES))('%s', (size, options) => {
    it('before there are prices', async () => {
      let answer;
      const failing = new Promise(resolve => (answer = resolve));
      const page = await app.open({
        ...options,
        prepare: fresh =>
          fresh.route(/\/sync/, async route => {
            await failing;
            await route.fulfill({ status: 500 });
          }),
      });
      await page.getByRole('progressbar').waitFor();
      await inspectScreen(page, `loading-${size}`);

      answer();
      await page.getByText('تعذّر تحميل الأسعار').waitFor();
      await inspectScreen(page, `failed-${size}`);

      await airplaneMode(page);
      await page.reload();
      await page.getByText('لا يوجد اتصال').waitFor();
      await inspectScreen(page, `never-online-${size}`);
    });

    it('when the server has none', async () => {
      const json = { now: 1, digest: '', readAges: {}, units: [] };
      const page = await app.open({
        ...options,
        async prepare(fresh) {
          await blockSocket(fresh);
          await fresh.route(/\/sync/, route => route.fulfill({ json }));
        },
      });
      await page.getByText('لا توجد أسعار بعد').waitFor();
      await inspectScreen(page, `empty-${size}`);
    });

    it('with prices', async () => {
      const page = await app.open(options);
      const field = (name: string) => page.getByRole('textbox', { name });
      const inspect = (name: string) => inspectScreen(page, `${name}-${size}`);

      await page.getByTestId('currency-USD').waitFor();
      await inspect('currencies');
      await field('ابحث عن عملة').fill('دينار');
      await page.getByTestId('currency-KWD').scrollIntoViewIfNeeded();
      await inspect('currency-search');

      await openCurrency(page, 'KWD');
      await inspect('banks');
      await field('المبلغ').fill('1.500');
      await page.getByRole('alert').waitFor();
      await inspect('ambiguous-amount');
      await field('المبلغ').fill('٢٥٠٠٠٠');
      await field('ابحث عن بنك').fill('banque misr');
      await page
        .getByTestId('bank-banque-misr')
        .getByTestId('price-buy')
        .click();
      await page.getByText(/^شراء: /).waitFor();
      await inspect('stale-totals');
      await field('ابحث عن بنك').fill('لا شيء');
      await page.getByText('امسح البحث').scrollIntoViewIfNeeded();
      await inspect('no-bank');

      await airplaneMode(page);
      await page.reload();
      await page.getByTestId('offline-banner').waitFor();
      await openCurrency(page, 'JPY');
      await inspect('offline-yen');
    });
  });
});
