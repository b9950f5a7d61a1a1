import { toSeconds, type PricesMessage, type SyncReply } from '@rates/contract';
import type { Listing, Snapshot } from './snapshot';

function readAgesOf(listings: Iterable<Listing>, now: number) {
  return Object.fromEntries(
    [...listings].map(({ unit, readAt }) => [
      unit.id,
      toSeconds(now) - toSeconds(readAt),
    ]),
  );
}

/** The digest stands for every unit at once. */
export function listingsNotIn(
  { listings, digest }: Snapshot,
  hashes: Iterable<string>,
): Listing[] {
  const held = new Set(hashes);
  return held.has(digest)
    ? []
    : [...listings.values()].filter(({ unit }) => !held.has(unit.hash));
}

export function syncReply(
  { digest, listings }: Snapshot,
  missing: Listing[],
  now: number,
): SyncReply {
  return {
    now: toSeconds(now),
    digest,
    readAges: readAgesOf(listings.values(), now),
    units: missing.map(({ unit }) => unit),
  };
}

/** Null when a unit has gone, as after a restore: only `/sync` can say so. */
export function pricesMessage(
  before: Snapshot,
  after: Snapshot,
  now: number,
): PricesMessage | null {
  if ([...before.listings.keys()].some(id => !after.listings.has(id))) {
    return null;
  }
  const hashes = [...before.listings.values()].map(({ unit }) => unit.hash);
  const changed = listingsNotIn(after, hashes);
  return {
    type: 'prices',
    from: before.digest,
    ...syncReply(after, changed, now),
    readAges: readAgesOf(changed, now),
  };
}
