// Decides which banks are marked "best". People cross town for that mark, so
// it is withheld from any price that may be a typo or a frozen page.
import { CENTRAL_BANK_ID, type BankId } from './banks';
import { isWithinPercent, median, midpoint, type Side } from './price';
import { changedAtOf, isStale, pricesOf, type Quote } from './quote';
import { DAY, MINUTE } from './time';

export interface BankQuote extends Quote {
  bankId: BankId;
}

// Banks' midpoints sit well under 1% apart on an ordinary day.
const OUTLIER_PERCENT = 2;
const MARKET_SAMPLE = 3;
const FROZEN_AFTER = DAY;
// A witnessed jump is accepted in three polls, unless its site then fails.
const JUMP_SETTLES_WITHIN = 15 * MINUTE;

function marketMidpoint(quotes: readonly BankQuote[]): number {
  const latest = [...quotes]
    .sort(
      (a, b) =>
        changedAtOf(b) - changedAtOf(a) || (a.bankId < b.bankId ? -1 : 1),
    )
    .slice(0, MARKET_SAMPLE);
  return median(latest.map(quote => midpoint(pricesOf(quote))));
}

function contenders(quotes: readonly BankQuote[], now: number): BankQuote[] {
  const fresh = quotes.filter(quote => !isStale(quote, now));
  const marketIsJumping = fresh.some(
    quote =>
      quote.jump === 'witnessed' && now - quote.fetchedAt < JUMP_SETTLES_WITHIN,
  );
  if (marketIsJumping) {
    return [];
  }
  const market = marketMidpoint(fresh);
  const usualChange = median(fresh.map(changedAtOf));
  const offers = fresh.filter(quote => quote.bankId !== CENTRAL_BANK_ID);
  const anyCash = offers.some(quote => quote.kind === 'cash');
  return offers.filter(
    quote =>
      (quote.kind === 'cash' || !anyCash) &&
      quote.jump === 'none' &&
      isWithinPercent(midpoint(pricesOf(quote)), market, OUTLIER_PERCENT) &&
      usualChange - changedAtOf(quote) <= FROZEN_AFTER,
  );
}

/** The highest buy and lowest sell among one currency's quotes, with ties. */
export function bestBanks(
  quotes: readonly BankQuote[],
  now: number,
): Record<Side, BankId[]> {
  const eligible = contenders(quotes, now);
  const banksAt = (side: Side, pick: (...prices: number[]) => number) => {
    const best = pick(...eligible.map(quote => quote[side].price));
    return eligible
      .filter(quote => quote[side].price === best)
      .map(quote => quote.bankId);
  };
  return { buy: banksAt('buy', Math.max), sell: banksAt('sell', Math.min) };
}
