// Arabic as people type it, reduced to one spelling.

const EASTERN_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;
// Diacritics, the stretching tatweel, and marks that only steer direction.
const UNSPOKEN =
  /[\u064B-\u065F]|[\u0640\u0670\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Also turns the Arabic decimal and thousands separators into "." and ",". */
export function westernDigits(text: string): string {
  return text
    .replace(EASTERN_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.')
    .replace(/\u066C/g, ',');
}

/** Ignores letter case, hamza forms, ة/ه, ى/ي and diacritics. */
export function foldText(text: string): string {
  return westernDigits(text)
    .toLowerCase()
    .replace(UNSPOKEN, '')
    .replace(/[أإآٱ]/g, 'ا')
    .replace(/ؤ/g, 'و')
    .replace(/[ىئی]/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/\s+/g, ' ')
    .trim();
}
