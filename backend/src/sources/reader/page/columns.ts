import { nameIn } from '../language/labels';
import {
  BLANK,
  isUnitCount,
  mayBeFragment,
  type Amount,
} from '../language/numbers';
import type { Heading } from './headings';
import { closest, holds, shownChildren, type Element } from './markup';
import { labelsIn, type Piece } from './pieces';

/** In pieces. */
const LONGEST_ROW = 30;

export interface Value {
  type: 'number' | 'blank' | 'aside';
  amount: Amount;
  box: Element;
  at: number;
  /** Other words stand between it and the run's first number. */
  isRemote: boolean;
}

/**
 * One value for each column, if the values can be counted out exactly. Rows
 * carry extras that have no heading: empty boxes, a time, a row number.
 */
export function fitColumns(
  columns: Heading[],
  values: Value[],
): Value[] | undefined {
  const numbers = values.filter(value => value.type === 'number');
  const cells = cellsAmong(values);
  // A whole row of blanks and then numbers: those are a nameless row's.
  if (cells.findIndex(({ type }) => type !== 'blank') >= columns.length) {
    return undefined;
  }
  if (numbers.length === columns.length && mayBeHalves(numbers, values)) {
    return undefined;
  }
  const [first, ...afterFirst] = numbers;
  const isFirstACount =
    first &&
    Number.isInteger(first.amount.value) &&
    (isUnitCount(first.amount) ||
      afterFirst.every(n => !Number.isInteger(n.amount.value)));
  const withoutAsides = (list: Value[]) => list.filter(v => v.type !== 'aside');

  const exact = [
    numbers,
    values.filter(value => value.type !== 'blank'),
    cells,
    withoutAsides(cells),
    values,
    withoutAsides(values),
    isFirstACount ? afterFirst : [],
  ].find(list => list.length > 0 && list.length === columns.length);
  if (exact) {
    return exact;
  }
  // A "Change" column may hold only an arrow.
  const priced = columns.filter(column => !column.role);
  if (!first || priced.length !== numbers.length) {
    return undefined;
  }
  return columns.map(
    column => numbers[priced.indexOf(column)] ?? { ...first, amount: BLANK },
  );
}

/** Two prices in halves would count out as four, in the place of two blanks. */
function mayBeHalves(numbers: Value[], values: Value[]): boolean {
  const blanks = values.filter(({ type }) => type === 'blank');
  const wholes = numbers
    .map(({ amount }) => amount)
    .filter(({ value }) => Number.isInteger(value));
  return (
    numbers.length > 3 &&
    blanks.length > 1 &&
    wholes.length > 1 &&
    wholes.some(mayBeFragment)
  );
}

/** Leaves out the empty boxes that are unlike those that hold numbers. */
export function cellsAmong(values: Value[]): Value[] {
  const styleOf = ({ box }: Value) => `${box.tag} ${box.attributes.class}`;
  const styles = new Set(
    values.filter(({ type }) => type === 'number').map(styleOf),
  );
  return values.filter(
    value => value.type !== 'blank' || styles.has(styleOf(value)),
  );
}

/**
 * Where a row has a cell for each of the header's, leaves out the values under
 * words that head no known column, such as "Revaluation" or "Code".
 */
export function withoutStrays(
  pieces: Piece[],
  columns: Heading[],
  values: Value[],
): Value[] {
  const header = rowRound(pieces, columns);
  const row = header && rowRound(pieces, values);
  if (!row || row === header) {
    return values;
  }
  const [headerCells, rowCells] = [shownChildren(header), shownChildren(row)];
  if (headerCells.length !== rowCells.length) {
    return values;
  }
  const strays: Element[] = [];
  for (const [index, cell] of rowCells.entries()) {
    const heading = headerCells[index] as Element;
    if (columns.some(({ at }) => holds(heading, at))) {
      // "Buy" over a currency's name shows that the headings have slipped.
      if (labelsIn(pieces, cell).some(nameIn)) {
        return values;
      }
    } else if (labelsIn(pieces, heading).length > 0) {
      strays.push(cell);
    }
  }
  return values.filter(({ at }) => !strays.some(cell => holds(cell, at)));
}

/** The smallest element that holds all of these, unless it is more than a row. */
export function rowRound(
  pieces: Piece[],
  members: { at: number }[],
): Element | undefined {
  const [first, last] = [members[0], members.at(-1)];
  const row =
    first && last && closest(pieces[first.at]?.box, box => holds(box, last.at));
  return row && row.end - row.start <= LONGEST_ROW ? row : undefined;
}

/** A box of values for each column, where whole columns follow one another. */
export function stacksOf(columns: Heading[], values: Value[]): Value[][] {
  const cells = cellsAmong(values);
  const row = closest(cells[0]?.box, box => holds(box, cells.at(-1)?.at ?? 0));
  const children = row ? shownChildren(row) : [];
  const stacks = (children.length <= LONGEST_ROW ? children : [])
    .map(stack => cells.filter(({ at }) => holds(stack, at)))
    .filter(stack => stack.length > 0);
  // As many rows as columns could be either way round, unless they are cells.
  const isSquare = stacks.length === stacks[0]?.length && row?.tag !== 'tr';
  return stacks.length === columns.length && !isSquare ? stacks : [];
}
