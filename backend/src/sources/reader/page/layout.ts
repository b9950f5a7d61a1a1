// Turns elements into the pieces that a visitor sees, in reading order.
import { foldText, westernDigits } from '@rates/contract';
import { labelOf, nameIn, type Label } from '../language/labels';
import { CERTAINTY } from '../language/subject';
import { BLANK_TOKEN, tokensOf, type Token } from '../language/tokens';
import { checkLimit } from '../limits';
import { chosenKind, shownValue } from './controls';
import { textIn, type Element } from './markup';
import { labelOfFlag, labelOfPicture } from './pictures';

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

const tags = (names: string) => new Set(names.split(' '));
const UNSEEN = tags('script style title select textarea svg del s strike');
const INLINE = tags(
  'span b i u em strong font small big sup sub bdi bdo abbr nobr mark code ins o:p img br wbr input',
);
const LINKS = tags('a button');
/** A link with more pieces is a whole card, or was never closed. */
const LONGEST_LINK = 3;
const FIRST_LINES = 16;
const LONGEST_NAME = 40;
const MARGINS = tags('header footer nav aside marquee template');
const MINOR_CLASS =
  /ticker|marquee|^(?!.*(?:md|lg)[:-]).*(?<!\S)(?:hidden|hide|d-none)(?!\S)/i;
const STANDS_APART = /buy|sell|\b(?:tab|btn)\b/i;
const HIDDEN_STYLE = /display\s*:\s*none/i;

export function labelAt(pieces: Piece[], at: number): Label | undefined {
  const token = pieces[at]?.token;
  return token?.type === 'label' ? token.label : undefined;
}

export function labelsIn(
  pieces: Piece[],
  { start, end }: { start: number; end: number },
): Label[] {
  return pieces
    .slice(start, end)
    .flatMap(({ token }) => (token.type === 'label' ? [token.label] : []));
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
  let isChecked = false;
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
        isChecked,
      }),
    );
    isChecked &&= token.type === 'blank';
    numbers += token.type === 'number' ? 1 : 0;
  }

  function endRun(box: Element, isMinor: boolean): void {
    text = text.trim();
    const flag = labelOfFlag(text);
    if (flag) {
      add({ type: 'label', label: flag }, box, isMinor);
    } else if (text !== '') {
      tokensOf(text).forEach(token => add(token, box, isMinor));
    }
    text = ending = '';
  }

  function visitChildren(parent: Element, box: Element, isMinor: boolean) {
    const isRow = isRowOfCells(parent);
    let isStack: boolean | undefined;
    for (const child of parent.children) {
      if (typeof child === 'string') {
        // Editors leave spaces of no width, even inside numbers.
        const words = child.replaceAll('\u200B', '');
        const isJoined =
          words === '' ||
          continuesNumber(ending, words) ||
          continuesWord(ending, words);
        append(isJoined ? words : ` ${words}`);
        continue;
      }
      if (child.tag === 'select' && chosenKind(child)) {
        endRun(box, isMinor);
        append(chosenKind(child));
        endRun(box, isMinor);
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
        if ((isStack ??= isStackOfNames(parent))) {
          endRun(box, isMinor);
        }
      } else if (child.attributes.type?.toLowerCase() === 'radio') {
        endRun(box, isMinor);
        isChecked = 'checked' in child.attributes;
      } else if (child.tag === 'input') {
        append(` ${shownValue(child)} `);
      } else if (
        !INLINE.has(child.tag) ||
        isHidden(child) ||
        STANDS_APART.test(
          `${child.attributes.class} ${child.attributes.title}`,
        ) ||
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
    if (isLink(box) && box.end - box.start <= LONGEST_LINK) {
      pieces.slice(box.start).forEach(piece => (piece.isLink = true));
    }
  }

  visitBox(root, false);
  return pieces;
}

function isLink({ tag, attributes }: Element): boolean {
  return (
    LINKS.has(tag) ||
    'onclick' in attributes ||
    (tag === 'span' && /\bbtn\b/.test(attributes.class ?? ''))
  );
}

function isHidden({ attributes }: Element): boolean {
  return 'hidden' in attributes || HIDDEN_STYLE.test(attributes.style ?? '');
}

/** Elsewhere a line break parts the words of one name or heading. */
function isStackOfNames({ children }: Element): boolean {
  const lines = children.slice(0, FIRST_LINES).map(textIn);
  const codes = lines
    .filter(line => line.length <= LONGEST_NAME)
    .flatMap(line => nameIn(labelOf(foldText(line))) ?? [])
    .filter(({ certainty }) => certainty === CERTAINTY.named)
    .map(({ code }) => code);
  return new Set(codes).size > 2;
}

/** Three or more spans side by side are cells; fewer are parts of one phrase. */
function isRowOfCells({ tag, children, attributes }: Element): boolean {
  let cells = 0;
  for (const child of children) {
    if (typeof child !== 'string') {
      cells += child.tag === 'br' || child.tag === 'img' ? 0 : 1;
    } else if (child.trim() !== '') {
      return false;
    }
  }
  const fewest = attributes.class?.includes('tabs') ? 2 : 3;
  return cells >= fewest && tag !== 'td' && tag !== 'th';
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

/** As in `<b>B</b>uy`. */
function continuesWord(before: string, next: string): boolean {
  return /^[a-z]/.test(next) && /(?:^|\s)[A-Z]$/.test(before);
}
