// What a few words say about the numbers near them.
import { foldText, type Side } from '@rates/contract';
import { nameCurrency } from './currencyNames';
import { nameGold } from './goldNames';
import { spaceOut } from './spelling';
import type { Subject } from './subject';
import { mend, senseOf, type Sense } from './vocabulary';

/** `other` prices, such as cheques' or yesterday's, are never used. */
export type Kind = 'cash' | 'transfer' | 'other';

export interface Label {
  subject?: Subject | undefined;
  /** The bank's sides, in the order written. */
  sides: Side[];
  kinds: Kind[];
  /** Heads numbers that are not prices: units, or a change or an average. */
  role?: 'unit' | 'measure' | undefined;
  /** Holds a word such as "rates". */
  isAboutRates?: boolean;
  /** How many of the words mean nothing to the reader. */
  unknown: number;
}

const MOST_WORDS = 14;
/** With more unknown words than this it is a sentence, and labels nothing. */
const MOST_UNKNOWN = 3;

const REWORDINGS: [RegExp, string][] = [
  // The customer's side is the opposite of the bank's.
  [
    /\b(?:(?:you|i|customers?|clients?)(?: want to| can)? (buy|sell)\w*|(buy|sell)\w* (?:from|to) (?:us|(?:the )?bank))\b/g,
    'opposite$1$2',
  ],
  [
    /العميل يشتري|يشتري العميل|(?:انت )?تشتري|شراء (?:العميل|من البنك)/g,
    'sell',
  ],
  [/العميل يبيع|يبيع العميل|(?:انت )?تبيع|بيع (?:العميل|للبنك)/g, 'buy'],
  [/oppositebuy/g, 'sell'],
  [/oppositesell/g, 'buy'],
  // A converter and foreign exchange, not transfers and cash.
  [/تحويل (?:ال)?عمل(?:ه|ات)|النقد الاجنبي/g, 'currency'],
  // Initials, as in "U.A.E." and "T/T".
  [/(?<!\p{L})(\p{L})[./ ] ?(?=\p{L}(?!\p{L}))/gu, '$1'],
];

function wordsOf(folded: string): string[] {
  const text = REWORDINGS.reduce(
    (soFar, [pattern, meaning]) => soFar.replace(pattern, meaning),
    folded,
  );
  return text.match(/\bk\d+|\p{L}+|[$€£]/gu) ?? [];
}

function kindsAmong(senses: Sense[]): Kind[] {
  if (senses.includes('unrelated')) {
    return ['other'];
  }
  const kinds = senses.flatMap((sense, at): Kind[] => {
    if (sense === 'cash') {
      return [senses[at - 1] === 'not' ? 'transfer' : 'cash'];
    }
    return sense === 'transfer' ? [sense] : [];
  });
  return kinds.length === 0 && senses.includes('instrument')
    ? ['other']
    : [...new Set(kinds)];
}

export function labelOf(folded: string): Label {
  const written = wordsOf(folded);
  if (written.length > MOST_WORDS) {
    return { sides: [], kinds: [], unknown: written.length };
  }
  const words = written.flatMap(mend);
  const senses = words.flatMap(word => senseOf(word) ?? []);
  const names = words.filter(word => !senseOf(word));
  const gold = nameGold(names);
  const { subject, unknown } = gold
    ? { subject: gold, unknown: 0 }
    : nameCurrency(names);
  if (unknown > MOST_UNKNOWN) {
    return { sides: [], kinds: [], unknown };
  }

  const sides = [
    ...new Set(senses.filter(sense => sense === 'buy' || sense === 'sell')),
  ];
  const isAboutRates = senses.includes('rate');
  // "Rates against the dollar" are not prices in pounds.
  const [, base] =
    /(?:^| )(?:against|vs|versus|in|مقابل) (.+)/.exec(folded) ?? [];
  if (!gold && base && isForeignBase(base)) {
    return { sides, kinds: ['other'], isAboutRates, unknown };
  }
  const isMeasure =
    senses.includes('measure') ||
    (senses.includes('average') && sides.length === 0);
  const isUnit = senses.includes('unit') && sides.length === 0;
  return {
    subject,
    sides: isMeasure ? [] : sides,
    kinds: isMeasure ? [] : kindsAmong(senses),
    role: isMeasure ? 'measure' : isUnit ? 'unit' : undefined,
    isAboutRates,
    unknown,
  };
}

function isForeignBase(folded: string): boolean {
  const words = wordsOf(folded).flatMap(mend);
  const { subject } = nameCurrency(words.filter(word => !senseOf(word)));
  return subject !== undefined && subject.code !== 'EGP';
}

/** The label in a field's name, an id or a class. */
export function labelOfName(identifier: string): Label {
  return labelOf(foldText(spaceOut(identifier)));
}

export function onlySide(label: Label | undefined): Side | undefined {
  return label?.sides.length === 1 ? label.sides[0] : undefined;
}

/** A price for both cash and transfers is a cash price. */
export function kindOf(label: Label | undefined): Kind | undefined {
  // "Transfers" heads a column; "Transfer money abroad" does not.
  if (!label || label.unknown > (label.sides.length > 0 ? MOST_UNKNOWN : 1)) {
    return undefined;
  }
  return label.kinds.includes('cash') ? 'cash' : label.kinds[0];
}
