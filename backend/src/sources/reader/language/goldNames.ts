import type { GoldItem } from '@rates/contract';
import { wordList } from './spelling';
import { CERTAINTY, type Subject } from './subject';

const GOLD = wordList('gold golden ذهب ذهبي دهب');
const SILVER = wordList('silver فضة');
const OUNCE = wordList('ounce oz أونصة أوقية أونص');
const POUND = wordList('pound coin جنيه');
const FRACTION = wordList('half quarter نصف نص ربع');
const KARATS: Record<string, GoldItem> = { k24: 'k24', k21: 'k21', k18: 'k18' };

export const GOLD_WORDS = [...GOLD, ...SILVER, ...OUNCE, ...FRACTION];

/** Makes "عيار 21" and "21 karat" the one word "k21", so that 21 is no price. */
export function joinKarats(folded: string): string {
  return folded.replace(
    /(?:(?:ال)?عيار|\b[kc]arat) ?(\d{1,3})(?![\d.,])|(?<![\d.,])(\d\d)[ -]?(?:k|[kc]arats?|قيراط)(?!\p{L})/gu,
    ' k$1$2 ',
  );
}

export function namesMetal(words: string[]): boolean {
  return words.some(word => GOLD.includes(word) || SILVER.includes(word));
}

export function nameGold(words: string[]): Subject | undefined {
  const has = (list: string[]) => words.some(word => list.includes(word));
  const karat = words.find(word => /^k\d+$/.test(word));
  const code = has(OUNCE)
    ? 'ounce'
    : has(POUND) && has(GOLD) && (!karat || karat === 'k21')
      ? 'pound'
      : karat && (KARATS[karat] ?? 'other');
  if (!code) {
    return undefined;
  }
  return {
    code: has(SILVER) || has(FRACTION) ? 'other' : code,
    certainty: CERTAINTY.named,
  };
}
