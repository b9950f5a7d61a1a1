// Turns one source's addresses into readings: as served, or else as drawn.
import { createHash } from 'node:crypto';
import { isWithinPercent } from '@rates/contract';
import type { Clock } from '../core/clock';
import type { Lane, Renderer } from './browser/renderer';
import type { DrawnPage } from './browser/settle';
import { conditionsFor, TRUST_VALIDATORS_FOR } from './conditions';
import type { Download, Downloader } from './downloader';
import { attempt, isDeadEnd } from './failures';
import type { ReaderPool } from './readerPool';
import { wasSentHome } from './site';
import { SourceError } from './sourceError';
import type { Source } from './sourcesFile';
import type { PageReading, Reading, ReadHints, SourceId } from './types';

export interface PageTools {
  clock: Clock;
  downloader: Downloader;
  readers: ReaderPool;
  renderer: Renderer;
  /** Hears of each page before it is read. */
  onPage?(id: SourceId, page: DrawnPage): void;
}

export interface RatesPage {
  /** The address to ask for. */
  address: URL;
  /** Where its redirects ended. */
  landedAt: URL;
  reading: PageReading;
}

interface KeptPage extends RatesPage {
  digest: string;
  conditions: Record<string, string>;
  downloadedAt: number;
  hints: ReadHints;
}

// The hint only settles units, which lie a hundredfold apart.
const SAME_HINT_PERCENT = 10;

export function isPriced({ buy, sell }: Reading): boolean {
  return buy !== 0 || sell !== 0;
}

function areAlike({ usd: a = 0 }: ReadHints, { usd: b = 0 }: ReadHints) {
  return isWithinPercent(a, b, SAME_HINT_PERCENT);
}

export class SourcePages {
  /** Only pages whose own bytes were read: a drawn page's say nothing. */
  private readonly kept = new Map<string, KeptPage>();

  constructor(
    readonly source: Source,
    readonly tools: PageTools,
  ) {}

  /** Reads the page at an address, and draws it if that is what it needs. */
  async load(address: URL, hints: ReadHints): Promise<RatesPage> {
    const { download, reading } = await this.fetch(address, hints);
    return {
      address,
      landedAt: download.url,
      reading:
        reading instanceof SourceError
          ? await this.drawInstead(download, reading, hints, 'poll')
          : reading,
    };
  }

  /** Reads the page as served, parsing it only if it has changed. */
  async fetch(
    address: URL,
    hints: ReadHints,
    timeoutMs?: number,
  ): Promise<{ download: Download; reading: PageReading | SourceError }> {
    const { clock, downloader } = this.tools;
    const last = this.kept.get(address.href);
    const kept = last && areAlike(last.hints, hints) ? last : undefined;
    const now = clock.now();
    const isTrusted = kept && now - kept.downloadedAt < TRUST_VALIDATORS_FOR;
    // Whatever goes wrong from here on, no later 304 may vouch for it.
    this.kept.delete(address.href);
    const download = await downloader.get(address, this.source.site.pages, {
      headers: isTrusted ? kept.conditions : {},
      timeoutMs,
    });
    if (wasSentHome(address, download.url, this.source.site)) {
      const cause = `${address} redirects to the home page`;
      throw new SourceError('unreadable', cause);
    }
    if (download.status === 304 && isTrusted) {
      if (download.url.href !== kept.landedAt.href) {
        return this.fetch(address, hints, timeoutMs);
      }
      this.kept.set(address.href, kept);
      return { download, reading: kept.reading };
    }
    const digest = createHash('sha256').update(download.body).digest('hex');
    const same = kept?.digest === digest ? kept : undefined;
    const reading =
      same?.reading ?? (await attempt(this.read(download, hints)));
    if (!(reading instanceof SourceError)) {
      this.kept.set(address.href, {
        address,
        landedAt: download.url,
        reading,
        digest,
        conditions: conditionsFor(download),
        downloadedAt: now,
        hints: same?.hints ?? hints,
      });
    }
    return { download, reading };
  }

  async read(page: DrawnPage, hints: ReadHints): Promise<PageReading> {
    const { body, contentType } = page;
    const sourceId = this.source.id;
    this.tools.onPage?.(sourceId, page);
    try {
      const task = { ...hints, body, contentType, sourceId };
      const reading = await this.tools.readers.read(task);
      if (!reading.readings.some(isPriced)) {
        throw new SourceError('unreadable', 'every price is blank or zero');
      }
      return reading;
    } catch (error) {
      throw error instanceof SourceError ? prefixed(page.url, error) : error;
    }
  }

  /** Draws a page whose HTML gave `failure`, unless that could not help. */
  async drawInstead(
    page: Download,
    failure: SourceError,
    hints: ReadHints,
    lane: Lane,
  ): Promise<PageReading> {
    const { readers, renderer } = this.tools;
    if (!isDeadEnd(failure) || !(await readers.outline(page)).hasScripts) {
      throw failure;
    }
    const drawn = await attempt(
      renderer.render(this.source.site, page.url, lane, drawnPage =>
        this.read(drawnPage, hints),
      ),
    );
    if (drawn instanceof SourceError) {
      throw drawn.kind === 'no-browser'
        ? prefixed(failure.message, drawn)
        : drawn;
    }
    return drawn;
  }
}

function prefixed(context: URL | string, failure: SourceError): SourceError {
  failure.message = `${context}: ${failure.message}`;
  return failure;
}
