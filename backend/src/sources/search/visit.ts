// One look round a source's site, within its robots.txt (RFC 9309).
import robotsParser from 'robots-parser';
import type { Download, Downloader } from '../downloader';
import { attempt } from '../failures';
import type { Outline } from '../outline';
import type { ReaderPool } from '../readerPool';
import { follow, pathOf, type Fence, type Site } from '../site';
import { SourceError } from '../sourceError';

export interface OutlinedPage extends Download {
  /** The address that was asked for. */
  address: URL;
  outline: Outline;
}

type Rules = ReturnType<typeof robotsParser>;

const ROBOTS_BYTES = 500 * 1024;

export class Visit {
  private readonly rules = new Map<string, Rules>();

  constructor(
    private readonly site: Site,
    private readonly tools: { downloader: Downloader; readers: ReaderPool },
  ) {}

  /** Many home pages only forward to one language's, with a refresh tag. */
  async openHome(): Promise<OutlinedPage> {
    const first = await this.open(this.site.home);
    const { forwardsTo } = first.outline;
    const next = forwardsTo && follow(forwardsTo, first.url, this.site.pages);
    return next ? this.open(next) : first;
  }

  async open(address: URL): Promise<OutlinedPage> {
    const download = await this.get(address, this.site.pages);
    const outline = await this.tools.readers.outline(download);
    return { ...download, address, outline };
  }

  async get(url: URL, fence: Fence, maxBytes?: number): Promise<Download> {
    const { downloader } = this.tools;
    const root = this.site.rootOf(url);
    const rules = this.rules.get(root.href) ?? (await this.rulesAt(root));
    this.rules.set(root.href, rules);
    const forbids = (link: URL) =>
      rules.isDisallowed(
        root.origin + pathOf(link, this.site),
        downloader.userAgent,
      );
    if (forbids(url)) {
      throw new SourceError('no-page', `robots.txt forbids ${url}`);
    }
    const allowed: Fence = link => {
      const fenced = fence(link);
      return fenced && !forbids(fenced) ? fenced : null;
    };
    return downloader.get(url, allowed, { maxBytes });
  }

  private async rulesAt(root: URL): Promise<Rules> {
    const file = await attempt(
      this.tools.downloader.get(new URL('robots.txt', root), this.site.assets, {
        maxBytes: ROBOTS_BYTES,
      }),
    );
    if (!(file instanceof SourceError)) {
      return robotsParser(root.origin, new TextDecoder().decode(file.body));
    }
    // A 4xx means that there are no rules; a 5xx, that they are unknown.
    const isAbsent = file.kind === 'no-page' || file.kind === 'blocked';
    if (!isAbsent || file.retryAfterMs !== undefined) {
      throw file;
    }
    return robotsParser(root.origin, '');
  }
}
