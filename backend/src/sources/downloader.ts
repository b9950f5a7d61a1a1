// The only way out to a source: fenced, bounded in time and size, and named.
import { SECOND } from '@rates/contract';
import { Agent, fetch, type Headers, type Response } from 'undici';
import type { Clock } from '../core/clock';
import type { Settings } from '../core/settings';
import type { Limits } from './limits';
import { publicLookup } from './publicAddress';
import type { PageBytes } from './readerWorker';
import { follow, type Fence } from './site';
import { SourceError } from './sourceError';
import { statusFailure } from './statusFailure';

export interface Download extends PageBytes {
  /** Where the redirects ended. */
  url: URL;
  status: number;
  headers: Headers;
}

export interface DownloadOptions {
  method?: string;
  headers?: Record<string, string>;
  body?: Uint8Array | null;
  maxBytes?: number;
  timeoutMs?: number;
  signal?: AbortSignal;
}

const MAX_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];
const REDIRECTS_THAT_RESEND = [307, 308];

async function cappedBody(
  response: Response,
  maxBytes: number,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > maxBytes) {
      throw new SourceError(
        'unreadable',
        `${response.url} is larger than ${Math.round(maxBytes / 1024)} KB`,
      );
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** `fetch` says only "fetch failed", and keeps the reason underneath. */
function rootCause(error: unknown): string {
  if (error instanceof AggregateError) {
    return rootCause(error.errors[0]);
  }
  if (error instanceof Error) {
    return error.cause ? rootCause(error.cause) : error.message;
  }
  return String(error);
}

export class Downloader {
  readonly userAgent: string;
  private readonly agent: Agent;

  constructor(
    settings: Settings,
    private readonly clock: Clock,
    private readonly limits: Limits,
  ) {
    this.userAgent = settings.COLLECTOR_USER_AGENT;
    this.agent = new Agent({
      // With a base address, every fence admits that origin alone.
      connect: settings.SOURCES_BASE_URL ? {} : { lookup: publicLookup() },
    });
  }

  /** Rejects with a `SourceError` unless the answer is a 2xx or a 304. */
  async get(
    url: URL,
    fence: Fence,
    options: DownloadOptions = {},
  ): Promise<Download> {
    const { timeoutMs = this.limits.downloadMs, signal } = options;
    const stop = new AbortController();
    const cancel = () => stop.abort();
    const timer = setTimeout(
      () => stop.abort(`no whole answer within ${timeoutMs / SECOND} s`),
      timeoutMs,
    );
    signal?.addEventListener('abort', cancel);
    try {
      signal?.throwIfAborted();
      return await this.chase(url, fence, { ...options, signal: stop.signal });
    } catch (error) {
      throw error instanceof SourceError
        ? error
        : new SourceError(
            'unreachable',
            `${url}: ${rootCause(stop.signal.reason ?? error)}`,
          );
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancel);
    }
  }

  /** Ends the downloads under way, and refuses any more. */
  async close(): Promise<void> {
    await this.agent.destroy();
  }

  private async chase(
    start: URL,
    fence: Fence,
    options: DownloadOptions,
  ): Promise<Download> {
    let { method, body } = options;
    let url = fence(start);
    let wanted = start.href;
    for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
      if (!url) {
        throw new SourceError(
          'no-page',
          `${start} leads to ${wanted}, which is out of bounds`,
        );
      }
      const response: Response = await fetch(url, {
        method,
        body,
        headers: {
          // Asks caches on the way to check with the site, and allows a 304.
          'cache-control': 'max-age=0',
          ...options.headers,
          'user-agent': this.userAgent,
        },
        redirect: 'manual',
        dispatcher: this.agent,
        signal: options.signal,
      });
      const { status, headers } = response;
      if (response.ok || status === 304) {
        const maxBytes = options.maxBytes ?? this.limits.pageBytes;
        return {
          url,
          status,
          headers,
          body: await cappedBody(response, maxBytes),
          contentType: headers.get('content-type') ?? undefined,
        };
      }
      await response.body?.cancel();
      const location = headers.get('location');
      if (!location || !REDIRECTS.includes(status)) {
        throw statusFailure({ url, status, headers }, this.clock.now());
      }
      if (!REDIRECTS_THAT_RESEND.includes(status)) {
        [method, body] = ['GET', null];
      }
      // As in a browser, the fragment survives: it is a drawn page's route.
      wanted = location.includes('#') ? location : location + url.hash;
      url = follow(wanted, url, fence);
    }
    throw new SourceError('no-page', `${start} redirects without end`);
  }
}
