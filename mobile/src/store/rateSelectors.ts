import {
  BANK_IDS,
  GOLD_ID,
  GOLD_ITEMS,
  unpackQuote,
  type BankQuote,
  type CurrencyCode,
  type GoldItem,
  type GoldSourceId,
  type PackedQuote,
  type PriceCode,
  type Quote,
  type UnitId,
} from '@rates/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RatesState } from './ratesSlice';

interface WithRates {
  rates: RatesState;
}

const unpacked = new WeakMap<PackedQuote, { readAt: number; quote: Quote }>();

/**
 * Returns the same object until the quote is read again, and the same `buy`
 * and `sell` until it changes, so that memoised rows can compare them.
 */
export function selectQuote(
  { rates }: WithRates,
  unitId: UnitId,
  code: PriceCode,
): Quote | undefined {
  const packed = rates.units[unitId]?.quotes.find(quote => quote[0] === code);
  if (!packed) {
    return undefined;
  }
  const readAt = rates.readAt[unitId] ?? 0;
  const known = unpacked.get(packed);
  if (known?.readAt === readAt) {
    return known.quote;
  }
  const reread = unpackQuote(packed, readAt);
  const quote = known
    ? { ...known.quote, fetchedAt: reread.fetchedAt }
    : reread;
  unpacked.set(packed, { readAt, quote });
  return quote;
}

const selectRates = (state: WithRates) => state.rates;

/** The quotes that exist for one currency, in the catalogue's order. */
export const selectBankQuotes = createSelector(
  [selectRates, (_: WithRates, currency: CurrencyCode) => currency],
  (rates, currency): BankQuote[] =>
    BANK_IDS.flatMap(bankId => {
      const quote = selectQuote({ rates }, bankId, currency);
      return quote ? [{ ...quote, bankId }] : [];
    }),
);

export const selectGoldQuotes = createSelector(
  [selectRates],
  (rates): Partial<Record<GoldItem, Quote>> =>
    Object.fromEntries(
      GOLD_ITEMS.flatMap(item => {
        const quote = selectQuote({ rates }, GOLD_ID, item);
        return quote ? [[item, quote]] : [];
      }),
    ),
);

export function selectGoldOrigin(state: WithRates): GoldSourceId | undefined {
  return state.rates.units[GOLD_ID]?.origin;
}

export function selectHasBankQuotes({ rates }: WithRates): boolean {
  return BANK_IDS.some(bankId => rates.units[bankId]?.quotes.length);
}

/** The newest good read of any source, so it stops when the collector does. */
export function selectLastUpdated({ rates }: WithRates): number | null {
  return Math.max(0, ...Object.values(rates.readAt)) || null;
}
