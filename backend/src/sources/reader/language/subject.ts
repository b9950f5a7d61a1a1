import type { PriceCode } from '@rates/contract';

/** How surely some words name a thing. The surest name in a row wins. */
export const CERTAINTY = {
  /** The pound is named beside other currencies, as the unit of their price. */
  pound: 0,
  /** "Dollar". */
  bare: 1,
  /** A flag or a country. */
  place: 2,
  /** "Singapore dollar", which may also be a misspelling of one of ours. */
  stranger: 3,
  named: 4,
} as const;

/** What a price is for. `other` is anything that we do not list. */
export interface Subject {
  code: PriceCode | 'EGP' | 'other';
  certainty: number;
  /** How many units the price is for, where the page says. */
  per?: number | undefined;
}

export const POUND: Subject = { code: 'EGP', certainty: CERTAINTY.pound };
export const UNLISTED: Subject = { code: 'other', certainty: CERTAINTY.named };

export function surest(subjects: Subject[]): Subject[] {
  const top = subjects.reduce((max, s) => Math.max(max, s.certainty), 0);
  return subjects.filter(subject => subject.certainty === top);
}

/** Names that disagree, as in a cross rate, name nothing of ours. */
export function agreedSubject(subjects: Subject[]): Subject | undefined {
  const [first, ...rest] = surest(subjects);
  if (!first) {
    return undefined;
  }
  return {
    code: rest.every(({ code }) => code === first.code) ? first.code : 'other',
    certainty: first.certainty,
    per: subjects.find(subject => subject.per)?.per,
  };
}
