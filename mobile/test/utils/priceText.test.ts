import { toTicks } from '@rates/contract';
import fc from 'fast-check';
import { moveText, priceText } from '../../src/utils/priceText';

test.each([
  [48.1, '48.10'],
  [51.852, '51.8520'],
  [0.0001, '0.0001'],
  [194_396.875, '194,396.8750'],
  [6250, '6,250.00'],
])('writes %d as %s', (pounds, text) => {
  expect(priceText(toTicks(pounds))).toBe(text);
});

test('never hides a digit', () => {
  fc.assert(
    fc.property(fc.nat(), ticks => {
      const text = priceText(ticks);
      expect(text).toMatch(/^\d{1,3}(,\d{3})*\.(\d\d){1,2}$/);
      expect(toTicks(Number(text.replace(/,/g, '')))).toBe(ticks);
    }),
    { seed: 4810, numRuns: 1000 },
  );
});

test('keeps the sign of a move before its digits inside Arabic', () => {
  expect(moveText(1500)).toBe('\u2066+0.15\u2069');
  expect(moveText(-200)).toBe('\u2066−0.02\u2069');
});
