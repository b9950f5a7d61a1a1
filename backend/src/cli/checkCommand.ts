// Polls sources once, as the collector would, and touches no database.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { systemClock, toIso } from '../core/clock';
import { createLog } from '../core/log';
import { readSettings } from '../core/settings';
import type { DrawnPage } from '../sources/browser/settle';
import { attempt } from '../sources/failures';
import { createSourceClient } from '../sources/sourceClient';
import { SourceError } from '../sources/sourceError';
import type { PageReading, SourceId } from '../sources/types';
import { rowsOf, sortOut, sourceOf, tableOf } from './readingReport';

interface CheckFlags {
  save?: string;
  json?: boolean;
}

interface Check {
  id: SourceId;
  outcome: PageReading | SourceError;
  /** The address that gave the prices. */
  url: string | null;
  saved: string[];
}

/** A page's words must not be able to steer the operator's terminal. */
function printable(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ');
}

function failureOf({ outcome }: Check): SourceError | null {
  if (outcome instanceof SourceError) {
    return outcome;
  }
  return sortOut(outcome).valid.length === 0
    ? new SourceError('unreadable', 'the page holds no valid prices')
    : null;
}

function asText(check: Check): string {
  const { id, outcome, url, saved } = check;
  const failure = failureOf(check);
  const lines = [
    printable(
      failure ? `${id}: ${failure.kind}: ${failure.message}` : `${id}: ${url}`,
    ),
  ];
  if (!(outcome instanceof SourceError)) {
    const { valid, leftOut } = sortOut(outcome);
    lines.push(
      ...(outcome.datedAt ? [`Dated ${toIso(outcome.datedAt)}`] : []),
      ...(failure ? [] : [tableOf(valid)]),
      ...leftOut.map(row => printable(`${row.code} left out: ${row.reason}`)),
    );
  }
  return [...lines, ...saved.map(file => `Saved ${file}`), ''].join('\n');
}

function asJson(check: Check) {
  const { id, outcome, url, saved } = check;
  const failure = failureOf(check);
  const page = outcome instanceof SourceError ? null : outcome;
  const { valid = [], leftOut = [] } = page ? sortOut(page) : {};
  return {
    id,
    url,
    failure: failure && { kind: failure.kind, message: failure.message },
    datedAt: page?.datedAt ? toIso(page.datedAt) : null,
    readings: rowsOf(valid),
    leftOut,
    saved,
  };
}

/** Saves the pages that a source was read from, in the order that they came. */
function savePages(folder: string, id: SourceId, pages: DrawnPage[]): string[] {
  mkdirSync(folder, { recursive: true });
  return pages.map(({ body, contentType = '' }, index) => {
    const extension = /json|xml/.exec(contentType)?.[0] ?? 'html';
    const file = join(folder, `${id}-${index + 1}.${extension}`);
    writeFileSync(file, body);
    return file;
  });
}

/** Sets the exit code to 1 if any source fails. */
export async function checkCommand(
  only: string | undefined,
  flags: CheckFlags,
): Promise<void> {
  const wanted = only === undefined ? undefined : sourceOf(only);
  const found = new Map<SourceId, string>();
  const pages = new Map<SourceId, DrawnPage[]>();
  const client = createSourceClient({
    settings: readSettings(process.env),
    clock: systemClock,
    log: createLog('warn', process.stderr),
    memory: {
      recall: async () => null,
      remember: async (id, url) => void found.set(id, url),
    },
    onPage(id, page) {
      if (flags.save) {
        pages.set(id, [...(pages.get(id) ?? []), page]);
      }
    },
  });
  const check = async (id: SourceId): Promise<Check> => {
    const outcome = await attempt(client.poll(id, {}));
    const saved = flags.save
      ? savePages(flags.save, id, pages.get(id) ?? [])
      : [];
    const result = { id, outcome, url: found.get(id) ?? null, saved };
    if (!flags.json) {
      console.log(asText(result));
    }
    return result;
  };

  // Chromium runs in a process group of its own, which Ctrl-C does not reach.
  const stop = () => void client.close();
  process.once('SIGINT', stop).once('SIGTERM', stop);
  try {
    const checks = await Promise.all(
      (wanted ? [wanted] : client.ids).map(check),
    );
    const failed = checks.filter(failureOf).map(({ id }) => id);
    console.log(
      flags.json
        ? JSON.stringify(checks.map(asJson))
        : `${checks.length - failed.length} of ${checks.length} gave prices.${failed.length > 0 ? ` Failed: ${failed.join(', ')}` : ''}`,
    );
    process.exitCode = failed.length > 0 ? 1 : 0;
  } finally {
    process.off('SIGINT', stop).off('SIGTERM', stop);
    await client.close();
  }
}
