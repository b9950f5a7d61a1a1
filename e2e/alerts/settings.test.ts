import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { cutApi } from '../support/browser';
import { inspectScreen } from '../support/inspect';
import { describeApp, eventually } from '../support/suite';
import {
  allowNotifications,
  button,
  denyNotifications,
  masterSwitch,
  openAlertSettings,
  openSettings,
  option,
  save,
  switchAlerts,
} from './steps';

const SIZES = {
  phone: {},
  narrow: { width: 320, height: 568 },
  'large-text': { width: 320, height: 568, textScale: 2 },
};

const quietSwitch = (page: Page) =>
  page.getByRole('switch', { name: /ساعات الهدوء/ });
const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
const back = (page: Page) => button(page, 'رجوع').click();

describeApp('the settings screens', app => {
  it.each(Object.entries(SIZES))('hold together: %s', async (size, options) => {
    const page = await openSettings(app, options);
    const inspect = (name: string) => inspectScreen(page, `${name}-${size}`);
    await switchAlerts(page, true);
    await inspect('settings');
    await button(page, 'عن التطبيق والشروط').click();
    await page.getByText(/هو البنك المركزي المصري/).waitFor();
    await page.getByText(/iSagha.*Gold Price Today/).waitFor();
    await inspect('about');
    await back(page);

    await openAlertSettings(page);
    await inspect('alerts');
    await button(page, /^البنوك/).click();
    await option(page, 'بنك الشركة المصرفية العربية الدولية').click();
    await inspect('alerts-banks');
    await button(page, /^تم/).click();
    await quietSwitch(page).click();
    await field(page, 'إلى الساعة').fill('25:00');
    await button(page, 'حفظ').click();
    await inspect('alerts-bad-time');
    await page.getByText(/^آخر فحص للتنبيهات/).scrollIntoViewIfNeeded();
    await inspect('alerts-foot');
    await back(page);
    await inspect('alerts-leaving');
    await button(page, 'خروج دون حفظ').click();
    await page.getByText('اللغة', { exact: true }).waitFor();
  });

  it('saves every choice, and has them after a restart', async () => {
    const page = await openSettings(app);
    await openAlertSettings(page);
    await switchAlerts(page, true);
    await option(page, 'الدولار · دائمًا').click();
    await option(page, 'ريال سعودي').click();
    await button(page, 'كل العملات…').click();
    await option(page, 'ين ياباني').click();
    await page.getByRole('radio', { name: /0\.5%/ }).click();
    await button(page, /^البنوك/).click();
    await field(page, 'ابحث عن بنك').fill('اسكندريه');
    await option(page, 'بنك الإسكندرية').click();
    await field(page, 'ابحث عن بنك').fill('لا شيء هنا');
    await inspectScreen(page, 'alerts-no-bank');
    await button(page, /^تم/).click();
    await quietSwitch(page).click();
    await field(page, 'من الساعة').fill('٩:٣٠ م');
    await page.getByRole('switch', { name: /أخبرني بما فاتني/ }).click();

    const reply = page.waitForResponse(/\/prefs$/);
    await save(page);

    expect(await (await reply).json()).toEqual({
      enabled: true,
      currencies: expect.toSatisfy(
        codes => codes.sort().join() === 'EUR,JPY,USD',
      ),
      bankIds: ['alexbank'],
      quietStart: '21:30',
      quietEnd: '07:00',
      minMovePercent: 0.5,
      catchUp: true,
      updatedAt: expect.any(String),
    });
    await page.reload();
    await openAlertSettings(page);
    expect(await option(page, 'ين ياباني').isChecked()).toBe(true);
    expect(await option(page, 'ريال سعودي').isChecked()).toBe(false);
    expect(await field(page, 'من الساعة').inputValue()).toBe('21:30');
    expect(await page.getByTestId('alert-preview').innerText()).toContain(
      'بنك الإسكندرية',
    );
  });

  it('says that a save failed, and asks before the edits are lost', async () => {
    const page = await openSettings(app);
    await openAlertSettings(page);
    await switchAlerts(page, true);
    await page.route(/\/prefs$/, route => route.fulfill({ status: 503 }));
    await option(page, 'جنيه إسترليني').click();

    await button(page, 'حفظ').click();
    await page.getByText(/^لم تُحفظ التعديلات/).waitFor();
    await masterSwitch(page).click();
    await page.getByText(/^تعذّر إيقاف التنبيهات/).waitFor();
    await inspectScreen(page, 'alerts-failed');

    const asked = page.waitForEvent('dialog');
    await page.evaluate('setTimeout(() => location.reload())');
    await (await asked).dismiss();
    await back(page);
    await button(page, 'خروج دون حفظ').click();
    await openAlertSettings(page);
    expect(await option(page, 'جنيه إسترليني').isChecked()).toBe(false);
    expect(await masterSwitch(page).isChecked()).toBe(true);
  });

  it('explains a denied permission, and follows it as it changes', async () => {
    const page = await openSettings(app, { prepare: denyNotifications });
    const notice = page.getByText(/المتصفح يمنع إشعارات هذا الموقع/);

    await masterSwitch(page).click();
    await notice.waitFor();
    expect(await masterSwitch(page).isChecked()).toBe(false);
    await inspectScreen(page, 'settings-denied');

    await allowNotifications(page);
    await eventually(() => masterSwitch(page).isChecked()).toBe(true);
    expect(await notice.count()).toBe(0);

    await denyNotifications(page);
    await notice.waitFor();
  });

  it('allows no edits offline, and previews no made-up price', async () => {
    const page = await openSettings(app, { prepare: cutApi });
    await openAlertSettings(page);
    await page.getByTestId('offline-banner').last().waitFor();

    for (const control of [
      masterSwitch(page),
      option(page, 'يورو'),
      quietSwitch(page),
      button(page, /^البنوك/),
      button(page, 'حفظ'),
      button(page, 'تنبيه تجريبي'),
    ]) {
      expect(await control.isDisabled()).toBe(true);
    }
    const preview = await page.getByTestId('alert-preview').innerText();
    expect(preview).not.toMatch(/\d/);
    await inspectScreen(page, 'alerts-offline');
  });
});
