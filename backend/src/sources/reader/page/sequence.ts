// Reads what no table settled as a person reads a ticker, a card or a grid of
// divs: each run of values by the labels that came before it.
import type { Side } from '@rates/contract';
import { labelOfName, onlySide, type Kind } from '../language/labels';
import { priceAmong, UNREADABLE, type Amount } from '../language/numbers';
import { fitColumns, type Value } from './columns';
import { entriesOf, type Entry } from './entries';
import { headerOf, headingsOf, type Heading } from './headings';
import { labelAt, type Piece } from './layout';
import { closest } from './markup';
import type { Sheet } from './sheet';

/** Values with no heading between them, and the headings before them. */
interface Run {
  entry: Entry | undefined;
  headings: Heading[];
  values: Value[];
  /** So much other text came first that earlier headings no longer hold. */
  isAfterGap: boolean;
}

/** What an entry's own labels have said so far. */
interface Progress {
  entry: Entry;
  side?: Side | undefined;
  kind?: Kind | undefined;
  /** The sides that have had a value under this kind. */
  seen: Side[];
}

const LONGEST_GAP = 6;
const LABEL_ATTRIBUTES = [
  'data-label',
  'data-title',
  'data-th',
  'aria-label',
  'title',
  'headers',
  'class',
  'id',
];

export function readSequence(sheet: Sheet): void {
  let columns: Heading[] = [];
  let progress: Progress | undefined;
  for (const { entry, headings, values, isAfterGap } of runsOf(sheet.pieces)) {
    const header = headerOf(headings);
    columns = header.columns ?? (isAfterGap ? [] : columns);
    if (header.columns?.some(column => column.side)) {
      const from = Math.min(...header.columns.map(column => column.at));
      // A kind counts as a heading only if it went into the columns.
      headings
        .filter(
          ({ at, kind }) =>
            !header.lead.some(h => h.at === at) &&
            (at >= from || columns.some(c => c.kind === kind)),
        )
        .forEach(({ at }) => sheet.headings.add(at));
    }
    if (!entry || values.some(({ at }) => sheet.settled.has(at))) {
      continue;
    }
    if (progress?.entry !== entry) {
      progress = { entry, seen: [] };
    }
    const lead = header.lead.filter(
      ({ at, side }) => side || at >= entry.start,
    );
    lead.forEach(({ at }) => sheet.headings.add(at));
    readRun(sheet, progress, lead, columns, values);
  }
}

function runsOf(pieces: Piece[]): Run[] {
  const entries = entriesOf(pieces);
  const runs: Run[] = [];
  let headings: Heading[] = [];
  let values: Value[] = [];
  let entry: Entry | undefined;
  let gap = 0;

  function endRun(): void {
    // Empty boxes are values only in an entry, and never between headings.
    if (
      values.some(value => value.type === 'number') ||
      (entry && values.length > 0 && headings.length < 2)
    ) {
      runs.push({ entry, headings, values, isAfterGap: gap > LONGEST_GAP });
      headings = [];
      gap = 0;
    }
    values = [];
  }

  for (const at of readingOrder(pieces, entries)) {
    const { token, box, isLink } = pieces[at] as Piece;
    if (entries[at] !== entry) {
      endRun();
      entry = entries[at];
    }
    if (token.type !== 'label') {
      values.push({ ...token, box, at });
      continue;
    }
    const own = headingsOf(token.label, at).filter(h => h.side || !isLink);
    if (own.length > 0) {
      endRun();
      headings.push(...own);
    } else if (
      !entry &&
      ++gap > LONGEST_GAP &&
      at - (headings.at(-1)?.at ?? at) > 2 * LONGEST_GAP
    ) {
      headings = [];
    }
  }
  endRun();
  return runs;
}

/** Puts labels first in an entry that reads "48.10 Buy, 48.20 Sell". */
function readingOrder(
  pieces: Piece[],
  entries: (Entry | undefined)[],
): number[] {
  const order = [...pieces.keys()];
  for (const entry of new Set(entries)) {
    const marks = order
      .slice(entry?.start ?? 0, entry?.end ?? 0)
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

function readRun(
  sheet: Sheet,
  progress: Progress,
  lead: Heading[],
  columns: Heading[],
  values: Value[],
): void {
  const { entry } = progress;
  const side = lead.findLast(heading => heading.side)?.side;
  const kind = lead.findLast(heading => heading.kind)?.kind;
  const numbers = values.filter(value => value.type === 'number');
  if (lead.at(-1)?.role) {
    return;
  }
  if (kind || (side && progress.seen.includes(side) && progress.kind)) {
    progress.kind = kind;
    progress.seen = [];
  }
  progress.side = side ?? progress.side;

  function add(heading: Heading, amount: Amount, subject = entry.subjects[0]) {
    if (subject && heading.side) {
      sheet.figures.push({
        subject,
        side: heading.side,
        kind:
          heading.kind ?? sheet.columnKinds.get(heading.at) ?? progress.kind,
        amount,
        at: heading.at,
      });
    }
  }

  if (entry.subjects.length > 1) {
    // A line of names, then a line of prices for each side.
    const names = entry.subjects.map(() => ({ side, at: 0 }));
    fitColumns(names, values)?.forEach((value, index) =>
      add({ side, at: value.at }, value.amount, entry.subjects[index]),
    );
    return;
  }

  const isBySide = columns.some(column => column.side);
  const isOwnLabel = side && numbers.length < 2;
  const fitted =
    isOwnLabel || (!isBySide && !side)
      ? undefined
      : fitColumns(columns, values);
  const at = (numbers[0] ?? values[0])?.at ?? 0;
  if (fitted) {
    const per =
      fitted[columns.findIndex(({ role }) => role === 'unit')]?.amount.value;
    const subject = entry.subjects.map(each => ({
      ...each,
      per: per || each.per,
    }))[0];
    fitted.forEach((value, index) => {
      const column = columns[index] as Heading;
      add(
        {
          side: isBySide ? column.side : side,
          kind: column.kind,
          at: value.at,
        },
        value.amount,
        subject,
      );
    });
  } else if (side || (kind && progress.side && numbers.length === 1)) {
    const amount = priceAmong(numbers.map(value => value.amount));
    const own = progress.side as Side;
    // Under "Cash, Transfer" the first buy is cash and the second a transfer.
    const turn = progress.seen.filter(each => each === own).length;
    const isByTurn =
      !isBySide &&
      columns.length > 0 &&
      !progress.kind &&
      !sheet.columnKinds.has(at);
    if (isByTurn && sideLabelsIn(sheet.pieces, entry) === 2 * columns.length) {
      add({ side: own, kind: columns[turn]?.kind, at }, amount);
    } else {
      add({ side: own, at }, amount);
    }
    progress.seen.push(own);
  } else {
    const named = numbers.map(value => headingInAttributes(value, entry));
    if (named.some(heading => heading.side)) {
      named.forEach((heading, index) =>
        add(heading, numbers[index]?.amount ?? UNREADABLE),
      );
    } else if (isBySide && numbers.length > 1) {
      add({ side: 'buy', at }, UNREADABLE);
      add({ side: 'sell', at }, UNREADABLE);
    }
  }
}

function sideLabelsIn(pieces: Piece[], { start, end }: Entry): number {
  return pieces
    .slice(start, end)
    .filter(({ token }) => token.type === 'label' && onlySide(token.label))
    .length;
}

/** Names in the markup can be wrong, so they count only where no words do. */
function headingInAttributes({ box, at }: Value, entry: Entry): Heading {
  let heading: Heading = { at };
  closest(box, ({ attributes, start, end }) => {
    const label = LABEL_ATTRIBUTES.flatMap(name => attributes[name] ?? [])
      .map(labelOfName)
      .find(onlySide);
    heading = { at, side: onlySide(label), kind: label?.kinds[0] };
    return !!label || end - start >= entry.end - entry.start;
  });
  return heading;
}
