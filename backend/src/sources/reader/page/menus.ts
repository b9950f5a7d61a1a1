// Finds the "Transfers" that is a menu's item, though it is no link and may
// share a row with prices.
import { isStrange, nameIn, plainLabel } from '../language/labels';
import { closest, isTitle, shownChildren, type Element } from './markup';
import { labelsIn, type Piece } from './pieces';
import type { Sheet } from './sheet';

/** In pieces. Anything longer is neither a menu nor one currency's row. */
const LONGEST = 30;
/** How many rows above and below are compared. */
const NEIGHBOURS = 4;

/** Each row's place among its parent's children, as far as it is known. */
type Places = Map<Element, number>;

/** Takes the kind from each such label. */
export function disarmMenus(sheet: Sheet): void {
  const places: Places = new Map();
  const items: Piece[] = [];
  for (const piece of sheet.pieces.filter(isBareKind)) {
    const { box } = piece;
    if (
      !isTitle(box) &&
      (isInList(sheet, box) || isInColumn(sheet, box, places))
    ) {
      items.push(piece);
    }
  }
  for (const piece of items) {
    piece.token = { type: 'label', label: plainLabel(1) };
  }
}

function hasSeveralPieces({ start, end }: Element): boolean {
  return end - start > 1;
}

/** Among other words, one under the other, and with no heading among them. */
function isInList({ pieces, numbersIn }: Sheet, box: Element): boolean {
  const list = closest(box, hasSeveralPieces);
  if (!list || list.tag === 'tr' || list.end - list.start > LONGEST) {
    return false;
  }
  const labels = labelsIn(pieces, list);
  const kinds = labels.flatMap(label => label.kinds);
  return (
    numbersIn(list.start, list.end) === 0 &&
    labels.filter(label => isStrange(label) && label.unknown < 3).length > 1 &&
    labels.every(label => label.sides.length === 0 && !label.isAboutRates) &&
    !(kinds.includes('cash') && kinds.includes('transfer'))
  );
}

function hasPrices({ numbersIn }: Sheet, { start, end }: Element): boolean {
  return numbersIn(start, end) > 1;
}

/** The rows round it have other words in its place, and never the same. */
function isInColumn(sheet: Sheet, box: Element, places: Places): boolean {
  const { pieces } = sheet;
  const cell = closest(
    box,
    ({ parent }) => !!parent && hasPrices(sheet, parent),
  );
  const row = cell?.parent;
  if (
    !cell ||
    !row ||
    hasSeveralPieces(cell) ||
    row.end - row.start > LONGEST ||
    new Set(labelsIn(pieces, row).flatMap(l => nameIn(l)?.code ?? [])).size !==
      1
  ) {
    return false;
  }
  const column = shownChildren(row).indexOf(cell);
  const peers = rowsRound(row, places)
    .filter(other => other !== row && hasPrices(sheet, other))
    .flatMap(other => shownChildren(other)[column] ?? [])
    .filter(peer => peer.end - peer.start === 1);
  const textOf = ({ start }: Element) => pieces[start]?.text;
  return (
    peers.every(peer => textOf(peer) !== textOf(cell)) &&
    peers
      .flatMap(peer => labelsIn(pieces, peer))
      .some(label => isStrange(label) && !nameIn(label))
  );
}

function rowsRound(row: Element, places: Places): Element[] {
  const siblings = row.parent?.children ?? [];
  if (!places.has(row)) {
    siblings.forEach((each, at) => {
      if (typeof each !== 'string') {
        places.set(each, at);
      }
    });
  }
  // White space may stand between each two rows.
  const at = places.get(row) ?? 0;
  return siblings
    .slice(Math.max(0, at - 2 * NEIGHBOURS), at + 2 * NEIGHBOURS + 1)
    .filter(each => typeof each !== 'string');
}

function isBareKind({ token }: Piece): boolean {
  const label = token.type === 'label' && token.label;
  return (
    label &&
    label.kinds.length > 0 &&
    label.sides.length === 0 &&
    !label.isAboutRates &&
    !nameIn(label)
  );
}
