import { BANKS, foldText, type BankId, type BankQuote } from '@rates/contract';
import type { SortOrder } from '../store/uiPrefsSlice';

// Unicode has the Arabic letters in alphabetical order, and comparing by it
// gives the same result on every phone, which Intl.Collator does not.
const BY_NAME: readonly BankId[] = BANKS.map(({ id, nameAr }) => ({
  id,
  // An Arabic index lists Latin letters last.
  name: foldText(nameAr).replace(/[a-z]/g, '\uFFFF$&'),
}))
  .sort((a, b) => (a.name < b.name ? -1 : 1))
  .map(({ id }) => id);

export function compareByName(a: BankId, b: BankId): number {
  return BY_NAME.indexOf(a) - BY_NAME.indexOf(b);
}

/** Every bank: by price, ties by name, and last those with no quote. */
export function orderBanks(
  quotes: readonly BankQuote[],
  { sortKey, sortDir }: SortOrder,
): BankId[] {
  const sign = sortDir === 'asc' ? 1 : -1;
  const quoted = [...quotes]
    .sort(
      (a, b) =>
        sign * (a[sortKey].price - b[sortKey].price) ||
        compareByName(a.bankId, b.bankId),
    )
    .map(quote => quote.bankId);
  return [...quoted, ...BY_NAME.filter(id => !quoted.includes(id))];
}
