// Answers a drawn page's requests through the downloader, and so within its
// guards. Redirects are followed there too: Playwright does not intercept them.
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Request, Route } from 'playwright-core';
import { conditionsFor, TRUST_VALIDATORS_FOR } from '../conditions';
import type { Download, Downloader } from '../downloader';
import type { Site } from '../site';
import { SourceError } from '../sourceError';

const DATA_KINDS = ['document', 'xhr', 'fetch'];
const MAX_REQUESTS = 200;
const AT_ONCE = 4;
const SCRIPT_BYTES = 12 * 1024 * 1024;
// These describe one connection, or a body before it was decompressed.
const NOT_RELAYED =
  /^(:.*|host|connection|keep-alive|accept-encoding|content-(encoding|length)|transfer-encoding)$/;

/** Spares a bank from sending its scripts whole every minute. */
export type ScriptCache = LRUCache<string, Download>;

export function createScriptCache(): ScriptCache {
  return new LRUCache({
    maxSize: SCRIPT_BYTES,
    sizeCalculation: ({ body }) => body.length + 1,
    ttl: TRUST_VALIDATORS_FOR,
    ttlAutopurge: true,
  });
}

function relayed(headers: Iterable<[string, string]>): Record<string, string> {
  return Object.fromEntries(
    [...headers].filter(([name]) => !NOT_RELAYED.test(name)),
  );
}

export class Relay {
  started = 0;
  pending = 0;
  /** The site's refusals and outages, which may explain what the page shows. */
  readonly troubles: SourceError[] = [];
  /** Other sites that the page asked for scripts or data. */
  readonly barredHosts = new Set<string>();
  private readonly inTurn = pLimit(AT_ONCE);

  constructor(
    private readonly site: Site,
    private readonly downloader: Downloader,
    private readonly scripts: ScriptCache,
    private readonly signal: AbortSignal,
  ) {}

  async answer(route: Route): Promise<void> {
    const request = route.request();
    const kind = request.resourceType();
    const url = new URL(request.url());
    if (kind === 'stylesheet') {
      // Some script loaders give up when a style sheet fails.
      return route.fulfill({ contentType: 'text/css', body: '' });
    }
    if (kind !== 'script' && !DATA_KINDS.includes(kind)) {
      return route.abort();
    }
    if (!this.fenceFor(request)(url)) {
      this.barredHosts.add(url.host);
      return route.abort();
    }
    if (this.started >= MAX_REQUESTS) {
      return route.abort();
    }
    this.started++;
    this.pending++;
    try {
      const { status, headers, body } = await this.inTurn(() =>
        this.download(url, request),
      );
      const cookies = headers.getSetCookie().join('\n');
      await route.fulfill({
        status,
        headers: {
          ...relayed(headers),
          ...(cookies && { 'set-cookie': cookies }),
        },
        body: Buffer.from(body.buffer, body.byteOffset, body.length),
      });
    } catch (error) {
      if (error instanceof SourceError && error.kind !== 'no-page') {
        this.troubles.push(error);
      }
      await route.abort();
    } finally {
      this.pending--;
    }
  }

  private fenceFor(request: Request) {
    const isScript = request.resourceType() === 'script';
    return isScript ? this.site.assets : this.site.pages;
  }

  private async download(url: URL, request: Request): Promise<Download> {
    const isScript = request.resourceType() === 'script';
    const kept = isScript ? this.scripts.get(url.href) : undefined;
    const download = await this.downloader.get(url, this.fenceFor(request), {
      method: request.method(),
      headers: {
        ...relayed(Object.entries(await request.allHeaders())),
        ...(kept && conditionsFor(kept)),
      },
      body: request.postDataBuffer(),
      maxBytes: isScript ? SCRIPT_BYTES : undefined,
      signal: this.signal,
    });
    if (kept && download.status === 304) {
      return kept;
    }
    if (isScript && Object.keys(conditionsFor(download)).length > 0) {
      this.scripts.set(url.href, download);
    }
    return download;
  }
}
