import { readFileSync } from 'node:fs';
import { toPounds } from '@rates/contract';
import { expect, it } from 'vitest';
import { readPage } from '../../backend/src/sources/reader';

it("reads iSagha's saved page, without its ounce in dollars", () => {
  const page = readFileSync(
    new URL(
      '../../../shared/sources/gold/isagha-2026-10-25.html',
      import.meta.url,
    ),
  );
  const { readings, skipped } = readPage(page, { sourceId: 'isagha' });
  expect(
    Object.fromEntries(
      readings.map(({ code, buy, sell }) => [code, [buy, sell].map(toPounds)]),
    ),
  ).toEqual({
    k24: [7148.5, 7200],
    k21: [6255, 6300],
    k18: [5361.5, 5400],
    pound: [50040, 50400],
  });
  expect(skipped).toEqual([]);
});
