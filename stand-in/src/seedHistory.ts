// Fills a new demo database with the past year, by the backend's own rules.
import {
  BANK_IDS,
  GOLD_ID,
  GOLD_SOURCE_IDS,
  type UnitId,
} from '@rates/contract';
import type { Log } from '../../backend/src/core/log';
import type { Settings } from '../../backend/src/core/settings';
import { addHistory } from '../../backend/src/db/historyQueries';
import { openDatabase } from '../../backend/src/db/openDatabase';
import { loadMarket, saveMarket } from '../../backend/src/db/rateQueries';
import { advanceQuote } from '../../backend/src/services/rates/arrows';
import {
  emptyBook,
  type PriceChange,
} from '../../backend/src/services/rates/book';
import { pastPages } from './pastPrices';

function replayYear(id: UnitId, startedAt: number) {
  const book = emptyBook(id);
  book.origin = id === GOLD_ID ? GOLD_SOURCE_IDS[0] : null;
  const changes: PriceChange[] = [];
  for (const { at, readings } of pastPages(id, startedAt)) {
    for (const reading of readings) {
      const old = book.quotes.get(reading.code);
      const timing = { now: at, fetchedAt: at };
      const { quote, change } = advanceQuote(id, old, reading, timing);
      book.quotes.set(quote.code, quote);
      book.readAt = at;
      if (change) {
        changes.push(change);
      }
    }
  }
  return { book, changes };
}

/** Leaves a database that has been used before as it is. */
export async function seedHistory(
  settings: Settings,
  log: Log,
  startedAt: number,
): Promise<void> {
  const database = await openDatabase(settings, log);
  try {
    await database.db.transaction().execute(async transaction => {
      const before = await loadMarket(transaction);
      if (before.size > 0) {
        return;
      }
      for (const id of [...BANK_IDS, GOLD_ID] as const) {
        const { book, changes } = replayYear(id, startedAt);
        await saveMarket(transaction, before, new Map([[id, book]]));
        await addHistory(transaction, changes);
      }
    });
  } finally {
    await database.close();
  }
}
