import { BANK_IDS, bankOf } from '@rates/contract';
import fc from 'fast-check';
import { orderBanks } from '../../src/rates/bankOrder';

// Few distinct prices, so that ties are common.
const side = fc.record({ price: fc.integer({ min: 1, max: 4 }) });
const quotes = fc.uniqueArray(
  fc.record({ bankId: fc.constantFrom(...BANK_IDS), buy: side, sell: side }),
  { selector: quote => quote.bankId, maxLength: 32, size: 'max' },
);
const sorts = fc.record({
  sortKey: fc.constantFrom('buy', 'sell'),
  sortDir: fc.constantFrom('asc', 'desc'),
});
const dictionary = new Intl.Collator('ar');
const letters = id => bankOf(id).nameAr.replace(/[أإ]/g, 'ا');

test('orders by price, then by Arabic name, with unquoted banks last', () => {
  fc.assert(
    fc.property(quotes, sorts, (given, sort) => {
      const rank = id => {
        const price = given.find(q => q.bankId === id)?.[sort.sortKey].price;
        return price ? price * (sort.sortDir === 'asc' ? 1 : -1) : 100;
      };
      const expected = [...BANK_IDS].sort(
        (a, b) =>
          rank(a) - rank(b) || dictionary.compare(letters(a), letters(b)),
      );
      expect(orderBanks(given, sort)).toEqual(expected);
    }),
    { seed: 32, numRuns: 200 },
  );
});
