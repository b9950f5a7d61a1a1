import { bestBanks, type BankQuote, type CurrencyCode } from '@rates/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { selectNow } from '../store/clockSlice';
import { selectBankQuotes } from '../store/rateSelectors';
import { compareByName } from './bankOrder';

export const selectBestBanks = createSelector(
  [selectBankQuotes, selectNow],
  bestBanks,
);

/** The quotes marked best for buying, in the order that Bank rates lists. */
export function selectBestBuys(
  state: RootState,
  currency: CurrencyCode,
): BankQuote[] {
  const { buy } = selectBestBanks(state, currency);
  return selectBankQuotes(state, currency)
    .filter(quote => buy.includes(quote.bankId))
    .sort((a, b) => compareByName(a.bankId, b.bankId));
}
