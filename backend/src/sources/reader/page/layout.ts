// Turns elements into the pieces that a visitor sees, in reading order.
import { foldText } from '@rates/contract';
import { labelOf, nameIn, type Label } from '../language/labels';
import { CERTAINTY } from '../language/subject';
import {
  BLANK_TOKEN,
  mixedTokensOf,
  plainTokensOf,
  type Token,
} from '../language/tokens';
import { checkLimit } from '../limits';
import { chosenKind, shownValue } from './controls';
import { hasAttributes, textIn, type Element } from './markup';
import { labelOfFlag, labelOfPicture } from './pictures';
import { TextRun } from './textRun';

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
const UNSEEN = tags('script style title textarea svg del s strike');
const INLINE = tags(
  'span b i u em strong font small big sup sub bdi bdo abbr nobr mark code ins o:p img wbr',
);
const LINKS = tags('a button');
/** A link with more pieces is a whole card, or was never closed. */
const LONGEST_LINK = 3;
const LONGEST_ROW = 16;
const FEWEST_STACKED = 3;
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
  const labels: Label[] = [];
  for (let at = start; at < end; at++) {
    const label = labelAt(pieces, at);
    if (label) {
      labels.push(label);
    }
  }
  return labels;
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
  // Menus, headings and units come again and again.
  const known = new Map<string, Token[]>();
  const run = new TextRun();
  let numbers = 0;
  let isChecked = false;

  function add(token: Token, box: Element, isMinor: boolean, text = ''): void {
    const piece = { token, box, text, isMinor, isLink: false, isChecked };
    checkLimit('pieces', pieces.push(piece));
    isChecked &&= token.type === 'blank';
    numbers += token.type === 'number' ? 1 : 0;
  }

  function endRun(box: Element, isMinor: boolean): void {
    const text = run.take();
    if (text === '') {
      return;
    }
    let tokens = plainTokensOf(text) ?? known.get(text);
    if (!tokens) {
      const flag = labelOfFlag(text);
      tokens = flag ? [{ type: 'label', label: flag }] : mixedTokensOf(text);
      known.set(text, tokens);
    }
    for (const token of tokens) {
      add(token, box, isMinor, text.slice(0, 300));
    }
  }

  function visitChildren(parent: Element, box: Element, isMinor: boolean) {
    const isRow = isRowOfCells(parent);
    let isStack: boolean | undefined;
    for (const child of parent.children) {
      if (typeof child === 'string') {
        run.append(child);
      } else if (child.tag === 'br') {
        run.append(' ');
        if ((isStack ??= isStackOfNames(parent))) {
          endRun(box, isMinor);
        }
      } else if (child.tag === 'input' || child.tag === 'select') {
        visitControl(child, box, isMinor);
      } else if (child.tag === 'sup' && /^\d$/.test(textIn(child))) {
        run.appendRaised(textIn(child));
      } else if (!UNSEEN.has(child.tag)) {
        const label = hasAttributes(child) && labelOfPicture(child);
        if (label) {
          add({ type: 'label', label }, box, isMinor);
        }
        if (isBox(child) || (isRow && child.tag !== 'img')) {
          endRun(box, isMinor);
          visitBox(child, isMinor);
        } else {
          visitChildren(child, box, isMinor);
        }
      }
    }
  }

  function visitControl(control: Element, box: Element, isMinor: boolean) {
    const kind = control.tag === 'select' ? chosenKind(control) : '';
    if (kind) {
      endRun(box, isMinor);
      run.append(kind);
      endRun(box, isMinor);
    } else if (control.attributes.type?.toLowerCase() === 'radio') {
      endRun(box, isMinor);
      isChecked = 'checked' in control.attributes;
    } else {
      run.append(` ${shownValue(control)} `);
    }
  }

  function visitBox(box: Element, isInMinor: boolean): void {
    const hidden = hasAttributes(box) && isHidden(box);
    const isMinor =
      isInMinor ||
      hidden ||
      MARGINS.has(box.tag) ||
      (!!box.attributes.class && MINOR_CLASS.test(box.attributes.class));
    const numbersBefore = numbers;
    box.start = pieces.length;
    visitChildren(box, box, isMinor);
    endRun(box, isMinor);
    const isLoneRow =
      box.tag === 'tr' && pieces.length - box.start <= LONGEST_ROW;
    if (hidden && (numbers - numbersBefore < 2 || isLoneRow)) {
      // A closed tab holds prices of its own. A hidden cell is only in the way,
      // and a hidden row may be a price that the bank has withdrawn.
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

function isBox(element: Element): boolean {
  const { tag, attributes } = element;
  return (
    !INLINE.has(tag) ||
    isHidden(element) ||
    STANDS_APART.test(attributes.class ?? '') ||
    STANDS_APART.test(attributes.title ?? '')
  );
}

function isLink({ tag, attributes }: Element): boolean {
  return (
    LINKS.has(tag) || (tag === 'span' && /\bbtn\b/.test(attributes.class ?? ''))
  );
}

function isHidden({ attributes }: Element): boolean {
  const { hidden, style } = attributes;
  return hidden !== undefined || (!!style && HIDDEN_STYLE.test(style));
}

/** Elsewhere a line break parts the words of one name or heading. */
function isStackOfNames({ children }: Element): boolean {
  if (children.length < 2 * FEWEST_STACKED - 1) {
    return false;
  }
  const lines = children.slice(0, FIRST_LINES).map(textIn);
  const codes = lines
    .filter(line => line.length <= LONGEST_NAME)
    .flatMap(line => nameIn(labelOf(foldText(line))) ?? [])
    .filter(({ certainty }) => certainty === CERTAINTY.named)
    .map(({ code }) => code);
  return new Set(codes).size >= FEWEST_STACKED;
}

/** Three or more spans side by side are cells; fewer are parts of one phrase. */
function isRowOfCells({ tag, children, attributes }: Element): boolean {
  if (children.length < 2) {
    return false;
  }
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
