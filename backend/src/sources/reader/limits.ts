import { SourceError } from '../sourceError';

// Each is far beyond any real rates page, and bounds the time that one takes.
const LIMITS = {
  size: [5_000_000, 'bytes'],
  nesting: [1000, 'levels of nesting'],
  elements: [200_000, 'elements'],
  pieces: [200_000, 'pieces of text'],
  figures: [20_000, 'prices'],
  cells: [200_000, 'table cells once their spans are laid out'],
} as const;

export function checkLimit(name: keyof typeof LIMITS, count: number): void {
  if (count > LIMITS[name][0]) {
    const [limit, unit] = LIMITS[name];
    throw new SourceError(
      'unreadable',
      `The page has more than ${limit.toLocaleString('en')} ${unit}.`,
    );
  }
}
