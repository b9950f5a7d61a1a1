import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  CURRENCY_CODES,
  JUMP_STATES,
  packQuote,
  QUOTE_KINDS,
  SECOND,
  unpackQuote,
} from '../src';

const time = fc.integer({ min: 1.7e9, max: 1.9e9 }).map(s => s * SECOND);
const ticks = fc.integer({ min: 1, max: 2e9 });
const side = fc
  .record({ price: ticks, previous: fc.option(ticks), changedAt: time })
  .filter(({ price, previous }) => price !== previous);
const quotes = fc.record({
  code: fc.constantFrom(...CURRENCY_CODES),
  kind: fc.constantFrom(...QUOTE_KINDS),
  jump: fc.constantFrom(...JUMP_STATES),
  buy: side,
  sell: side,
  fetchedAt: time,
});

it('carries any quote through the compact form unchanged', () => {
  fc.assert(
    fc.property(quotes, fc.option(time), (quote, laterRead) => {
      const readAt = laterRead ?? quote.fetchedAt;
      const sent = JSON.parse(JSON.stringify(packQuote(quote, readAt)));
      expect(unpackQuote(sent, readAt)).toEqual(quote);
    }),
    { seed: 3 },
  );
});
