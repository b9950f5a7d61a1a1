import type {
  AlertChoices,
  BankId,
  CurrencyCode,
  PricePair,
  QuoteKind,
  RateAlert,
  Ticks,
} from '@rates/contract';

export interface Change {
  at: number;
  from: PricePair;
  to: PricePair;
}

/** One bank's price of one currency, and how it got there. */
export interface Trail {
  bankId: BankId;
  kind: QuoteKind;
  price: PricePair;
  changedAt: number;
  fetchedAt: number;
  /**
   * The latest first quote, switch of kind or return from being stale. Prices
   * from before it cannot be compared with today's.
   */
  start: { at: number; price: PricePair } | null;
  /** The recent changes since `start`, oldest first. */
  changes: readonly Change[];
}

/** Each currency's trails, in the order of the bank catalogue. */
export type Trails = ReadonlyMap<CurrencyCode, readonly Trail[]>;

// The rest is stored as JSON: a change to its shape needs a migration.

export interface Following extends Omit<AlertChoices, 'enabled'> {
  /** The time of saving. Only later changes count. */
  since: number;
}

/** Each bank's price at the last alert, or when following it began. */
export type Baseline = Partial<
  Record<BankId, [buy: Ticks, sell: Ticks, changedAt: number]>
>;

/** Where an installation stands with one currency. Many may share one object. */
export interface Mark {
  /** When the last alert was handed over. */
  readonly handedAt: number;
  /** The first change that it announced, which opens the silent window. */
  readonly firstAt: number;
  /** Changes up to this time were announced, or found to cancel out. */
  readonly settledUpTo: number;
  readonly unacknowledged: RateAlert | null;
  /** Kept only for a minimum move or catch-up, which measure from it. */
  readonly baseline: Baseline | null;
}

export const BLANK_MARK: Mark = {
  handedAt: 0,
  firstAt: 0,
  settledUpTo: 0,
  unacknowledged: null,
  baseline: null,
};

export interface Journal extends Partial<Record<CurrencyCode, Mark>> {
  test?: { id: string; askedAt: number } | null;
}

export interface AlertState {
  /** Null while alerts are off. */
  following: Following | null;
  journal: Journal;
}

export interface Installation extends AlertState {
  key: string;
  revision: number;
  seenAt: number;
}

/** An installation at its next revision, with the journal that it had before. */
export interface Update {
  installation: Installation;
  previous: Journal;
}
