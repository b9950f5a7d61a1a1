// Decides what happens to one reading: shown, held, rejected or passed over.
import { pricesOf } from '@rates/contract';
import type { Reading } from '../../sources/types';
import type { Hold } from './book';
import {
  isFirstQuoteConfirmed,
  nextHold,
  POLLS_TO_ACCEPT_JUMP,
  type Surroundings,
} from './confirmation';
import { isJump, JUMP_PERCENT, priceFault, unitFault } from './validation';

export type Verdict =
  | { type: 'accept' }
  | { type: 'ignore' }
  | { type: 'reject'; reason: string }
  | { type: 'hold'; reason: string; hold: Hold };

export interface PageFacts {
  fetchedAt: number;
  /** The dollar's price on this page, and the last one accepted from it. */
  dollars: number[];
}

export function judge(
  reading: Reading,
  { fetchedAt, dollars }: PageFacts,
  surroundings: Surroundings,
): Verdict {
  const quote = surroundings.book.quotes.get(reading.code);
  if (!quote && (reading.buy === 0 || reading.sell === 0)) {
    return { type: 'ignore' };
  }
  const fault = priceFault(reading) ?? unitFault(reading, dollars);
  if (fault) {
    return { type: 'reject', reason: fault };
  }
  const standsAlone = quote
    ? !isJump(reading, pricesOf(quote))
    : isFirstQuoteConfirmed(reading, surroundings);
  if (standsAlone) {
    return { type: 'accept' };
  }
  const hold = nextHold(reading, fetchedAt, surroundings);
  if (hold.witnessed && hold.polls >= POLLS_TO_ACCEPT_JUMP) {
    return { type: 'accept' };
  }
  const reason = quote
    ? `differs from the last price by more than ${JUMP_PERCENT}%`
    : 'no other bank confirms this first quote';
  return { type: 'hold', reason, hold };
}
