// Arabic as people type it, reduced to one spelling.

const EASTERN_FIGURE = /[\u0660-\u0669\u06F0-\u06F9\u066B\u066C]/g;
const SEPARATORS: Record<string, string> = { '\u066B': '.', '\u066C': ',' };

// Diacritics, the stretching tatweel, and marks that only steer direction.
const UNSPOKEN =
  /[\u064B-\u065F]|[\u0640\u0670\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/;
const PLAIN_LETTERS: Record<string, string> = {
  أ: 'ا',
  إ: 'ا',
  آ: 'ا',
  ٱ: 'ا',
  ؤ: 'و',
  ى: 'ي',
  ئ: 'ي',
  ی: 'ي',
  ة: 'ه',
};
// One pass, since the page reader folds every run of text that it meets.
const VARIANT = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]|${UNSPOKEN.source}|${EASTERN_FIGURE.source}`,
  'g',
);
const ODD_SPACING = /\s\s+|[^\S ]/g;

function westernFigure(figure: string): string {
  return SEPARATORS[figure] ?? String(figure.charCodeAt(0) % 16);
}

/** Also turns the Arabic decimal and thousands separators into "." and ",". */
export function westernDigits(text: string): string {
  return text.replace(EASTERN_FIGURE, westernFigure);
}

function plainForm(variant: string): string {
  return (
    PLAIN_LETTERS[variant] ??
    (UNSPOKEN.test(variant) ? '' : westernFigure(variant))
  );
}

/** Ignores letter case, hamza forms, ة/ه, ى/ي and diacritics. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(VARIANT, plainForm)
    .replace(ODD_SPACING, ' ')
    .trim();
}
