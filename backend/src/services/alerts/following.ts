// What an installation follows, and what saving new choices does to its journal.
import {
  ALWAYS_FOLLOWED,
  type AlertChoices,
  type BankId,
  type CurrencyCode,
} from '@rates/contract';
import {
  EMPTY_JOURNAL,
  type AlertState,
  type Baseline,
  type Following,
  type Journal,
  type Trails,
  type Trail,
} from './types';

export function followedCurrencies({ currencies }: Following): CurrencyCode[] {
  return currencies.includes(ALWAYS_FOLLOWED)
    ? currencies
    : [ALWAYS_FOLLOWED, ...currencies];
}

export function followsBank({ bankIds }: Following, bankId: BankId): boolean {
  return bankIds.length === 0 || bankIds.includes(bankId);
}

export function needsBaseline(following: Following): boolean {
  return following.minMovePercent > 0 || following.catchUp;
}

/** Today's prices, except for the banks that `kept` already has. */
export function baselineOf(
  following: Following,
  trails: readonly Trail[],
  kept: Baseline = {},
): Baseline {
  const baseline: Baseline = {};
  for (const { bankId, price, changedAt } of trails) {
    if (followsBank(following, bankId)) {
      baseline[bankId] = kept[bankId] ?? [price.buy, price.sell, changedAt];
    }
  }
  return baseline;
}

export function newestChange(trails: readonly Trail[]): number {
  return trails.reduce((newest, trail) => Math.max(newest, trail.changedAt), 0);
}

/** Marks outlive any choice, so that saving never resets the throttle. */
export function withChoices(
  journal: Journal,
  { enabled, ...choices }: AlertChoices,
  market: Trails,
  now: number,
): AlertState {
  if (!enabled) {
    const marks = Object.fromEntries(
      Object.entries(journal.marks).map(([code, mark]) => [
        code,
        { ...mark, unacknowledged: null },
      ]),
    );
    return { following: null, journal: { ...EMPTY_JOURNAL, marks } };
  }
  // Within one millisecond, a change is earlier if it is already known.
  const since = Math.max(now - 1, ...[...market.values()].map(newestChange));
  const following = { ...choices, since };
  const measured = needsBaseline(following)
    ? followedCurrencies(following)
    : [];
  const baselines = Object.fromEntries(
    measured.map(code => [
      code,
      baselineOf(following, market.get(code) ?? [], journal.baselines[code]),
    ]),
  );
  return { following, journal: { ...journal, baselines } };
}
