import { BANK_IDS, BANKS, CURRENCIES } from '@rates/contract';
import fc from 'fast-check';
import { searchBanks, searchCurrencies } from '../../src/utils/search';

test.each([
  ['CIB', ['cib']],
  ['الاسكندريه', ['alexbank']],
  ['اسكندرية', ['alexbank']],
  ['ابو ظبى الاسلامى', ['adib']],
  ['البنك الاهلى المصرى', ['nbe']],
  ['بنك ابوظبي الاسلامي', ['adib']],
  ['القَاهِرَة', ['bdc']],
  ['  national  EGYPT ', ['nbe']],
  ['(.*', []],
])('finds the bank for %j', (query, ids) => {
  expect(searchBanks(query)).toEqual(ids);
});

test.each([
  ['usd', ['USD']],
  ['الدولار', ['USD', 'CAD', 'AUD']],
  ['استرلينى', ['GBP']],
  ['الريال السعودي', ['SAR']],
  ['كرونه', ['DKK', 'NOK', 'SEK']],
])('finds the currency for %j', (query, codes) => {
  expect(searchCurrencies(query)).toEqual(codes);
});

test('an empty query finds every bank', () => {
  expect(searchBanks(' ')).toEqual(BANK_IDS);
});

test('every start of a name finds it, however it is spelled', () => {
  const VARIANTS = { أ: 'ا', إ: 'ا', ة: 'ه', ي: 'ى', ب: 'بَ', ن: 'نـ' };
  const named = fc.constantFrom(
    ...BANKS.map(bank => [searchBanks, bank.id, bank.nameAr]),
    ...CURRENCIES.map(each => [searchCurrencies, each.code, each.nameAr]),
  );
  fc.assert(
    fc.property(
      named,
      fc.nat(40),
      fc.infiniteStream(fc.boolean()),
      ([search, id, name], length, coins) => {
        const typed = [...name.slice(0, length)]
          .map(letter => (coins.next().value && VARIANTS[letter]) || letter)
          .join('');
        expect(search(typed)).toContain(id);
      },
    ),
    { seed: 18, numRuns: 1000 },
  );
});
