// How the stand-in's pages spell currencies, prices and dates.
import {
  CAIRO_TIME_ZONE,
  currencyOf,
  HOUR,
  type CurrencyCode,
} from '@rates/contract';
import type { Prices, RateRow } from '../market/bankRates';
import { roundTo } from '../market/drift';

export const ENGLISH_NAMES: Record<CurrencyCode, string> = {
  USD: 'US Dollar',
  EUR: 'Euro',
  GBP: 'Pound Sterling',
  SAR: 'Saudi Riyal',
  KWD: 'Kuwaiti Dinar',
  AED: 'UAE Dirham',
  CHF: 'Swiss Franc',
  CAD: 'Canadian Dollar',
  DKK: 'Danish Krone',
  NOK: 'Norwegian Krone',
  SEK: 'Swedish Krona',
  JPY: 'Japanese Yen 100',
  AUD: 'Australian Dollar',
  BHD: 'Bahraini Dinar',
  OMR: 'Omani Riyal',
  QAR: 'Qatari Riyal',
  JOD: 'Jordanian Dinar',
  CNY: 'Chinese Yuan',
};

export function arabicName(code: CurrencyCode): string {
  const { nameAr, unit } = currencyOf(code);
  return unit === 1 ? nameAr : `${unit} ${nameAr}`;
}

export function priceFormat(
  locale: string,
  minimumFractionDigits: number,
  useGrouping = false,
): (price: number) => string {
  // Enough digits for the price of a single yen, so that none is rounded away.
  const options = { minimumFractionDigits, maximumFractionDigits: 8 };
  return new Intl.NumberFormat(locale, { ...options, useGrouping }).format;
}

export const twoDecimals = priceFormat('en', 2);
export const fourDecimals = priceFormat('en', 4);

/** The buy cell, then the sell cell. */
export function priceCells(
  prices: Prices | null,
  format: (price: number) => string,
  missing = '-',
): string[] {
  return prices
    ? [format(prices.buy), format(prices.sell)]
    : [missing, missing];
}

/** The pair that a user should see, and the only one that some pages print. */
export function leadingPrices(row: RateRow): Prices {
  return row.cash ?? row.transfer;
}

/** For the pages that price one yen rather than a hundred. */
export function perSingleUnit(row: RateRow): Prices {
  const { buy, sell } = leadingPrices(row);
  const { unit } = currencyOf(row.code);
  return { buy: roundTo(buy / unit, 8), sell: roundTo(sell / unit, 8) };
}

/** Pages are stamped by the hour, so that an unchanged one keeps its ETag. */
export function stampedAt(now: number): Date {
  return new Date(Math.floor(now / HOUR) * HOUR);
}

const CAIRO_STAMP = new Intl.DateTimeFormat('en-GB', {
  timeZone: CAIRO_TIME_ZONE,
  dateStyle: 'short',
  timeStyle: 'medium',
});

/** dd/MM/yyyy and HH:mm:ss. */
export function cairoStamp(now: number): { date: string; time: string } {
  const [date = '', time = ''] = CAIRO_STAMP.format(stampedAt(now)).split(', ');
  return { date, time };
}
