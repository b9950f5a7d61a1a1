// Settles whether a list is in pounds or piastres, and its yen per 1 or per
// 100, by what its prices imply that a dollar costs.
import { FINE_GRAMS, isCurrencyCode, type PriceCode } from '@rates/contract';
import type { Figure } from './figures';

const GRAM_OF_GOLD = 110;

/** Roughly, in dollars. Yen are per 100. */
const WORTH: Record<PriceCode, number> = {
  USD: 1,
  EUR: 1.12,
  GBP: 1.3,
  SAR: 0.267,
  KWD: 3.27,
  AED: 0.272,
  CHF: 1.12,
  CAD: 0.74,
  DKK: 0.15,
  NOK: 0.11,
  SEK: 0.11,
  JPY: 0.75,
  AUD: 0.7,
  BHD: 2.65,
  OMR: 2.6,
  QAR: 0.275,
  JOD: 1.41,
  CNY: 0.145,
  k24: GRAM_OF_GOLD * FINE_GRAMS.k24,
  k21: GRAM_OF_GOLD * FINE_GRAMS.k21,
  k18: GRAM_OF_GOLD * FINE_GRAMS.k18,
  pound: GRAM_OF_GOLD * FINE_GRAMS.pound,
  ounce: GRAM_OF_GOLD * FINE_GRAMS.ounce,
};

/**
 * Wide enough to let a devaluation or a typo through to the collector's rules,
 * and too narrow for a price to fit in two units.
 */
const LEEWAY = 2.5;
/** How far a currency drifts from its rough worth. */
const DRIFT = 1.35;
/** Gold moves against the dollar far more than currencies do. */
const GOLD_LEEWAY = 5;
/** With no hint. The dollar has not been below 7 pounds since 2014. */
export const LIKELY_DOLLAR = { lowest: 7, highest: 300 };
const PIASTRES = 100;

export type Priced = Figure & { subject: { code: PriceCode } };

export interface Scale {
  /** 1 for pounds, 100 for piastres. */
  divisor: number;
  dollar: number;
}

function isNear(value: number, reference: number, leeway: number): boolean {
  return value <= reference * leeway && value >= reference / leeway;
}

/** What the figure could be in pounds, for the unit that we quote. */
function candidatesOf({ subject, amount }: Priced, divisor: number): number[] {
  // No currency costs a thousand pounds, and no gold less.
  const isLarge = divisor === PIASTRES || !isCurrencyCode(subject.code);
  const value =
    (isLarge ? (amount.grouped ?? amount.value) : amount.value) / divisor;
  const per = subject.per ?? 1;
  return subject.code === 'JPY'
    ? [per, 100, 1].map(count => (value * 100) / count)
    : [value / per];
}

/** Undefined where no reading of the figure fits the rest of its list. */
export function poundsOf(
  figure: Priced,
  { divisor, dollar }: Scale,
): number | undefined {
  return candidatesOf(figure, divisor).find(pounds =>
    isNear(pounds, WORTH[figure.subject.code] * dollar, LEEWAY),
  );
}

/** The scale that most of a list's prices fit, if it is a likely one. */
export function scaleOf(
  figures: Priced[],
  hint: number | undefined,
): Scale | undefined {
  const priced = figures.filter(figure => figure.amount.value > 0);
  // One buy and one sell of each code speak for it.
  const voters = [
    ...new Map(
      priced.toReversed().map(f => [f.subject.code + f.side, f]),
    ).values(),
  ];
  const codesOf = (list: { code: PriceCode }[]) =>
    new Set(list.map(({ code }) => code)).size;

  let best: (Scale & Record<'support' | 'close' | 'doubt', number>) | undefined;
  for (const divisor of [1, PIASTRES]) {
    const votes = voters.flatMap(voter => {
      const { code } = voter.subject;
      return candidatesOf(voter, divisor).map(pounds => ({
        code,
        dollar: pounds / WORTH[code],
      }));
    });
    for (const { code, dollar } of votes) {
      if (!isLikely(dollar, code, hint)) {
        continue;
      }
      const near = votes.filter(vote => isNear(vote.dollar, dollar, LEEWAY));
      const support = codesOf(near);
      const close = codesOf(
        near.filter(vote => isNear(vote.dollar, dollar, DRIFT)),
      );
      const doubt = hint ? Math.abs(Math.log(dollar / hint)) : 0;
      // A lone price a hundred times too large is a typo, not piastres.
      const isBorneOut = divisor === 1 || (support > 1 && isCurrencyCode(code));
      const gain = best
        ? close - best.close || support - best.support || best.doubt - doubt
        : 1;
      if (isBorneOut && gain > 0) {
        best = { divisor, dollar, support, close, doubt };
      }
    }
  }
  const codes = codesOf(voters.map(voter => voter.subject));
  const needed = codes / 2 + (hint && codes === 2 ? 0 : 0.5);
  const crossRates = codesOf(
    voters.filter(isPerDollar).map(voter => voter.subject),
  );
  return best && best.support >= needed && best.close >= crossRates
    ? best
    : undefined;
}

/** A dollar buys about as many kroner or yuan as one of them costs in pounds. */
function isPerDollar({ subject: { code }, amount }: Priced): boolean {
  const perDollar = (code === 'JPY' ? 100 : 1) / WORTH[code];
  return isNear(amount.value, perDollar, DRIFT);
}

export function mayAllBePerDollar(figures: Priced[]): boolean {
  return figures.every(figure => !figure.amount.value || isPerDollar(figure));
}

function isLikely(dollar: number, code: PriceCode, hint: number | undefined) {
  return hint
    ? isNear(dollar, hint, isCurrencyCode(code) ? LEEWAY : GOLD_LEEWAY)
    : dollar >= LIKELY_DOLLAR.lowest && dollar <= LIKELY_DOLLAR.highest;
}
