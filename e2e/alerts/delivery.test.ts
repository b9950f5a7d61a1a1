import { MINUTE } from '@rates/contract';
import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { blockSocket, type VisitOptions } from '../support/browser';
import { describeApp, eventually } from '../support/suite';
import {
  button,
  editInstallation,
  masterSwitch,
  openAlertSettings,
  openSettings,
  settledAlerts,
  switchAlerts,
  trayOf,
} from './steps';

const HIDE_TAB = `
  Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
  document.dispatchEvent(new Event('visibilitychange'));
`;

describeApp('alerts in the browser', app => {
  async function follow(options?: VisitOptions) {
    const page = await openSettings(app, options);
    await openAlertSettings(page);
    await switchAlerts(page, true);
    return page;
  }

  async function raise(currency: string) {
    const quotes = await app.demo.get(`/quotes?bank=banque-misr`);
    const { buy, sell } = quotes.find(each => each.currencyCode === currency);
    const up = (price: number) => Number((price + 0.05).toFixed(4));
    await app.demo.setQuote('banque-misr', currency, up(buy), up(sell));
  }

  const firstAlert = (page: Page) =>
    eventually(() => trayOf(page)).toHaveLength(1);

  it('acceptance check 7: one push for EUR, and none 5 minutes later', async () => {
    await app.demo.setQuote('banque-misr', 'EUR', 55.7, 55.9);
    const page = await follow();

    await app.demo.setQuote('banque-misr', 'EUR', 55.85, 55.9);
    await firstAlert(page);
    await app.demo.advanceClock(5 * MINUTE);
    await app.demo.setQuote('banque-misr', 'EUR', 55.95, 56.1);

    expect(await settledAlerts(page)).toEqual([
      {
        title: 'ارتفع اليورو في بنك مصر',
        body: expect.stringMatching(
          /^شراء 55\.85 \(كان 55\.70\) · بيع 55\.90 · .*\d\d:\d\d$/,
        ),
        tag: 'rate-EUR',
      },
    ]);
  });

  it('acceptance check 8: no push with the master switch off', async () => {
    const page = await follow();
    await switchAlerts(page, false);

    await raise('USD');

    const { deviceId, token } = await editInstallation(page);
    const inbox = await page.request.post(
      `${app.demo.url}/devices/${deviceId}/inbox`,
      { headers: { authorization: `Bearer ${token}` }, data: { ack: [] } },
    );
    expect(await inbox.json()).toEqual({ alerts: [] });
    await switchAlerts(page, true);
    expect(await settledAlerts(page)).toEqual([]);
  });

  it('opens the currency when its notification is tapped', async () => {
    const page = await follow();
    await raise('SAR');
    await firstAlert(page);

    await page.evaluate("tray[0].dispatchEvent(new Event('click'))");

    const heading = page.getByRole('heading', { name: 'ريال سعودي' });
    await eventually(() => heading.isVisible()).toBe(true);
  });

  it('reaches a hidden tab', async () => {
    const page = await follow();
    await page.evaluate(HIDE_TAB);

    await raise('USD');

    await firstAlert(page);
  });

  it('shows an alert in only one of two tabs', async () => {
    const page = await follow();
    const other = await page.context().newPage();
    await other.goto(app.demo.url);
    await openAlertSettings(other);
    await other.getByText(/^آخر فحص للتنبيهات/).waitFor();

    await raise('USD');
    for (const tab of [page, other]) {
      await button(tab, 'تنبيه تجريبي').click();
      await tab.getByText('أُرسل تنبيه تجريبي').waitFor();
    }

    const shown = [...(await trayOf(page)), ...(await trayOf(other))];
    expect(shown.map(({ tag }) => tag).sort()).toEqual([
      'rate-USD',
      'rate-test',
      'rate-test',
    ]);
  });

  it('polls the inbox where sockets are blocked', async () => {
    const page = await follow({
      async prepare(fresh) {
        await blockSocket(fresh);
        await fresh.clock.install();
      },
    });
    await page.getByText(/^آخر فحص للتنبيهات/).waitFor();

    await raise('USD');
    await page.clock.fastForward(MINUTE);

    await firstAlert(page);
  });

  it('registers again, unprompted, when the server has forgotten it', async () => {
    const page = await follow();
    await editInstallation(page, { token: 'forgotten' });
    const resent = page.waitForResponse(
      reply => reply.url().endsWith('/prefs') && reply.ok(),
    );

    await page.reload();
    await resent;
    await raise('EUR');

    await firstAlert(page);
    expect(await masterSwitch(page).isChecked()).toBe(true);
  });
});
