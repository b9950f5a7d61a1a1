// Decides which of a source's pages to read, and when to look for another.
import { HOUR } from '@rates/contract';
import type { Log } from '../core/log';
import { attempt, isDeadEnd, mostTelling } from './failures';
import { FULL_PAGE, PageSearch, sizeOf } from './search/pageSearch';
import { SourceError } from './sourceError';
import type { RatesPage, SourcePages } from './sourcePages';
import type { ReadHints, SourceId } from './types';

/** Keeps the address that last worked for each source, across restarts. */
export interface PageMemory {
  recall(id: SourceId): Promise<string | null>;
  remember(id: SourceId, url: string): Promise<void>;
}

// How often a page that may be only a ticker is compared with the linked ones.
const REVIEW_EVERY = HOUR;

export class PageFinder {
  private readonly known: URL | null;
  /** Undefined until the memory has been asked. */
  private working: URL | null | undefined;
  private reviewAt = 0;

  constructor(
    private readonly pages: SourcePages,
    private readonly memory: PageMemory,
    private readonly log: Log,
  ) {
    const { site, rates } = pages.source;
    this.known = rates ? site.locate(rates) : null;
  }

  async find(hints: ReadHints): Promise<RatesPage> {
    const { id, site, pinned } = this.pages.source;
    if (this.working === undefined) {
      const recalled = URL.parse((await this.memory.recall(id)) ?? '');
      this.working = recalled && site.pages(recalled);
    }
    const page = await (this.known && pinned
      ? this.pages.load(this.known, hints)
      : this.choose(hints));
    if (page.address.href !== this.working?.href) {
      await this.memory.remember(id, page.address.href);
      this.working = page.address;
      this.log.info({ source: id, url: page.address }, 'rates page found');
    }
    return page;
  }

  private async choose(hints: ReadHints): Promise<RatesPage> {
    const { working, known } = this;
    const addresses = [
      working,
      known?.href === working?.href ? null : known,
    ].filter(address => !!address);
    const failures: SourceError[] = [];
    for (const address of addresses) {
      const page = await attempt(this.pages.load(address, hints));
      if (!(page instanceof SourceError)) {
        return this.review(page, hints);
      }
      failures.push(page);
      if (!isDeadEnd(page)) {
        throw mostTelling(failures);
      }
    }
    const found = await this.search(hints, addresses);
    if (found instanceof SourceError) {
      throw mostTelling([...failures, found]);
    }
    // While the page that worked is still there, a ticker does not replace it:
    // the two may differ, and each switch would look like a move in price.
    const isStillThere =
      working &&
      working.href !== this.pages.source.site.home.href &&
      failures[0]?.kind !== 'no-page';
    const home = isStillThere ? null : found.home;
    const page = sizeOf(home) > sizeOf(found.linked) ? home : found.linked;
    if (!page) {
      throw mostTelling([...failures, found.failure]);
    }
    return page;
  }

  private async review(page: RatesPage, hints: ReadHints): Promise<RatesPage> {
    const isDue = this.pages.tools.clock.now() >= this.reviewAt;
    if (!isDue || !this.mayBeTicker(page)) {
      return page;
    }
    const found = await this.search(hints, [page.address]);
    const linked = found instanceof SourceError ? null : found.linked;
    return linked && sizeOf(linked) > sizeOf(page) ? linked : page;
  }

  private mayBeTicker(page: RatesPage): boolean {
    const { href } = page.address;
    return (
      href === this.pages.source.site.home.href ||
      // An old address may redirect to a home page of any name.
      href !== page.landedAt.href ||
      (href !== this.known?.href && sizeOf(page) < FULL_PAGE)
    );
  }

  private search(hints: ReadHints, tried: URL[]) {
    this.reviewAt = this.pages.tools.clock.now() + REVIEW_EVERY;
    return attempt(new PageSearch(this.pages, hints, tried).run());
  }
}
