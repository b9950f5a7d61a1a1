// Turns elements into the pieces that a visitor sees, in reading order.
import { westernDigits } from '@rates/contract';
import type { Label } from '../language/labels';
import { BLANK_TOKEN, tokensOf, type Token } from '../language/tokens';
import { checkLimit } from '../limits';
import type { Element } from './markup';
import { labelOfPicture } from './pictures';

export interface Piece {
  token: Token;
  /** The cell, line or link that it is in. */
  box: Element;
  /** The start of the run of text that it is part of. */
  text: string;
  /** Hidden, or in the page's margins. */
  isMinor: boolean;
  isLink: boolean;
}

const tags = (names: string) => new Set(names.split(' '));
const UNSEEN = tags('script style title select textarea svg del s strike');
const INLINE = tags(
  'span b i u em strong font small big sup sub bdi bdo abbr nobr mark code ins o:p img br wbr input',
);
const LINKS = tags('a button');
/** A link with more pieces is a whole card, or was never closed. */
const LONGEST_LINK = 3;
const MARGINS = tags('header footer nav aside marquee template');
const MINOR_CLASS =
  /ticker|marquee|^(?!.*(?:md|lg)[:-]).*(?<!\S)(?:hidden|hide|d-none)(?!\S)/i;
const NAMES_A_SIDE = /buy|sell/i;
const HIDDEN_STYLE = /display\s*:\s*none/i;

export function labelAt(pieces: Piece[], at: number): Label | undefined {
  const token = pieces[at]?.token;
  return token?.type === 'label' ? token.label : undefined;
}

/** Counts the tokens that pass a test in any range of pieces, at once. */
export function counterOf(
  pieces: Piece[],
  test: (token: Token) => boolean,
): (start: number, end: number) => number {
  const before = new Int32Array(pieces.length + 1);
  pieces.forEach(({ token }, at) => {
    before[at + 1] = (before[at] ?? 0) + Number(test(token));
  });
  return (start, end) => (before[end] ?? 0) - (before[start] ?? 0);
}

/** Also gives each element its range of pieces. */
export function layOut(root: Element): Piece[] {
  const pieces: Piece[] = [];
  let numbers = 0;
  let text = '';
  // Kept apart, since slicing a string that is still growing copies it all.
  let ending = '';

  function append(more: string): void {
    text += more;
    ending = (ending + more).slice(-16);
  }

  function add(token: Token, box: Element, isMinor: boolean): void {
    checkLimit(
      'pieces',
      pieces.push({
        token,
        box,
        text: text.slice(0, 300),
        isMinor,
        isLink: false,
      }),
    );
    numbers += token.type === 'number' ? 1 : 0;
  }

  function endRun(box: Element, isMinor: boolean): void {
    text = text.trim();
    if (text !== '') {
      tokensOf(text).forEach(token => add(token, box, isMinor));
    }
    text = ending = '';
  }

  function visitChildren(parent: Element, box: Element, isMinor: boolean) {
    const isRow = isRowOfCells(parent);
    for (const child of parent.children) {
      if (typeof child === 'string') {
        append(continuesNumber(ending, child) ? child : ` ${child}`);
        continue;
      }
      if (UNSEEN.has(child.tag)) {
        continue;
      }
      const picture = labelOfPicture(child);
      if (picture) {
        add({ type: 'label', label: picture }, box, isMinor);
      }
      if (child.tag === 'br') {
        append(' ');
      } else if (child.tag === 'input') {
        append(` ${shownValue(child)} `);
      } else if (
        !INLINE.has(child.tag) ||
        isHidden(child) ||
        NAMES_A_SIDE.test(child.attributes.class ?? '') ||
        (isRow && child.tag !== 'img')
      ) {
        endRun(box, isMinor);
        visitBox(child, isMinor);
      } else {
        visitChildren(child, box, isMinor);
      }
    }
  }

  function visitBox(box: Element, isInMinor: boolean): void {
    const hidden = isHidden(box);
    const isMinor =
      isInMinor ||
      hidden ||
      MARGINS.has(box.tag) ||
      MINOR_CLASS.test(box.attributes.class ?? '');
    const numbersBefore = numbers;
    box.start = pieces.length;
    visitChildren(box, box, isMinor);
    endRun(box, isMinor);
    if (hidden && numbers - numbersBefore < 2) {
      // A closed tab holds prices of its own. A hidden cell is only in the way.
      pieces.length = box.start;
      numbers = numbersBefore;
      box.children = [];
    } else if (pieces.length === box.start && box.tag !== 'hr') {
      add(BLANK_TOKEN, box, isMinor);
    }
    box.end = pieces.length;
    if (LINKS.has(box.tag) && box.end - box.start <= LONGEST_LINK) {
      pieces.slice(box.start).forEach(piece => (piece.isLink = true));
    }
  }

  visitBox(root, false);
  return pieces;
}

function isHidden({ attributes }: Element): boolean {
  return 'hidden' in attributes || HIDDEN_STYLE.test(attributes.style ?? '');
}

function shownValue({ attributes }: Element): string {
  const { type = 'text', value = '' } = attributes;
  // A converter's amount is a round number, and no price.
  return (type.toLowerCase() === 'text' && /[.,]\d*[1-9]/.test(value)) ||
    (type !== 'hidden' && 'readonly' in attributes)
    ? value
    : '';
}

/** Three or more spans side by side are cells; fewer are parts of one phrase. */
function isRowOfCells({ tag, children }: Element): boolean {
  let cells = 0;
  for (const child of children) {
    if (typeof child !== 'string') {
      cells += child.tag === 'br' || child.tag === 'img' ? 0 : 1;
    } else if (child.trim() !== '') {
      return false;
    }
  }
  return cells >= 3 && tag !== 'td' && tag !== 'th';
}

/** Editors split numbers with tags, as in `48.<b>25</b>`. */
function continuesNumber(before: string, next: string): boolean {
  const [head] = /[\d.,]+$/.exec(westernDigits(before)) ?? [];
  if (!head) {
    return false;
  }
  const [tail] = /^[\d.,]+/.exec(westernDigits(next.slice(0, 16))) ?? [];
  const mayBeUnitCount = /^1(00)?$/.test(head) && /^\d/.test(tail ?? '');
  return (
    !!tail && !mayBeUnitCount && /^\d+[.,]\d*$|^\d{1,3}$/.test(head + tail)
  );
}
