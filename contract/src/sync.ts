// The compact form in which `/sync` and `/live` carry prices.
import type { BankId } from './banks';
import type { GOLD_ID, GoldSourceId } from './gold';
import type { Ticks } from './price';
import {
  changedAtOf,
  JUMP_STATES,
  QUOTE_KINDS,
  type PriceCode,
  type Quote,
  type SidePrice,
} from './quote';
import { SECOND } from './time';

export type UnitId = BankId | typeof GOLD_ID;

/** Moves and ages stand in for whole prices and times: they compress better. */
export type PackedQuote = [
  code: PriceCode,
  buy: Ticks,
  spread: Ticks,
  buyMove: Ticks,
  sellMove: Ticks,
  changedAtSeconds: number,
  buyAgeSeconds: number,
  sellAgeSeconds: number,
  kindIndex: number,
  jumpIndex: number,
  /** Present only when the source's last good read did not confirm it. */
  fetchedAtSeconds?: number,
];

/** One source's prices, named by a hash of everything else in it. */
export interface SyncUnit {
  id: UnitId;
  hash: string;
  quotes: PackedQuote[];
  /** Gold only: where its prices come from. */
  origin?: GoldSourceId;
}

/** Seconds between each source's last good read and the message's `now`. */
export type ReadAges = Partial<Record<UnitId, number>>;

export interface SyncReply {
  /** The server's time, in seconds since the epoch. */
  now: number;
  /** Names the whole set of units that the app holds after this reply. */
  digest: string;
  /** Has every unit that exists: one that is missing here is dropped. */
  readAges: ReadAges;
  /** The units whose hashes the app did not send. */
  units: SyncUnit[];
  demo?: true;
}

/** Joins the hashes in `/sync?have=`. */
export const HASH_SEPARATOR = '.';

export function toSeconds(time: number): number {
  return Math.floor(time / SECOND);
}

export function packQuote(quote: Quote, readAt: number): PackedQuote {
  const { buy, sell } = quote;
  const changedAt = toSeconds(changedAtOf(quote));
  const moveOf = (side: SidePrice) =>
    side.price - (side.previous ?? side.price);
  const packed: PackedQuote = [
    quote.code,
    buy.price,
    sell.price - buy.price,
    moveOf(buy),
    moveOf(sell),
    changedAt,
    changedAt - toSeconds(buy.changedAt),
    changedAt - toSeconds(sell.changedAt),
    QUOTE_KINDS.indexOf(quote.kind),
    JUMP_STATES.indexOf(quote.jump),
  ];
  if (quote.fetchedAt !== readAt) {
    packed.push(toSeconds(quote.fetchedAt));
  }
  return packed;
}

export function unpackQuote(packed: PackedQuote, readAt: number): Quote {
  const [code, buy, spread, buyMove, sellMove, changedAt, ...rest] = packed;
  const [buyAge, sellAge, kindIndex, jumpIndex, fetchedAt] = rest;
  const side = (price: Ticks, move: Ticks, age: number): SidePrice => ({
    price,
    previous: move === 0 ? null : price - move,
    changedAt: (changedAt - age) * SECOND,
  });
  return {
    code,
    buy: side(buy, buyMove, buyAge),
    sell: side(buy + spread, sellMove, sellAge),
    // A value from a later server falls back to the more cautious meaning.
    kind: QUOTE_KINDS[kindIndex] ?? 'transfer',
    jump: JUMP_STATES[jumpIndex] ?? 'lone',
    fetchedAt: fetchedAt === undefined ? readAt : fetchedAt * SECOND,
  };
}
