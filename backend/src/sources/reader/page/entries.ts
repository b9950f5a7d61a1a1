// Decides which currency each piece of the page belongs to.
import { isStrange, nameIn } from '../language/labels';
import { isUnitCount } from '../language/numbers';
import {
  agreedSubject,
  CERTAINTY,
  surest,
  type Subject,
} from '../language/subject';
import type { Token } from '../language/tokens';
import { closest, type Element } from './markup';
import { counterOf, labelAt, placesOf, type Piece } from './pieces';

/** One currency's row, card or stretch of a ticker. */
export interface Entry {
  /** Several where a line of names heads lines of prices. */
  subjects: Subject[];
  /** It is a whole element, and not a stretch of one. */
  isBoxed?: boolean;
  start: number;
  end: number;
}

/** Names with no price between them. */
interface Cluster {
  names: Subject[];
  start: number;
  end: number;
}

const LONGEST_ENTRY = 60;

/** For each piece, the entry that it is in. */
export function entriesOf(pieces: Piece[]): (Entry | undefined)[] {
  const pricesIn = counterOf(pieces, mayBePrice);

  // A name's home is the smallest element that holds it and two prices.
  const homes = new Map<Element, Cluster[]>();
  for (const at of placesOf(pieces, isName)) {
    const subject = nameIn(labelAt(pieces, at));
    const home = closest(pieces[at]?.box, e => pricesIn(e.start, e.end) >= 2);
    if (!subject || !home) {
      continue;
    }
    const clusters = homes.get(home) ?? [];
    homes.set(home, clusters);
    const last = clusters.at(-1);
    if (last && pricesIn(last.end, at) === 0 && belongs(last, subject, at)) {
      last.names.push(subject);
      last.end = at + 1;
    } else {
      clusters.push({ names: [subject], start: at, end: at + 1 });
    }
  }

  const owners = new Array<Entry | undefined>(pieces.length);
  for (const [home, clusters] of [...homes].sort(
    ([a], [b]) => b.depth - a.depth,
  )) {
    const named = clusters.filter(cluster => !isMention(home, cluster));
    for (const entry of named.length > 0 ? entriesIn(home, named) : []) {
      // Smaller homes came first, and end an entry that runs into them.
      let at = entry.start;
      for (; at < entry.end && !owners[at]; at++) {
        owners[at] = entry;
      }
      entry.end = at;
    }
  }
  return owners;

  /** A name in a menu or a strip of tabs has no prices of its own. */
  function isMention(home: Element, cluster: Cluster): boolean {
    const branch =
      closest(
        pieces[cluster.start]?.box,
        box => box === home || box.parent === home,
      ) ?? home;
    // A flag that is a link chooses a language.
    const isVague = cluster.names.every(
      ({ certainty }) => certainty <= CERTAINTY.place,
    );
    if (isVague && pieces[cluster.start]?.isLink) {
      return true;
    }
    if (branch === home) {
      return false;
    }
    const others = pieces
      .slice(branch.start, Math.min(branch.end, branch.start + LONGEST_ENTRY))
      .flatMap(({ token }, index) => {
        const at = branch.start + index;
        return token.type === 'label' &&
          (at < cluster.start || at >= cluster.end)
          ? [token.label]
          : [];
      });
    return others.length > (isVague ? 0 : 2) || others.some(nameIn);
  }

  function entriesIn(home: Element, clusters: Cluster[]): Entry[] {
    const [first, last] = [clusters[0], clusters.at(-1)] as [Cluster, Cluster];
    const names = clusters.flatMap(cluster => cluster.names);
    const isOneCurrency =
      new Set(clusters.map(cluster => agreedSubject(cluster.names)?.code))
        .size === 1;
    const { start, end } = home;
    if (
      isOneCurrency &&
      end - start <= LONGEST_ENTRY &&
      !owners.slice(start, end).some(Boolean)
    ) {
      return [{ subjects: lineUp(names), isBoxed: true, start, end }];
    }
    // As in "48.10 48.20 USD": prices come first, and none are left at the end.
    const namesFollow =
      clusters.length > 1 &&
      pieces
        .slice(last.end, Math.min(end, last.end + 1))
        .every(({ token }) => token.type === 'label') &&
      pricesIn(last.end, end) === 0 &&
      first.start - start <= LONGEST_ENTRY &&
      pricesIn(start, first.start) > 0 &&
      pieces
        .slice(start, first.start)
        .every(
          (_, index) =>
            !owners[start + index] &&
            !isStrange(labelAt(pieces, start + index)),
        );
    return clusters.map((cluster, index) => ({
      subjects: lineUp(cluster.names),
      ...(namesFollow
        ? { start: clusters[index - 1]?.end ?? home.start, end: cluster.end }
        : {
            start: cluster.start,
            end: endOf(pieces, cluster, clusters[index + 1]?.start ?? home.end),
          }),
    }));
  }
}

function mayBePrice(token: Token): boolean {
  return token.type === 'number' && !isUnitCount(token.amount);
}

function isName(token: Token): boolean {
  return token.type === 'label' && !!nameIn(token.label);
}

/** A different currency starts afresh unless it follows straight on. */
function belongs(cluster: Cluster, subject: Subject, at: number) {
  const previous = cluster.names.at(-1);
  if (previous?.code === subject.code && subject.code !== 'other') {
    return at - cluster.end <= 4;
  }
  const isEitherVague =
    Math.min(previous?.certainty ?? 0, subject.certainty) < CERTAINTY.stranger;
  return at - cluster.end <= (isEitherVague ? 1 : 0);
}

function lineUp(names: Subject[]): Subject[] {
  const sure = names.some(name => name.certainty >= CERTAINTY.stranger)
    ? names.filter(name => name.certainty >= CERTAINTY.stranger)
    : surest(names);
  const line = sure.filter(
    (name, at) => name.code === 'other' || name.code !== sure[at - 1]?.code,
  );
  const agreed = agreedSubject(names);
  return agreed && agreed.code !== 'other' && line.length < 3 ? [agreed] : line;
}

/**
 * After its values, unknown words may be a currency that we do not know. Many
 * of them before its values show that the name was only a mention.
 */
function endOf(pieces: Piece[], cluster: Cluster, limit: number): number {
  const end = Math.min(
    limit,
    cluster.end + LONGEST_ENTRY * cluster.names.length,
  );
  let values = 0;
  let strangers = 0;
  for (let at = cluster.end; at < end; at++) {
    const label = labelAt(pieces, at);
    if (isStrange(label) && (values > 1 || ++strangers > 2)) {
      return at;
    }
    values += label ? 0 : pieces[at]?.token.type === 'number' ? 2 : 1;
  }
  return end;
}
