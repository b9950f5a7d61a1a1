import type { Figure } from '../figures';
import type { Kind, Label } from '../language/labels';
import type { Element } from './markup';
import type { Piece } from './pieces';

export interface PlacedFigure extends Figure {
  /** The piece that holds its number. */
  at: number;
}

/** A page's pieces, and what the ways of reading it have made of them so far. */
export interface Sheet {
  pieces: Piece[];
  /** How many numbers a range of pieces holds. */
  numbersIn: (start: number, end: number) => number;
  /** Each element that a tab opens, and the tab's label. */
  panes: Map<Element, Label>;
  figures: PlacedFigure[];
  /** Values that a table has accounted for. */
  settled: Set<number>;
  /** Labels that head a row or column, and so are no caption. */
  headings: Set<number>;
  /** The kind of the column that an unsettled value stands in. */
  columnKinds: Map<number, Kind>;
}
