// What the home screen shows for each currency.
import {
  CENTRAL_BANK_ID,
  changedAtOf,
  CURRENCY_CODES,
  isStale,
  type BankQuote,
  type CurrencyCode,
} from '@rates/contract';
import { t } from '../i18n';
import type { RootState } from '../store';
import { selectNow } from '../store/clockSlice';
import { selectQuote } from '../store/rateSelectors';
import { dotted } from '../utils/bidi';
import { dayText } from '../utils/timeText';
import { selectBestBuys } from './bestSelectors';

export const FEATURED_CURRENCIES = ['USD', 'EUR', 'SAR'] as const;

/** The central bank's quote or, where it has none, the best buyer's. */
function selectListed(
  state: RootState,
  currency: CurrencyCode,
): BankQuote | undefined {
  const central = selectQuote(state, CENTRAL_BANK_ID, currency);
  return central
    ? { ...central, bankId: CENTRAL_BANK_ID }
    : selectBestBuys(state, currency)[0];
}

export function selectCurrencyRow(state: RootState, currency: CurrencyCode) {
  const quote = selectListed(state, currency);
  return {
    bankId: quote?.bankId,
    buy: quote?.buy,
    sell: quote?.sell,
    kind: quote?.kind,
    stale: quote ? isStale(quote, selectNow(state)) : false,
  };
}

export function selectBestBuyCard(state: RootState, currency: CurrencyCode) {
  const [best, tie] = selectBestBuys(state, currency);
  return {
    bankId: best?.bankId,
    buy: best?.buy,
    kind: best?.kind,
    tied: tie !== undefined,
  };
}

/** Says whose prices the list has, and from which day. */
export function selectListHeading(state: RootState): string {
  const changes = CURRENCY_CODES.flatMap(currency => {
    const quote = selectQuote(state, CENTRAL_BANK_ID, currency);
    return quote ? [changedAtOf(quote)] : [];
  });
  if (changes.length === 0) {
    return t('rates.highestBuyer');
  }
  const day = dayText(Math.max(...changes), selectNow(state));
  return dotted(t('rates.centralBank'), day);
}
