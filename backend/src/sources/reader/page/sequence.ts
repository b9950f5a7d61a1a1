// Reads what no table settled as a person reads a ticker, a card or a grid of
// divs: each run of values by the labels that came before it.
import { SIDES, type Side } from '@rates/contract';
import {
  kindOf,
  labelOfClasses,
  onlySide,
  type Kind,
  type Label,
} from '../language/labels';
import { priceAmong, UNREADABLE } from '../language/numbers';
import { checkLimit } from '../limits';
import {
  cellsAmong,
  fitColumns,
  rowRound,
  stacksOf,
  withoutStrays,
  type Value,
} from './columns';
import type { Entry } from './entries';
import { headerOf, type Heading } from './headings';
import { closest, hasAttributes, holds, type Element } from './markup';
import { runsOf } from './runs';
import type { PlacedFigure, Sheet } from './sheet';

/** What an entry's own labels have said so far. */
interface Progress {
  entry: Entry;
  side?: Side | undefined;
  kind?: Kind | undefined;
  /** The sides that have had a value under this kind. */
  seen: Side[];
}

/** A figure that may lack a side, and takes the entry's subject and kind. */
type Found = Pick<PlacedFigure, 'amount' | 'at'> & {
  [Key in 'subject' | 'side' | 'kind']?: PlacedFigure[Key] | undefined;
};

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
  let scope: Element | undefined;
  let progress: Progress | undefined;
  for (const { entry, headings, values, isAfterGap } of runsOf(sheet.pieces)) {
    const header = headerOf(headings);
    const at = values[0]?.at ?? 0;
    if (header.columns) {
      columns = header.columns;
      // Headings hold in the element that has both them and their first row.
      scope = closest(sheet.pieces[columns[0]?.at ?? 0]?.box, box =>
        holds(box, at),
      );
    } else if (isAfterGap || (scope && !holds(scope, at))) {
      columns = [];
    }
    header.spent.forEach(({ at }) => sheet.headings.add(at));
    // A last column of "History" or "Transfer" buttons is no caption.
    const line = rowRound(sheet.pieces, header.spent);
    if (line && !holds(line, at)) {
      headings
        .filter(({ at }) => holds(line, at) && at > (header.spent[0]?.at ?? 0))
        .forEach(({ at }) => sheet.headings.add(at));
    }
    if (!entry || values.some(({ at }) => sheet.settled.has(at))) {
      continue;
    }
    if (progress?.entry !== entry) {
      progress = { entry, seen: [] };
      // A card's last words, such as a button's, are no caption for the next.
      if (entry.isBoxed) {
        for (let own = Math.max(entry.start, at + 1); own < entry.end; own++) {
          sheet.headings.add(own);
        }
      }
    }
    // A kind before the entry is left to be a caption for all that follow.
    const lead = header.lead.filter(
      heading => heading.at >= entry.start - (heading.side ? 1 : 0),
    );
    if (entry.isBoxed || values.some(({ type }) => type !== 'aside')) {
      lead.forEach(heading => sheet.headings.add(heading.at));
    }
    if (lead.at(-1)?.role || (entry.isBoxed && hasKindsLast(sheet, entry))) {
      continue;
    }
    const priced = withoutStrays(sheet.pieces, columns, values);
    for (const found of readRun(sheet, progress, lead, columns, priced)) {
      const { subject = entry.subjects[0], side, amount, at } = found;
      const kind = found.kind ?? sheet.columnKinds.get(at) ?? progress.kind;
      if (subject && side) {
        checkLimit.figures(
          sheet.figures.push({ subject, side, kind, amount, at }),
        );
      }
    }
  }
}

/** In "Buy 48.1 (transfer), Buy 48 (cash)" each kind would go to the wrong price. */
function hasKindsLast({ pieces }: Sheet, { start, end }: Entry): boolean {
  const pattern = pieces.slice(start, end).map(({ token, isLink }) => {
    if (token.type !== 'label') {
      return token.type === 'aside' ? '' : 'v';
    }
    return !isLink && token.label.sides.length === 0 && kindOf(token.label)
      ? 'k'
      : '';
  });
  return /^v+k.*v+k$/.test(pattern.join(''));
}

function readRun(
  sheet: Sheet,
  progress: Progress,
  lead: Heading[],
  columns: Heading[],
  values: Value[],
): Found[] {
  const { entry } = progress;
  const side = lead.findLast(heading => heading.side)?.side;
  const kind = lead.findLast(heading => heading.kind)?.kind;
  // "Transfer buy, Sell" are one kind, but a second "Buy" starts another.
  if (kind || (progress.kind && side && progress.seen.includes(side))) {
    progress.kind = kind;
    progress.seen = [];
  }
  progress.side = side ?? progress.side;

  if (entry.subjects.length > 1) {
    return side
      ? readAcrossNames(entry, { side }, cellsAmong(values))
      : stacksOf(columns, values).flatMap((stack, index) =>
          readAcrossNames(entry, columns[index] ?? {}, stack),
        );
  }
  const numbers = values.filter(value => value.type === 'number');
  const isBySide = columns.some(column => column.side);
  const mayFit = side ? numbers.length > 1 : isBySide;
  const fitted = mayFit && fitColumns(columns, values);
  if (fitted) {
    const per =
      fitted[columns.findIndex(({ role }) => role === 'unit')]?.amount.value;
    const [subject] = entry.subjects.map(own => ({
      ...own,
      per: per || own.per,
    }));
    return fitted.map(({ amount, at }, index) => {
      const column = columns[index];
      return {
        subject,
        side: isBySide ? column?.side : side,
        kind: column?.kind,
        amount,
        at,
      };
    });
  }
  if (progress.side && (side || (kind && numbers.length === 1))) {
    return [
      readLabelled(
        sheet,
        progress,
        progress.side,
        isBySide ? [] : columns,
        values,
      ),
    ];
  }
  const named = numbers.map(value => readByAttributes(value, entry));
  if (named.some(found => found.side) || !isBySide || numbers.length === 0) {
    return named;
  }
  return SIDES.map(each => ({
    side: each,
    amount: UNREADABLE,
    at: numbers[0]?.at ?? 0,
  }));
}

/** A line of names, and then a line of prices for each side. */
function readAcrossNames(
  { subjects }: Entry,
  { side, kind }: Pick<Heading, 'side' | 'kind'>,
  cells: Value[],
): Found[] {
  return subjects.map((subject, index) => {
    const cell = cells.length === subjects.length ? cells[index] : undefined;
    return {
      subject,
      side,
      kind,
      amount: cell?.amount ?? UNREADABLE,
      at: (cell ?? cells[0])?.at ?? 0,
    };
  });
}

/** Under "Cash, Transfer" the first buy is cash and the second a transfer. */
function readLabelled(
  sheet: Sheet,
  progress: Progress,
  side: Side,
  kinds: Heading[],
  values: Value[],
): Found {
  const numbers = values.filter(v => v.type === 'number' && !v.isRemote);
  const at = (numbers[0] ?? values[0])?.at ?? 0;
  const amount = priceAmong(numbers.map(value => value.amount));
  const turn = progress.seen.filter(each => each === side).length;
  progress.seen.push(side);
  if (kinds.length === 0 || progress.kind || sheet.columnKinds.has(at)) {
    return { side, amount, at };
  }
  const labelled = sheet.pieces
    .slice(progress.entry.start, progress.entry.end)
    .filter(({ token }) => token.type === 'label' && onlySide(token.label));
  const isByTurn = labelled.length === 2 * kinds.length;
  const isUnderHeader = kinds.every(kind => sheet.headings.has(kind.at));
  if (isByTurn) {
    kinds.forEach(kind => sheet.headings.add(kind.at));
    return { side, kind: kinds[turn]?.kind, amount, at };
  }
  // Kinds that have headed no entry yet may be tabs, which captions settle.
  return { side, amount: isUnderHeader ? UNREADABLE : amount, at };
}

function labelIn(element: Element): Label | undefined {
  return hasAttributes(element)
    ? LABEL_ATTRIBUTES.flatMap(name => element.attributes[name] ?? [])
        .map(labelOfClasses)
        .find(onlySide)
    : undefined;
}

/** Names in the markup can be wrong, so they count only where no words do. */
function readByAttributes({ box, amount, at }: Value, entry: Entry): Found {
  const isWholeEntry = ({ start, end }: Element) =>
    end - start >= entry.end - entry.start;
  const named = closest(box, each => isWholeEntry(each) || !!labelIn(each));
  const label = named && labelIn(named);
  return { side: onlySide(label), kind: label?.kinds[0], amount, at };
}
