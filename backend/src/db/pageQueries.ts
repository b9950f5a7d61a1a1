import type { SourceId } from '../sources/types';
import type { Db } from './engine';

/** Keeps the address at which each source's rates page was last found. */
export function pageMemory(db: Db) {
  return {
    async recall(id: SourceId): Promise<string | null> {
      const row = await db
        .selectFrom('source_pages')
        .select('url')
        .where('source_id', '=', id)
        .executeTakeFirst();
      return row?.url ?? null;
    },
    async remember(id: SourceId, url: string): Promise<void> {
      await db
        .insertInto('source_pages')
        .values({ source_id: id, url })
        .onConflict(conflict =>
          conflict.column('source_id').doUpdateSet({ url }),
        )
        .execute();
    },
  };
}
