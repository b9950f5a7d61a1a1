import { join } from 'node:path';
import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function accessibilityFaults(page: Page) {
  await page.evaluate(axe.source);
  const { violations }: axe.AxeResults = await page.evaluate(
    `axe.run({ runOnly: ${JSON.stringify(WCAG_AA)}, resultTypes: ['violations'] })`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
    ),
  );
}

function textOffScreen(page: Page) {
  return page.$$eval('#root [dir=auto]', texts =>
    texts
      .filter(text => {
        const { left, right, width } = text.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1);
      })
      .map(text => `off screen: ${text.textContent}`),
  );
}

/**
 * Fails on an axe-core violation or text past the screen's edge. With
 * SCREENSHOT_DIR set, it also leaves a picture there under `name`.
 */
export async function inspectScreen(page: Page, name: string) {
  await page.evaluate('document.fonts.ready');
  const folder = process.env.SCREENSHOT_DIR;
  if (folder) {
    await page.screenshot({ path: join(folder, `${name}.png`) });
  }
  const faults = [
    ...(await accessibilityFaults(page)),
    ...(await textOffScreen(page)),
  ];
  expect(faults, name).toEqual([]);
}
