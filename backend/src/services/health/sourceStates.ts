// Decides the one word that describes each source to the operator.
import {
  bankOf,
  CENTRAL_BANK_ID,
  changedAtOf,
  DAY,
  GOLD_SOURCE_NAMES,
  isGoldSourceId,
  median,
} from '@rates/contract';
import { SOURCE_IDS } from '../../sources/catalogue';
import type { FailureKind } from '../../sources/sourceError';
import type { SourceId } from '../../sources/types';
import { emptyBook, type Book, type Market } from '../rates/book';

export type SourceState =
  | FailureKind
  | 'working'
  | 'off'
  | 'not-polled'
  | 'awaiting-confirmation'
  | 'unusable'
  | 'frozen';

export interface SourceStatus {
  id: SourceId;
  name: string;
  state: SourceState;
  /** May quote the source's page. Empty when it is working. */
  cause: string;
  attemptedAt: number | null;
  readAt: number | null;
  changedAt: number | null;
  quotes: number;
  held: number;
}

type Diagnosis = Pick<SourceStatus, 'state' | 'cause'>;

const FROZEN_AFTER = DAY;
// It publishes once a working day, so Thursday's rate stands through Sunday.
const CENTRAL_BANK_FROZEN_AFTER = 4 * DAY;

function lastChangeOf(book: Book): number | null {
  const times = [...book.quotes.values()].map(changedAtOf);
  return times.length > 0 ? Math.max(...times) : null;
}

/** When each source that can be read last changed a price. */
type LastChanges = { id: SourceId; at: number }[];

function lastChanges(market: Market): LastChanges {
  return SOURCE_IDS.flatMap(id => {
    const book = market.get(id);
    const at = book && !book.failure ? lastChangeOf(book) : null;
    return at === null ? [] : { id, at };
  });
}

/** Measured against its peers, so a holiday for all of them freezes none. */
function isFrozen(book: Book, changes: LastChanges): boolean {
  const isGold = isGoldSourceId(book.id);
  const peers = changes.filter(
    ({ id }) => id !== book.id && isGoldSourceId(id) === isGold,
  );
  const usual = median(peers.map(peer => peer.at));
  const allowed =
    book.id === CENTRAL_BANK_ID ? CENTRAL_BANK_FROZEN_AFTER : FROZEN_AFTER;
  return usual - (lastChangeOf(book) ?? usual) > allowed;
}

function diagnose(book: Book, changes: LastChanges): Diagnosis {
  if (book.attemptedAt === null) {
    return { state: 'not-polled', cause: 'It has not been polled yet.' };
  }
  if (book.failure) {
    return { state: book.failure.kind, cause: book.failure.message };
  }
  if (book.holds.size > 0) {
    const codes = [...book.holds.keys()].join(', ');
    return { state: 'awaiting-confirmation', cause: `Held: ${codes}.` };
  }
  if (book.readAt === null || book.readAt < book.attemptedAt) {
    return {
      state: 'unusable',
      cause:
        'Its page came, but every price on it was refused, or it is dated over 14 days back.',
    };
  }
  return isFrozen(book, changes)
    ? { state: 'frozen', cause: 'Its prices stand while the others move.' }
    : { state: 'working', cause: '' };
}

export function sourceStatuses(
  market: Market,
  switchedOn: readonly SourceId[],
): SourceStatus[] {
  const changes = lastChanges(market);
  return SOURCE_IDS.map(id => {
    const book = market.get(id) ?? emptyBook(id);
    const diagnosis: Diagnosis = switchedOn.includes(id)
      ? diagnose(book, changes)
      : { state: 'off', cause: 'It is switched off in SOURCES_FILE.' };
    return {
      id,
      name: isGoldSourceId(id) ? GOLD_SOURCE_NAMES[id] : bankOf(id).nameEn,
      ...diagnosis,
      attemptedAt: book.attemptedAt,
      readAt: book.readAt,
      changedAt: lastChangeOf(book),
      quotes: book.quotes.size,
      held: book.holds.size,
    };
  });
}
