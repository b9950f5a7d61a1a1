const NAMES = {
  USD: 'دولار أمريكي',
  EUR: 'يورو',
  GBP: 'جنيه إسترليني',
  SAR: 'ريال سعودي',
  KWD: 'دينار كويتي',
  AED: 'درهم إماراتي',
  CHF: 'فرنك سويسري',
  CAD: 'دولار كندي',
  DKK: 'كرونة دنماركية',
  NOK: 'كرونة نرويجية',
  SEK: 'كرونة سويدية',
  JPY: 'ين ياباني',
  AUD: 'دولار أسترالي',
  BHD: 'دينار بحريني',
  OMR: 'ريال عماني',
  QAR: 'ريال قطري',
  JOD: 'دينار أردني',
  CNY: 'يوان صيني',
} as const;

export type CurrencyCode = keyof typeof NAMES;

export interface Currency {
  code: CurrencyCode;
  nameAr: string;
  /** How many of the currency one price buys. */
  unit: 1 | 100;
  sortOrder: number;
}

export const CURRENCY_CODES = Object.keys(NAMES) as CurrencyCode[];

export function currencyOf(code: CurrencyCode): Currency {
  return {
    code,
    nameAr: NAMES[code],
    unit: code === 'JPY' ? 100 : 1,
    sortOrder: CURRENCY_CODES.indexOf(code) + 1,
  };
}

export const CURRENCIES: readonly Currency[] = CURRENCY_CODES.map(currencyOf);

export function isCurrencyCode(text: string): text is CurrencyCode {
  return (CURRENCY_CODES as string[]).includes(text);
}
