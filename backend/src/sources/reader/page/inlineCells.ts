// Tells spans and lines that stand apart like cells from the parts of a phrase.
import { foldText } from '@rates/contract';
import { labelOf, nameIn } from '../language/labels';
import { CERTAINTY } from '../language/subject';
import { closest, isTableCell, textIn, type Element } from './markup';

const FEWEST_STACKED = 3;
const FIRST_LINES = 16;
const LONGEST_NAME = 40;
const NEVER_CELLS = new Set(['br', 'img', 'o:p']);
const TEXT_WRAPPER = /^(?:p|font|b|strong)$/;

/** Elsewhere a line break parts the words of one name or heading. */
export function isStackOfNames({ children }: Element): boolean {
  if (children.length < 2 * FEWEST_STACKED - 1) {
    return false;
  }
  const lines = children.slice(0, FIRST_LINES).map(textIn);
  const codes = lines
    .filter(line => line.length <= LONGEST_NAME)
    .flatMap(line => nameIn(labelOf(foldText(line))) ?? [])
    .filter(({ certainty }) => certainty === CERTAINTY.named)
    .map(({ code }) => code);
  return new Set(codes).size >= FEWEST_STACKED;
}

/** Three or more spans side by side are cells; fewer are parts of one phrase. */
export function isRowOfCells(element: Element): boolean {
  const { children, attributes } = element;
  if (children.length < 2) {
    return false;
  }
  let cells = 0;
  for (const child of children) {
    if (typeof child !== 'string') {
      cells += NEVER_CELLS.has(child.tag) ? 0 : 1;
    } else if (child.trim() !== '') {
      return false;
    }
  }
  const fewest = attributes.class?.includes('tabs') ? 2 : 3;
  return cells >= fewest && !isTableCell(element) && !isTextOfCell(element);
}

/** A word processor gives it a new span at each change of font or language. */
function isTextOfCell(element: Element): boolean {
  const filled =
    TEXT_WRAPPER.test(element.tag) && closest(element, hasSiblings);
  return !!filled && isTableCell(filled);
}

function hasSiblings(element: Element): boolean {
  return !!element.parent?.children.some(
    child => child !== element && typeof child !== 'string',
  );
}
