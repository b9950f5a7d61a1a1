// Cuts a page into runs of values, each with the headings that came before it.
import { nameIn, onlySide } from '../language/labels';
import type { Value } from './columns';
import { entriesOf, type Entry } from './entries';
import { headingsOf, isOtherHeader, type Heading } from './headings';
import { labelAt, labelsIn, type Piece } from './layout';
import { closest, holds, isTitle } from './markup';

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
  const runs: Run[] = [];
  let headings: Heading[] = [];
  let values: Value[] = [];
  let entry: Entry | undefined;
  let hasNumber = false;
  let isRemote = false;
  let gap = 0;
  let sinceHeading = 0;

  function endRun(): void {
    // Blanks alone are values in an entry, but not in the midst of a header.
    if (hasNumber || (entry && values.length > 0 && headings.length < 2)) {
      runs.push({ entry, headings, values, isAfterGap: gap > LONGEST_GAP });
      headings = [];
      gap = 0;
    }
    values = [];
    hasNumber = isRemote = false;
  }

  for (const at of readingOrder(pieces, entries)) {
    const { token, box, isLink } = pieces[at] as Piece;
    if (entries[at] !== entry) {
      endRun();
      // A card's last labels, such as a button's, end with it.
      headings = entry?.isBoxed ? [] : headings;
      entry = entries[at];
    }
    if (token.type !== 'label') {
      values.push({
        type: token.type,
        amount: token.amount,
        box,
        at,
        isRemote,
      });
      hasNumber ||= token.type === 'number';
      continue;
    }
    // A link may sort a column, but "Buy a car" and "Transfers" lead elsewhere.
    const own = headingsOf(token.label, at).filter(
      ({ side }) => !isLink || (side && token.label.unknown === 0),
    );
    if (own.length > 0) {
      endRun();
      addHeadings(pieces, headings, own);
      sinceHeading = 0;
    } else if (!entry) {
      const opensSection =
        headings.length === 0 &&
        ((isTitle(box) && token.label.unknown > 0) ||
          isOtherHeader(labelsIn(pieces, { start: at, end: at + 3 })));
      gap += opensSection ? LONGEST_GAP + 1 : 1;
      headings = ++sinceHeading > LONGEST_GAP ? [] : headings;
    } else if (hasNumber) {
      isRemote ||= token.label.unknown > 0;
    } else if (nameIn(token.label)) {
      // An empty box before the name is a flag, not a price.
      values = [];
    }
  }
  endRun();
  return runs;
}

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
