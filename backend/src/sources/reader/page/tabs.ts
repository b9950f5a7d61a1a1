// Ties tabs and accordions to the panes that they open.
import { nameIn, type Kind, type Label } from '../language/labels';
import { closest, hasAttributes, type Element } from './markup';
import { labelsIn, type Piece } from './pieces';

export interface Tab {
  /** "Exchange rates", beside "Interest rates", has none. */
  kind: Kind | undefined;
  piece: Piece;
}

/** In pieces: its words, with an icon or two. */
const LONGEST_TAB = 3;
const OPEN_CLASS = /(?<![a-z])(active|selected|current)\b/i;

export function panesOf(
  pieces: Piece[],
  elements: Element[],
): Map<Element, Label> {
  const byTarget = new Map<string | undefined, Label>();
  const byOwnId = new Map<string | undefined, Label>();
  for (const tab of elements.filter(hasAttributes)) {
    const { id } = tab.attributes;
    const target = targetOf(tab);
    const label =
      (id || target) && tab.end - tab.start <= LONGEST_TAB
        ? labelsIn(pieces, tab).find(mayNamePane)
        : undefined;
    if (label && target) {
      byTarget.set(target.replace('#', ''), label);
    }
    if (label && id) {
      byOwnId.set(id, label);
    }
  }

  const panes = new Map<Element, Label>();
  for (const pane of byTarget.size + byOwnId.size > 0 ? elements : []) {
    const label =
      byTarget.get(pane.attributes.id) ??
      byOwnId.get(pane.attributes['aria-labelledby']);
    if (label) {
      panes.set(pane, label);
    }
  }
  return panes;
}

function targetOf({ attributes }: Element): string | undefined {
  return (
    attributes['aria-controls'] ??
    attributes['data-target'] ??
    attributes['data-bs-target'] ??
    attributes['data-tab'] ??
    (attributes.href?.startsWith('#') ? attributes.href : undefined)
  );
}

function mayNamePane(label: Label): boolean {
  return label.kinds.length > 0 || label.isAboutRates || !!nameIn(label);
}

export function opensPane({ piece: { box } }: Tab): boolean {
  return [box, box.parent].some(each => each && targetOf(each));
}

/** In a strip of tabs, even a whole address points at a pane of this page. */
export function tabLinkedTo(
  tabs: Tab[],
  box: Element | undefined,
): Tab | undefined {
  return tabs.find(({ piece }) => {
    const [, id] = piece.box.attributes.href?.split('#') ?? [];
    return id && closest(box, pane => pane.attributes.id === id);
  });
}

export function openTab(tabs: Tab[]): Tab | undefined {
  const isMarked = ({ attributes }: Element) =>
    attributes['aria-selected'] === 'true' ||
    OPEN_CLASS.test(attributes.class ?? '');
  const open = tabs.filter(({ piece }) => {
    const marked = closest(piece.box, isMarked);
    return (
      piece.isChecked || (marked && marked.end - marked.start <= LONGEST_TAB)
    );
  });
  return open.length === 1 ? open[0] : undefined;
}
