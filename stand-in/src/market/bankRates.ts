// What each made-up bank charges at a given moment.
import {
  BANK_IDS,
  CENTRAL_BANK_ID,
  CURRENCY_CODES,
  DAY,
  HOUR,
  MINUTE,
  type BankId,
  type CurrencyCode,
  type Side,
} from '@rates/contract';
import { drift, roundTo, scatter } from './drift';

/** In pounds, as a page prints them; yen are per 100. */
export type Prices = Record<Side, number>;

export interface RateRow {
  code: CurrencyCode;
  /** Null where the bank does not deal in the notes. */
  cash: Prices | null;
  transfer: Prices;
}

export interface Offering {
  currencies: readonly CurrencyCode[];
  transferOnly?: readonly CurrencyCode[];
}

const OPENING_DOLLAR = 48.2;

const IN_DOLLARS: Record<CurrencyCode, number> = {
  USD: 1,
  EUR: 1.1583,
  GBP: 1.3371,
  SAR: 0.2664,
  KWD: 3.2598,
  AED: 0.2723,
  CHF: 1.2416,
  CAD: 0.7162,
  DKK: 0.1551,
  NOK: 0.1012,
  SEK: 0.1057,
  JPY: 0.6472,
  AUD: 0.6815,
  BHD: 2.6522,
  OMR: 2.5974,
  QAR: 0.2744,
  JOD: 1.4104,
  CNY: 0.1438,
};

const PEGGED: CurrencyCode[] = [
  'SAR',
  'KWD',
  'AED',
  'BHD',
  'OMR',
  'QAR',
  'JOD',
];

function inDollars(code: CurrencyCode, elapsed: number): number {
  const floats = code !== 'USD' && !PEGGED.includes(code);
  const seed = CURRENCY_CODES.indexOf(code) + 1;
  return IN_DOLLARS[code] * (floats ? drift(seed, elapsed) : 1);
}

export function marketDollar(elapsed: number): number {
  return OPENING_DOLLAR * drift(1, elapsed);
}

/** When the bank last set its prices: every few minutes, or once a day. */
export function repricedAt(id: BankId, elapsed: number): number {
  const seed = BANK_IDS.indexOf(id);
  const [every, lead] =
    id === CENTRAL_BANK_ID
      ? [DAY, 2 * HOUR]
      : [(3 + (seed % 9)) * MINUTE, (1 + (seed % 3)) * MINUTE];
  return Math.floor((elapsed + lead) / every) * every - lead;
}

function dollarPrices(id: BankId, at: number): Prices {
  const market = marketDollar(at);
  if (id === CENTRAL_BANK_ID) {
    return {
      buy: roundTo(market * 0.9986, 4),
      sell: roundTo(market * 1.0014, 4),
    };
  }
  const seed = BANK_IDS.indexOf(id);
  const lean = 0.08 * (scatter(seed) - 0.5);
  // Each side wavers alone, so that one sometimes moves without the other.
  const waver = (side: number) =>
    0.006 * Math.sin(at / (7 * MINUTE) + seed + side);
  return {
    buy: roundTo(market + lean - 0.05 + waver(0), 2),
    sell: roundTo(market + lean + 0.05 + waver(2), 2),
  };
}

export function bankRates(
  id: BankId,
  { currencies, transferOnly = [] }: Offering,
  elapsed: number,
): RateRow[] {
  const at = repricedAt(id, elapsed);
  const dollar = dollarPrices(id, at);
  const seed = BANK_IDS.indexOf(id) * CURRENCY_CODES.length;
  return currencies.map(code => {
    const cross = inDollars(code, at);
    const margin =
      code === 'USD' || id === CENTRAL_BANK_ID
        ? 0
        : 0.0005 + 0.002 * scatter(seed + CURRENCY_CODES.indexOf(code));
    const withMargin = (share: number): Prices => ({
      buy: roundTo(dollar.buy * cross * (1 - share), 4),
      sell: roundTo(dollar.sell * cross * (1 + share), 4),
    });
    return {
      code,
      cash: transferOnly.includes(code) ? null : withMargin(margin),
      transfer: withMargin(margin / 2),
    };
  });
}
