// What an HTTP error says about a source.
import { DAY, SECOND } from '@rates/contract';
import type { Headers } from 'undici';
import { SourceError, type FailureKind } from './sourceError';

const REFUSALS = [401, 403, 406, 407, 418, 429, 451];
// A mistyped header must not silence a bank for good.
const LONGEST_WAIT = DAY;

function kindOf(status: number, headers: Headers): FailureKind {
  // Cloudflare marks its challenge pages, whatever their status.
  if (REFUSALS.includes(status) || headers.has('cf-mitigated')) {
    return 'blocked';
  }
  return status >= 500 || status === 408 ? 'unreachable' : 'no-page';
}

function retryAfterMs(headers: Headers, now: number): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const siteNow = Date.parse(headers.get('date') ?? '') || now;
  const wait = /^\d+$/.test(value)
    ? Number(value) * SECOND
    : Date.parse(value) - siteNow;
  return wait > 0 ? Math.min(wait, LONGEST_WAIT) : undefined;
}

export function statusFailure(
  { url, status, headers }: { url: URL; status: number; headers: Headers },
  now: number,
): SourceError {
  return new SourceError(
    kindOf(status, headers),
    `${url} answered HTTP ${status}`,
    retryAfterMs(headers, now),
  );
}
