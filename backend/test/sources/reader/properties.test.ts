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

it('reads every price from any layout, wording and unit', () => {
  fc.assert(
    fc.property(designs, design => {
      const { page, expected } = writePage(design);
      expect(new Set(validReadings(page, design)), page).toEqual(
        new Set(expected),
      );
    }),
    RUNS,
  );
});

it('gives a written price or none when a row is flawed', () => {
  fc.assert(
    fc.property(designs, flaws, (design, flaw) => {
      const { page, written } = writePage(design, flaw);
      for (const reading of validReadings(page, design)) {
        expect(written, page).toContainEqual(reading);
      }
    }),
    RUNS,
  );
});

it('gives a written price or none when the page is cut short', () => {
  fc.assert(
    fc.property(designs, fc.nat(), (design, cut) => {
      const { page, written } = writePage(design);
      const part = page.slice(0, cut % page.length);
      for (const reading of validReadings(part, design)) {
        expect(written, part).toContainEqual(reading);
      }
    }),
    RUNS,
  );
});
