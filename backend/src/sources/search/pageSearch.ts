// Finds a bank's rates page from its home page, on a small budget.
import type { DrawnPage } from '../browser/settle';
import { attempt, isDeadEnd, isRefusal, mostTelling } from '../failures';
import { wasSentHome } from '../site';
import { SourceError } from '../sourceError';
import { isPriced, type RatesPage, type SourcePages } from '../sourcePages';
import type { PageReading, ReadHints } from '../types';
import { ratesLinks } from './ratesLinks';
import { Visit, type OutlinedPage } from './visit';

export interface SearchResult {
  /** The fullest page that a link led to. */
  linked: RatesPage | null;
  /** The home page, if it shows rates itself. */
  home: RatesPage | null;
  /** Why there is no linked page. */
  failure: SourceError;
}

const LINK_BUDGET = 4;
// Tickers, which often run on every page of a site, show fewer than this.
export const FULL_PAGE = 8;

export function sizeOf(page: RatesPage | null): number {
  return page?.reading.readings.filter(isPriced).length ?? 0;
}

function ratesPage(page: OutlinedPage, reading: PageReading): RatesPage {
  return { address: page.address, landedAt: page.url, reading };
}

export class PageSearch {
  private readonly visit: Visit;
  private readonly failures: SourceError[] = [];
  private readonly seen: Set<string>;
  private budget = LINK_BUDGET;
  private linked: RatesPage | null = null;
  private home: RatesPage | null = null;

  constructor(
    private readonly pages: SourcePages,
    private readonly hints: ReadHints,
    alreadyTried: URL[],
  ) {
    this.visit = new Visit(pages.source.site, pages.tools);
    this.seen = new Set(alreadyTried.map(url => url.href));
  }

  /** Rejects when the home page is out of reach, or the site refuses us. */
  async run(): Promise<SearchResult> {
    const front = await this.visit.openHome();
    this.seen.add(front.address.href).add(front.url.href);
    const reading = await attempt(this.pages.read(front, this.hints));
    if (!(reading instanceof SourceError)) {
      this.home = ratesPage(front, reading);
    } else if (isDeadEnd(reading)) {
      const cause = `no link leads to rates from ${reading.message}`;
      this.failures.push(new SourceError('no-page', cause));
    } else {
      throw reading;
    }
    await this.tryLinks(this.linksOn(front));
    if (!this.linked && !this.home && front.outline.hasScripts) {
      await this.drawHome(front);
    }
    const { linked, home, failures } = this;
    return { linked, home, failure: mostTelling(failures) };
  }

  private linksOn({ outline, url }: Pick<OutlinedPage, 'outline' | 'url'>) {
    return ratesLinks(outline, url, this.pages.source.site.pages);
  }

  private note(failure: SourceError): void {
    if (isRefusal(failure)) {
      throw failure;
    }
    this.failures.push(failure);
  }

  private async tryLinks(links: URL[]): Promise<void> {
    for (const link of links) {
      const size = sizeOf(this.linked);
      if (this.budget === 0 || size >= Math.max(FULL_PAGE, sizeOf(this.home))) {
        return;
      }
      if (this.isNew(link)) {
        this.seen.add(link.href);
        this.budget--;
        const failure = await attempt(this.tryLink(link));
        if (failure && isRefusal(failure) && this.linked) {
          this.budget = 0;
        } else if (failure) {
          this.note(failure);
        }
      }
    }
  }

  private async tryLink(link: URL): Promise<void> {
    const { pages, hints } = this;
    const page = await this.visit.open(link);
    const isRepeat = page.url.href !== link.href && !this.isNew(page.url);
    if (isRepeat || wasSentHome(link, page.url, pages.source.site)) {
      return;
    }
    let reading = await attempt(pages.read(page, hints));
    if (reading instanceof SourceError) {
      reading = await attempt(
        pages.drawInstead(page, reading, hints, 'search'),
      );
    }
    if (reading instanceof SourceError) {
      this.note(reading);
      // It may be a menu of rates pages, or a frame round one.
      return this.tryLinks(this.linksOn(page).filter(this.isNew).slice(0, 1));
    }
    const found = ratesPage(page, reading);
    if (sizeOf(found) > sizeOf(this.linked)) {
      this.linked = found;
    }
  }

  private readonly isNew = (link: URL) => !this.seen.has(link.href);

  /** For a home page whose scripts draw its menu, or the rates themselves. */
  private async drawHome(front: OutlinedPage): Promise<void> {
    const { source, tools } = this.pages;
    const inspect = async (page: DrawnPage) => {
      const outline = await tools.readers.outline(page);
      const links = this.linksOn({ outline, url: page.url }).filter(this.isNew);
      const reading = await attempt(this.pages.read(page, this.hints));
      if (reading instanceof SourceError && links.length === 0) {
        throw reading;
      }
      return {
        links: links.map(link => link.href),
        reading: reading instanceof SourceError ? null : reading,
      };
    };
    const drawn = await attempt(
      tools.renderer.render(source.site, front.url, 'search', inspect),
    );
    if (!(drawn instanceof SourceError)) {
      this.home = drawn.reading && ratesPage(front, drawn.reading);
      await this.tryLinks(drawn.links.map(href => new URL(href)));
    } else if (drawn.kind !== 'unreadable') {
      this.note(drawn);
    }
  }
}
