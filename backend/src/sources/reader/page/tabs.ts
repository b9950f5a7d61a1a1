// Ties tabs and accordions to the panes that they open.
import { nameIn, type Kind, type Label } from '../language/labels';
import type { Piece } from './layout';
import { closest, type Element } from './markup';

export interface Tab {
  /** "Exchange rates", beside "Interest rates", has none. */
  kind: Kind | undefined;
  piece: Piece;
}

const POINTERS = ['aria-controls', 'data-target', 'data-bs-target', 'data-tab'];
/** In pieces: its words, with an icon or two. */
const LONGEST_TAB = 3;
const OPEN_CLASS = /(?<![a-z])(active|selected|current)\b/i;

/** The nearest few elements round a tab's words, which carry its attributes. */
function wrappersOf({ box }: Piece): Element[] {
  const wrappers: Element[] = [];
  closest(
    box,
    each => each.end - each.start > LONGEST_TAB || !wrappers.push(each),
  );
  return wrappers;
}

export function panesOf(
  pieces: Piece[],
  elements: Element[],
): Map<Element, Label> {
  const byTarget = new Map<string | undefined, Label>();
  const byOwnId = new Map<string | undefined, Label>();
  for (const piece of pieces) {
    const label = piece.token.type === 'label' ? piece.token.label : undefined;
    if (label && (label.kinds[0] || label.isAboutRates || nameIn(label))) {
      for (const { attributes } of wrappersOf(piece)) {
        const targets = POINTERS.flatMap(name => attributes[name] ?? []);
        const [, anchor] = /^#(.+)/.exec(attributes.href ?? '') ?? [];
        [...targets, anchor].forEach(id =>
          byTarget.set(id?.replace('#', ''), label),
        );
        byOwnId.set(attributes.id, label);
      }
    }
  }
  byTarget.delete(undefined);
  byOwnId.delete(undefined);

  const panes = new Map<Element, Label>();
  for (const pane of elements) {
    const label =
      byTarget.get(pane.attributes.id) ??
      byOwnId.get(pane.attributes['aria-labelledby']);
    if (label) {
      panes.set(pane, label);
    }
  }
  return panes;
}

export function openTab(tabs: Tab[]): Tab | undefined {
  const open = tabs.filter(
    ({ piece }) =>
      piece.isChecked ||
      wrappersOf(piece).some(
        ({ attributes }) =>
          attributes['aria-selected'] === 'true' ||
          OPEN_CLASS.test(attributes.class ?? ''),
      ),
  );
  return open.length === 1 ? open[0] : undefined;
}
