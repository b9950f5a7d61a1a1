import { DAY, HOUR, MINUTE, RANGE_SPANS } from '@rates/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addHistory } from '../../../src/db/historyQueries';
import { chartPoints } from '../../../src/services/history/chartPoints';
import { downsample } from '../../../src/services/history/downsample';
import { tidyHistory } from '../../../src/services/history/upkeep';
import { startTestBackend } from '../../support/testBackend';

const SERIES = { sourceId: 'cib', code: 'USD' };

const extremes = points =>
  ['buy', 'sell'].flatMap(side => {
    const prices = points.map(point => point[side]);
    return [Math.min(...prices), Math.max(...prices)];
  });

function expectFaithful(kept, all, limit) {
  const byTime = new Map(all.map(point => [point.at, point]));
  const times = kept.map(point => point.at);
  expect(kept.length).toBeLessThanOrEqual(limit);
  expect(kept).toEqual(times.map(at => byTime.get(at)));
  expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
  expect([kept[0], kept.at(-1)]).toEqual([all[0], all.at(-1)]);
  expect(extremes(kept)).toEqual(extremes(all));
}

const step = (longestGap: number) =>
  fc.record({
    gap: fc.integer({ min: 1, max: longestGap }),
    buy: fc.integer({ min: 400_000, max: 500_000 }),
    sell: fc.integer({ min: 500_000, max: 600_000 }),
  });

function pointsFrom(start, steps) {
  let at = start;
  return steps.map(({ gap, buy, sell }) => ({ at: (at += gap), buy, sell }));
}

async function withChanges(...buysDaysApart) {
  const backend = await startTestBackend();
  for (const [buy, days] of buysDaysApart) {
    await backend.show('cib', { USD: [buy, 50] });
    backend.clock.advance(days * DAY);
  }
  const buys = async range =>
    (await backend.get(`/history?bankId=cib&currency=USD&range=${range}`)).map(
      point => point.buy,
    );
  return { backend, buys };
}

it('downsamples to real points that keep the ends and the extremes', () => {
  const steps = fc.array(step(DAY), {
    minLength: 1,
    size: 'max',
    maxLength: 900,
  });
  fc.assert(
    fc.property(steps, fc.integer({ min: 6, max: 300 }), (given, limit) => {
      const points = pointsFrom(0, given);
      expectFaithful(downsample(points, limit), points, limit);
    }),
    { seed: 6, numRuns: 60 },
  );
});

it('leads a range with the price that was in force when it began', async () => {
  const { buys } = await withChanges(
    [48, 10],
    [48.1, 10],
    [48.2, 2],
    [48.3, 2],
  );

  expect(await buys('1W')).toEqual([48.1, 48.2, 48.3]);
  expect(await buys('1m')).toEqual([48, 48.1, 48.2, 48.3]);
  expect(await buys('1D')).toEqual([48.2, 48.3]);
});

it('has fewer than two points only when there are no more', async () => {
  const { backend, buys } = await withChanges([48, 3]);
  expect(await buys('1D')).toEqual([48]);
  expect(await backend.get('/history?item=k21&range=1Y')).toEqual([]);

  await backend.show('cib', { USD: [48.1, 50] });
  expect(await buys('1D')).toEqual([48, 48.1]);
});

it('keeps a year, and the two points before it', async () => {
  const { backend, buys } = await withChanges([47, 1], [47.1, 1], [47.2, 400]);
  const { db } = backend.parts.database;
  await tidyHistory(db, backend.clock.now());

  expect(await buys('1Y')).toEqual([47.1, 47.2]);
  expect(await db.selectFrom('history').selectAll().execute()).toHaveLength(2);
});

it('charts a dense series faithfully, before and after it is outlined', async () => {
  const backend = await startTestBackend();
  const { db } = backend.parts.database;
  const now = backend.clock.now();
  const steps = fc.sample(step(10 * MINUTE), { seed: 7, numRuns: 12_345 });
  const span = steps.reduce((sum, { gap }) => sum + gap, 0);
  const points = pointsFrom(now - span - HOUR, steps);
  await backend.show('cib', { USD: [48, 50] });
  await db.deleteFrom('history').execute();
  await addHistory(
    db,
    points.map(point => ({ ...SERIES, ...point, kind: 'cash' })),
  );

  const checkEveryRange = async () => {
    for (const [range, length] of Object.entries(RANGE_SPANS)) {
      const inside = points.filter(point => point.at >= now - length);
      const lead = points.length > inside.length ? 1 : 0;
      const chart = await chartPoints(db, SERIES, range, now);
      expectFaithful(chart.slice(lead), inside, 300 - lead);
    }
  };
  await checkEveryRange();
  await tidyHistory(db, now);
  const outline = await db.selectFrom('history_outline').selectAll().execute();
  expect(outline.length).toBeGreaterThan(100);
  await checkEveryRange();
});
