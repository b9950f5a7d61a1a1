// Decides whether other sources bear out a reading that cannot be trusted
// alone: a first quote, or a jump.
import {
  changedAtOf,
  isGoldSourceId,
  isStale,
  isWithinPercent,
  median,
  midpoint,
  pricesOf,
  type PricePair,
} from '@rates/contract';
import type { Reading } from '../../sources/types';
import {
  freshQuotes,
  type Book,
  type BookId,
  type Hold,
  type StoredQuote,
} from './book';
import { agreeWithin } from './validation';

const AGREEMENT_PERCENT = 10;
export const POLLS_TO_ACCEPT_JUMP = 3;
// The pound's worst day moved the dollar 1.6 times. Sites that share a
// supplier can slip a decimal point together, so beyond this they prove nothing.
const LARGEST_SHARED_JUMP = 3;

// The reader is checked against a real, current page of each.
const RECORDED_LAYOUTS: BookId[] = ['cbe', 'banque-misr', 'cib', 'alexbank'];

export interface Surroundings {
  book: Book;
  /** Every other source. */
  others: Book[];
  now: number;
}

function agree(prices: PricePair, reference: PricePair): boolean {
  return agreeWithin(AGREEMENT_PERCENT, prices, reference);
}

export function isFirstQuoteConfirmed(
  reading: Reading,
  { book, others, now }: Surroundings,
): boolean {
  if (RECORDED_LAYOUTS.includes(book.id) || isGoldSourceId(book.id)) {
    return true;
  }
  const published = freshQuotes(others, reading.code, now);
  if (published.length > 0) {
    return agree(reading, {
      buy: median(published.map(quote => quote.buy.price)),
      sell: median(published.map(quote => quote.sell.price)),
    });
  }
  return others.some(other => {
    const waiting = other.holds.get(reading.code);
    return waiting && !isStale(waiting, now) && agree(reading, waiting);
  });
}

function hasWitness(
  reading: Reading,
  quote: StoredQuote,
  { book, others, now }: Surroundings,
): boolean {
  const ratio = midpoint(reading) / midpoint(pricesOf(quote));
  const since = changedAtOf(quote);
  const theirs = others.flatMap(other => {
    const published = other.quotes.get(reading.code);
    if (!published) {
      return [];
    }
    const hold = other.holds.get(reading.code);
    const latest = hold ?? {
      ...pricesOf(published),
      changedAt: changedAtOf(published),
      fetchedAt: published.fetchedAt,
    };
    return isStale(latest, now) ? [] : [{ ...latest, isHeld: !!hold }];
  });

  if (theirs.length === 0) {
    const dollarJump = book.quotes.get('USD')?.lastJump;
    return (
      !!dollarJump &&
      dollarJump.at > since &&
      isWithinPercent(ratio, dollarJump.ratio, AGREEMENT_PERCENT)
    );
  }
  const isCredible = Math.max(ratio, 1 / ratio) <= LARGEST_SHARED_JUMP;
  return theirs.some(
    witness =>
      (isCredible || !witness.isHeld) &&
      witness.changedAt > since &&
      agree(reading, witness),
  );
}

/** The hold for a reading that is not shown yet, carrying on the last one. */
export function nextHold(
  reading: Reading,
  fetchedAt: number,
  surroundings: Surroundings,
): Hold {
  const { book, now } = surroundings;
  const last = book.holds.get(reading.code);
  const quote = book.quotes.get(reading.code);
  const isSame = last?.buy === reading.buy && last.sell === reading.sell;
  return {
    ...reading,
    polls: last && agree(reading, last) ? last.polls + 1 : 1,
    witnessed: !!quote && hasWitness(reading, quote, surroundings),
    changedAt: isSame ? last.changedAt : now,
    fetchedAt,
  };
}
