// What a user does with alerts in the browser, and what the tray then holds.
import type { Page } from 'playwright-core';
import type { VisitOptions } from '../support/browser';
import { eventually, type AppSuite } from '../support/suite';

// The browser's own Notification, with each one kept for the test to read.
const RECORD_TRAY = `
  window.tray = [];
  window.Notification = class extends Notification {
    constructor(...parts) {
      super(...parts);
      tray.push(this);
    }
  };
`;

export function allowNotifications(page: Page) {
  return page.context().grantPermissions(['notifications']);
}

/** An empty grant denies everything else. */
export async function denyNotifications(page: Page) {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}

export const masterSwitch = (page: Page) =>
  page.getByRole('switch', { name: /تنبيهات تغيّر الأسعار/ });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const option = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true });

export async function openSettings(app: AppSuite, options: VisitOptions = {}) {
  const page = await app.open({
    ...options,
    async prepare(fresh) {
      await allowNotifications(fresh);
      await fresh.context().addInitScript(RECORD_TRAY);
      await options.prepare?.(fresh);
    },
  });
  await page.getByRole('tab', { name: 'الإعدادات' }).click();
  return page;
}

export function openAlertSettings(page: Page) {
  return button(page, /^إعدادات التنبيهات/).click();
}

export async function switchAlerts(page: Page, on: boolean) {
  await masterSwitch(page).click();
  await eventually(() => masterSwitch(page).isChecked()).toBe(on);
}

export async function save(page: Page) {
  await button(page, 'حفظ').click();
  await page.getByText(/^تم (ال)?حفظ/).waitFor();
}

/** The stored installation, once `changes` have been written over it. */
export function editInstallation(page: Page, changes = {}) {
  return page.evaluate<{ deviceId: string; token: string }>(`
    navigator.locks.request('alertInstallation', async () => {
      const done = request =>
        new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
      const database = await done(indexedDB.open('lockstep'));
      const entries = database.transaction('entries', 'readwrite').objectStore('entries');
      const stored = JSON.parse(await done(entries.get('alertInstallation')));
      Object.assign(stored.data, ${JSON.stringify(changes)});
      await done(entries.put(JSON.stringify(stored), 'alertInstallation'));
      return stored.data;
    })
  `);
}

interface Shown {
  title: string;
  body: string;
  tag: string;
}

export async function trayOf(page: Page): Promise<Shown[]> {
  const shown: Shown[] = await page.evaluate(
    'tray.map(({ title, body, tag }) => ({ title, body, tag }))',
  );
  return shown.map(each => ({
    ...each,
    body: each.body.replace(/[\u2066\u2069]/g, ''),
  }));
}

/**
 * The real alerts shown so far. A test alert goes first: once it has come back
 * through the server, anything else that was due has come too.
 */
export async function settledAlerts(page: Page): Promise<Shown[]> {
  const isTest = ({ tag }: Shown) => tag === 'rate-test';
  const countTests = async () => (await trayOf(page)).filter(isTest).length;
  const before = await countTests();
  await button(page, 'تنبيه تجريبي').click();
  await eventually(countTests).toBe(before + 1);
  return (await trayOf(page)).filter(each => !isTest(each));
}
