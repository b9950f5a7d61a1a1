import { foldText } from '@rates/contract';
import leven from 'leven';

/** Drops the Arabic article, with the particles that join on to it. */
export function stemOf(word: string): string {
  return word.replace(/^(?:و?ب?ال|لل)(?=..)/, '');
}

/** A vocabulary's words, in the form that a page's words are compared in. */
export function wordList(words: string): string[] {
  return foldText(words).split(' ').filter(Boolean).map(stemOf);
}

/** Short words are too alike for any slip to be forgiven. */
export function isMisspelling(word: string, proper: string): boolean {
  const length = Math.min(word.length, proper.length);
  const slips = length >= 7 ? 2 : length >= 4 ? 1 : 0;
  return (
    Math.abs(word.length - proper.length) <= slips &&
    leven(word, proper) <= slips
  );
}

/** The nearest of the proper words that the word could be a slip for. */
export function nearest(word: string, propers: string[]): string | undefined {
  return propers
    .filter(proper => proper[0] === word[0] && isMisspelling(word, proper))
    .sort((a, b) => leven(word, a) - leven(word, b))[0];
}

/** "US dollar" from "USDollar", and "buy rate" from "buy_rate" or "BuyRate". */
export function spaceOut(identifier: string): string {
  return identifier
    .replace(/([a-z])([A-Z])|([A-Z])([A-Z][a-z])/g, '$1$3 $2$4')
    .replace(/[^\p{L}$]+/gu, ' ');
}
