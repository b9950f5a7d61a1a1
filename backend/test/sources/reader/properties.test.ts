import { toTicks } from '@rates/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SourceError } from '../../../src/sources/sourceError';
import { designs, flaws, writePage, type Design } from './shuffledPages';
import { read } from './support';

const RUNS = { seed: 5, numRuns: 400 };

function validReadings(page: string, design: Design) {
  try {
    const usd = toTicks(design.dollar * design.hintError);
    return read(page, { usd }).readings.filter(
      ({ buy, sell }) => buy > 0 && sell >= buy,
    );
  } catch (error) {
    expect(error).toBeInstanceOf(SourceError);
    return [];
  }
}

function expectOnly(written: unknown[], page: string, design: Design) {
  for (const reading of validReadings(page, design)) {
    expect(written, page).toContainEqual(reading);
  }
}

const splitBy = (join: (head: string, tail: string) => string) =>
  fc.tuple(designs, fc.integer({ min: -4, max: 4 })).map(([design, cut]) => ({
    ...design,
    write: (price: string) => join(price.slice(0, cut), price.slice(cut)),
  }));

it.each([
  ['from any layout, wording and unit', designs],
  [
    'whose digits a tag splits',
    splitBy((head, tail) => `<b>${head}</b>${tail}`),
  ],
])('reads every price %s', (_, drawn) => {
  fc.assert(
    fc.property(drawn, design => {
      const { page, expected } = writePage(design);
      expect(new Set(validReadings(page, design)), page).toEqual(
        new Set(expected),
      );
    }),
    RUNS,
  );
});

it('gives a written price or none when spaces split the digits', () => {
  fc.assert(
    fc.property(
      splitBy((head, tail) => `${head} ${tail}`),
      design => {
        const { page, written } = writePage(design);
        expectOnly(written, page, design);
      },
    ),
    RUNS,
  );
});

it('gives a written price or none when a row is flawed', () => {
  fc.assert(
    fc.property(designs, flaws, (design, flaw) => {
      const { page, written } = writePage(design, flaw);
      expectOnly(written, page, design);
    }),
    RUNS,
  );
});

it('gives a written price or none when the page is cut short', () => {
  fc.assert(
    fc.property(designs, fc.nat(), (design, cut) => {
      const { page, written } = writePage(design);
      expectOnly(written, page.slice(0, cut % page.length), design);
    }),
    RUNS,
  );
});
