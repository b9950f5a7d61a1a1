// Thins a series to real points, never to averages, and keeps its extremes.
import { SIDES } from '@rates/contract';
import type { Point } from '../../db/historyQueries';

// The last point, and each side's highest and lowest.
const LANDMARKS_PER_SPAN = 5;

function landmarksOf(span: Point[]): Point[] {
  const kept = new Set(span.slice(-1));
  for (const side of SIDES) {
    kept.add(span.reduce((a, b) => (b[side] > a[side] ? b : a)));
    kept.add(span.reduce((a, b) => (b[side] < a[side] ? b : a)));
  }
  return [...kept].sort((a, b) => a.at - b.at);
}

/** The landmarks of each `width` of time, counted from `origin`. */
export function landmarks(points: Point[], width: number, origin = 0): Point[] {
  const spans = new Map<number, Point[]>();
  for (const point of points) {
    const index = Math.floor((point.at - origin) / width);
    const span = spans.get(index) ?? [];
    span.push(point);
    spans.set(index, span);
  }
  return [...spans.values()].flatMap(landmarksOf);
}

export function downsample(points: Point[], limit: number): Point[] {
  const [first, ...rest] = points;
  const last = rest.at(-1);
  if (!first || !last || points.length <= limit) {
    return points;
  }
  const spanCount = Math.floor((limit - 1) / LANDMARKS_PER_SPAN);
  const width = Math.ceil((last.at - first.at + 1) / spanCount);
  return [first, ...landmarks(rest, width, first.at)];
}
