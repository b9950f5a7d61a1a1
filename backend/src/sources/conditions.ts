// How to ask a site whether something has changed.
import { MINUTE } from '@rates/contract';
import type { Download } from './downloader';

/** Some sites keep one ETag while the prices move, so a 304 is checked. */
export const TRUST_VALIDATORS_FOR = 5 * MINUTE;

export function conditionsFor({ headers }: Download): Record<string, string> {
  const tag = headers.get('etag');
  if (tag) {
    return { 'if-none-match': tag };
  }
  const modified = headers.get('last-modified') ?? '';
  // Dates count whole seconds: a page written in this one may change in it too.
  return Date.parse(modified) < Date.parse(headers.get('date') ?? '')
    ? { 'if-modified-since': modified }
    : {};
}
