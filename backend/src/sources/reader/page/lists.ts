// Parts a page's figures into its tables and tickers, and gives each its kind.
import type { PriceList } from '../figures';
import { kindOf, type Kind } from '../language/labels';
import {
  captionAfter,
  captionsBetween,
  kindInNames,
  type Caption,
} from './captions';
import { childElements, closest, holds, type Element } from './markup';
import type { Piece } from './pieces';
import type { PlacedFigure, Sheet } from './sheet';
import { opensPane, openTab, tabLinkedTo } from './tabs';

/** Figures under one caption or strip of tabs, or under none. */
interface Section {
  captions: Caption[];
  /** Where the caption's authority ends. */
  scope: Element | undefined;
  figures: PlacedFigure[];
}

const WIDEST_GAP = 80;

export function listsOf(sheet: Sheet): PriceList[] {
  const pieceOf = ({ at }: PlacedFigure) => sheet.pieces[at] as Piece;
  const figures = sheet.figures.toSorted((a, b) => a.at - b.at);
  const namedKind = kindsByName(sheet, figures);

  return sectionsOf(sheet, figures).flatMap(({ captions, figures: section }) =>
    splitAtRepeats(section, pieceOf).flatMap((list, index, all) => {
      const kind = kindOfList(sheet, captions, list, index, all.length);
      // With no sign of which tab is open, the first may well be.
      const isInDoubt =
        all.length === 1 &&
        captions.length > 1 &&
        captions[0]?.kind === 'transfer' &&
        !captions[0].piece.isLink;
      return splitByTable(list, pieceOf).map(part => ({
        minor: pieceOf(list[0] as PlacedFigure).isMinor,
        figures: part.map(figure => ({
          ...figure,
          kind:
            kind === 'other'
              ? kind
              : (figure.kind ??
                sheet.columnKinds.get(figure.at) ??
                kind ??
                namedKind(figure) ??
                (isInDoubt ? 'other' : undefined)),
        })),
      }));
    }),
  );
}

/** For the `index`th of `count` lists that follow a caption or tabs. */
function kindOfList(
  sheet: Sheet,
  captions: Caption[],
  list: PlacedFigure[],
  index: number,
  count: number,
): Kind | undefined {
  const [first = 0, last = 0] = [list[0]?.at, list.at(-1)?.at];
  const box = sheet.pieces[first]?.box;
  const pane = closest(box, each => !!kindOf(sheet.panes.get(each)));
  // A caption inside the pane is nearer to the list than the pane's tab.
  if (pane && !captions.some(({ at }) => holds(pane, at))) {
    return kindOf(sheet.panes.get(pane));
  }
  if (captions.length > 1) {
    const named = closest(box, each => !!kindInNames(each));
    return named && !holds(named, captions[0]?.at ?? 0)
      ? kindInNames(named)
      : (
          tabLinkedTo(captions, box) ??
          (count > 1 ? captions[index] : openTab(captions))
        )?.kind;
  }
  // Another pane's tab is no caption.
  if (
    captions[0] &&
    opensPane(captions[0]) &&
    closest(box, each => sheet.panes.has(each))
  ) {
    return undefined;
  }
  const caption = index === 0 ? captions[0] : undefined;
  return (caption ?? captionAfter(sheet, last))?.kind;
}

/** Each table of several currencies has a unit of its own. */
function splitByTable(
  figures: PlacedFigure[],
  pieceOf: (figure: PlacedFigure) => Piece,
): PlacedFigure[][] {
  const tables = new Map<Element | undefined, PlacedFigure[]>();
  for (const figure of figures) {
    const table = closest(pieceOf(figure).box, ({ tag }) => tag === 'table');
    const own = tables.get(table) ?? [];
    own.push(figure);
    tables.set(table, own);
  }
  const parts = [...tables.values()];
  const hasSeveral = (part: PlacedFigure[]) =>
    part.some(({ subject }) => subject.code !== part[0]?.subject.code);
  return [
    ...parts.filter(hasSeveral),
    parts.filter(part => !hasSeveral(part)).flat(),
  ].filter(part => part.length > 0);
}

function sectionsOf(sheet: Sheet, figures: PlacedFigure[]): Section[] {
  const sections: Section[] = [];
  let previous = -1;
  for (const figure of figures) {
    const { at } = figure;
    const closing = previous < 0 ? undefined : captionAfter(sheet, previous);
    const captions = captionsBetween(sheet, closing?.at ?? previous, at);
    const section = sections.at(-1);
    const isApart = section?.scope
      ? !holds(section.scope, at)
      : at - previous > WIDEST_GAP ||
        sheet.pieces[at]?.isMinor !== sheet.pieces[previous]?.isMinor;
    if (!section || captions.length > 0 || isApart) {
      const scope = closest(captions[0]?.piece.box, box => holds(box, at));
      sections.push({ captions, scope, figures: [figure] });
    } else {
      section.figures.push(figure);
    }
    previous = at;
  }
  return sections;
}

/**
 * A price that is given again starts another list, at the widest break in the
 * markup since it was first given. A row that one table repeats starts none.
 */
function splitAtRepeats(
  figures: PlacedFigure[],
  pieceOf: (figure: PlacedFigure) => Piece,
): PlacedFigure[][] {
  // What joins each figure to the one before it.
  const joints = figures.map((figure, index) =>
    closest(pieceOf(figure).box, box =>
      holds(box, figures[index - 1]?.at ?? -1),
    ),
  );
  const depthAt = (index: number) => joints[index]?.depth ?? 0;
  const starts = [0];
  const lastSeen = new Map<string, number>();
  const lastJoint = new Map<Element | undefined, number>();
  const sameJointBefore = joints.map((joint, index) => {
    const before = lastJoint.get(joint) ?? -1;
    lastJoint.set(joint, index);
    return before;
  });

  figures.forEach(({ subject, side, kind }, index) => {
    const key = `${subject.code} ${side} ${kind}`;
    const start = starts.at(-1) ?? 0;
    const earlier = lastSeen.get(key) ?? -1;
    lastSeen.set(key, index);
    if (earlier < start || subject.code === 'other') {
      return;
    }
    let cut = index;
    for (let at = index; at > earlier; at--) {
      cut = depthAt(at) < depthAt(cut) ? at : cut;
    }
    const isBetweenRows =
      /^(?:table|tbody|ul)$/.test(joints[cut]?.tag ?? '') &&
      pieceOf(figures[cut] as PlacedFigure).box.depth - depthAt(cut) <= 2;
    if ((sameJointBefore[cut] ?? -1) <= start && !isBetweenRows) {
      starts.push(cut);
    }
  });
  return starts.map((start, index) => figures.slice(start, starts[index + 1]));
}

/** A name such as "transfer" counts where it sets prices apart from others. */
function kindsByName(sheet: Sheet, figures: PlacedFigure[]) {
  const kinds = new Map<Element | undefined, Kind | undefined>();
  const [first, last] = [figures[0]?.at ?? 0, figures.at(-1)?.at ?? 0];
  function kindAround(element: Element | undefined): Kind | undefined {
    if (element && !kinds.has(element)) {
      const kind = kindInNames(element);
      const setsApart =
        kind &&
        (!(holds(element, first) && holds(element, last)) ||
          childElements(element.parent ?? element).some(
            sibling => (kindInNames(sibling) ?? kind) !== kind,
          ));
      kinds.set(element, setsApart ? kind : kindAround(element.parent));
    }
    return kinds.get(element);
  }
  return ({ at }: PlacedFigure) => kindAround(sheet.pieces[at]?.box);
}
