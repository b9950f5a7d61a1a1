// Names a currency from its code, or from a unit and a place in any order.
import { CURRENCY_CODES, type CurrencyCode } from '@rates/contract';
import { isMisspelling, wordList } from './spelling';
import {
  agreedSubject,
  CERTAINTY,
  POUND,
  UNLISTED,
  type Subject,
} from './subject';

type Code = CurrencyCode | 'EGP';

const UNITS = {
  dollar: 'dollar dollars dlr $ دولار دولر',
  euro: 'euro euros € يورو أورو',
  pound: 'pound pounds £ جنيه جنيهات جنيها',
  riyal: 'riyal riyals rial rials ryal reyal ريال',
  dinar: 'dinar dinars دينار',
  dirham: 'dirham dirhams derham drhm درهم',
  franc: 'franc francs frank fr فرنك',
  krone:
    'krone krona kroner kronor kron crown corona kr كرون كرونة كرونا كورون كورونا',
  yen: 'yen yens ين',
  yuan: 'yuan yuans renminbi يوان إيوان',
  /** Knowing these keeps their prices from being taken for a neighbour's. */
  foreign:
    'rupee rupees lira baht zloty ruble rouble peso rand ringgit shekel forint koruna روبية ليرة روبل زلوتي بيزو',
};
type Unit = keyof typeof UNITS;

/** Unit, country code, names that need no unit, and places. */
const NAMES: Record<Code, [Unit, string, string, string]> = {
  USD: [
    'dollar',
    'us',
    '',
    'us usa america american states أمريكي أمريكا أميركي',
  ],
  EUR: ['euro', 'eu', '', 'eu europe european أوروبي أوروبا أوربي'],
  GBP: [
    'pound',
    'gb',
    'stg sterling إسترليني',
    'gb uk british britain english england kingdom بريطاني بريطانيا إنجليزي',
  ],
  SAR: ['riyal', 'sa', '', 'saudi ksa سعودي سعودية'],
  KWD: ['dinar', 'kw', 'kd', 'kuwait kuwaiti كويتي الكويت'],
  AED: ['dirham', 'ae', '', 'uae emirates emirati إماراتي الإمارات'],
  CHF: ['franc', 'ch', 'sfr', 'swiss suisse switzerland سويسري سويسرا'],
  CAD: ['dollar', 'ca', '', 'canada canadian كندي كندا'],
  DKK: [
    'krone',
    'dk',
    'dkr',
    'danish denmark دنماركي دنماركية دانمركي الدنمارك',
  ],
  NOK: ['krone', 'no', 'nkr', 'norway norwegian نرويجي نرويجية النرويج'],
  SEK: ['krone', 'se', 'skr', 'sweden swedish سويدي سويدية السويد'],
  JPY: ['yen', 'jp', '', 'japan japanese ياباني اليابان'],
  AUD: ['dollar', 'au', '', 'australia australian أسترالي أستراليا'],
  BHD: ['dinar', 'bh', '', 'bahrain bahraini بحريني البحرين'],
  OMR: ['riyal', 'om', '', 'oman omani عماني عمان'],
  QAR: ['riyal', 'qa', 'qtr', 'qatar qatari قطري قطر'],
  JOD: ['dinar', 'jo', '', 'jordan jordanian أردني الأردن'],
  CNY: ['yuan', 'cn', 'rmb cnh', 'china chinese صيني الصين'],
  EGP: ['pound', 'eg', 'le جم', 'egypt egyptian مصري مصرية مصر'],
};

/** What a unit means with no place. The others are shared by too many. */
const BARE: Partial<Record<Unit, Subject>> = {
  euro: { code: 'EUR', certainty: CERTAINTY.named },
  yen: { code: 'JPY', certainty: CERTAINTY.named },
  yuan: { code: 'CNY', certainty: CERTAINTY.named },
  dollar: { code: 'USD', certainty: CERTAINTY.bare },
  dirham: { code: 'AED', certainty: CERTAINTY.bare },
  franc: { code: 'CHF', certainty: CERTAINTY.bare },
  pound: POUND,
  foreign: { code: 'other', certainty: CERTAINTY.stranger },
};

const CODES: Code[] = [...CURRENCY_CODES, 'EGP'];

function indexBy<T>(keys: T[], wordsOf: (key: T) => string): Map<string, T> {
  return new Map(
    keys.flatMap(key =>
      wordList(wordsOf(key)).map(word => [word, key] as const),
    ),
  );
}

const UNIT_WORDS = indexBy(Object.keys(UNITS) as Unit[], unit => UNITS[unit]);
const COUNTRIES = indexBy(CODES, code => NAMES[code][1]);
const FULL_NAMES = indexBy(CODES, code => `${code} ${NAMES[code][2]}`);
const PLACES = indexBy(CODES, code => NAMES[code][3]);
const ALSO_WORDS = ['all', 'top', 'cup', 'pen', 'bad'];
export const OTHER_CODES = new Set(
  Intl.supportedValuesOf('currency')
    .map(code => code.toLowerCase())
    .filter(code => !ALSO_WORDS.includes(code)),
);

export const NAME_WORDS = [UNIT_WORDS, FULL_NAMES, PLACES].flatMap(index => [
  ...index.keys(),
]);

/** The names that are worth correcting a word to when it stands alone. */
export const KEY_NAME_WORDS = [
  ...UNIT_WORDS.keys(),
  ...wordList('sterling إسترليني'),
];

function subjectOf(code: Code, certainty: number): Subject {
  return code === 'EGP' ? POUND : { code, certainty };
}

export function currencyOfCountry(letters: string): Subject | undefined {
  const code = COUNTRIES.get(letters);
  return code && subjectOf(code, CERTAINTY.place);
}

/** Among the few currencies of one unit, "Can." or "Swidish" is enough. */
function placeFor(unit: Unit, word: string): Code | undefined {
  const matches = new Set<Code>();
  for (const [place, code] of PLACES) {
    if (
      NAMES[code][0] === unit &&
      (place.startsWith(word) ||
        isMisspelling(word, place) ||
        NAMES[code][1] === word)
    ) {
      matches.add(code);
    }
  }
  // "S. dollar" is Singapore's, and "A. dollar" Australia's.
  const isUnsafe = word.length === 1 && matches.has('USD');
  return matches.size === 1 && !isUnsafe ? [...matches][0] : undefined;
}

/** `unknown` counts the words that are no part of the name. */
export function nameCurrency(words: string[]): {
  subject: Subject | undefined;
  unknown: number;
} {
  const subjects: Subject[] = [];
  const units = new Set<Unit>();
  const named: Unit[] = [];
  const rest: string[] = [];
  for (const word of words) {
    const code = FULL_NAMES.get(word);
    const unit = UNIT_WORDS.get(word);
    if (code) {
      named.push(NAMES[code][0]);
      subjects.push(subjectOf(code, CERTAINTY.named));
    } else if (unit) {
      units.add(unit);
    } else if (OTHER_CODES.has(word) && (word !== 'try' || words.length < 3)) {
      subjects.push(UNLISTED);
    } else {
      rest.push(word);
    }
  }

  const unplaced = new Set(units);
  let unknown = 0;
  for (const word of rest) {
    const code = [...units].map(unit => placeFor(unit, word)).find(Boolean);
    const place = PLACES.get(word);
    if (code) {
      unplaced.delete(NAMES[code][0]);
      subjects.push(subjectOf(code, CERTAINTY.named));
    } else if (place && rest.every(other => PLACES.has(other))) {
      subjects.push(subjectOf(place, CERTAINTY.place));
    } else {
      unknown++;
    }
  }
  for (const unit of unplaced) {
    const bare = BARE[unit] ?? { code: 'other', certainty: CERTAINTY.bare };
    const isStranger = unknown > 0 && bare.certainty !== CERTAINTY.named;
    // "Euro / Dollar" is a cross rate.
    if (
      unit !== 'pound' &&
      [...named, ...units].some(other => other !== unit && other !== 'pound')
    ) {
      subjects.push(UNLISTED);
    }
    subjects.push(
      isStranger ? { code: 'other', certainty: CERTAINTY.stranger } : bare,
    );
  }
  return { subject: agreedSubject(subjects), unknown };
}
