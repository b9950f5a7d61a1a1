import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { airplaneMode } from './support/browser';
import { inspectScreen } from './support/inspect';
import { describeApp, eventually } from './support/suite';

const ADS_REMOVED = 'تمت إزالة الإعلانات';

const ads = (page: Page) => page.getByTestId('ad-banner');
const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });
const subscribe = (page: Page) => button(page, 'اشترك');
const restore = (page: Page) => button(page, 'استعادة المشتريات');

async function openSubscription(page: Page) {
  await page.getByRole('tab', { name: 'الإعدادات' }).click();
  await page.getByRole('button', { name: /^الاشتراك/ }).click();
}

/** Clears what an uninstall would, and leaves the store account's cookie. */
async function reinstall(page: Page, origin: string) {
  const session = await page.context().newCDPSession(page);
  await page.goto('about:blank');
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'local_storage,indexeddb',
  });
  await page.goto(origin);
}

describeApp('Subscription', app => {
  it('acceptance check 10: buying removes every ad, and Restore brings that back', async () => {
    const page = await app.open();
    await ads(page).waitFor();
    await openSubscription(page);
    await page.getByRole('radio', { name: /الشهرية/ }).click();
    await inspectScreen(page, 'subscription');
    await subscribe(page).click();
    await page.getByText(ADS_REMOVED).waitFor();
    await inspectScreen(page, 'subscription-active');

    await button(page, 'رجوع').click();
    await page.getByRole('tab', { name: 'الذهب' }).click();
    await page.getByRole('tab', { name: 'العملات' }).click();
    await page.getByTestId('currency-USD').click();
    await page.getByPlaceholder('ابحث عن بنك').waitFor();
    expect(await ads(page).count()).toBe(0);

    await reinstall(page, app.demo.url);
    await ads(page).waitFor();
    await openSubscription(page);
    await restore(page).click();
    await page.getByText(ADS_REMOVED).waitFor();
    expect(await ads(page).count()).toBe(0);
  });

  it('never draws an ad while a subscriber launches the app', async () => {
    const page = await app.open();
    await openSubscription(page);
    await subscribe(page).click();
    await page.getByText(ADS_REMOVED).waitFor();

    await page.addInitScript(`new MutationObserver(() => {
      window.sawAd ||= !!document.querySelector('[data-testid=ad-banner]');
    }).observe(document, { childList: true, subtree: true })`);
    await page.reload();
    await page.getByRole('tab', { name: 'العملات' }).click();
    await page.getByTestId('currency-USD').waitFor();
    expect(await page.evaluate('window.sawAd')).toBe(false);
  });

  it('acceptance check 9: Subscribe is disabled in airplane mode', async () => {
    const page = await app.open();
    await openSubscription(page);
    await eventually(() => subscribe(page).isEnabled()).toBe(true);

    await airplaneMode(page);
    await page.reload();
    await openSubscription(page);
    await page.getByTestId('offline-banner').last().waitFor();
    await page.getByRole('radio').first().waitFor();
    expect(await subscribe(page).isDisabled()).toBe(true);
    expect(await restore(page).isDisabled()).toBe(true);
    await inspectScreen(page, 'subscription-offline');
  });

  it.each([
    ['cancelled', 'أُلغي الشراء'],
    ['pending', 'الدفع قيد التأكيد'],
    ['failed', 'لم تكتمل العملية'],
  ])('keeps the ads after a %s purchase', async (ending, message) => {
    const page = await app.open();
    await page.goto(`${app.demo.url}/?purchase=${ending}`);
    await openSubscription(page);
    await subscribe(page).click();
    await page.getByText(message).waitFor();
    expect(await ads(page).last().isVisible()).toBe(true);
    await inspectScreen(page, `subscription-${ending}`);
  });

  it('finds nothing to restore, at 320 wide with large text', async () => {
    const page = await app.open({ width: 320, height: 640, textScale: 2 });
    await openSubscription(page);
    await restore(page).click();
    await page.getByText('لا يوجد اشتراك سارٍ').waitFor();
    await inspectScreen(page, 'subscription-320-2x');
  });

  it('sells nothing, and honours no demo purchase, when the server is no demo', async () => {
    const page = await app.open();
    await openSubscription(page);
    await subscribe(page).click();
    await page.getByText(ADS_REMOVED).waitFor();

    // A server that is no demo would read the banks' real sites.
    await page.route(/\/sync/, async route => {
      const reply = await (await route.fetch()).json();
      await route.fulfill({ json: { ...reply, demo: undefined } });
    });
    await page.reload();
    await ads(page).waitFor();
    await openSubscription(page);
    await page.getByText('الاشتراك من تطبيق الهاتف').waitFor();
    expect(await subscribe(page).count()).toBe(0);
    await inspectScreen(page, 'subscription-browser');
  });
});
