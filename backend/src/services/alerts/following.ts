// What an installation follows, and what saving new choices does to its journal.
import {
  ALWAYS_FOLLOWED,
  CURRENCY_CODES,
  type AlertChoices,
  type BankId,
  type CurrencyCode,
} from '@rates/contract';
import {
  BLANK_MARK,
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

export function baselineOf(trails: readonly Trail[]): Baseline {
  return Object.fromEntries(
    trails.map(({ bankId, price, changedAt }) => [
      bankId,
      [price.buy, price.sell, changedAt],
    ]),
  );
}

export function newestChange(trails: readonly Trail[]): number {
  return trails.reduce((newest, trail) => Math.max(newest, trail.changedAt), 0);
}

/** The times in a mark outlive any choice, so saving never resets the throttle. */
export function withChoices(
  before: AlertState,
  { enabled, ...choices }: AlertChoices,
  market: Trails,
  now: number,
): AlertState {
  // Within one millisecond, a change is earlier if it is already known.
  const since = Math.max(now - 1, ...[...market.values()].map(newestChange));
  const following = enabled ? { ...choices, since } : null;
  const followed = following ? followedCurrencies(following) : [];
  const measures = following !== null && needsBaseline(following);
  const wasFollowed = ([bankId]: [string, unknown]) =>
    before.following && followsBank(before.following, bankId as BankId);

  const journal: Journal = { ...before.journal };
  for (const code of CURRENCY_CODES) {
    const mark = journal[code] ?? BLANK_MARK;
    if (!followed.includes(code)) {
      journal[code] &&= { ...mark, unacknowledged: null, baseline: null };
    } else if (measures) {
      const kept = Object.entries(mark.baseline ?? {}).filter(wasFollowed);
      const today = baselineOf(market.get(code) ?? []);
      const baseline = { ...today, ...Object.fromEntries(kept) };
      journal[code] = { ...mark, baseline };
    } else {
      journal[code] &&= { ...mark, baseline: null };
    }
  }
  return { following, journal };
}
