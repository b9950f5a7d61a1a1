// Places a price history on a true time axis. A price holds until the next
// one, so the lines are steps and never slopes.
import { SIDES, type PricePair, type Side, type Ticks } from '@rates/contract';

export interface TimedPrices extends PricePair {
  at: number;
}

export interface Period {
  start: number;
  end: number;
}

export interface PlotSize {
  width: number;
  height: number;
}

/** `x` runs from the oldest edge, and each side's height from the bottom. */
export interface Mark extends Record<Side, number> {
  x: number;
  point: TimedPrices;
}

export interface Plot extends PlotSize {
  marks: Mark[];
  /** Round prices at even heights, from the bottom edge to the top. */
  levels: Ticks[];
}

const MOST_BANDS = 5;
// 0.01 of a pound: finer rules would magnify noise.
const FINEST_STEP: Ticks = 100;

/** Leaves room on both sides, so that no line lies on the plot's edge. */
function levelsAround(lowest: Ticks, highest: Ticks): Ticks[] {
  for (let power = FINEST_STEP; ; power *= 10) {
    for (const step of [power, 2 * power, 5 * power]) {
      const first = Math.ceil(lowest / step) - 1;
      const bands = Math.floor(highest / step) + 1 - first;
      if (bands <= MOST_BANDS) {
        return Array.from({ length: bands + 1 }, (_, i) => (first + i) * step);
      }
    }
  }
}

/** Takes one point or more, oldest first. */
export function plotOf(
  points: readonly TimedPrices[],
  { start, end }: Period,
  size: PlotSize,
): Plot {
  // Of the points before the period, only the one still in force is drawn.
  const shown = points.filter(
    (_, index) => (points[index + 1]?.at ?? Infinity) > start,
  );
  const prices = shown.flatMap(point => SIDES.map(side => point[side]));
  const levels = levelsAround(Math.min(...prices), Math.max(...prices));
  const bottom = Math.min(...levels);
  const scale = size.height / (Math.max(...levels) - bottom);
  const marks = shown.map(point => ({
    point,
    x: (Math.max(point.at - start, 0) / (end - start)) * size.width,
    buy: (point.buy - bottom) * scale,
    sell: (point.sell - bottom) * scale,
  }));
  return { ...size, marks, levels };
}

/** In gifted-charts' terms: `spacing` is the distance to the next vertex. */
export function stepsOf({ marks, width }: Plot, side: Side) {
  return marks.flatMap((mark, index) => [
    { value: mark[side], spacing: (marks[index + 1]?.x ?? width) - mark.x },
    { value: mark[side], spacing: 0 },
  ]);
}

/** Going by distance keeps points that are a pixel apart within reach. */
export function nearestMark({ marks }: Plot, x: number): Mark {
  return marks.reduce((best, mark) =>
    Math.abs(mark.x - x) <= Math.abs(best.x - x) ? mark : best,
  );
}
