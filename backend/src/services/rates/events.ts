// What a page, a failed poll or the operator's word does to the market.
import {
  DAY,
  GOLD_ID,
  isGoldSourceId,
  isStale,
  midpoint,
  pricesOf,
  type PriceCode,
} from '@rates/contract';
import type { PageReading, Reading, SourceId } from '../../sources/types';
import { marketDollar, type Book } from './book';
import { isFirstQuoteConfirmed } from './confirmation';
import { chooseGoldOrigin } from './goldOrigin';
import { checkGoldPage } from './goldPage';
import type { Revision } from './revision';
import { priceFault } from './validation';
import { judge, type PageFacts, type Verdict } from './verdict';

// Longer than the longest bank holiday, about ten days at Eid.
const ABANDONED_AFTER = 14 * DAY;

function factsOf(revision: Revision, book: Book, page: PageReading): PageFacts {
  const { now } = revision;
  const shown = page.readings.find(r => r.code === 'USD' && !priceFault(r));
  const accepted = book.quotes.get('USD');
  const own = [shown, accepted && pricesOf(accepted)].flatMap(prices =>
    prices ? [midpoint(prices)] : [],
  );
  const elsewhere = marketDollar(revision.market.values(), now);
  const { datedAt } = page;
  return {
    fetchedAt:
      datedAt !== null && now - datedAt > ABANDONED_AFTER ? datedAt : now,
    dollars: own.length === 0 && elsewhere ? [elsewhere] : own,
  };
}

function carryOut(
  revision: Revision,
  sourceId: SourceId,
  reading: Reading,
  verdict: Verdict,
  { fetchedAt }: PageFacts,
): void {
  const { code } = reading;
  const { holds } = revision.edit(sourceId);
  holds.delete(code);
  if (verdict.type === 'accept') {
    revision.publish(sourceId, reading, { fetchedAt });
  }
  if (verdict.type === 'hold') {
    holds.set(code, verdict.hold);
  }
  if ('reason' in verdict) {
    const { reason } = verdict;
    revision.rejections.push({ sourceId, code, prices: reading, reason });
  }
}

/** A first quote that was waiting may be confirmed by what has just been shown. */
function releaseWaiting(revision: Revision): void {
  for (const book of [...revision.market.values()]) {
    for (const hold of [...book.holds.values()]) {
      if (
        !book.quotes.has(hold.code) &&
        !isStale(hold, revision.now) &&
        isFirstQuoteConfirmed(hold, revision.surroundingsOf(book))
      ) {
        revision.publish(book.id, hold, { fetchedAt: hold.fetchedAt });
      }
    }
  }
}

function showGold(revision: Revision): void {
  const origin = chooseGoldOrigin(revision.market, revision.now);
  const source = origin && revision.market.get(origin);
  if (!source) {
    return;
  }
  const shown = revision.edit(GOLD_ID);
  const newOrigin = shown.origin !== origin;
  shown.origin = origin;
  for (const quote of source.quotes.values()) {
    const { code, kind, fetchedAt } = quote;
    const reading = { code, kind, ...pricesOf(quote) };
    revision.publish(GOLD_ID, reading, { fetchedAt, newOrigin });
  }
}

function takeBankPage(revision: Revision, id: SourceId, page: PageReading) {
  const book = revision.edit(id);
  const facts = factsOf(revision, book, page);
  const surroundings = revision.surroundingsOf(book);
  // The dollar goes first, since its jump can vouch for the others'.
  const readings = page.readings.toSorted(
    (a, b) => Number(b.code === 'USD') - Number(a.code === 'USD'),
  );
  for (const reading of readings) {
    const verdict = judge(reading, facts, surroundings);
    carryOut(revision, id, reading, verdict, facts);
  }
  return readings;
}

function takeGoldPage(revision: Revision, id: SourceId, page: PageReading) {
  const book = revision.edit(id);
  const facts = factsOf(revision, book, page);
  const { readings, faults } = checkGoldPage(page.readings);
  for (const { reading, reason } of faults) {
    const { code } = reading;
    revision.rejections.push({ sourceId: id, code, prices: reading, reason });
  }
  const judged = readings.map(reading => ({
    reading,
    verdict: judge(reading, facts, revision.surroundingsOf(book)),
  }));
  // The items move together or not at all, so those on show always agree.
  const refused = judged.filter(({ verdict }) => verdict.type !== 'accept');
  for (const { reading, verdict } of refused.length > 0 ? refused : judged) {
    carryOut(revision, id, reading, verdict, facts);
  }
  return readings;
}

function conclude(revision: Revision, id: SourceId): void {
  if (isGoldSourceId(id)) {
    showGold(revision);
  } else {
    releaseWaiting(revision);
  }
}

export function takePage(
  revision: Revision,
  id: SourceId,
  page: PageReading,
): void {
  const book = revision.edit(id);
  book.attemptedAt = revision.now;
  book.failure = null;
  const take = isGoldSourceId(id) ? takeGoldPage : takeBankPage;
  const listed = take(revision, id, page).map(reading => reading.code);
  for (const code of book.holds.keys()) {
    if (!listed.includes(code)) {
      book.holds.delete(code);
    }
  }
  for (const { code, reason } of page.skipped) {
    revision.rejections.push({ sourceId: id, code, prices: null, reason });
  }
  conclude(revision, id);
}

export function takeFailure(
  revision: Revision,
  id: SourceId,
  failure: NonNullable<Book['failure']>,
): void {
  const book = revision.edit(id);
  book.attemptedAt = revision.now;
  book.failure = failure;
  conclude(revision, id);
}

/** Shows a held reading on the operator's word; gold's items go together. */
export function takeHold(
  revision: Revision,
  id: SourceId,
  code: PriceCode,
): void {
  for (const hold of [...revision.edit(id).holds.values()]) {
    if (hold.code === code || isGoldSourceId(id)) {
      revision.publish(id, hold, { fetchedAt: hold.fetchedAt });
    }
  }
  conclude(revision, id);
}
