import type { Db } from './engine';

type MetaName =
  /** "real" or "demo". */
  | 'prices'
  /** When the scheduled jobs last showed a sign of life, by the real clock. */
  | 'collector_seen_at'
  | 'write_probe';

export async function readMeta(db: Db, name: MetaName): Promise<string | null> {
  const row = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value ?? null;
}

export async function writeMeta(
  db: Db,
  name: MetaName,
  value: string,
): Promise<void> {
  await db
    .insertInto('meta')
    .values({ name, value })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
