// Parts a page's figures into its tables and tickers, and gives each its kind.
import type { PriceList } from '../figures';
import type { Kind } from '../language/labels';
import {
  captionsBetween,
  kindInNames,
  kindOfPane,
  type Caption,
} from './captions';
import type { Piece } from './layout';
import { closest, holds, type Element } from './markup';
import type { PlacedFigure, Sheet } from './sheet';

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
    splitAtRepeats(section, pieceOf).map((list, index, all) => {
      const { box, isMinor } = pieceOf(list[0] as PlacedFigure);
      const kind =
        captions.length > 1
          ? kindOfPane(captions, box, index, all.length)
          : index === 0
            ? captions[0]?.kind
            : undefined;
      return {
        minor: isMinor,
        figures: list.map(figure => ({
          ...figure,
          kind:
            kind === 'other'
              ? kind
              : (figure.kind ??
                sheet.columnKinds.get(figure.at) ??
                kind ??
                namedKind(figure)),
        })),
      };
    }),
  );
}

function sectionsOf(sheet: Sheet, figures: PlacedFigure[]): Section[] {
  const sections: Section[] = [];
  let previous = -1;
  for (const figure of figures) {
    const { at } = figure;
    const captions = captionsBetween(sheet, previous, at);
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
  const kinds = new Map<Element, Kind | undefined>();
  const [first, last] = [figures[0]?.at ?? 0, figures.at(-1)?.at ?? 0];
  function kindAround(element: Element | undefined): Kind | undefined {
    if (!element || (holds(element, first) && holds(element, last))) {
      return undefined;
    }
    if (!kinds.has(element)) {
      kinds.set(element, kindInNames(element) ?? kindAround(element.parent));
    }
    return kinds.get(element);
  }
  return ({ at }: PlacedFigure) => kindAround(sheet.pieces[at]?.box);
}
