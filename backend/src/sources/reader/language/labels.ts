// What a few words say about the numbers near them.
import { foldText, type Side } from '@rates/contract';
import { nameCurrency } from './currencyNames';
import { nameGold, namesMetal } from './goldNames';
import { spaceOut } from './spelling';
import { CERTAINTY, UNLISTED, type Subject } from './subject';
import { isMeaningful, mendAll, senseOf, type Sense } from './vocabulary';

/**
 * `other` prices, such as cheques' or yesterday's, are never used. `reference`
 * prices are the central bank's or the market's.
 */
export type Kind = 'cash' | 'transfer' | 'reference' | 'other';

export interface Label {
  subject: Subject | undefined;
  /** The bank's sides, in the order written. */
  sides: Side[];
  kinds: Kind[];
  /** Heads numbers that are not prices: units, or a change or an average. */
  role: 'unit' | 'measure' | undefined;
  /** Holds a word such as "rates". */
  isAboutRates: boolean;
  /** How many of the words mean nothing to the reader. */
  unknown: number;
}

/** Words that head nothing. */
export function plainLabel(unknown: number, subject?: Subject): Label {
  return {
    subject,
    sides: [],
    kinds: [],
    role: undefined,
    isAboutRates: false,
    unknown,
  };
}

/** Not a spread, whose copy V8 gives another shape and compiles anew for. */
export function amended(label: Label, changes: Partial<Label>): Label {
  return Object.assign(plainLabel(0), label, changes);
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
  // Alone, it introduces the bank's code.
  [
    /\bswift (?=buy|sell|rate)|(?<=(?:buy|sell)(?:ing)? \(?)swift\b/g,
    'transfer ',
  ],
  [/['’]s\b/g, ''],
  // "ExChange" and the wrapper of a .NET data set head no column of changes.
  [/\b(?:ex[ -]change|diffgram)/g, 'exchange'],
  [/last (?:week|month|year)/g, 'previous'],
  // A remark, not a banknote.
  [/^(?:please |important )?note\b(?! (?:buy|sell|rate))/g, 'remark'],
  [/[%٪](?<=(?:buy|sell|bid|offer|ask|شراء|بيع).{1,12})/g, ' interest '],
  // A page of both is still a page of exchange rates.
  [
    /(?:exchange|fx)(?: rates)? (?:and|&) interest|interest(?: rates)? (?:and|&) (?=exchange|fx|foreign)|(?<=الصرف )و ?(?:اسعار )?(?:الفايده|العايد)/g,
    'exchange ',
  ],
  // Initials, as in "U.A.E." and "T/T".
  [/(?<![a-zء-ي])([a-zء-ي])[./ ] ?(?=[a-zء-ي](?![a-zء-ي]))/g, '$1'],
];
const NEEDS_REWORDING = new RegExp(
  REWORDINGS.map(([pattern]) => pattern.source).join('|'),
);

function wordsOf(folded: string): string[] {
  const text = NEEDS_REWORDING.test(folded)
    ? REWORDINGS.reduce(
        (soFar, [pattern, meaning]) => soFar.replace(pattern, meaning),
        folded,
      )
    : folded;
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
  if (kinds.length > 0) {
    return [...new Set(kinds)];
  }
  if (senses.includes('instrument')) {
    return ['other'];
  }
  return senses.includes('reference') ? ['reference'] : [];
}

export function labelOf(folded: string): Label {
  const written = wordsOf(folded);
  if (written.length > MOST_WORDS) {
    return plainLabel(written.length);
  }
  const words = mendAll(written);
  if (!words.some(isMeaningful)) {
    return plainLabel(words.length);
  }
  const senses = words.flatMap(word => senseOf(word) ?? []);
  const names = words.filter(word => !senseOf(word));
  const gold = nameGold(names);
  const { subject, unknown } = gold
    ? { subject: gold, unknown: 0 }
    : nameCurrency(names);
  // "Silver (USD)" is no price of the dollar.
  if (!gold && subject && subject.code !== 'EGP' && namesMetal(names)) {
    return plainLabel(0, UNLISTED);
  }
  const isAboutRates = senses.includes('rate');
  if (unknown > MOST_UNKNOWN) {
    // It may still be a long title.
    return amended(plainLabel(unknown), {
      kinds: kindsAmong(senses),
      isAboutRates,
    });
  }

  const sides = [
    ...new Set(senses.filter(sense => sense === 'buy' || sense === 'sell')),
  ];
  // "Rates against the dollar" are not prices in pounds.
  const [, base] =
    /(?:^| )(?:against|vs|versus|in|مقابل|امام) (.+)/.exec(folded) ?? [];
  if (!gold && base && isForeignBase(base)) {
    return amended(plainLabel(unknown), {
      sides,
      kinds: ['other'],
      isAboutRates,
    });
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
  const words = mendAll(wordsOf(folded))
    .filter(word => word !== 'the')
    .slice(0, 2);
  const [first, both] = [words.slice(0, 1), words].map(
    name => nameCurrency(name.filter(word => !senseOf(word))).subject,
  );
  return (
    !senseOf(words[0] ?? '') &&
    first?.code !== 'EGP' &&
    !!both &&
    both.code !== 'EGP' &&
    both.certainty !== CERTAINTY.place
  );
}

/** The label in a field's name, an id or a class. */
export function labelOfName(identifier: string): Label {
  return labelOf(foldText(spaceOut(identifier)));
}

/** Most of an element's classes say nothing, and must not drown the rest. */
export function labelOfClasses(classes: string): Label {
  const words = mendAll(wordsOf(foldText(spaceOut(classes))));
  return labelOf(
    words.filter(word => isMeaningful(word) && word !== 'card').join(' '),
  );
}

export function onlySide(label: Label | undefined): Side | undefined {
  return label?.sides.length === 1 ? label.sides[0] : undefined;
}

/** Holds words that are no heading, and may be a currency or a menu's item. */
export function isStrange(label: Label | undefined): boolean {
  return !!label && label.unknown > 0 && label.sides.length === 0;
}

/** The currency or gold that a label names. The pound is only ever a unit. */
export function nameIn(label: Label | undefined): Subject | undefined {
  return label?.subject?.code === 'EGP' ? undefined : label?.subject;
}

/** A known heading may be wordy about cash or transfers, but not about loans. */
export function asHeading(label: Label): Label {
  return label.kinds.includes('other') ? label : amended(label, { unknown: 0 });
}

/** A price for both cash and transfers is a cash price. */
export function kindOf(label: Label | undefined): Kind | undefined {
  // "Transfers" heads a column; "Transfer money abroad" does not.
  if (!label || label.unknown > (label.sides.length > 0 ? MOST_UNKNOWN : 1)) {
    return undefined;
  }
  return label.kinds.includes('cash') ? 'cash' : label.kinds[0];
}
