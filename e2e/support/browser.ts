// The app's browser build in Chromium, on a phone-sized screen.
import { chromium, type Browser, type Page } from 'playwright-core';
import { programs } from '../../backend/test/support/programs';

export interface VisitOptions {
  width?: number;
  height?: number;
  /** 2 is the browser's text size at 200%. */
  textScale?: number;
  pixelRatio?: number;
  reducedMotion?: boolean;
  /** Runs before the app loads, to add routes or fake the clock. */
  prepare?(page: Page): unknown;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: programs.chromium ?? 'chromium',
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      // Every host but loopback fails, whether named or given by address.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
    ],
  });
}

/**
 * A fresh install. `problems` gathers uncaught errors and any request that
 * was meant for another host.
 */
export async function visit(
  browser: Browser,
  url: string,
  options: VisitOptions = {},
) {
  const { width = 390, height = 844, textScale = 1, pixelRatio = 1 } = options;
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    hasTouch: true,
    // Far from Cairo, so that a time in the phone's own zone stands out.
    timezoneId: 'America/Los_Angeles',
    reducedMotion: options.reducedMotion ? 'reduce' : 'no-preference',
  });
  context.setDefaultTimeout(30_000);
  const page = await context.newPage();
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on('request', request => {
    if (!/^(http:\/\/127\.0\.0\.1:|data:|blob:)/.test(request.url())) {
      problems.push(`Requested ${request.url()}`);
    }
  });
  if (textScale !== 1) {
    const session = await context.newCDPSession(page);
    await session.send('Page.enable');
    await session.send('Page.setFontSizes', {
      fontSizes: { standard: 16 * textScale },
    });
  }
  await options.prepare?.(page);
  await page.goto(url);
  return { page, problems };
}

/** Leaves the page loadable, as an installed app is, and its API dead. */
export async function cutApi(page: Page) {
  const API = /\/(sync|history|devices|logos)\b/;
  await page.route(API, route => route.abort('internetdisconnected'));
  await blockSocket(page);
}

/** Takes effect from the next load. */
export function blockSocket(page: Page) {
  return page.routeWebSocket(/\/live/, socket => socket.close());
}

/** From the next load on, the phone also says that it has no network. */
export async function airplaneMode(page: Page) {
  await cutApi(page);
  await page.addInitScript(
    "Object.defineProperty(navigator, 'onLine', { value: false })",
  );
}
