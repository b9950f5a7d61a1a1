// The alert that the settings screen previews. It is made of real prices only.
import {
  ALWAYS_FOLLOWED,
  changedAtOf,
  isStale,
  SIDES,
  toPounds,
  type AlertChoices,
  type BankQuote,
  type CurrencyCode,
  type RateAlert,
  type Side,
} from '@rates/contract';

type Following = Pick<AlertChoices, 'currencies' | 'bankIds'>;

/** A side's previous price may date from an older change than the last. */
function priceBeforeLastChange(quote: BankQuote, side: Side) {
  const { price, previous, changedAt } = quote[side];
  return changedAt === changedAtOf(quote) ? (previous ?? price) : price;
}

function hasMoved(quote: BankQuote): boolean {
  return SIDES.some(
    side => priceBeforeLastChange(quote, side) !== quote[side].price,
  );
}

/** The latest move among the followed prices or, with none, a test alert. */
export function sampleAlert(
  { currencies, bankIds }: Following,
  quotesOf: (currency: CurrencyCode) => BankQuote[],
  now: number,
): RateAlert | null {
  const followed: CurrencyCode[] = [ALWAYS_FOLLOWED, ...currencies];
  const [latest] = followed
    .flatMap(currency => quotesOf(currency).map(quote => ({ currency, quote })))
    .filter(
      ({ quote }) =>
        (bankIds.length === 0 || bankIds.includes(quote.bankId)) &&
        !isStale(quote, now),
    )
    .sort(
      (a, b) =>
        Number(hasMoved(b.quote)) - Number(hasMoved(a.quote)) ||
        changedAtOf(b.quote) - changedAtOf(a.quote),
    );
  if (!latest) {
    return null;
  }
  const { currency, quote } = latest;
  return {
    id: 'sample',
    reason: hasMoved(quote) ? 'change' : 'test',
    currencyCode: currency,
    bankId: quote.bankId,
    kind: quote.kind,
    buy: toPounds(quote.buy.price),
    sell: toPounds(quote.sell.price),
    prevBuy: toPounds(priceBeforeLastChange(quote, 'buy')),
    prevSell: toPounds(priceBeforeLastChange(quote, 'sell')),
    at: new Date(changedAtOf(quote)).toISOString(),
    otherBanks: 0,
  };
}
