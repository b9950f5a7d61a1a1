import type { PriceCode, PricePair } from '@rates/contract';
import type { BookId, PriceChange } from '../services/rates/book';
import type { Db } from './engine';
import { insertInBatches } from './insertInBatches';

export interface Series {
  sourceId: BookId;
  code: PriceCode;
}

export interface Point extends PricePair {
  at: number;
}

type PointTable = 'history' | 'history_outline';

function pointsOf(db: Db, table: PointTable, { sourceId, code }: Series) {
  return db
    .selectFrom(table)
    .select(['at', 'buy', 'sell'])
    .where('source_id', '=', sourceId)
    .where('code', '=', code);
}

/** The points with `from <= at < before`, oldest first. */
export function pointsBetween(
  db: Db,
  table: PointTable,
  series: Series,
  { from, before, limit }: { from: number; before?: number; limit?: number },
): Promise<Point[]> {
  return pointsOf(db, table, series)
    .where('at', '>=', from)
    .where('at', '<', before ?? Number.MAX_SAFE_INTEGER)
    .orderBy('at')
    .limit(limit ?? Number.MAX_SAFE_INTEGER)
    .execute();
}

/** The last `count` points before a time, oldest first. */
export async function lastPoints(
  db: Db,
  table: PointTable,
  series: Series,
  { count, before }: { count: number; before?: number },
): Promise<Point[]> {
  const points = await pointsOf(db, table, series)
    .where('at', '<', before ?? Number.MAX_SAFE_INTEGER)
    .orderBy('at', 'desc')
    .limit(count)
    .execute();
  return points.reverse();
}

export function addHistory(db: Db, changes: PriceChange[]): Promise<void> {
  return insertInBatches(
    db,
    'history',
    changes.map(change => ({
      source_id: change.sourceId,
      code: change.code,
      at: change.at,
      buy: change.buy,
      sell: change.sell,
      kind: change.kind,
      prev_buy: change.announcedFrom?.buy ?? null,
      prev_sell: change.announcedFrom?.sell ?? null,
    })),
  );
}

export function addOutline(
  db: Db,
  { sourceId, code }: Series,
  points: Point[],
): Promise<void> {
  const rows = points.map(point => ({ source_id: sourceId, code, ...point }));
  return insertInBatches(db, 'history_outline', rows);
}

export async function removePointsBefore(
  db: Db,
  { sourceId, code }: Series,
  time: number,
): Promise<void> {
  for (const table of ['history', 'history_outline'] as const) {
    await db
      .deleteFrom(table)
      .where('source_id', '=', sourceId)
      .where('code', '=', code)
      .where('at', '<', time)
      .execute();
  }
}

export function allSeries(db: Db): Promise<Series[]> {
  return db
    .selectFrom('quotes')
    .select(['source_id as sourceId', 'code'])
    .execute();
}
