import { isBankId, type BankId } from './banks';
import { isCurrencyCode, type CurrencyCode } from './currencies';
import type { QuoteKind } from './quote';
import { foldText } from './text';
import { HOUR, MINUTE } from './time';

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

export const MAX_MOVE_PERCENT = 100;

/** The least time between two alerts for one currency. */
export const ALERT_GAP = 15 * MINUTE;

/** An older change is no longer news, so the app need not remember its id. */
export const ALERT_LIFE = 6 * HOUR;

/** The most ids that one inbox call or `ack` message may carry. */
export const MAX_ACKS = 100;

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

const TYPED_TIME = /^(\d{1,2}?)(?: ?[:.,،]? ?(\d\d))? ?(\D*)$/;
const MORNING = /^(ص|صباحا|a\.?m\.?)$/;
const EVENING = /^(م|مساءا?|p\.?m\.?)$/;

function hourOfDay(hour: number, half: string): number {
  if (half === '') {
    return hour;
  }
  const isEvening = EVENING.test(half);
  return hour >= 1 && hour <= 12 && (isEvening || MORNING.test(half))
    ? (hour % 12) + (isEvening ? 12 : 0)
    : NaN;
}

/**
 * Turns "7", "7:00", "0700", "٧٫٠٠" or "7:00 ص" into "07:00", and anything that
 * is not one certain time into null. Without ص or م the clock has 24 hours.
 */
export function parseClockTime(text: string): string | null {
  const [, hourText, minutes = '00', half = ''] =
    TYPED_TIME.exec(foldText(text)) ?? [];
  const hour = hourOfDay(Number(hourText), half);
  if (hour === 24 && minutes === '00') {
    return '00:00';
  }
  return hour < 24 && Number(minutes) < 60
    ? `${String(hour).padStart(2, '0')}:${minutes}`
    : null;
}

/** Choices as they arrive from a form or a request. */
export interface UncheckedChoices extends Pick<
  AlertChoices,
  'quietStart' | 'quietEnd' | 'minMovePercent'
> {
  currencies: readonly string[];
  bankIds: readonly string[];
}

export interface ChoiceProblem {
  field: keyof UncheckedChoices;
  code:
    | 'unknown-currency'
    | 'unknown-bank'
    | 'bad-time'
    /** The other end of the quiet hours is set and this one is not. */
    | 'missing-time'
    | 'same-time'
    | 'out-of-range';
}

function quietHoursProblems(choices: UncheckedChoices): ChoiceProblem[] {
  const { quietStart, quietEnd } = choices;
  if (quietStart === null && quietEnd === null) {
    return [];
  }
  const start = parseClockTime(quietStart ?? '');
  const end = parseClockTime(quietEnd ?? '');
  if (start !== null && start === end) {
    return [{ field: 'quietEnd', code: 'same-time' }];
  }
  return (['quietStart', 'quietEnd'] as const)
    .filter(field => (field === 'quietStart' ? start : end) === null)
    .map(field => ({
      field,
      code: choices[field]?.trim() ? 'bad-time' : 'missing-time',
    }));
}

/** The rules of the settings form, for the screen and the server alike. */
export function choiceProblems(choices: UncheckedChoices): ChoiceProblem[] {
  const { currencies, bankIds, minMovePercent } = choices;
  const problems: ChoiceProblem[] = [];
  if (!currencies.every(isCurrencyCode)) {
    problems.push({ field: 'currencies', code: 'unknown-currency' });
  }
  if (!bankIds.every(isBankId)) {
    problems.push({ field: 'bankIds', code: 'unknown-bank' });
  }
  problems.push(...quietHoursProblems(choices));
  if (!(minMovePercent >= 0 && minMovePercent <= MAX_MOVE_PERCENT)) {
    problems.push({ field: 'minMovePercent', code: 'out-of-range' });
  }
  return problems;
}
