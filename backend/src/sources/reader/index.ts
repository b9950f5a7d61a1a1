import { isCurrencyCode, toTicks, type Ticks } from '@rates/contract';
import { loadBuffer } from 'cheerio';
import { SourceError } from '../sourceError';
import type { PageReading, Reading, SourceId } from '../types';

export interface ReadOptions {
  sourceId?: SourceId;
  usd?: Ticks;
  contentType?: string;
}

export function readPage(body: Uint8Array, options: ReadOptions): PageReading {
  const $ = loadBuffer(Buffer.from(body), {
    encoding: { defaultEncoding: 'utf-8' },
  });
  const readings: Reading[] = [];
  let buyAt = -1;
  let sellAt = -1;
  for (const row of $('tr')) {
    const cells = $(row)
      .children()
      .toArray()
      .map(cell => $(cell).text().trim());
    const code = cells.find(isCurrencyCode);
    if (!code) {
      buyAt = cells.findIndex(cell => /buy|شراء/i.test(cell));
      sellAt = cells.findIndex(cell => /sell|بيع/i.test(cell));
    } else if (buyAt >= 0 && sellAt >= 0) {
      const [buy, sell] = [Number(cells[buyAt]), Number(cells[sellAt])];
      readings.push({
        code,
        buy: toTicks(buy || 0),
        sell: toTicks(sell || 0),
        kind: 'cash',
      });
    }
  }
  if (readings.length === 0) {
    throw new SourceError(
      'unreadable',
      `No rates found for ${options.sourceId ?? 'this page'}.`,
    );
  }
  return { readings, skipped: [], datedAt: null };
}
