// Decides when a drawn page is finished. Pages show placeholders, fill a table
// in steps and count figures up, so the first thing that reads is not trusted.
import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Page } from 'playwright-core';
import { attempt, isDeadEnd, mostTelling } from '../failures';
import type { Limits } from '../limits';
import type { PageBytes } from '../readerWorker';
import { SourceError } from '../sourceError';
import type { Relay } from './relay';

export interface DrawnPage extends PageBytes {
  url: URL;
}

/** Rejects with a `SourceError` while the page lacks what is wanted. */
export type Inspect<Result> = (page: DrawnPage) => Promise<Result>;

const LOOK_EVERY_MS = 300;
// Looks are counted, not seconds, since a busy machine slows the page too.
const STEADY_LOOKS = 3;
const IDLE_LOOKS = 2;
const HOSTS_NAMED = 5;

/** Null while the page is between two documents. */
async function markupOf(page: Page, maxLength: number): Promise<string | null> {
  const markup = await page
    .evaluate(`document.documentElement.outerHTML.slice(0, ${maxLength + 1})`)
    .then(String, () => null);
  if (markup && markup.length > maxLength) {
    throw new SourceError('unreadable', 'the drawn page is too large');
  }
  return markup;
}

function explained(failure: SourceError, relay: Relay): SourceError {
  const hosts = [...relay.barredHosts].slice(0, HOSTS_NAMED).join(', ');
  const barred = hosts && `, without its requests to ${hosts}`;
  return mostTelling([
    ...relay.troubles,
    new SourceError(failure.kind, `${failure.message} (in Chromium${barred})`),
  ]);
}

export async function settle<Result>(
  page: Page,
  relay: Relay,
  inspect: Inspect<Result>,
  limits: Limits,
  signal: AbortSignal,
): Promise<Result> {
  let last: { markup: string; outcome: Result | SourceError } | undefined;
  let [steady, idle, silent, requests] = [0, 0, 0, 0];
  for (;;) {
    await pause(LOOK_EVERY_MS, null, { signal });
    idle = relay.pending === 0 ? idle + 1 : 0;
    silent = idle > 0 && relay.started === requests ? silent + 1 : 0;
    requests = relay.started;
    const markup = await markupOf(page, limits.pageBytes);
    if (markup === null) {
      continue;
    }
    const outcome =
      markup === last?.markup
        ? last.outcome
        : await attempt(
            inspect({
              url: new URL(page.url()),
              body: Buffer.from(`<!doctype html>${markup}`),
              contentType: 'text/html; charset=utf-8',
            }),
          );
    steady = isDeepStrictEqual(outcome, last?.outcome) ? steady + 1 : 0;
    last = { markup, outcome };
    if (!(outcome instanceof SourceError)) {
      if (steady >= STEADY_LOOKS && idle >= IDLE_LOOKS) {
        // A page whose data never came may be showing its built-in figures.
        if (relay.troubles.some(({ kind }) => kind === 'unreachable')) {
          throw mostTelling(relay.troubles);
        }
        return outcome;
      }
    } else if (
      !isDeadEnd(outcome) ||
      silent * LOOK_EVERY_MS >= limits.renderQuietMs
    ) {
      throw explained(outcome, relay);
    }
  }
}
