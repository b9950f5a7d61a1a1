import type { BankId } from './banks';
import type { CurrencyCode } from './currencies';
import type { QuoteKind } from './quote';

/** The body of `PUT /devices/{id}/prefs`. */
export interface AlertChoices {
  enabled: boolean;
  currencies: CurrencyCode[];
  /** Empty means every bank. */
  bankIds: BankId[];
  /** "HH:MM" in Cairo; the start is inclusive and the end is not. */
  quietStart: string | null;
  quietEnd: string | null;
  /** 0 announces any move. */
  minMovePercent: number;
  catchUp: boolean;
}

export interface NotificationPrefs extends AlertChoices {
  updatedAt: string;
}

/** Followed whenever alerts are on, whatever else is chosen. */
export const ALWAYS_FOLLOWED = 'USD' satisfies CurrencyCode;

export const DEFAULT_ALERT_CHOICES: AlertChoices = {
  enabled: false,
  currencies: ['USD', 'EUR', 'SAR'],
  bankIds: [],
  quietStart: null,
  quietEnd: null,
  minMovePercent: 0,
  catchUp: false,
};

/** Prices are in pounds and `at`, the time of the change, is ISO 8601. */
export interface RateAlert {
  id: string;
  /** `test` carries a current price, unmoved, and leaves the throttle alone. */
  reason: 'change' | 'catch-up' | 'test';
  currencyCode: CurrencyCode;
  bankId: BankId;
  kind: QuoteKind;
  buy: number;
  sell: number;
  prevBuy: number;
  prevSell: number;
  at: string;
  /** How many other followed banks moved too. */
  otherBanks: number;
}
