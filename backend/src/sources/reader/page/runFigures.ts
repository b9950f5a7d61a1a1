// Gives each value of one run its currency, side and kind.
import { SIDES, type Side } from '@rates/contract';
import {
  labelOfClasses,
  onlySide,
  type Kind,
  type Label,
} from '../language/labels';
import { priceAmong, UNREADABLE } from '../language/numbers';
import { cellsAmong, fitColumns, stacksOf, type Value } from './columns';
import type { Entry } from './entries';
import type { Heading } from './headings';
import { closest, hasAttributes, type Element } from './markup';
import type { PlacedFigure, Sheet } from './sheet';

/** What an entry's own labels have said so far. */
export interface Progress {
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

export function readRun(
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
