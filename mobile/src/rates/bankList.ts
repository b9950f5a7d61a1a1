// What Bank rates shows for one currency.
import {
  bankOf,
  changedAtOf,
  currencyOf,
  isStale,
  toPounds,
  type BankId,
  type CurrencyCode,
} from '@rates/contract';
import { t } from '../i18n';
import type { RootState } from '../store';
import { selectNow } from '../store/clockSlice';
import { selectBankQuotes, selectQuote } from '../store/rateSelectors';
import { dotted } from '../utils/bidi';
import { momentText } from '../utils/timeText';
import { totalText } from './amount';
import { orderBanks } from './bankOrder';
import { selectBestBanks } from './bestSelectors';

export function selectBankOrder(state: RootState, currency: CurrencyCode) {
  return orderBanks(selectBankQuotes(state, currency), state.uiPrefs);
}

/** The shape of the longest price or total, such as "00.0000". */
export function selectWidestText(
  state: RootState,
  currency: CurrencyCode,
  amount: number | null,
) {
  const quotes = selectBankQuotes(state, currency);
  const highest = Math.max(0, ...quotes.map(quote => quote.sell.price));
  const text = amount
    ? totalText(amount, highest, currencyOf(currency).unit)
    : toPounds(highest).toFixed(4);
  return text.replace(/\d/g, '0');
}

/** Flat, so that a row is drawn again only when what it shows changes. */
export function selectBankRow(
  state: RootState,
  bankId: BankId,
  currency: CurrencyCode,
) {
  const quote = selectQuote(state, bankId, currency);
  if (!quote) {
    return null;
  }
  const now = selectNow(state);
  const stale = isStale(quote, now);
  const best = selectBestBanks(state, currency);
  return {
    buy: quote.buy,
    sell: quote.sell,
    stale,
    isBestBuy: best.buy.includes(bankId),
    isBestSell: best.sell.includes(bankId),
    note: dotted(
      currencyOf(currency).unit === 100 && t('prices.perHundredYen'),
      stale && t('prices.stale'),
      bankOf(bankId).isCentral && t('rates.reference'),
      quote.kind === 'transfer' && t('prices.transfer'),
      momentText(changedAtOf(quote), now),
    ),
  };
}
