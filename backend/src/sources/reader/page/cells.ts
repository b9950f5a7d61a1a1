// What a table's cell holds, and whose it is.
import type { Side } from '@rates/contract';
import {
  asHeading,
  kindOf,
  labelOf,
  type Kind,
  type Label,
} from '../language/labels';
import {
  isUnitCount,
  priceAmong,
  UNREADABLE,
  type Amount,
} from '../language/numbers';
import { agreedSubject, type Subject } from '../language/subject';
import type { Token } from '../language/tokens';
import type { GridCell } from './grid';
import type { Piece } from './pieces';

export interface Cell extends GridCell {
  labels: Label[];
  numbers: Amount[];
  subject: Subject | undefined;
  sides: Side[];
  kind: Kind | undefined;
  role: Label['role'];
  isEmpty: boolean;
  isLink: boolean;
}

// A row with a term is a forward price, however its table is headed.
const TENOR = /^\p{Nd}{1,2} ?(?:months?|[أا]شهر|شهور|شهر)$/iu;
const FORWARD: Token = { type: 'label', label: labelOf('forward') };

export function cellOf(pieces: Piece[], { element, from, to }: GridCell): Cell {
  const own = pieces.slice(element.start, element.end);
  const isTenor = TENOR.test(own[0]?.text ?? '');
  const tokens = isTenor ? [FORWARD] : own.map(piece => piece.token);
  const labels = tokens.flatMap(t => (t.type === 'label' ? [t.label] : []));
  const sides = [...new Set(labels.flatMap(label => label.sides))];
  const isLink = own.some(piece => piece.isLink);
  const isOverPair = to - from === 2;
  return {
    element,
    from,
    to,
    labels,
    numbers: tokens.flatMap(t => (t.type === 'number' ? [t.amount] : [])),
    subject: agreedSubject(labels.flatMap(label => label.subject ?? [])),
    sides,
    // A link that says "Transfer" leads elsewhere, unless it sorts a column.
    kind:
      isLink && sides.length === 0 && !isOverPair
        ? undefined
        : labels
            .map(label => kindOf(isOverPair ? asHeading(label) : label))
            .find(Boolean),
    role: labels.find(label => label.role)?.role,
    isEmpty: tokens.every(token => token.type === 'blank'),
    isLink,
  };
}

export function isValue({ numbers, labels }: Cell): boolean {
  return numbers.some(number => labels.length === 0 || !isUnitCount(number));
}

export function isName(cell: Cell): cell is Cell & { subject: Subject } {
  return !!cell.subject && cell.subject.code !== 'EGP' && !isValue(cell);
}

function isOneUnit({ numbers }: Cell): boolean {
  return numbers.length === 1 && numbers[0]?.value === 1;
}

export function amountIn(cells: Cell[]): Amount {
  const numbers = cells
    .filter(cell => cells.length === 1 || !isOneUnit(cell))
    .flatMap(cell => cell.numbers);
  const isBlank = cells.every(cell => cell.isEmpty || cell.sides.length > 0);
  return numbers.length > 0 || isBlank ? priceAmong(numbers) : UNREADABLE;
}

/** A row of only "Cash" and its prices is for the currency named above it. */
export function withDittos(row: Cell[], previous: Cell[]): Cell[] {
  const worded = row.filter(cell => cell.labels.length > 0 && !isValue(cell));
  const isContinuation =
    worded.length > 0 &&
    worded.every(cell => (cell.kind || cell.sides.length > 0) && !isName(cell));
  return isContinuation
    ? row.map(
        cell =>
          previous.find(
            above => cell.isEmpty && above.from === cell.from && isName(above),
          ) ?? cell,
      )
    : row;
}

/** Where currencies stand side by side, the last row may have room to spare. */
export function withoutSpareRoom(row: Cell[], previous: Cell[]): Cell[] {
  const end = row.findLast(cell => !cell.isEmpty)?.to ?? Infinity;
  const names = previous.filter(isName);
  const isSpare = names.some(
    ({ from, subject }) =>
      from >= end && subject.code !== names[0]?.subject.code,
  );
  return isSpare ? row.filter(cell => cell.from < end) : row;
}

/** Whose price a cell holds, by the names in its row. */
export function rowSubject(row: Cell[], cell: Cell): Subject | undefined {
  const whole = subjectOf(row);
  if (whole?.code === 'EGP') {
    // Beside a name that we do not know, the pound is only the unit.
    const isAlone = row.every(({ labels }) =>
      labels.every(label => label.unknown === 0),
    );
    return isAlone ? whole : undefined;
  }
  if (whole?.code !== 'other') {
    return whole;
  }
  // Currencies may stand side by side, each before its prices or after them.
  const namesLead = row.findIndex(isName) < row.findIndex(isValue);
  // A second name after the last prices is not the start of another currency.
  if (
    namesLead &&
    row.findLastIndex(isName) > row.findLastIndex(isValue) &&
    !row.at(-1)?.isEmpty
  ) {
    return whole;
  }
  const at = row.indexOf(cell);
  const outwards = namesLead ? row.slice(0, at).reverse() : row.slice(at);
  const fromName = outwards.slice(Math.max(0, outwards.findIndex(isName)));
  const end = fromName.findIndex(isValue);
  return subjectOf(end < 0 ? fromName : fromName.slice(0, end));
}

function subjectOf(cells: Cell[]): Subject | undefined {
  return agreedSubject(
    cells.flatMap(cell => (isValue(cell) ? [] : (cell.subject ?? []))),
  );
}
