// Works out columns from the order of headings alone, without their positions.
import type { Side } from '@rates/contract';
import { isStrange, kindOf, type Kind, type Label } from '../language/labels';

export interface Heading {
  side?: Side | undefined;
  kind?: Kind | undefined;
  role?: Label['role'];
  /** The piece that it came from. */
  at: number;
}

interface Header {
  /** Each has a side or a role, or else all are kinds. */
  columns?: Heading[];
  /** Labels only the values that come next. */
  lead: Heading[];
  /** Went into columns of prices, and so are no caption. */
  spent: Heading[];
}

const MOST_HEADINGS = 16;

/** "Buy / Sell" is two headings, and so is "Cash / Transfer". */
export function headingsOf(label: Label, at: number): Heading[] {
  const kind = kindOf(label);
  if (label.sides.length > 0) {
    return label.sides.map(side => ({ side, kind, at }));
  }
  if (kind) {
    return label.kinds.map(each => ({ kind: each, at }));
  }
  return label.role && label.unknown <= 1 ? [{ role: label.role, at }] : [];
}

/** Finds the longest header among the last headings: menus come before it. */
export function headerOf(all: Heading[]): Header {
  const headings = all.slice(-MOST_HEADINGS);
  for (let from = 0; from < headings.length - 1; from++) {
    for (const to of [headings.length, headings.length - 1]) {
      const columns = columnsOf(headings.slice(from, to));
      // A side may follow columns of kinds, but not columns of sides.
      if (
        columns &&
        !(headings[to]?.side && columns.some(({ side }) => side))
      ) {
        const before = headings.slice(Math.max(0, from - 1), from);
        const lead = [...before.filter(isKind), ...headings.slice(to)];
        const spent = columns.some(({ side }) => side)
          ? headings.slice(from, to)
          : [];
        return { columns, lead, spent };
      }
    }
  }
  return { lead: headings.slice(-2), spent: [] };
}

function isKind(heading: Heading): boolean {
  return !heading.side && !heading.role;
}

function columnsOf(headings: Heading[]): Heading[] | undefined {
  const kinds = headings.filter(isKind);
  const sides = headings.filter(heading => heading.side);
  if (sides.length === 0) {
    const isDistinct =
      new Set(kinds.map(({ kind }) => kind)).size === headings.length;
    return headings.length > 1 && isDistinct ? headings : undefined;
  }
  let columns: Heading[] | undefined = headings;
  if (kinds.length > 0) {
    const isGroup =
      kinds.length <= sides.length
        ? isKind
        : (heading: Heading) => !!heading.side;
    columns = kinds.length > 1 ? spread(headings, isGroup) : undefined;
  }
  return columns && isPaired(columns) ? columns : undefined;
}

/**
 * Gives each group heading to its share of the others, whether the groups all
 * come first (Cash, Transfer, Buy, Sell, Buy, Sell) or each leads its own.
 */
function spread(headings: Heading[], isGroup: (heading: Heading) => boolean) {
  const priced = headings.filter(heading => !heading.role);
  const groups = priced.filter(isGroup);
  const members = priced.filter(heading => !isGroup(heading));
  const share = members.length / groups.length;
  const isLedByGroups = groups.every(
    (group, index) => priced.indexOf(group) <= index * (share + 1),
  );
  if (!Number.isInteger(share) || (share > 1 && !isLedByGroups)) {
    return undefined;
  }
  return headings
    .filter(heading => !isGroup(heading))
    .map(heading => {
      const group = groups[Math.floor(members.indexOf(heading) / share)];
      return {
        ...heading,
        side: heading.side ?? group?.side,
        kind: heading.kind ?? group?.kind,
      };
    });
}

/** Whether each kind has as many buys as sells. */
export function isPaired(columns: Heading[]): boolean {
  const count = (side: Side, kind: Kind | undefined) =>
    columns.filter(column => column.side === side && column.kind === kind)
      .length;
  return columns.every(
    ({ kind }) => count('buy', kind) === count('sell', kind),
  );
}

/** "Currency, Monthly, Yearly" ends the columns of buy and sell. */
export function isOtherHeader([first, ...rest]: Label[]): boolean {
  return (
    first?.unknown === 0 &&
    !first.subject &&
    !first.isAboutRates &&
    headingsOf(first, 0).length === 0 &&
    rest.length > 1 &&
    rest.every(label => isStrange(label) && !label.subject)
  );
}
