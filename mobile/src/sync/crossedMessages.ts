// What to make of a /sync reply and the live messages that crossed it. On a
// slow link in a busy market every reply is crossed, so asking again each time
// would never end.
import {
  toSeconds,
  type BeatMessage,
  type PricesMessage,
  type SyncReply,
  type UnitId,
} from '@rates/contract';
import type { RatesState } from '../store/ratesSlice';

export type PriceNews = BeatMessage | PricesMessage;

/**
 * Digests have no order, so a reply that live prices overtook may be the older
 * of the two. This keeps the held prices, and takes only the read times of
 * units on which the reply and the store agree.
 */
export function withoutPrices(
  reply: SyncReply,
  askedFrom: RatesState,
  held: RatesState,
): SyncReply {
  const readAges: SyncReply['readAges'] = {};
  for (const id of Object.keys(held.units) as UnitId[]) {
    const agreed =
      held.units[id] === askedFrom.units[id] &&
      !reply.units.some(unit => unit.id === id);
    const heldAge = reply.now - toSeconds(held.readAt[id] ?? 0);
    readAges[id] = (agreed ? reply.readAges[id] : undefined) ?? heldAge;
  }
  return { ...reply, digest: held.digest ?? reply.digest, units: [], readAges };
}

/** Whether the messages end at `digest`, and each is a step on the way there. */
export function allLeadTo(messages: PriceNews[], digest: string | null) {
  const onTheWay = new Set([digest]);
  return [...messages].reverse().every(message => {
    const leads = onTheWay.has(message.digest);
    if (message.type === 'prices') {
      onTheWay.add(message.from);
    }
    return leads;
  });
}
