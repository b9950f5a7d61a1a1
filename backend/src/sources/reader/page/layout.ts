// Turns elements into the pieces that a visitor sees, in reading order.
import {
  BLANK_TOKEN,
  mixedTokensOf,
  plainTokensOf,
  type Token,
} from '../language/tokens';
import { keepCompiled } from '../keepCompiled';
import { checkLimit } from '../limits';
import { chosenKind, shownValue } from './controls';
import { isRowOfCells, isStackOfNames } from './inlineCells';
import { hasAttributes, textIn, type Element } from './markup';
import { labelOfFlag, labelOfPicture } from './pictures';
import type { Piece } from './pieces';
import { TextRun } from './textRun';

const tags = (names: string) => new Set(names.split(' '));
const UNSEEN = tags('script style title textarea svg del s strike');
const INLINE = tags(
  'span b i u em strong font small big sup sub bdi bdo abbr nobr mark code ins o:p img wbr',
);
const LINKS = tags('a button');
/** A link with more pieces is a whole card, or was never closed. */
const LONGEST_LINK = 3;
const LONGEST_ROW = 16;
const MARGINS = tags('header footer nav aside marquee template');
const MINOR_CLASS =
  /ticker|marquee|^(?!.*(?:md|lg)[:-]).*(?<!\S)(?:hidden|hide|d-none)(?!\S)/i;
const STANDS_APART = /buy|sell|\b(?:tab|btn)\b/i;
const HIDDEN_STYLE = /display\s*:\s*none/i;

/** Also gives each element its range of pieces. */
export function layOut(root: Element): Piece[] {
  const layout = new Layout();
  layout.visitBox(root, false);
  return layout.pieces;
}

class Layout {
  readonly pieces: Piece[] = [];
  // Menus, headings and units come again and again.
  private readonly known = new Map<string, Token[]>();
  private readonly run = new TextRun();
  private numbers = 0;
  private isChecked = false;

  private add(token: Token, box: Element, isMinor: boolean, text = ''): void {
    const piece = {
      token,
      box,
      text,
      isMinor,
      isLink: false,
      isChecked: this.isChecked,
    };
    checkLimit.pieces(this.pieces.push(piece));
    this.isChecked &&= token.type === 'blank';
    this.numbers += token.type === 'number' ? 1 : 0;
  }

  private endRun(box: Element, isMinor: boolean): void {
    const text = this.run.take();
    if (text === '') {
      return;
    }
    let tokens = plainTokensOf(text) ?? this.known.get(text);
    if (!tokens) {
      const flag = labelOfFlag(text);
      tokens = flag ? [{ type: 'label', label: flag }] : mixedTokensOf(text);
      this.known.set(text, tokens);
    }
    for (const token of tokens) {
      this.add(token, box, isMinor, text.slice(0, 300));
    }
  }

  private visitChildren(parent: Element, box: Element, isMinor: boolean) {
    const isRow = isRowOfCells(parent);
    let isStack: boolean | undefined;
    for (const child of parent.children) {
      if (typeof child === 'string') {
        this.run.append(child);
      } else if (child.tag === 'br') {
        this.run.append(' ');
        if ((isStack ??= isStackOfNames(parent))) {
          this.endRun(box, isMinor);
        }
      } else if (child.tag === 'input' || child.tag === 'select') {
        this.visitControl(child, box, isMinor);
      } else if (child.tag === 'sup' && /^\d$/.test(textIn(child))) {
        this.run.appendRaised(textIn(child));
      } else if (!UNSEEN.has(child.tag) && !isBookmark(child)) {
        const label = hasAttributes(child) && labelOfPicture(child);
        if (label) {
          this.add({ type: 'label', label }, box, isMinor);
        }
        if (isBox(child) || (isRow && child.tag !== 'img')) {
          this.endRun(box, isMinor);
          this.visitBox(child, isMinor);
        } else {
          this.visitChildren(child, box, isMinor);
        }
      }
    }
  }

  private visitControl(control: Element, box: Element, isMinor: boolean) {
    const kind = control.tag === 'select' ? chosenKind(control) : '';
    if (kind) {
      this.endRun(box, isMinor);
      this.run.append(kind);
      this.endRun(box, isMinor);
    } else if (control.attributes.type?.toLowerCase() === 'radio') {
      this.endRun(box, isMinor);
      this.isChecked = 'checked' in control.attributes;
    } else {
      this.run.append(` ${shownValue(control)} `);
    }
  }

  visitBox(box: Element, isInMinor: boolean): void {
    const hidden = hasAttributes(box) && isHidden(box);
    const isMinor =
      isInMinor ||
      hidden ||
      MARGINS.has(box.tag) ||
      (!!box.attributes.class && MINOR_CLASS.test(box.attributes.class));
    const numbersBefore = this.numbers;
    box.start = this.pieces.length;
    this.visitChildren(box, box, isMinor);
    this.endRun(box, isMinor);
    const isLoneRow =
      box.tag === 'tr' && this.pieces.length - box.start <= LONGEST_ROW;
    if (hidden && (this.numbers - numbersBefore < 2 || isLoneRow)) {
      // A closed tab holds prices of its own. A hidden cell is only in the way,
      // and a hidden row may be a price that the bank has withdrawn.
      this.pieces.length = box.start;
      this.numbers = numbersBefore;
      box.children = [];
    } else if (this.pieces.length === box.start && box.tag !== 'hr') {
      this.add(BLANK_TOKEN, box, isMinor);
    }
    box.end = this.pieces.length;
    if (isLink(box) && box.end - box.start <= LONGEST_LINK) {
      for (const piece of this.pieces.slice(box.start)) {
        piece.isLink = true;
      }
    }
  }
}

keepCompiled(new Layout());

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

/** Word leaves one where the cursor last stood, often inside a price. */
function isBookmark({ tag, attributes, children }: Element): boolean {
  return tag === 'a' && children.length === 0 && 'name' in attributes;
}

function isHidden({ attributes }: Element): boolean {
  const { hidden, style } = attributes;
  return hidden !== undefined || (!!style && HIDDEN_STYLE.test(style));
}
