// Decides which banks' prices of one currency have moved enough to be news.
import {
  ALERT_GAP,
  ALERT_LIFE,
  isStale,
  type PricePair,
  type RateAlert,
} from '@rates/contract';
import { followsBank } from './following';
import { isQuiet, lastQuietEnd } from './quietHours';
import type { Baseline, Change, Following, Mark, Trail } from './types';

interface Cause {
  reason: RateAlert['reason'];
  from: PricePair;
  firstAt: number;
}

export interface Move extends Cause {
  trail: Trail;
  percent: number;
}

/** The side that moved further decides, so a wider spread is a move too. */
function percentMoved(from: PricePair, to: PricePair): number {
  return Math.max(
    (Math.abs(to.buy - from.buy) * 100) / from.buy,
    (Math.abs(to.sell - from.sell) * 100) / from.sell,
  );
}

function baselinePrice(
  { bankId, start }: Trail,
  baseline: Baseline | undefined,
): PricePair | undefined {
  const saved = baseline?.[bankId];
  return saved && (start === null || start.at <= saved[2])
    ? { buy: saved[0], sell: saved[1] }
    : start?.price;
}

/** The end of a silence that nothing has been handed over since, if any. */
function catchUpMoment(
  following: Following,
  mark: Mark | undefined,
  now: number,
): number | undefined {
  const since = Math.max(
    now - ALERT_LIFE,
    following.since + 1,
    (mark?.handedAt ?? 0) + 1,
  );
  const windowEnd = mark ? mark.firstAt + ALERT_GAP : -Infinity;
  const moment = Math.max(windowEnd, lastQuietEnd(following, since, now));
  return moment >= since && moment <= now ? moment : undefined;
}

export function movesToAnnounce(
  trails: readonly Trail[],
  following: Following,
  mark: Mark | undefined,
  baseline: Baseline | undefined,
  now: number,
): Move[] {
  const { minMovePercent, catchUp } = following;
  const countsFrom = Math.max(
    now - ALERT_LIFE,
    following.since + 1,
    mark ? Math.max(mark.upTo + 1, mark.firstAt + ALERT_GAP) : 0,
  );
  const counts = ({ at }: Change) =>
    at >= countsFrom && !isQuiet(following, at);
  const caughtUpAt = catchUp ? catchUpMoment(following, mark, now) : undefined;
  const fromBaseline = minMovePercent > 0 || caughtUpAt !== undefined;
  const isEnough = (percent: number) =>
    percent > 0 && percent >= minMovePercent;

  function causeOf(trail: Trail): Cause | undefined {
    const reference = fromBaseline ? baselinePrice(trail, baseline) : undefined;
    const first = trail.changes.find(counts);
    const last = first && trail.changes.findLast(counts);
    // Judged at the last change that counts, so a silent one tips no balance.
    if (first && last && percentMoved(first.from, last.to) > 0) {
      const from = reference ?? first.from;
      if (isEnough(percentMoved(from, last.to))) {
        return { reason: 'change', from, firstAt: first.at };
      }
    }
    return reference && caughtUpAt !== undefined
      ? { reason: 'catch-up', from: reference, firstAt: caughtUpAt }
      : undefined;
  }

  const moves: Move[] = [];
  for (const trail of trails) {
    const cause =
      (trail.changedAt >= countsFrom || caughtUpAt !== undefined) &&
      followsBank(following, trail.bankId) &&
      !isStale(trail, now) &&
      causeOf(trail);
    const percent = cause ? percentMoved(cause.from, trail.price) : 0;
    if (cause && isEnough(percent)) {
      moves.push({ ...cause, trail, percent });
    }
  }
  return moves;
}
