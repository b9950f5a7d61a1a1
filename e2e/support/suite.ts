import type { Browser, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { describeNeeding } from '../../backend/test/support/needs';
import { launchBrowser, visit, type VisitOptions } from './browser';
import { startDemo, type Demo, type DemoOptions } from './demo';

export interface AppSuite {
  /** Shared by the suite's tests, and there only once they run. */
  demo: Demo;
  /** Opens a fresh install, which is closed after the test. */
  open(options?: VisitOptions): Promise<Page>;
}

/** A suite with a demo and Chromium. An uncaught error fails its test. */
export function describeApp(
  name: string,
  tests: (app: AppSuite) => void,
  demoOptions?: DemoOptions,
) {
  describeNeeding('chromium', name, () => {
    let browser: Browser;
    const visits: Awaited<ReturnType<typeof visit>>[] = [];
    const app = {
      async open(options) {
        const opened = await visit(browser, app.demo.url, options);
        visits.push(opened);
        return opened.page;
      },
    } as AppSuite;

    beforeAll(async () => {
      app.demo = await startDemo(demoOptions);
      browser = await launchBrowser();
    });
    afterEach(async () => {
      const ended = visits.splice(0);
      await Promise.all(ended.map(({ page }) => page.context().close()));
      expect(ended.flatMap(({ problems }) => problems)).toEqual([]);
    });
    afterAll(() => Promise.all([browser?.close(), app.demo?.stop()]));

    tests(app);
  });
}

/** `expect.poll` with room for a loaded machine. */
export function eventually<T>(read: () => T) {
  return expect.poll(read, { timeout: 30_000 });
}
