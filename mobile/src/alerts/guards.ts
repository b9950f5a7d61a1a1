// Checks on what comes from storage and from the network.
import {
  BANK_IDS,
  choiceProblems,
  CURRENCY_CODES,
  type AlertChoices,
  type RateAlert,
} from '@rates/contract';
import { isFiniteNumber, isOneOf, isRecord } from '../utils/guards';

function isTimeOrNull(value: unknown): value is string | null {
  return value === null || typeof value === 'string';
}

export function isAlertChoices(value: unknown): value is AlertChoices {
  if (!isRecord(value)) {
    return false;
  }
  const { currencies, bankIds, quietStart, quietEnd, minMovePercent } = value;
  return (
    typeof value.enabled === 'boolean' &&
    typeof value.catchUp === 'boolean' &&
    Array.isArray(currencies) &&
    Array.isArray(bankIds) &&
    isTimeOrNull(quietStart) &&
    isTimeOrNull(quietEnd) &&
    isFiniteNumber(minMovePercent) &&
    !choiceProblems({
      currencies,
      bankIds,
      quietStart,
      quietEnd,
      minMovePercent,
    }).length
  );
}

/** False also for a bank or a currency that a later server added. */
export function isRateAlert(value: unknown): value is RateAlert {
  return (
    isRecord(value) &&
    typeof value.id === 'string' &&
    isOneOf(CURRENCY_CODES, value.currencyCode) &&
    isOneOf(BANK_IDS, value.bankId) &&
    [value.buy, value.sell, value.prevBuy, value.prevSell].every(
      price => isFiniteNumber(price) && price > 0,
    ) &&
    typeof value.at === 'string' &&
    isFiniteNumber(Date.parse(value.at))
  );
}
