// Places a table's cells in rows and columns, as their spans direct.
import { checkLimit } from '../limits';
import { closest, isTableCell, type Element } from './markup';

export interface GridCell {
  element: Element;
  /** The columns from `from` up to, but without, `to`. */
  from: number;
  to: number;
}

const ROWS = new Set(['tr', 'thead', 'table']);
const WIDEST_ROW = 64;

/** Each wanted table's rows. A cell that spans rows is in each of them. */
export function gridsOf(
  elements: Element[],
  isWanted: (table: Element) => boolean,
): GridCell[][][] {
  const tables = new Map<Element, Map<Element, Element[]>>();
  for (const cell of elements) {
    // A cell that was not laid out is not shown.
    const isCell = isTableCell(cell) && cell.end > cell.start;
    const row = isCell ? closest(cell, ({ tag }) => ROWS.has(tag)) : undefined;
    const table = closest(row, ({ tag, parent }) => tag === 'table' || !parent);
    if (row && table && isWanted(table)) {
      const rows = tables.get(table) ?? new Map<Element, Element[]>();
      const cells = rows.get(row) ?? [];
      cells.push(cell);
      tables.set(table, rows.set(row, cells));
    }
  }

  let placed = 0;
  return [...tables.values()].map(rows => {
    let reaching: (GridCell & { rowsLeft: number })[] = [];
    return [...rows.values()].flatMap(cells => {
      checkLimit.cells((placed += reaching.length + cells.length));
      if (reaching.length + cells.length > WIDEST_ROW) {
        reaching = [];
        return [];
      }
      const row = [...reaching];
      let column = 0;
      for (const element of cells) {
        for (const above of reaching) {
          column =
            above.from <= column && column < above.to ? above.to : column;
        }
        const from = column;
        column += spanOf(element, 'colspan');
        row.push({
          element,
          from,
          to: column,
          rowsLeft: spanOf(element, 'rowspan'),
        });
      }
      row.sort((a, b) => a.from - b.from);
      reaching = row.filter(cell => --cell.rowsLeft > 0);
      return [row];
    });
  });
}

function spanOf({ attributes }: Element, name: string): number {
  return Math.max(1, Number.parseInt(attributes[name] ?? '', 10) || 1);
}
