import type { BankId } from '@rates/contract';
import type { Db } from './engine';

export interface Logo {
  mediaType: string;
  bytes: Buffer;
}

export function readLogo(db: Db, id: BankId): Promise<Logo | undefined> {
  return db
    .selectFrom('logos')
    .select(['media_type as mediaType', 'bytes'])
    .where('bank_id', '=', id)
    .executeTakeFirst();
}

export async function banksWithLogoSince(
  db: Db,
  time: number,
): Promise<BankId[]> {
  const rows = await db
    .selectFrom('logos')
    .select('bank_id')
    .where('fetched_at', '>', time)
    .execute();
  return rows.map(row => row.bank_id);
}

export async function saveLogo(
  db: Db,
  id: BankId,
  { mediaType, bytes }: Logo,
  now: number,
): Promise<void> {
  const row = { media_type: mediaType, bytes, fetched_at: now };
  await db
    .insertInto('logos')
    .values({ bank_id: id, ...row })
    .onConflict(conflict => conflict.column('bank_id').doUpdateSet(row))
    .execute();
}
