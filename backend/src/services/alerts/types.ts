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

/** The last alert handed over for one currency. */
export interface Mark {
  handedAt: number;
  /** The first change that it announced, which opens the silent window. */
  firstAt: number;
  unacknowledged: RateAlert | null;
}

/** The followed banks' prices at the last alert, or when following began. */
export type Baseline = Partial<
  Record<BankId, [buy: Ticks, sell: Ticks, changedAt: number]>
>;

export interface Journal {
  marks: Partial<Record<CurrencyCode, Mark>>;
  /** Changes up to this time were announced, or found to cancel out. */
  settledUpTo: Partial<Record<CurrencyCode, number>>;
  /** Kept only for a minimum move or catch-up, which measure from them. */
  baselines: Partial<Record<CurrencyCode, Baseline>>;
  test: { id: string; askedAt: number } | null;
}

export interface AlertState {
  /** Null while alerts are off. */
  following: Following | null;
  journal: Journal;
}

export const EMPTY_JOURNAL: Journal = {
  marks: {},
  settledUpTo: {},
  baselines: {},
  test: null,
};

export interface Installation extends AlertState {
  key: string;
  revision: number;
  seenAt: number;
}
