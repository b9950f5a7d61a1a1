// Draws pages that need JavaScript. Each gets a browser of its own, so a hung
// one harms no other source and none holds memory between polls.
import { once, setMaxListeners } from 'node:events';
import { CAIRO_TIME_ZONE, SECOND } from '@rates/contract';
import pLimit from 'p-limit';
import type { Settings } from '../../core/settings';
import type { Downloader } from '../downloader';
import type { Limits } from '../limits';
import type { Site } from '../site';
import { SourceError } from '../sourceError';
import { findChromium, startChromium, type Chromium } from './chromium';
import { createScriptCache, Relay } from './relay';
import { settle, type Inspect } from './settle';

/** Searches queue apart, so that they never hold up a page that works. */
export type Lane = 'poll' | 'search';

export class Renderer {
  private readonly lanes = { poll: pLimit(2), search: pLimit(1) };
  private readonly scripts = createScriptCache();
  private readonly underWay = new Map<AbortController, Promise<unknown>>();
  private closed = false;

  constructor(
    private readonly settings: Settings,
    private readonly downloader: Downloader,
    private readonly limits: Limits,
  ) {}

  /** Gives what `inspect` makes of the page, once that stops changing. */
  async render<Result>(
    site: Site,
    url: URL,
    lane: Lane,
    inspect: Inspect<Result>,
  ): Promise<Result> {
    const path = findChromium(this.settings.CHROMIUM_PATH);
    if (!path) {
      throw new SourceError(
        'no-browser',
        'its scripts may draw the rates, but there is no Chromium (see CHROMIUM_PATH)',
      );
    }
    return this.lanes[lane](() => {
      if (this.closed) {
        throw new SourceError('unreachable', 'the collector is stopping');
      }
      const stop = new AbortController();
      const result = this.supervise(path, url, stop, browser =>
        this.draw(browser, site, url, inspect, stop.signal),
      ).finally(() => this.underWay.delete(stop));
      this.underWay.set(stop, result);
      return result;
    });
  }

  /** Resolves once every browser is gone. */
  async close(): Promise<void> {
    this.closed = true;
    for (const stop of this.underWay.keys()) {
      stop.abort(new SourceError('unreachable', 'the collector is stopping'));
    }
    await Promise.allSettled(this.underWay.values());
  }

  /** Gives `work` a browser, and kills it whatever comes of that. */
  private async supervise<Result>(
    path: string,
    url: URL,
    stop: AbortController,
    work: (browser: Chromium) => Promise<Result>,
  ): Promise<Result> {
    const { renderMs } = this.limits;
    const browser = startChromium(path);
    const giveUp = (why: string) =>
      stop.abort(new SourceError('unreachable', `${url}: Chromium ${why}`));
    const timer = setTimeout(
      () => giveUp(`did not finish within ${renderMs / SECOND} s`),
      renderMs,
    );
    void browser.ended.then(said => giveUp(`stopped: ${said}`));
    // Every request that the page makes listens for the end.
    setMaxListeners(0, stop.signal);
    const stopped = once(stop.signal, 'abort').then(() =>
      Promise.reject(stop.signal.reason),
    );
    try {
      return await Promise.race([work(browser), stopped]);
    } catch (error) {
      if (error instanceof SourceError) {
        throw error;
      }
      // Playwright's errors only follow from a browser that died or hung.
      return await stopped;
    } finally {
      clearTimeout(timer);
      stop.abort();
      await browser.kill();
    }
  }

  private async draw<Result>(
    { transport }: Chromium,
    site: Site,
    url: URL,
    inspect: Inspect<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    const { chromium } = await import('playwright-core');
    signal.throwIfAborted();
    const browser = await chromium.connectOverCDP(transport);
    const context = await browser.newContext({
      userAgent: this.settings.COLLECTOR_USER_AGENT,
      timezoneId: CAIRO_TIME_ZONE,
      locale: 'en-US',
      serviceWorkers: 'block',
      acceptDownloads: false,
    });
    const relay = new Relay(site, this.downloader, this.scripts, signal);
    // Answering fails only when the page has gone, and then nothing waits.
    await context.route('**', route => relay.answer(route).catch(() => {}));
    const page = await context.newPage();
    // A page that cannot load has no rates, and the relay knows why.
    await page.goto(url.href, { waitUntil: 'commit' }).catch(() => {});
    return settle(page, relay, inspect, this.limits, signal);
  }
}
