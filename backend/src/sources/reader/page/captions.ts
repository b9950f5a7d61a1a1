// Finds the kind of a list whose columns do not give it: from a caption, a tab
// or a name in the markup.
import {
  asHeading,
  kindOf,
  labelOfName,
  nameIn,
  type Kind,
} from '../language/labels';
import { closest, holds, isTitle, type Element } from './markup';
import { labelAt, type Piece } from './pieces';
import type { Sheet } from './sheet';
import type { Tab } from './tabs';

export interface Caption extends Tab {
  at: number;
}

const FARTHEST_CAPTION = 40;
const BREADCRUMBS = /\p{L}\s*[>»›]\s*\p{L}/u;

function isInTitle({ box }: Piece): boolean {
  return isTitle(box) || (box.tag === 'a' && isTitle(box.parent ?? box));
}

function captionAt(sheet: Sheet, at: number): Caption | undefined {
  const label = labelAt(sheet.pieces, at);
  const piece = sheet.pieces[at] as Piece;
  if (!label) {
    return undefined;
  }
  const isLongTitle = label.isAboutRates && isInTitle(piece);
  const kind = kindOf(isLongTitle ? asHeading(label) : label);
  const isCaption =
    (label.sides.length === 0 || (label.sides.length === 2 && isLongTitle)) &&
    !nameIn(label) &&
    !sheet.headings.has(at) &&
    !BREADCRUMBS.test(piece.text);
  return kind && isCaption ? { kind, piece, at } : undefined;
}

/** What stands between a caption and the list that it may be for. */
interface Passed {
  /** A title about rates that opens a section. */
  heading: boolean;
  title: boolean;
  prose: boolean;
  link: boolean;
  /** The list's own header, and then any numbers above that. */
  header: boolean;
  numbers: number;
}

/** The caption between two pieces, or a strip of tabs, or nothing. */
export function captionsBetween(
  sheet: Sheet,
  after: number,
  before: number,
): Caption[] {
  const passed: Passed = {
    heading: false,
    title: false,
    prose: false,
    link: false,
    header: false,
    numbers: 0,
  };
  const farthest = Math.max(after, before - FARTHEST_CAPTION);
  for (let at = before - 1; at > farthest; at--) {
    const { box, isLink, text, token } = sheet.pieces[at] as Piece;
    const label = labelAt(sheet.pieces, at);
    const caption = captionAt(sheet, at);
    const strip = caption ? stripEndingAt(sheet, caption) : [];
    if (strip.length > 1) {
      return strip;
    }
    if (
      caption &&
      !isInMenu(sheet, caption, before) &&
      reaches(sheet, caption, before, passed)
    ) {
      return [caption];
    }
    if (box.tag === 'h1' && label) {
      break;
    }
    passed.heading ||=
      isTitle(box) &&
      !!label?.isAboutRates &&
      !holds(box.parent ?? box, at - 1);
    passed.title ||= isTitle(box) || /%|exchange|صرف/i.test(text);
    passed.prose ||= !!label && label.unknown > 2;
    passed.link ||= isLink && label?.sides.length === 0 && !label.subject;
    passed.header ||= !!label && label.sides.length > 0;
    passed.numbers += Number(passed.header && token.type === 'number');
  }
  return [];
}

function isInMenu(sheet: Sheet, caption: Caption, list: number): boolean {
  const { box, isLink, isMinor } = caption.piece;
  if (isInTitle(caption.piece)) {
    return isLink && !labelAt(sheet.pieces, caption.at)?.isAboutRates;
  }
  return (
    isLink ||
    'onclick' in box.attributes ||
    (isMinor &&
      !sheet.pieces[list]?.isMinor &&
      !!closest(box, ({ tag }) => tag === 'nav' || tag === 'aside')) ||
    (box.tag === 'li' && !holds(box.parent ?? box, list)) ||
    (captionAt(sheet, caption.at - 1)?.piece.box.tag === box.tag &&
      !repeatsTab(sheet, caption))
  );
}

/** Another section's "Transfers" or "Interest rates" says nothing of this list. */
function reaches(
  sheet: Sheet,
  { kind, piece, at }: Caption,
  list: number,
  passed: Passed,
): boolean {
  const label = labelAt(sheet.pieces, at);
  const isOverList = holds(piece.box.parent ?? piece.box, list);
  const isNear = !passed.prose && !passed.link;
  if (piece.isLink) {
    return isNear && !passed.title && kind !== 'other';
  }
  if (
    kind === 'other' &&
    (passed.title || passed.numbers > 2 || (passed.link && !isOverList))
  ) {
    return false;
  }
  if (label?.isAboutRates) {
    return true;
  }
  const isElsewhere = isTitle(piece.box) && !isOverList && passed.heading;
  const isOwnTitle =
    isTitle(piece.box) && isOverList && !passed.title && kind !== 'other';
  return label?.unknown === 0 && (isNear || isOwnTitle) && !isElsewhere;
}

/** Tabs for phones say "Transfers" once more, over the pane itself. */
function repeatsTab(sheet: Sheet, { at, kind }: Caption): boolean {
  return !!captionAt(sheet, at - 1) && captionAt(sheet, at - 2)?.kind === kind;
}

function stripEndingAt(sheet: Sheet, last: Caption): Caption[] {
  const strip = [last];
  for (let at = last.at - 1; at >= 0 && at > last.at - 8; at--) {
    const caption = captionAt(sheet, at);
    const isSibling =
      caption?.piece.box.tag === last.piece.box.tag &&
      caption.piece.box.depth === last.piece.box.depth;
    if (isSibling && strip.every(({ kind }) => kind !== caption.kind)) {
      strip.unshift(caption);
    } else if (sheet.pieces[at]?.token.type !== 'blank') {
      break;
    }
  }
  const kinds = strip.map(({ kind }) => kind);
  if (kinds.includes('cash') && kinds.includes('transfer')) {
    return repeatsTab(sheet, last) ? [] : strip;
  }
  const plain = plainTabBefore(sheet, last);
  return plain ? [plain, last] : [];
}

/** The "Exchange rates" of a pair of tabs that ends in "Transfer rates". */
function plainTabBefore({ pieces }: Sheet, last: Caption): Caption | undefined {
  const at = last.at - 1;
  const [piece, label] = [pieces[at], labelAt(pieces, at)];
  const pair = closest(last.piece.box, box => holds(box, at));
  const isTab =
    piece &&
    piece.box !== last.piece.box &&
    piece.box.tag === last.piece.box.tag &&
    !isInTitle(piece) &&
    pair?.start === at &&
    pair.end === at + 2 &&
    label?.isAboutRates &&
    label.kinds.length === 0 &&
    labelAt(pieces, last.at)?.isAboutRates;
  return isTab ? { kind: undefined, piece, at } : undefined;
}

/** The caption that closes a list's own box, as a figure's does. */
export function captionAfter(sheet: Sheet, last: number): Caption | undefined {
  const caption = captionAt(sheet, last + 1);
  const box = closest(caption?.piece.box, each => holds(each, last));
  return caption &&
    box?.end === last + 2 &&
    !caption.piece.isLink &&
    !isTitle(caption.piece.box) &&
    caption.kind !== 'other' &&
    (labelAt(sheet.pieces, last + 1)?.isAboutRates ||
      caption.piece.box.tag === 'figcaption')
    ? caption
    : undefined;
}

/** As in `<td id="Transfer">`. */
export function kindInNames({ attributes }: Element): Kind | undefined {
  const names = `${attributes.id ?? ''} ${attributes.class ?? ''}`;
  const words = names.match(/cash(?:less)?|banknote|transfer/gi) ?? [];
  const { kinds } = labelOfName(words.join(' '));
  return kinds.length === 1 ? kinds[0] : undefined;
}
