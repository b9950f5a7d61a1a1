import { DAY, MINUTE } from '@rates/contract';
import { sampleAlert } from '../../src/alerts/sampleAlert';

const NOW = Date.parse('2027-01-06T08:00:00Z');

const side = (price: number, previous: number | null, minutesAgo: number) => ({
  price,
  previous,
  changedAt: NOW - minutesAgo * MINUTE,
});

const quote = (bankId: string, buy: object, sell: object, fetchedAt = NOW) => ({
  bankId,
  kind: 'cash',
  buy,
  sell,
  fetchedAt,
});

const QUOTES = {
  USD: [
    quote('cib', side(482_500, 481_000, 30), side(483_500, 484_000, 600)),
    quote('nbe', side(482_000, null, 1), side(483_000, null, 1)),
    quote(
      'hdb',
      side(400_000, 390_000, 2),
      side(410_000, null, 2),
      NOW - 2 * DAY,
    ),
  ],
  EUR: [quote('cib', side(558_000, 557_000, 5), side(560_000, 559_000, 5))],
};

const sample = (currencies: string[], bankIds: string[]) =>
  sampleAlert({ currencies, bankIds }, code => QUOTES[code] ?? [], NOW);

it('takes the latest move among the followed prices', () => {
  expect(sample(['EUR'], [])).toMatchObject({ currencyCode: 'EUR', buy: 55.8 });
});

it("leaves out a side's older move", () => {
  expect(sample([], [])).toMatchObject({
    reason: 'change',
    bankId: 'cib',
    prevBuy: 48.1,
    sell: 48.35,
    prevSell: 48.35,
  });
});

it('invents no move for a price that has never moved', () => {
  expect(sample([], ['nbe'])).toMatchObject({ reason: 'test', prevBuy: 48.2 });
});

it('has nothing to show from a stale or a missing price', () => {
  expect(sample(['EUR'], ['hdb', 'qnb'])).toBeNull();
});
