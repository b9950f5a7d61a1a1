// Picks one reading for each code from all that a page offers.
import { SIDES, type PricePair } from '@rates/contract';
import type { PageReading, Reading } from '../types';
import type { Offer, Offers } from './offers';

type Choice = Omit<PageReading, 'datedAt'>;

const LONGEST_TICKER = 3;

export function chooseReadings({ offers, refused }: Offers): Choice {
  // A list out of sight that the page contradicts is out of date as a whole.
  const { readings } = chooseAmong(offers);
  const outdated = new Set(
    readings.flatMap(each => listsAgainst(each, offers)),
  );
  const choice = chooseAmong(offers.filter(offer => !outdated.has(offer.list)));

  const offered = new Set(offers.map(offer => offer.code));
  const reasons = new Map(refused.toReversed().map(each => [each.code, each]));
  choice.skipped.push(
    ...[...reasons.values()].reverse().filter(({ code }) => !offered.has(code)),
  );
  return choice;
}

function chooseAmong(offers: Offer[]): Choice {
  const choice: Choice = { readings: [], skipped: [] };
  for (const code of new Set(offers.map(offer => offer.code))) {
    const own = offers.filter(offer => offer.code === code);
    const shown = longestShown(own);
    // An unlabelled ticker may be showing either kind.
    const cash = agreed(
      own.filter(({ kind, list }) =>
        kind ? kind === 'cash' : !list.minor || !outranks(shown, list.size),
      ),
    );
    const transfer = agreed(own.filter(offer => offer.kind === 'transfer'));
    const takesTransfer =
      transfer && (!cash || (hasBlank(cash) && !hasBlank(transfer)));
    const outcome = takesTransfer ? transfer : cash;
    if (typeof outcome === 'string') {
      choice.skipped.push({ code, reason: outcome });
    } else if (outcome) {
      choice.readings.push({
        code,
        ...outcome,
        kind: takesTransfer ? 'transfer' : 'cash',
      });
    }
  }
  return choice;
}

function listsAgainst(reading: Reading, offers: Offer[]): Offer['list'][] {
  const rivals = offers.filter(
    ({ code, kind = 'cash', list }) =>
      list.minor && code === reading.code && kind === reading.kind,
  );
  const agreeing = new Set(
    rivals
      .filter(
        ({ outcome }) =>
          typeof outcome === 'string' ||
          isRoundingOf(outcome, reading) ||
          isRoundingOf(reading, outcome),
      )
      .map(offer => offer.list),
  );
  return rivals.map(offer => offer.list).filter(list => !agreeing.has(list));
}

function hasBlank(outcome: Offer['outcome']): boolean {
  return (
    typeof outcome !== 'string' && (outcome.buy === 0 || outcome.sell === 0)
  );
}

function longest(offers: Offer[]): number {
  return offers.reduce((size, { list }) => Math.max(size, list.size), 0);
}

function longestShown(offers: Offer[]): number {
  return longest(offers.filter(({ list }) => !list.minor));
}

function isTickerBeside(size: number, otherSize: number): boolean {
  return (
    size <= LONGEST_TICKER && otherSize > Math.max(LONGEST_TICKER, 2 * size)
  );
}

/** A mere ticker on show and a long list out of sight must agree instead. */
function outranks(shownSize: number, minorSize: number): boolean {
  return shownSize > 0 && !isTickerBeside(shownSize, minorSize);
}

function foremost(offers: Offer[]): Offer[] {
  const [ofAll, shown] = [longest(offers), longestShown(offers)];
  const ranked = offers.filter(({ outcome, list: { minor, size } }) => {
    // Stray words and numbers make short lists that cannot be read.
    const isStray =
      typeof outcome === 'string' && size === 1 && (minor ? ofAll : shown) > 1;
    return (
      !isStray &&
      (minor
        ? !outranks(shown, size) && !isTickerBeside(size, ofAll)
        : !isTickerBeside(size, shown))
    );
  });
  const labelled = ranked.filter(offer => offer.kind);
  return labelled.length > 0 ? labelled : ranked;
}

function agreed(offers: Offer[]): Offer['outcome'] | undefined {
  const outcomes = foremost(offers).map(offer => offer.outcome);
  const pairs = outcomes.filter(outcome => typeof outcome !== 'string');
  if (pairs.length < outcomes.length || pairs.length === 0) {
    return outcomes.find(outcome => typeof outcome === 'string');
  }
  const finest = pairs.reduce((a, b) => (isRoundingOf(a, b) ? b : a));
  return pairs.every(pair => isRoundingOf(pair, finest))
    ? finest
    : 'the page gives different prices, and no label tells them apart';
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
