import type { Db } from './engine';
import type { RejectionRow } from './tables';

/** Answers the ones that were not on record already. */
export async function addRejections(
  db: Db,
  rows: RejectionRow[],
): Promise<RejectionRow[]> {
  if (rows.length === 0) {
    return [];
  }
  return db
    .insertInto('rejections')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .execute();
}

export function latestRejections(
  db: Db,
  limit: number,
): Promise<RejectionRow[]> {
  return db
    .selectFrom('rejections')
    .selectAll()
    .orderBy('at', 'desc')
    .limit(limit)
    .execute();
}

export async function removeRejectionsBefore(
  db: Db,
  time: number,
): Promise<void> {
  await db.deleteFrom('rejections').where('at', '<', time).execute();
}
