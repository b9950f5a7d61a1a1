import { SourceError } from '../sourceError';

function limitOf(most: number, unit: string): (count: number) => void {
  return count => {
    if (count > most) {
      throw new SourceError(
        'unreadable',
        `The page has more than ${most.toLocaleString('en')} ${unit}.`,
      );
    }
  };
}

// Each is far beyond any real rates page, and bounds the time that one takes.
export const checkLimit = {
  size: limitOf(5_000_000, 'bytes'),
  nesting: limitOf(1000, 'levels of nesting'),
  elements: limitOf(200_000, 'elements'),
  pieces: limitOf(200_000, 'pieces of text'),
  figures: limitOf(20_000, 'prices'),
  cells: limitOf(200_000, 'table cells once their spans are laid out'),
};
