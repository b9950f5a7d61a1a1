import { SECOND } from '@rates/contract';
import { messageOf } from '../core/errors';
import type { Db } from './engine';
import { writeMeta } from './metaQueries';

// However many ask, the database sees one probe in this time.
const ANSWER_HOLDS_FOR = SECOND;

/** Resolves to why the database takes no writes, or to null when it does. */
export type WriteProbe = () => Promise<string | null>;

export function createWriteProbe(db: Db): WriteProbe {
  let answer: Promise<string | null> | undefined;
  return () =>
    (answer ??= writeMeta(db, 'write_probe', String(Date.now()))
      .then(() => null, messageOf)
      .finally(() => {
        setTimeout(() => (answer = undefined), ANSWER_HOLDS_FOR).unref();
      }));
}
