import { BANK_IDS, GOLD_SOURCE_IDS, toTicks } from '@rates/contract';
import { SourceError } from '../../src/sources/sourceError';

/** `{USD: [48.1, 48.2], JPY: [32, 33, 'transfer']}` as the reader gives it. */
export function pageOf(prices, datedAt = null) {
  const readings = Object.entries(prices).map(
    ([code, [buy, sell, kind = 'cash']]) => ({
      code,
      kind,
      buy: toTicks(buy),
      sell: toTicks(sell),
    }),
  );
  return { readings, skipped: [], datedAt };
}

/** Sources that show what a test tells them to, and fail until it does. */
export class ScriptedSources {
  ids = [...BANK_IDS, ...GOLD_SOURCE_IDS];
  pages = new Map();

  show(id, prices, datedAt = null) {
    this.pages.set(id, pageOf(prices, datedAt));
  }

  fail(id) {
    this.pages.delete(id);
  }

  async poll(id) {
    const page = this.pages.get(id);
    if (!page) {
      throw new SourceError('unreachable', 'timed out');
    }
    return page;
  }

  async close() {}
}
