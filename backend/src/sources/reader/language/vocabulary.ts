// The words that head a rates table, and the mending of words that nearly do.
import { KEY_NAME_WORDS, NAME_WORDS, OTHER_CODES } from './currencyNames';
import { GOLD_WORDS } from './goldNames';
import { remembered } from './remembered';
import { nearest, stemOf, wordList } from './spelling';

// تشتري and تبيع are the customer's side, which `labels.ts` turns round.
const SENSES = {
  buy: 'buy buys buying bought bid purchase purchases purchasing شراء شرا يشتري تشتري نشتري مشتري',
  sell: 'sell sells selling sold ask offer sale sales بيع يبيع تبيع نبيع مبيع مباع',
  cash: 'cash banknote banknotes note notes bn نقد نقدي نقدا نقدية بنكنوت كاش',
  transfer:
    'transfer transfers cashless noncash remittance remittances wire tt tr trf trans telegraphic تحويل تحويلات تحاويل حوالة حوالات',
  /** A third kind of price, unless it is named along with cash or transfers. */
  instrument:
    'cheque cheques check checks chq draft drafts tc card cards traveller travellers traveler travelers شيك شيكات بطاقات سياحية',
  /** Not today's exchange rate at all. */
  unrelated:
    'previous prev old yesterday history historical archive forward interest deposit deposits certificate certificates loan loans fund صندوق libor cross customs سابق سابقة أمس أرشيف آجل آجلة فائدة عائد ودائع شهادات جمركي',
  reference: 'cbe central interbank مركزي انتربنك',
  /** A column of numbers that are not prices to deal at. */
  measure:
    'change chg diff difference variation spread margin high low min max open close limit fee fees commission percent percentage trend تغير تغيير فرق فجوة أعلى أدنى عمولة نسبة',
  average: 'mid middle mean average avg متوسط',
  unit: 'unit units per quantity nominal وحدة وحدات لكل',
  not: 'non غير',
  rate: 'rate rates price prices سعر أسعار',
  filler:
    'against vs versus in مقابل أمام exchange foreign fx forex currency currencies name code symbol iso value amount bank we our the of for and to from at as on today daily current latest last update updated date time spot official client customer customers united arab arabia great new gram type incoming outgoing inward outward transactions above apply only ' +
    'piastre piastres piaster piasters pt قرش قروش عملة عملات صرف أجنبي أجنبية اسم رمز كود بنك اليوم آخر تحديث تاريخ من إلى في و أوراق عميل عملاء جرام عيار أعلاه فقط',
};
export type Sense = keyof typeof SENSES;

const SENSE_OF = new Map(
  (Object.keys(SENSES) as Sense[]).flatMap(sense =>
    wordList(SENSES[sense]).map(word => [word, sense] as const),
  ),
);
const KNOWN = new Set([...SENSE_OF.keys(), ...NAME_WORDS, ...GOLD_WORDS]);
const WORTH_MENDING = [
  ...wordList(
    'buying selling purchase banknote transfer currency تحويلات بنكنوت',
  ),
  ...KEY_NAME_WORDS.filter(word => word.length >= 5 && word !== 'crown'),
];
const LONGEST_COMPOUND = 24;

export function senseOf(word: string): Sense | undefined {
  return SENSE_OF.get(word);
}

export function isKnownWord(word: string): boolean {
  return mend(word).every(part => KNOWN.has(part));
}

/** "usdegp" and "دولارامريكي" are each two known words. */
function splitCompound(word: string): string[] | undefined {
  if (KNOWN.has(stemOf(word))) {
    return [stemOf(word)];
  }
  if (word.startsWith('و') && SENSE_OF.has(word.slice(1))) {
    return [word.slice(1)];
  }
  for (let cut = word.length - 3; cut >= 2; cut--) {
    const head = word.slice(0, cut);
    const isWord = KNOWN.has(head) && (cut > 2 || head === 'us');
    const tail = isWord && splitCompound(word.slice(cut));
    if (tail) {
      return [head, ...tail];
    }
  }
  return undefined;
}

const partsOf = remembered(word => {
  const stem = stemOf(word);
  return splitCompound(stem) ?? [nearest(stem, WORTH_MENDING) ?? stem];
});

/** The known words that a folded word stands for, or else the word itself. */
function mend(word: string): string[] {
  return word.length > LONGEST_COMPOUND ? [word] : partsOf(word);
}

export function mendAll(words: string[]): string[] {
  const parts: string[] = [];
  for (const word of words) {
    mend(word).forEach(part => parts.push(part));
  }
  return parts;
}

/** For a word that has been mended. */
export function isMeaningful(word: string): boolean {
  return KNOWN.has(word) || OTHER_CODES.has(word) || /^k\d/.test(word);
}

export function isIdleWord(word: string): boolean {
  return !mend(word).some(isMeaningful);
}
