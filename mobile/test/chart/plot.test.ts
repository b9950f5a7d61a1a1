import { DAY, SIDES } from '@rates/contract';
import fc from 'fast-check';
import { nearestMark, plotOf, stepsOf } from '../../src/chart/plot';

const PERIOD = { start: 10 * DAY, end: 11 * DAY };

const histories = fc
  .record({
    // From a krone to an ounce of gold.
    base: fc.integer({ min: 10_000, max: 3_000_000_000 }),
    moves: fc.uniqueArray(
      fc.record({
        at: fc.integer({ min: PERIOD.start - DAY, max: PERIOD.end }),
        rise: fc.nat(500_000),
        spread: fc.nat(5_000),
      }),
      { minLength: 1, maxLength: 40, selector: move => move.at },
    ),
  })
  .map(({ base, moves }) =>
    moves
      .map(({ at, rise, spread }) => ({
        at,
        buy: base + rise,
        sell: base + rise + spread,
      }))
      .sort((a, b) => a.at - b.at),
  );

function forEveryPlot(check) {
  fc.assert(
    fc.property(histories, fc.integer({ min: 120, max: 640 }), (points, w) => {
      check(plotOf(points, PERIOD, { width: w, height: 220 }), points);
    }),
    { seed: 6 },
  );
}

test('draws every point inside the period, led by the price then in force', () => {
  forEveryPlot(({ marks }, points) => {
    const before = points.filter(point => point.at <= PERIOD.start);
    expect(marks.map(mark => mark.point)).toEqual([
      ...before.slice(-1),
      ...points.slice(before.length),
    ]);
  });
});

test('a height reads back as its price on the axis, clear of both edges', () => {
  forEveryPlot(({ marks, levels, height }) => {
    const [bottom, top] = [levels[0], levels.at(-1)];
    expect(levels.length).toBeLessThanOrEqual(6);
    for (const mark of marks) {
      for (const side of SIDES) {
        const read = bottom + (mark[side] / height) * (top - bottom);
        expect(Math.round(read)).toBe(mark.point[side]);
        expect(bottom < read && read < top).toBe(true);
      }
    }
  });
});

test('each price starts at its time, holds level, and the last reaches the edge', () => {
  forEveryPlot(plot => {
    const steps = stepsOf(plot, 'sell');
    let x = plot.marks[0].x;
    plot.marks.forEach(({ point, sell }, index) => {
      const [from, to] = steps.slice(2 * index);
      const elapsed = Math.max(point.at - PERIOD.start, 0) / DAY;
      expect(x).toBeCloseTo(elapsed * plot.width);
      expect([from.value, to.value, to.spacing]).toEqual([sell, sell, 0]);
      x += from.spacing;
    });
    expect(x).toBeCloseTo(plot.width);
  });
});

test('a finger on a point picks it, and one past an edge picks that end', () => {
  forEveryPlot(plot => {
    for (const mark of plot.marks) {
      expect(nearestMark(plot, mark.x)).toBe(mark);
    }
    expect(nearestMark(plot, -50)).toBe(plot.marks[0]);
    expect(nearestMark(plot, plot.width + 50)).toBe(plot.marks.at(-1));
  });
});
