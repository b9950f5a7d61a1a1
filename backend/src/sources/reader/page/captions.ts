// Finds the kind of a list whose columns do not give it: from a caption, a tab
// or a name in the markup.
import { kindOf, labelOfName, type Kind } from '../language/labels';
import { labelAt, type Piece } from './layout';
import { closest, holds, isTitle, type Element } from './markup';
import type { Sheet } from './sheet';

export interface Caption {
  kind: Kind;
  piece: Piece;
  at: number;
}

const FARTHEST_CAPTION = 40;
const TAB_ATTRIBUTES = [
  'href',
  'aria-controls',
  'data-target',
  'data-bs-target',
  'data-tab',
];

function captionAt(sheet: Sheet, at: number): Caption | undefined {
  const label = labelAt(sheet.pieces, at);
  const piece = sheet.pieces[at] as Piece;
  const isLongTitle =
    label?.isAboutRates && isTitle(piece.box) && !label.kinds.includes('other');
  const kind = kindOf(isLongTitle ? { ...label, unknown: 0 } : label);
  const isCaption =
    label?.sides.length === 0 &&
    (label.subject?.code ?? 'EGP') === 'EGP' &&
    !sheet.headings.has(at);
  return kind && isCaption ? { kind, piece, at } : undefined;
}

/** The caption between two pieces, or a strip of tabs, or nothing. */
export function captionsBetween(
  sheet: Sheet,
  after: number,
  before: number,
): Caption[] {
  let isPastOtherMatter = false;
  let isPastTitle = false;
  for (
    let at = before - 1;
    at > Math.max(after, before - FARTHEST_CAPTION);
    at--
  ) {
    const { box, isLink, text } = sheet.pieces[at] as Piece;
    const label = labelAt(sheet.pieces, at);
    const caption = captionAt(sheet, at);
    if (caption) {
      const strip = stripEndingAt(sheet, caption);
      if (strip.length > 1) {
        return strip;
      }
      // A menu's "Transfers", or another section's, says nothing of this list.
      const isInMenu =
        !isTitle(box) &&
        ((box.tag === 'li' && !holds(box.parent ?? box, before)) ||
          !!captionAt(sheet, at - 1));
      const isNearAndPlain = !isPastOtherMatter && label?.unknown === 0;
      const isOurs =
        !isLink &&
        !isInMenu &&
        (label?.isAboutRates || isNearAndPlain) &&
        !(isPastTitle && caption.kind === 'other');
      if (isOurs) {
        return [caption];
      }
    }
    if (box.tag === 'h1' && label) {
      break;
    }
    isPastOtherMatter ||=
      !!label &&
      (label.unknown > 2 ||
        (isLink && label.sides.length === 0 && !label.subject));
    isPastTitle ||= isTitle(box) || /%|exchange|صرف/i.test(text);
  }
  return [];
}

function stripEndingAt(sheet: Sheet, last: Caption): Caption[] {
  const strip = [last];
  for (let at = last.at - 1; at >= 0 && at > last.at - 8; at--) {
    const caption = captionAt(sheet, at);
    if (caption && strip.every(({ kind }) => kind !== caption.kind)) {
      strip.unshift(caption);
    } else if (sheet.pieces[at]?.token.type !== 'blank') {
      break;
    }
  }
  const kinds = strip.map(({ kind }) => kind);
  return kinds.includes('cash') && kinds.includes('transfer') ? strip : [];
}

/** The nearest few elements round a tab's words, which carry its attributes. */
function tabHas(tab: Caption, test: (element: Element) => boolean): boolean {
  const found = closest(
    tab.piece.box,
    element => element.end - element.start > 3 || test(element),
  );
  const isOwn = (element: Element) => element.end - element.start <= 3;
  return !!found && isOwn(found);
}

/** The kind of the `index`th of `count` lists that follow a strip of tabs. */
export function kindOfPane(
  tabs: Caption[],
  box: Element,
  index: number,
  count: number,
): Kind | undefined {
  const pointsHere = (tab: Caption) =>
    tabHas(tab, ({ attributes }) =>
      TAB_ATTRIBUTES.some(name => {
        const id = attributes[name]?.split('#').at(-1);
        return !!id && !!closest(box, pane => pane.attributes.id === id);
      }),
    );
  const isOpen = (tab: Caption) =>
    tabHas(
      tab,
      ({ attributes }) =>
        attributes['aria-selected'] === 'true' ||
        /(?<![a-z])(active|selected|current)\b/i.test(attributes.class ?? ''),
    );
  const only = (found: Caption[]) =>
    found.length === 1 ? found[0] : undefined;
  return (
    only(tabs.filter(pointsHere)) ??
    (count > 1 ? tabs[index] : only(tabs.filter(isOpen)))
  )?.kind;
}

/** As in `<td id="Transfer">`. */
export function kindInNames({ attributes }: Element): Kind | undefined {
  const names = `${attributes.id ?? ''} ${attributes.class ?? ''}`;
  const words = names.match(/cash(?:less)?|banknote|transfer/gi) ?? [];
  const { kinds } = labelOfName(words.join(' '));
  return kinds.length === 1 ? kinds[0] : undefined;
}
