// What users are shown of the market at one moment.
import { createHash } from 'node:crypto';
import {
  BANK_IDS,
  CURRENCY_CODES,
  GOLD_ID,
  GOLD_ITEMS,
  packQuote,
  type JumpState,
  type Quote,
  type SyncUnit,
  type UnitId,
} from '@rates/contract';
import type { Book, Hold, Market } from './book';

// 42 bits: too many to collide, and short enough to send 33 each minute.
const HASH_LENGTH = 7;
const UNIT_IDS: UnitId[] = [...BANK_IDS, GOLD_ID];
const CODES = [...CURRENCY_CODES, ...GOLD_ITEMS];

export interface Listing {
  readAt: number;
  /** In the catalogue's order. */
  quotes: Quote[];
  unit: SyncUnit;
}

export interface Snapshot {
  market: Market;
  /** The sources that have a price on show, in the catalogue's order. */
  listings: ReadonlyMap<UnitId, Listing>;
  digest: string;
}

function shortHash(content: unknown): string {
  return createHash('sha256')
    .update(JSON.stringify(content))
    .digest('base64url')
    .slice(0, HASH_LENGTH);
}

function jumpState(hold: Hold | undefined): JumpState {
  if (!hold) {
    return 'none';
  }
  return hold.witnessed ? 'witnessed' : 'lone';
}

function listingOf(id: UnitId, book: Book, readAt: number): Listing {
  const quotes = CODES.flatMap(code => book.quotes.get(code) ?? []).map(
    ({ code, kind, buy, sell, fetchedAt }) => {
      const jump = jumpState(book.holds.get(code));
      return { code, kind, buy, sell, fetchedAt, jump };
    },
  );
  const content = {
    id,
    quotes: quotes.map(quote => packQuote(quote, readAt)),
    ...(book.origin && { origin: book.origin }),
  };
  return { readAt, quotes, unit: { ...content, hash: shortHash(content) } };
}

export function snapshotOf(market: Market): Snapshot {
  const listings = new Map<UnitId, Listing>();
  for (const id of UNIT_IDS) {
    const book = market.get(id);
    if (book?.readAt != null) {
      listings.set(id, listingOf(id, book, book.readAt));
    }
  }
  const hashes = [...listings.values()].map(({ unit }) => unit.hash);
  return { market, listings, digest: shortHash(hashes) };
}
