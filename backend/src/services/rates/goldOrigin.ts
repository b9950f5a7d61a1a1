// Decides which gold source users see.
import {
  GOLD_ID,
  GOLD_SOURCE_IDS,
  isStale,
  MINUTE,
  pricesOf,
  type GoldSourceId,
} from '@rates/contract';
import type { Book, Market } from './book';
import { isJump } from './validation';

const FALL_BACK_AFTER = 15 * MINUTE;

function isCurrent(book: Book | undefined, now: number): boolean {
  return book?.readAt != null && now - book.readAt < FALL_BACK_AFTER;
}

export function chooseGoldOrigin(
  market: Market,
  now: number,
): GoldSourceId | null {
  const [firstId, secondId] = GOLD_SOURCE_IDS;
  const first = market.get(firstId);
  const second = market.get(secondId);
  const shown = market.get(GOLD_ID);
  if (isCurrent(first, now)) {
    return firstId;
  }
  // After our own downtime the first source has not failed, only not been asked.
  const hasFailed =
    first?.attemptedAt != null &&
    first.attemptedAt - (first.readAt ?? 0) >= FALL_BACK_AFTER;
  if (hasFailed && isCurrent(second, now)) {
    const ours = shown?.quotes.get('k21');
    const theirs = second?.quotes.get('k21');
    const contradicts =
      shown?.origin !== secondId &&
      ours &&
      theirs &&
      !isStale(ours, now) &&
      isJump(pricesOf(theirs), pricesOf(ours));
    if (!contradicts) {
      return secondId;
    }
  }
  return shown?.origin ?? null;
}
