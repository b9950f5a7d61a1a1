import type { RateAlert } from '@rates/contract';

/** 10:18 in Cairo. */
export const CHANGED_AT = Date.parse('2027-01-06T08:18:00Z');

export function anAlert(changes: Partial<RateAlert> = {}): RateAlert {
  return {
    id: 'USD-1',
    reason: 'change',
    currencyCode: 'USD',
    bankId: 'banque-misr',
    kind: 'cash',
    buy: 48.25,
    sell: 48.35,
    prevBuy: 48.1,
    prevSell: 48.35,
    at: new Date(CHANGED_AT).toISOString(),
    otherBanks: 0,
    ...changes,
  };
}
