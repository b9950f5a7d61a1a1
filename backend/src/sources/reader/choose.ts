// Picks one reading for each code from all that a page offers.
import { SIDES, type PricePair } from '@rates/contract';
import type { PageReading } from '../types';
import type { Offer, Offers } from './offers';

const LONGEST_TICKER = 3;

export function chooseReadings({
  offers,
  refused,
}: Offers): Omit<PageReading, 'datedAt'> {
  const result: Omit<PageReading, 'datedAt'> = { readings: [], skipped: [] };
  for (const code of new Set([...offers, ...refused].map(each => each.code))) {
    const own = offers.filter(offer => offer.code === code);
    // An unlabelled ticker may be showing either kind.
    const isShown = own.some(offer => !offer.minor);
    const cash = agreed(
      own.filter(o => o.kind === 'cash' || (!o.kind && !(o.minor && isShown))),
    );
    const transfer = agreed(own.filter(offer => offer.kind === 'transfer'));
    const takesTransfer =
      transfer && (!cash || (hasBlank(cash) && !hasBlank(transfer)));
    const outcome =
      (takesTransfer ? transfer : cash) ??
      refused.find(each => each.code === code)?.reason;
    if (typeof outcome === 'string') {
      result.skipped.push({ code, reason: outcome });
    } else if (outcome) {
      result.readings.push({
        code,
        ...outcome,
        kind: takesTransfer ? 'transfer' : 'cash',
      });
    }
  }
  return result;
}

function hasBlank(outcome: Offer['outcome']): boolean {
  return (
    typeof outcome !== 'string' && (outcome.buy === 0 || outcome.sell === 0)
  );
}

function isTickerBeside(size: number, otherSize: number): boolean {
  return (
    size <= LONGEST_TICKER && otherSize > Math.max(LONGEST_TICKER, 2 * size)
  );
}

/** The offers that no other outranks. */
function foremost(offers: Offer[]): Offer[] {
  const longest = (list: Offer[]) =>
    list.reduce((size, offer) => Math.max(size, offer.listSize), 0);
  const [ofAll, ofShown] = [
    longest(offers),
    longest(offers.filter(o => !o.minor)),
  ];
  // A short list on show and a long one out of sight must agree.
  const minorsCount = ofShown === 0 || isTickerBeside(ofShown, ofAll);
  const ranked = offers.filter(({ minor, listSize }) =>
    minor
      ? minorsCount && !isTickerBeside(listSize, ofAll)
      : !isTickerBeside(listSize, ofShown),
  );
  const labelled = ranked.filter(offer => offer.kind);
  return labelled.length > 0 ? labelled : ranked;
}

function agreed(offers: Offer[]): Offer['outcome'] | undefined {
  const outcomes = foremost(offers).map(offer => offer.outcome);
  const pairs = outcomes.filter(outcome => typeof outcome !== 'string');
  if (pairs.length < outcomes.length || pairs.length === 0) {
    return outcomes.find(outcome => typeof outcome === 'string');
  }
  const distinct = [
    ...new Map(pairs.map(p => [`${p.buy} ${p.sell}`, p])).values(),
  ];
  return (
    distinct
      .slice(0, 3)
      .find(fine => distinct.every(pair => isRoundingOf(pair, fine))) ??
    'the page gives different prices, and no label tells them apart'
  );
}

/** To two, three or four decimals. */
function isRoundingOf(coarse: PricePair, fine: PricePair): boolean {
  return [100, 10, 1].some(step =>
    SIDES.every(
      side =>
        coarse[side] % step === 0 && Math.abs(coarse[side] - fine[side]) < step,
    ),
  );
}
