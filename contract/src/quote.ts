import type { CurrencyCode } from './currencies';
import type { GoldItem } from './gold';
import type { Side, Ticks } from './price';
import { DAY } from './time';

export type PriceCode = CurrencyCode | GoldItem;

/** `computed` is a gold price worked out from the price of a gram. */
export const QUOTE_KINDS = ['cash', 'transfer', 'computed'] as const;
export type QuoteKind = (typeof QUOTE_KINDS)[number];

/**
 * Whether the source now shows a jump that has not been accepted, and whether
 * another source bears it out.
 */
export const JUMP_STATES = ['none', 'lone', 'witnessed'] as const;
export type JumpState = (typeof JUMP_STATES)[number];

export const DIRECTIONS = ['up', 'down', 'flat'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface SidePrice {
  price: Ticks;
  /** Null until this side first moves. */
  previous: Ticks | null;
  changedAt: number;
}

/** Times are milliseconds since the epoch, on the server's clock. */
export interface Quote extends Record<Side, SidePrice> {
  code: PriceCode;
  kind: QuoteKind;
  jump: JumpState;
  /** The last valid read of this quote, changed or not. */
  fetchedAt: number;
}

export function directionOf({ price, previous }: SidePrice): Direction {
  if (previous === null) {
    return 'flat';
  }
  return price > previous ? 'up' : 'down';
}

export function changedAtOf(quote: Record<Side, SidePrice>): number {
  return Math.max(quote.buy.changedAt, quote.sell.changedAt);
}

export function pricesOf(quote: Record<Side, SidePrice>): Record<Side, Ticks> {
  return { buy: quote.buy.price, sell: quote.sell.price };
}

export const STALE_AFTER = DAY;

/** Goes by the last read, not the last change: banks shut for days on end. */
export function isStale(quote: { fetchedAt: number }, now: number): boolean {
  return now - quote.fetchedAt > STALE_AFTER;
}
