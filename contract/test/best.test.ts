import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BANK_IDS, bestBanks, DAY, HOUR, MINUTE, toTicks } from '../src';

const NOW = Date.parse('2027-01-06T10:00:00Z');

function quote(bankId, buy, sell, { changed = HOUR, ...more } = {}) {
  const side = price => ({
    price: toTicks(price),
    previous: null,
    changedAt: NOW - changed,
  });
  return {
    bankId,
    code: 'USD',
    kind: 'cash',
    jump: 'none',
    fetchedAt: NOW,
    buy: side(buy),
    sell: side(sell),
    ...more,
  };
}

const MARKET = [
  quote('nbe', 48.1, 48.2),
  quote('cib', 48.15, 48.25),
  quote('hdb', 48.15, 48.3),
];
const BEST = { buy: ['cib', 'hdb'], sell: ['nbe'] };

describe('best', () => {
  it('is the highest buy and the lowest sell, with ties', () => {
    expect(bestBanks(MARKET, NOW)).toEqual(BEST);
    expect(bestBanks([], NOW)).toEqual({ buy: [], sell: [] });
  });

  it.each([
    ['the central bank', quote('cbe', 48.17, 48.18)],
    ['a stale quote', quote('qnb', 48.17, 48.18, { fetchedAt: NOW - DAY - 1 })],
    ['a transfer price', quote('qnb', 48.17, 48.18, { kind: 'transfer' })],
    ['a quote with a jump', quote('qnb', 48.17, 48.18, { jump: 'lone' })],
    ['a likely typo', quote('qnb', 49.5, 49.6, { changed: 0 })],
    ['a frozen page', quote('qnb', 48.17, 48.18, { changed: 26 * HOUR })],
  ])('passes over %s', (_name, tempting) => {
    expect(bestBanks([...MARKET, tempting], NOW)).toEqual(BEST);
  });

  it('goes to a transfer price when no bank has a cash one', () => {
    const transfers = MARKET.map(q => ({ ...q, kind: 'transfer' }));

    expect(bestBanks([...transfers, quote('cbe', 48, 48.3)], NOW)).toEqual(
      BEST,
    );
  });

  it('is withheld while a witnessed jump settles, but not for long', () => {
    const jumping = quote('qnb', 48.1, 48.3, { jump: 'witnessed' });
    const quotes = [...MARKET, jumping];

    expect(bestBanks(quotes, NOW)).toEqual({ buy: [], sell: [] });
    expect(bestBanks(quotes, NOW + 15 * MINUTE)).toEqual(BEST);
  });

  it('does not depend on the order of the quotes', () => {
    const terms = fc.record({
      buy: fc.integer({ min: 470, max: 490 }),
      hours: fc.integer({ min: 0, max: 3 }),
    });
    fc.assert(
      fc.property(fc.array(terms, { maxLength: 32 }), given => {
        const quotes = given.map(({ buy, hours }, index) =>
          quote(BANK_IDS[index], buy / 10, 49.1, { changed: hours * HOUR }),
        );
        const forwards = bestBanks(quotes, NOW);
        const backwards = bestBanks(quotes.toReversed(), NOW);
        expect(backwards.buy.toReversed()).toEqual(forwards.buy);
        expect(backwards.sell.toReversed()).toEqual(forwards.sell);
      }),
      { seed: 2 },
    );
  });
});
