// Fills the gaps in a bank's cash prices from its feed of transfer prices.
import { MINUTE, SECOND } from '@rates/contract';
import type { Log } from '../core/log';
import { attempt, isRefusal } from './failures';
import { SourceError } from './sourceError';
import { isPriced, type SourcePages } from './sourcePages';
import type { PageReading, ReadHints } from './types';

// The cash prices wait for it.
const TIMEOUT_MS = 5 * SECOND;
const PAUSE_AFTER_REFUSAL = 15 * MINUTE;

export function withTransfers(
  cash: PageReading,
  transfers: PageReading,
): PageReading {
  // A cash price that could not be read is still a cash price.
  const covered = new Set(
    [...cash.readings.filter(isPriced), ...cash.skipped].map(row => row.code),
  );
  const added = transfers.readings
    .filter(reading => isPriced(reading) && !covered.has(reading.code))
    .map(reading => ({ ...reading, kind: 'transfer' as const }));
  const kept = cash.readings.filter(
    ({ code }) => !added.some(reading => reading.code === code),
  );
  return { ...cash, readings: [...kept, ...added] };
}

export class TransferFeed {
  private pausedUntil = 0;

  constructor(
    private readonly address: URL,
    private readonly pages: SourcePages,
    private readonly log: Log,
  ) {}

  /** Never fails: without the feed, the cash prices stand alone. */
  async complete(cash: PageReading, hints: ReadHints): Promise<PageReading> {
    const { source, tools } = this.pages;
    if (tools.clock.now() < this.pausedUntil) {
      return cash;
    }
    const page = await attempt(
      this.pages.fetch(this.address, hints, TIMEOUT_MS),
    );
    const transfers = page instanceof SourceError ? page : page.reading;
    if (!(transfers instanceof SourceError)) {
      return withTransfers(cash, transfers);
    }
    if (isRefusal(transfers)) {
      this.pausedUntil =
        tools.clock.now() + (transfers.retryAfterMs ?? PAUSE_AFTER_REFUSAL);
    }
    this.log.warn(
      { source: source.id, kind: transfers.kind, cause: transfers.message },
      'transfer prices not read',
    );
    return cash;
  }
}
