import { HASH_SEPARATOR } from '@rates/contract';
import type { SyncOutcome, SyncQuery } from '../sync/syncEngine';
import { isSyncReply } from '../sync/wireGuards';
import { failureCauseOf, http } from './client';

export async function requestSync({
  have,
  seen,
}: SyncQuery): Promise<SyncOutcome> {
  try {
    const { data } = await http.get<unknown>('/sync', {
      // Sorted, so that phones with the same prices share a cached answer.
      params: { have: [...have].sort().join(HASH_SEPARATOR) || null, seen },
    });
    return isSyncReply(data) ? { reply: data } : { failure: 'server' };
  } catch (error) {
    return { failure: failureCauseOf(error) };
  }
}
