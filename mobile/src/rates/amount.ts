// The amount that the user wants to change, and what it comes to in pounds.
import { foldText, TICKS_PER_POUND, type Ticks } from '@rates/contract';
import { groupThousands } from '../utils/priceText';

// The dinars are divided into thousandths.
const DECIMALS = 3;
const WHOLE_DIGITS = 9;
const ARABIC_DECIMAL_MARK = '\u066B';

export type AmountReading =
  | { kind: 'none' }
  | { kind: 'amount'; thousandths: number }
  | { kind: 'ambiguous'; whole: string; fraction: string }
  | { kind: 'malformed' | 'tooPrecise' | 'tooLarge' };

// Each gives the whole part and the decimals. The first that matches wins.
const SPELLINGS = [
  /^(\d*)(?:\.(\d*))?$/, // 1500.5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*)|,)?$/, // 1,500.5
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*)|\.)?$/, // 1.500,5
  /^(\d*),(\d{0,2})$/, // 1500,5
  /^(0?),(\d+)$/, // 0,125
];

const DOT_OR_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;

export function readAmount(typed: string): AmountReading {
  const text = foldText(typed).replace(/،/g, ',').replace(/ /g, '');
  if (DOT_OR_THOUSANDS.test(text) && !typed.includes(ARABIC_DECIMAL_MARK)) {
    // A fourth decimal, or fewer than three, cannot be a group of thousands.
    const fraction = text.endsWith('0') ? String(Number(text)) : `${text}0`;
    return { kind: 'ambiguous', whole: text.replace('.', ''), fraction };
  }
  const match = SPELLINGS.map(spelling => spelling.exec(text)).find(Boolean);
  if (!match) {
    return { kind: 'malformed' };
  }
  const whole = (match[1] ?? '').replace(/\D/g, '').replace(/^0+/, '');
  const decimals = (match[2] ?? '').replace(/0+$/, '');
  if (whole.length > WHOLE_DIGITS) {
    return { kind: 'tooLarge' };
  }
  if (decimals.length > DECIMALS) {
    return { kind: 'tooPrecise' };
  }
  const thousandths = Number(whole + decimals.padEnd(DECIMALS, '0'));
  return thousandths === 0 ? { kind: 'none' } : { kind: 'amount', thousandths };
}

/** How the amount was understood: 1,500.25 */
export function amountText(thousandths: number): string {
  const digits = String(thousandths).padStart(DECIMALS + 1, '0');
  const whole = groupThousands(Number(digits.slice(0, -DECIMALS)));
  return `${whole}.${digits.slice(-DECIMALS)}`.replace(/\.?0*$/, '');
}

/** Pounds to the nearest piastre, halves up, for a price quoted per `unit`. */
export function totalText(
  thousandths: number,
  price: Ticks,
  unit: number,
): string {
  // The product can pass 2^53.
  const product = BigInt(thousandths) * BigInt(price);
  const perPiastre = BigInt(10 ** DECIMALS * (TICKS_PER_POUND / 100) * unit);
  const piastres = (product + perPiastre / 2n) / perPiastre;
  const decimals = String(piastres % 100n).padStart(2, '0');
  return `${groupThousands(piastres / 100n)}.${decimals}`;
}
