// Reads a table's cells by the headings above them and beside them. A row that
// does not line up with its headings is left to be read in sequence.
import { SIDES } from '@rates/contract';
import { agreedSubject } from '../language/subject';
import type { Token } from '../language/tokens';
import { checkLimit } from '../limits';
import {
  amountIn,
  cellOf,
  isName,
  isValue,
  rowSubject,
  withDittos,
  withoutSpareRoom,
  type Cell,
} from './cells';
import { gridsOf, type GridCell } from './grid';
import { isOtherHeader, isPaired } from './headings';
import type { Element } from './markup';
import { counterOf } from './pieces';
import type { PlacedFigure, Sheet } from './sheet';

/** A cell with more pieces than this lays out the page. */
const FULLEST_CELL = 24;
const TALLEST_HEADER = 4;

export function readTables(sheet: Sheet, elements: Element[]): void {
  const sidesIn = counterOf(sheet.pieces, namesSide);
  const hasSides = ({ start, end }: Element) => sidesIn(start, end) > 0;
  for (const grid of gridsOf(elements, hasSides)) {
    let header: Cell[][] = [];
    let isBelowHeader = false;
    let previous: Cell[] = [];
    for (const gridRow of grid) {
      if (gridRow.some(isLayout)) {
        continue;
      }
      const row = gridRow.map(cell => cellOf(sheet.pieces, cell));
      if (isHeadingRow(row, isBelowHeader)) {
        header = isBelowHeader
          ? [row]
          : [...header, row].slice(-TALLEST_HEADER);
        isBelowHeader = false;
        previous = [];
      } else if (isBelowHeader && headsSomethingElse(row)) {
        header = [];
      } else if (header.length > 0 && row.length > 1) {
        isBelowHeader ||= row.some(isValue);
        const named = withDittos(row, previous);
        readRow(sheet, named, previous, header.flat());
        previous = named;
      }
    }
  }
}

function namesSide(token: Token): boolean {
  return token.type === 'label' && token.label.sides.length > 0;
}

function isLayout({ element }: GridCell): boolean {
  return element.end - element.start > FULLEST_CELL;
}

function addPieces(set: Set<number>, { element }: Cell): void {
  for (let at = element.start; at < element.end; at++) {
    set.add(at);
  }
}

function isHeadingRow(row: Cell[], isBelowHeader: boolean): boolean {
  const filled = row.filter(cell => !cell.isEmpty);
  const isTitle = filled.length === 1 && filled[0] === row[0];
  if (isTitle || row.some(isValue)) {
    return false;
  }
  const names = new Set(row.filter(isName).map(cell => cell.subject.code));
  const headings = row.filter(
    cell => cell.sides.length > 0 || cell.kind || cell.role,
  );
  return names.size > 1 || headings.length > (isBelowHeader ? 1 : 0);
}

function headsSomethingElse(row: Cell[]): boolean {
  return !row.some(isValue) && isOtherHeader(row.flatMap(cell => cell.labels));
}

function readRow(
  sheet: Sheet,
  row: Cell[],
  previous: Cell[],
  header: Cell[],
): void {
  const above = (cell: GridCell) =>
    header.filter(({ from, to }) => from < cell.to && cell.from < to).reverse();
  const figures = linesUp(row, header)
    ? figuresOf(withoutSpareRoom(row, previous), above)
    : undefined;
  if (
    figures &&
    figures.length > 0 &&
    (addsUp(figures) || addsUpWithoutOthers(figures))
  ) {
    const fresh = figures.filter(({ at }) => !sheet.settled.has(at));
    checkLimit.figures(sheet.figures.push(...fresh));
    row.forEach(cell => addPieces(sheet.settled, cell));
    [...header, ...row].forEach(cell => addPieces(sheet.headings, cell));
    return;
  }
  // The row still takes its columns' kinds, where a slip could not change them.
  const kindOver = (cell: Cell) => above(cell).find(({ kind }) => kind)?.kind;
  const kinds = new Set(
    header.filter(cell => cell.sides.length > 0).map(kindOver),
  );
  for (const cell of row) {
    const isWholePair =
      cell.sides.length === 2 && widthOf(row) === widthOf(header);
    const kind = isWholePair
      ? kindOver(cell)
      : kinds.size === 1 && [...kinds][0];
    if (kind) {
      header.forEach(heading => addPieces(sheet.headings, heading));
      for (let at = cell.element.start; at < cell.element.end; at++) {
        sheet.columnKinds.set(at, kind);
      }
    }
  }
}

function isUnder(cell: GridCell, heading: GridCell): boolean {
  return heading.from <= cell.from && cell.to <= heading.to;
}

function widthOf(cells: Cell[]): number {
  return Math.max(0, ...cells.map(cell => cell.to));
}

function linesUp(row: Cell[], header: Cell[]): boolean {
  const priceHeadings = header.filter(cell => cell.sides.length > 0);
  return (
    widthOf(row.filter(isValue)) <= widthOf(header) &&
    widthOf(priceHeadings.length > 0 ? priceHeadings : header) <=
      widthOf(row) &&
    // "Buy" over a currency's name shows that the headings have slipped.
    !row.some(
      cell =>
        isName(cell) &&
        priceHeadings.some(
          ({ from, to }) => from <= cell.from && cell.from < to,
        ),
    )
  );
}

/** Undefined where the headings leave a number's meaning in doubt. */
function figuresOf(
  row: Cell[],
  above: (cell: Cell) => Cell[],
): PlacedFigure[] | undefined {
  const beside = row.filter(
    cell =>
      !isValue(cell) &&
      !cell.isLink &&
      !above(cell).some(heading => heading.sides.length > 0),
  );
  const rowSides = beside.flatMap(cell => cell.sides);
  const unitCell = row.find(
    cell =>
      above(cell).some(({ role }) => role === 'unit') &&
      above(cell).every(({ sides }) => sides.length === 0),
  );
  // The heading over the names may say what the whole table holds.
  const corners = row.filter(isName).flatMap(cell => above(cell).slice(0, 1));
  const rowKind = [
    ...beside,
    ...corners.filter(corner => corner.to - corner.from === 1),
  ].find(cell => cell.kind)?.kind;
  const figures: PlacedFigure[] = [];

  for (const cell of row) {
    const headings = above(cell);
    const columnSides = headings.find(h => h.sides.length > 0)?.sides;
    const columnName = headings.find(h => isName(h) && !h.role)?.subject;
    const columnKind = headings.find(h => h.kind)?.kind;
    const isPrice = columnSides
      ? !headings[0]?.role
      : (columnName ?? columnKind) && (isValue(cell) || cell.isEmpty);
    if (!isPrice) {
      continue;
    }
    const [side, ...otherSides] = new Set([
      ...(columnSides ?? rowSides),
      ...cell.sides,
    ]);
    const subject = agreedSubject(
      [rowSubject(row, cell), columnName].flatMap(name => name ?? []),
    );
    if (!side && columnKind === 'other') {
      continue;
    }
    const isStacked = subject?.code === 'other' && cell.numbers.length > 1;
    if (!side || otherSides.length > 0 || !subject || isStacked) {
      return undefined;
    }
    // A wide "Buy" may stand over a price and its arrow, unit or change.
    const parts = row.filter(
      other =>
        other === cell ||
        (columnSides &&
          headings[0]?.sides.length === 1 &&
          isUnder(other, headings[0])),
    );
    if (parts[0] !== cell) {
      continue;
    }
    figures.push({
      subject: { ...subject, per: unitCell?.numbers[0]?.value ?? subject.per },
      side,
      kind: columnKind ?? rowKind,
      amount: amountIn(parts),
      at: cell.element.start,
    });
  }
  return figures;
}

/**
 * Spans that are missing or wrong part a buy from its sell. But a row may hold
 * one side alone, and one "Sell" may serve "Cash buy" and "Transfer buy".
 */
function addsUp(figures: PlacedFigure[]): boolean {
  const isOneSided = SIDES.some(side =>
    figures.every(figure => figure.side === side),
  );
  const isSideShared = SIDES.some(side =>
    figures.every(figure => (figure.side === side) === !figure.kind),
  );
  return (
    isOneSided || (isSideShared && figures.length === 3) || isPaired(figures)
  );
}

/** Banks buy cheques but do not sell them. */
function addsUpWithoutOthers(figures: PlacedFigure[]): boolean {
  const used = figures.filter(({ kind }) => kind !== 'other');
  return used.length > 2 && addsUp(used);
}
