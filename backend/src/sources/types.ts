import type {
  BankId,
  GoldSourceId,
  PriceCode,
  PricePair,
  QuoteKind,
  Ticks,
} from '@rates/contract';

export type SourceId = BankId | GoldSourceId;

/**
 * What a page shows for one currency or gold item, valid or not: a blank side
 * is 0, and sell may be below buy. Yen are per 100.
 */
export interface Reading extends PricePair {
  code: PriceCode;
  kind: QuoteKind;
}

export interface PageReading {
  /** At most one for each code. */
  readings: Reading[];
  /** Rows that were recognised but could not be read for certain. */
  skipped: { code: PriceCode; reason: string }[];
  /** The date that the page gives its prices, when it is certain. */
  datedAt: number | null;
}

export interface ReadHints {
  /** The approximate dollar rate, which settles units. */
  usd?: Ticks;
  /** The time of the read, which the prices' date never passes. */
  now?: number;
}

/** The collector's view of the sites. */
export interface SourceClient {
  /** The sources that are switched on. */
  readonly ids: readonly SourceId[];
  /** Rejects with a `SourceError`. An unchanged page gives its last reading. */
  poll(id: SourceId, hints: ReadHints): Promise<PageReading>;
  /** Ends the polls under way. */
  close(): Promise<void>;
}
