// Takes the README's pictures from the demo, once the browser app is built:
//   node --import tsx e2e/takeScreenshots.ts
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { launchBrowser, visit } from './support/browser';
import { startDemo } from './support/demo';
import { openCurrency } from './support/lookup';

const FOLDER = join(import.meta.dirname, '../docs/images');
// Time for logos, the chart and a pressed button to settle.
const SETTLE = 1500;

async function take(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE);
  await page.screenshot({ path: join(FOLDER, `${name}.png`) });
}

const demo = await startDemo();
const browser = await launchBrowser();
try {
  await demo.setQuote('banque-misr', 'USD', 48.22, 48.32);
  const { page } = await visit(browser, demo.url, { pixelRatio: 1.5 });
  await page.context().grantPermissions(['notifications']);
  await page.getByTestId('currency-USD').waitFor();
  await take(page, 'currencies');

  await openCurrency(page, 'USD');
  await take(page, 'bank-rates');

  await page
    .getByTestId('bank-banque-misr')
    .getByRole('button')
    .first()
    .click();
  await page.getByRole('tab', { name: 'شهر', exact: true }).click();
  await take(page, 'rate-chart');

  await page.reload();
  await page.getByRole('tab', { name: 'الإعدادات' }).click();
  await page.getByRole('switch').first().click();
  await page.getByRole('button', { name: 'إعدادات التنبيهات' }).click();
  await take(page, 'notification-settings');
} finally {
  await Promise.all([browser.close(), demo.stop()]);
}
