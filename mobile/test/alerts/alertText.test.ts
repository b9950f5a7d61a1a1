import { BANK_IDS, CURRENCY_CODES, DAY, toPounds } from '@rates/contract';
import fc from 'fast-check';
import { alertText } from '../../src/alerts/alertText';
import { anAlert, CHANGED_AT } from './support/anAlert';

function read(changes: object, now = CHANGED_AT): string[] {
  const { title, lines } = alertText(anAlert(changes), now);
  return [title, ...lines].map(line => line.replace(/[\u2066\u2069]/g, ''));
}

it('names the currency, the bank, both prices and the time', () => {
  expect(read({})).toEqual([
    'ارتفع الدولار في بنك مصر',
    'شراء 48.25 (كان 48.10) · بيع 48.35 · 10:18',
  ]);
});

it.each([
  ['EUR', 48.3, 'انخفض اليورو في بنك مصر'],
  ['SEK', 48.1, 'ارتفعت الكرونة السويدية في بنك مصر'],
  ['DKK', 48.3, 'انخفضت الكرونة الدنماركية في بنك مصر'],
  ['NOK', 48.1, 'ارتفعت الكرونة النرويجية في بنك مصر'],
])('makes the verb agree with %s', (currencyCode, prevBuy, title) => {
  expect(read({ currencyCode, prevBuy })[0]).toBe(title);
});

it('gives each side its own verb when they move apart', () => {
  expect(read({ prevSell: 48.4125 })).toEqual([
    'تغيّر سعر الدولار في بنك مصر',
    'ارتفع الشراء إلى 48.25 (كان 48.10) · انخفض البيع إلى 48.35 (كان 48.4125) · 10:18',
  ]);
});

it.each([
  [1, 'بنك آخر'],
  [2, 'بنكين آخرين'],
  [3, '3 بنوك أخرى'],
  [10, '10 بنوك أخرى'],
  [11, '11 بنكًا آخر'],
  [31, '31 بنكًا آخر'],
])('counts %i other banks', (otherBanks, words) => {
  expect(read({ otherBanks })[2]).toBe(`وتغيّر السعر في ${words}`);
});

it.each([
  [{ currencyCode: 'JPY' }, 'لكل 100 ين: شراء'],
  [{ kind: 'transfer' }, 'سعر التحويل: شراء'],
  [{ currencyCode: 'JPY', kind: 'transfer' }, 'سعر التحويل لكل 100 ين: شراء'],
])('puts the terms of %j before the prices', (changes, opening) => {
  expect(read(changes)[1].slice(0, opening.length)).toBe(opening);
});

it('marks a catch-up, and dates a change that was not today', () => {
  expect(read({ reason: 'catch-up' }, CHANGED_AT + DAY)).toEqual([
    'ما فاتك: ارتفع الدولار في بنك مصر',
    'شراء 48.25 (كان 48.10) · بيع 48.35 · أمس 10:18',
  ]);
});

it('never lets a test pass for a move', () => {
  expect(read({ reason: 'test', prevBuy: 48.25 })).toEqual([
    'تنبيه تجريبي: الدولار في بنك مصر',
    'شراء 48.25 · بيع 48.35 · 10:18',
    'هذا آخر سعر معلن، وليس تغيّرًا جديدًا',
  ]);
});

it('prints exact, isolated prices and no verb against a move', () => {
  const price = fc.integer({ min: 1, max: 9_999_999 }).map(toPounds);
  const alerts = fc.record({
    currencyCode: fc.constantFrom(...CURRENCY_CODES),
    bankId: fc.constantFrom(...BANK_IDS),
    buy: price,
    sell: price,
    prevBuy: price,
    prevSell: price,
  });
  fc.assert(
    fc.property(alerts, alert => {
      const { buy, sell, prevBuy, prevSell } = alert;
      fc.pre(buy !== prevBuy && sell !== prevSell);
      const { title, lines } = alertText(anAlert(alert), CHANGED_AT);
      const printed = [...lines[0].matchAll(/\u2066([\d.]+)\u2069/g)];
      expect(printed.map(match => Number(match[1]))).toEqual([
        buy,
        prevBuy,
        sell,
        prevSell,
      ]);
      expect(title.startsWith('ارتفع')).toBe(buy > prevBuy && sell > prevSell);
      expect(title.startsWith('انخفض')).toBe(buy < prevBuy && sell < prevSell);
      // Android reads the text as HTML.
      expect(title + lines).not.toMatch(/[<>&{}]|alerts\./);
    }),
    { seed: 4, numRuns: 300 },
  );
});
