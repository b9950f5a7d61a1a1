import fc from 'fast-check';
import { amountText, readAmount, totalText } from '../../src/rates/amount';

const SEEDED = { seed: 20240306, numRuns: 500 };
const thousandths = fc.integer({ min: 1, max: 999_999_999_999 });

const inArabic = text =>
  text
    .replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit])
    .replace('.', '٫')
    .replace(/,/g, '٬');

test.each([
  ['1500', 1500],
  ['١٥٠٠', 1500],
  ['۱۵۰۰', 1500],
  [' 1 500 ', 1500],
  ['\u200f1,500', 1500],
  ['١،٥٠٠', 1500],
  ['1,500.25', 1500.25],
  ['1.500,25', 1500.25],
  ['1.500.000', 1_500_000],
  ['12,5', 12.5],
  ['١٢٫٥', 12.5],
  ['١٫٢٥٠', 1.25],
  ['0.125', 0.125],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['12.', 12],
  ['1,500,', 1500],
  ['007', 7],
])('reads %j as %d', (typed, amount) => {
  expect(readAmount(typed)).toEqual({
    kind: 'amount',
    thousandths: amount * 1000,
  });
});

test.each([
  ['', 'none'],
  ['0.', 'none'],
  ['1.500', 'ambiguous'],
  ['-5', 'malformed'],
  ['1e3', 'malformed'],
  ['ألف', 'malformed'],
  ['1,50,0', 'malformed'],
  ['1500,000', 'malformed'],
  ['1.2345', 'tooPrecise'],
  ['1000000000', 'tooLarge'],
  ['9'.repeat(100_000), 'tooLarge'],
])('takes no amount from input %#', (typed, kind) => {
  expect(readAmount(typed).kind).toBe(kind);
});

test('both spellings offered for an ambiguous amount are themselves clear', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 999_999 }), digits => {
      const { whole, fraction } = readAmount((digits / 1000).toFixed(3));
      expect(readAmount(whole).thousandths).toBe(digits * 1000);
      expect(readAmount(fraction).thousandths).toBe(digits);
    }),
    SEEDED,
  );
});

test('an amount reads back from its own text in Arabic digits', () => {
  fc.assert(
    fc.property(thousandths, amount => {
      expect(readAmount(inArabic(amountText(amount))).thousandths).toBe(amount);
    }),
    SEEDED,
  );
});

test.each([
  [1000_000, 481_000, 1, '48,100.00'],
  [10_000_000, 325_760, 100, '3,257.60'],
  [1000, 10_050, 1, '1.01'],
  [999_999_999_999, 1_685_422, 1, '168,542,199,999.83'],
])('totals %d thousandths at %d ticks per %d', (amount, price, unit, total) => {
  expect(totalText(amount, price, unit)).toBe(total);
});

test('a total is never more than half a piastre from the exact product', () => {
  const price = fc.integer({ min: 1, max: 5_000_000 });
  fc.assert(
    fc.property(thousandths, price, fc.constantFrom(1, 100), (a, p, unit) => {
      const piastre = BigInt(100_000 * unit);
      const shown = BigInt(totalText(a, p, unit).replace(/\D/g, '')) * piastre;
      const error = 2n * (shown - BigInt(a) * BigInt(p));
      expect(error > -piastre && error <= piastre).toBe(true);
    }),
    SEEDED,
  );
});
