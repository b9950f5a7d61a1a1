// The pieces that a visitor sees, and the questions that are asked of them.
import type { Label } from '../language/labels';
import type { Token } from '../language/tokens';
import type { Element } from './markup';

export interface Piece {
  token: Token;
  /** The cell, line or link that it is in. */
  box: Element;
  /** The start of the run of text that it is part of. */
  text: string;
  /** Hidden, or in the page's margins. */
  isMinor: boolean;
  isLink: boolean;
  /** It labels a radio button that is on. */
  isChecked: boolean;
}

export function labelAt(pieces: Piece[], at: number): Label | undefined {
  const token = pieces[at]?.token;
  return token?.type === 'label' ? token.label : undefined;
}

export function labelsIn(
  pieces: Piece[],
  { start, end }: { start: number; end: number },
): Label[] {
  const labels: Label[] = [];
  for (let at = start; at < end; at++) {
    const label = labelAt(pieces, at);
    if (label) {
      labels.push(label);
    }
  }
  return labels;
}

export function placesOf(
  pieces: Piece[],
  test: (token: Token) => boolean,
): number[] {
  const places: number[] = [];
  for (let at = 0; at < pieces.length; at++) {
    if (test((pieces[at] as Piece).token)) {
      places.push(at);
    }
  }
  return places;
}

/** Counts the tokens that pass a test in any range of pieces, at once. */
export function counterOf(
  pieces: Piece[],
  test: (token: Token) => boolean,
): (start: number, end: number) => number {
  const before = new Int32Array(pieces.length + 1);
  let [at, count] = [0, 0];
  for (const { token } of pieces) {
    before[++at] = test(token) ? ++count : count;
  }
  return (start, end) => (before[end] ?? 0) - (before[start] ?? 0);
}
