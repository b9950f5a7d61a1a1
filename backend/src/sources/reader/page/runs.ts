// Cuts a page into runs of values, each with the headings that came before it.
import { keepCompiled } from '../keepCompiled';
import { nameIn, onlySide, type Label } from '../language/labels';
import type { Value } from './columns';
import { entriesOf, type Entry } from './entries';
import { headingsOf, isOtherHeader, type Heading } from './headings';
import { closest, holds, isTitle } from './markup';
import { labelAt, labelsIn, type Piece } from './pieces';

interface Run {
  entry: Entry | undefined;
  headings: Heading[];
  values: Value[];
  /** So much other text came first that earlier headings no longer hold. */
  isAfterGap: boolean;
}

/** In labels that belong to no entry and head nothing. */
const LONGEST_GAP = 6;

export function runsOf(pieces: Piece[]): Run[] {
  const entries = entriesOf(pieces);
  const cutter = new RunCutter(pieces);
  for (const at of readingOrder(pieces, entries)) {
    cutter.add(at, entries[at]);
  }
  cutter.endRun();
  return cutter.runs;
}

class RunCutter {
  readonly runs: Run[] = [];
  private headings: Heading[] = [];
  private values: Value[] = [];
  private entry: Entry | undefined;
  private hasNumber = false;
  private isRemote = false;
  private gap = 0;
  private sinceHeading = 0;

  constructor(private readonly pieces: Piece[]) {}

  add(at: number, entry: Entry | undefined): void {
    const piece = this.pieces[at] as Piece;
    const { token, box } = piece;
    if (entry !== this.entry) {
      this.endRun();
      // A card's last labels, such as a button's, end with it.
      this.headings = this.entry?.isBoxed ? [] : this.headings;
      this.entry = entry;
    }
    if (token.type === 'label') {
      return this.addLabel(token.label, piece, at);
    }
    const { type, amount } = token;
    // Outside an entry, nothing is read but where the values start.
    if (entry || this.values.length === 0) {
      this.values.push({ type, amount, box, at, isRemote: this.isRemote });
    }
    this.hasNumber ||= type === 'number';
  }

  endRun(): void {
    const { entry, headings, values } = this;
    // Blanks alone are values in an entry, but not in the midst of a header.
    if (this.hasNumber || (entry && values.length > 0 && headings.length < 2)) {
      const isAfterGap = this.gap > LONGEST_GAP;
      this.runs.push({ entry, headings, values, isAfterGap });
      this.headings = [];
      this.gap = 0;
    }
    this.values = [];
    this.hasNumber = this.isRemote = false;
  }

  private addLabel(label: Label, { box, isLink }: Piece, at: number): void {
    const all = headingsOf(label, at);
    // A link may sort a column, but "Buy a car" and "Transfers" lead elsewhere.
    const own = isLink
      ? all.filter(({ side }) => side && label.unknown === 0)
      : all;
    if (own.length > 0) {
      this.endRun();
      addHeadings(this.pieces, this.headings, own);
      this.sinceHeading = 0;
    } else if (!this.entry) {
      const opensSection =
        this.headings.length === 0 &&
        (label.unknown > 0
          ? isTitle(box)
          : isOtherHeader(labelsIn(this.pieces, { start: at, end: at + 3 })));
      this.gap += opensSection ? LONGEST_GAP + 1 : 1;
      if (++this.sinceHeading > LONGEST_GAP) {
        this.headings = [];
      }
    } else if (this.hasNumber) {
      this.isRemote ||= label.unknown > 0;
    } else if (nameIn(label)) {
      // An empty box before the name is a flag, not a price.
      this.values = [];
    }
  }
}

keepCompiled(new RunCutter([]));

/** "Cash" over "Buy", or "Buy" over "شراء", in one box is one heading. */
function addHeadings(pieces: Piece[], headings: Heading[], own: Heading[]) {
  const [next] = own;
  // "Buying and selling rates" above a header is its title.
  if (
    own.length === 1 &&
    next?.side &&
    headings.at(-1)?.side &&
    headings.at(-1)?.at === headings.at(-2)?.at
  ) {
    headings.length -= 2;
  }
  const last = headings.at(-1);
  if (last && next && own.length === 1 && !last.role && !next.role) {
    const box = closest(pieces[next.at]?.box, each => holds(each, last.at));
    const agrees = (key: 'side' | 'kind') =>
      !last[key] || !next[key] || last[key] === next[key];
    if (box && box.end - box.start === 2 && agrees('side') && agrees('kind')) {
      last.side ??= next.side;
      last.kind ??= next.kind;
      return;
    }
  }
  headings.push(...own);
}

/** Puts labels first in an entry that reads "48.10 Buy, 48.20 Sell". */
function readingOrder(
  pieces: Piece[],
  entries: (Entry | undefined)[],
): number[] {
  const order = pieces.map((_, at) => at);
  for (const entry of new Set(entries.filter(each => !!each))) {
    const marks = order
      .slice(entry.start, entry.end)
      .filter(
        at =>
          pieces[at]?.token.type === 'number' || onlySide(labelAt(pieces, at)),
      );
    const isLabelLast =
      marks.length % 2 === 0 &&
      marks.every((at, index) => (index % 2 === 1) === !!labelAt(pieces, at));
    if (isLabelLast) {
      marks.forEach((at, index) => (order[at] = marks[index ^ 1] as number));
    }
  }
  return order;
}
