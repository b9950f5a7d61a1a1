// Splits a run of text into labels and the values between them.
import { foldText } from '@rates/contract';
import { joinKarats } from './goldNames';
import { splitHeaderLine } from './headerLine';
import { labelOf, plainLabel, type Label } from './labels';
import {
  amountOf,
  BLANK,
  isUnitCount,
  UNREADABLE,
  type Amount,
} from './numbers';
import { remembered } from './remembered';
import { isIdleWord, isKnownWord } from './vocabulary';

export type Token =
  | { type: 'label'; label: Label }
  | { type: 'number' | 'blank'; amount: Amount }
  /** A date, a time, a percentage or a signed change. */
  | { type: 'aside'; amount: Amount };

export const BLANK_TOKEN: Token = { type: 'blank', amount: BLANK };

/** A letter that touches a number makes it unreadable. */
export const GARBLE = 'x';
/** A footnote's mark, or one more decimal. */
const RAISED_DIGIT = /[⁰¹²³⁴-⁹](?<=\p{Nd}.)/gu;

const NOTHING =
  /^(?:[-–—_*. ]+|- ?\/ ?-|n[/.]?a\.?|nil|null|غير متاح|غير متوفر|لا يوجد)$/;
const MONTH =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|يناير|فبراير|مارس|ابريل|مايو|يونيو|يوليو|اغسطس|سبتمبر|اكتوبر|نوفمبر|ديسمبر)[a-z]{0,6}';
const ASIDES = [
  /\d{1,4}(?:\/\d\d?\/|-\d\d?-|\.\d\d?\.)\d{2,4}(?![\d.])/.source,
  `\\d\\d?[ -]${MONTH}(?:,?[ -]\\d{4}|-\\d\\d)|\\b${MONTH} \\d\\d?,? \\d{4}`,
  /\d\d?:\d\d(?::\d\d)?(?![\d.])(?: ?[ap]m\b)?/.source,
  /[-+]?\d[\d.,]{0,12} ?[%٪]|\+ ?\d[\d.,]*/.source,
].join('|');
const NUMBER =
  /(?:(?<![^ (:])-)?(?:(?<![\p{L}.])\.)?(?<!\bk\d{0,2})\d(?:[\d.,]*\d)?/u
    .source;
const VALUE = new RegExp(`(${ASIDES})|${NUMBER}`, 'gu');
const LABEL_END = /[|•:]|(?<=(?:transfers?|cash|notes?) rates) (?=[a-z]{3} )/;
const HAS_WORDS = /[\p{L}$€£]/u;

const BARE_VALUE = /^\s*(?:\d+(?:\.\d+)?|[\d.]+%)\s*$/;
const HAS_FRACTION_OR_SIDE = /\p{Nd}[.,٫،]\p{Nd}|buy|bid|شراء/iu;
const LONGEST_LABEL = 80;
const ASIDE: Token = { type: 'aside', amount: UNREADABLE };
const ASIDE_ALONE = [ASIDE];
const PROSE: Token = {
  type: 'label',
  label: plainLabel(20),
};

/** No digits, signs or initials. */
const PLAIN_WORD = /^[a-zء-ي]{2,}$/;
/** Its words, one by one, may be the "nil" or "لا يوجد" of an empty cell. */
const WORD_FOR_NOTHING = /^(?:na|nil|null|لا)$/;
/** By their number of words. */
const PLAIN_TOKENS = Array.from({ length: 15 }, (_, words): Token[] => [
  { type: 'label', label: plainLabel(words) },
]);

// A site's words recur, though its phrases do not.
const isIdleAsWritten = remembered(written => {
  const word = foldText(written.normalize('NFKC'));
  return (
    PLAIN_WORD.test(word) && !WORD_FOR_NOTHING.test(word) && isIdleWord(word)
  );
});

/** Most of a page is bare numbers and idle words, which need none of the rest. */
export function plainTokensOf(text: string): Token[] | undefined {
  if (BARE_VALUE.test(text)) {
    return text.includes('%')
      ? ASIDE_ALONE
      : [{ type: 'number', amount: { value: Number(text) } }];
  }
  const words = text.length > LONGEST_LABEL ? undefined : text.split(' ');
  return words?.every(isIdleAsWritten)
    ? (PLAIN_TOKENS[words.length] ?? [PROSE])
    : undefined;
}

export function isNumber({ type }: Token): boolean {
  return type === 'number';
}

export function tokensOf(text: string): Token[] {
  return plainTokensOf(text) ?? mixedTokensOf(text);
}

/** For text that `plainTokensOf` has declined. */
export function mixedTokensOf(text: string): Token[] {
  if (
    text.length > LONGEST_LABEL &&
    !HAS_FRACTION_OR_SIDE.test(text) &&
    text.trim().split(/\s+/, 20).length === 20
  ) {
    return [PROSE];
  }
  const folded = foldText(text.replace(RAISED_DIGIT, GARBLE).normalize('NFKC'));
  if (NOTHING.test(folded)) {
    // "- / -" stands for two prices.
    return folded.split(/(?<=-) ?\//).map(() => BLANK_TOKEN);
  }
  if (!/\d/.test(folded)) {
    return labelsOf(folded);
  }
  const line = joinKarats(folded).replace(/(?<=\d)[،ر](?=\d)/g, ',');
  const tokens: Token[] = [];
  let from = 0;
  for (const { 0: digits, 1: aside, index } of line.matchAll(VALUE)) {
    labelsOf(line.slice(from, index)).forEach(token => tokens.push(token));
    from = index + digits.length;
    tokens.push(
      aside
        ? ASIDE
        : {
            type: 'number',
            amount: isGarbled(line, index, from)
              ? UNREADABLE
              : amountOf(digits),
          },
    );
  }
  return withUnitsNamed(tokens.concat(labelsOf(line.slice(from))));
}

function labelsOf(words: string): Token[] {
  const tokens: Token[] = [];
  words.split(LABEL_END).forEach((part, at) => {
    if (at > 0 && NOTHING.test(part.trim())) {
      tokens.push(BLANK_TOKEN);
    } else if (HAS_WORDS.test(part)) {
      for (const heading of splitHeaderLine(part)) {
        tokens.push({ type: 'label', label: labelOf(heading) });
      }
    }
  });
  return tokens;
}

/** "48.1O" is a slip of the finger; "48.1EGP" is not. */
function isGarbled(line: string, start: number, end: number): boolean {
  const around = [
    /\p{L}+$/u.exec(line.slice(Math.max(0, start - 12), start)),
    /^\p{L}+(?!\.\p{L})/u.exec(line.slice(end, end + 12)),
  ];
  return around.some(word => word && !isKnownWord(word[0]));
}

/** The 100 of "Yen (100)" or "Buy per 100" belongs to the label. */
function withUnitsNamed(tokens: Token[]): Token[] {
  const numbers = tokens.filter(isNumber).length;
  return tokens.filter((token, at) => {
    if (token.type !== 'number' || !isUnitCount(token.amount)) {
      return true;
    }
    const per = token.amount.value;
    const labels = [tokens[at - 1], tokens[at + 1]].flatMap(near =>
      near?.type === 'label' ? [near.label] : [],
    );
    const named = labels.find(
      ({ subject, sides }) =>
        subject &&
        subject.code !== 'EGP' &&
        (per === 1 ||
          subject.code === 'JPY' ||
          (numbers === 1 && sides.length === 0)),
    );
    if (named?.subject) {
      named.subject = { ...named.subject, per };
    }
    return !named && !labels.some(({ role }) => role === 'unit');
  });
}
