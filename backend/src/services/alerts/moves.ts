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

export interface Move {
  trail: Trail;
  reason: RateAlert['reason'];
  from: PricePair;
  percent: number;
  /** When it became news, which opens the silent window. */
  firstAt: number;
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
  baseline: Baseline | null,
): PricePair | undefined {
  const saved = baseline?.[bankId];
  return saved && (start === null || start.at <= saved[2])
    ? { buy: saved[0], sell: saved[1] }
    : start?.price;
}

/** The end of a silence that nothing has been handed over since, if any. */
function catchUpMoment(
  following: Following,
  mark: Mark,
  now: number,
): number | undefined {
  const since = Math.max(
    now - ALERT_LIFE,
    following.since + 1,
    mark.handedAt + 1,
  );
  const windowEnd = mark.firstAt + ALERT_GAP;
  const moment = Math.max(windowEnd, lastQuietEnd(following, since, now));
  return moment >= since && moment <= now ? moment : undefined;
}

/** `anyCounted` says whether some change counted, even if it came to nothing. */
export function weighMoves(
  following: Following,
  mark: Mark,
  trails: readonly Trail[],
  now: number,
): { moves: Move[]; anyCounted: boolean } {
  const { minMovePercent, catchUp } = following;
  const countsFrom = Math.max(
    now - ALERT_LIFE,
    following.since + 1,
    mark.settledUpTo + 1,
    mark.firstAt + ALERT_GAP,
  );
  const caughtUpAt = catchUp ? catchUpMoment(following, mark, now) : undefined;
  const usesBaseline = minMovePercent > 0 || caughtUpAt !== undefined;
  const counts = ({ at }: Change) =>
    at >= countsFrom && !isQuiet(following, at);
  const isEnough = (from: PricePair, to: PricePair) => {
    const percent = percentMoved(from, to);
    return percent > 0 && percent >= minMovePercent;
  };

  const moves: Move[] = [];
  let anyCounted = false;
  for (const trail of trails) {
    if (
      (trail.changedAt < countsFrom && caughtUpAt === undefined) ||
      !followsBank(following, trail.bankId) ||
      isStale(trail, now)
    ) {
      continue;
    }
    const first = trail.changes.find(counts);
    const last = first && trail.changes.findLast(counts);
    const from =
      (usesBaseline ? baselinePrice(trail, mark.baseline) : null) ??
      first?.from;
    // Judged at the last change that counts, so a silent one tips no balance.
    const byChange = from && first && last && isEnough(from, last.to);
    const firstAt = byChange ? first.at : caughtUpAt;
    anyCounted ||= first !== undefined;
    if (from && firstAt !== undefined && isEnough(from, trail.price)) {
      const reason = byChange ? 'change' : 'catch-up';
      const percent = percentMoved(from, trail.price);
      moves.push({ trail, reason, from, percent, firstAt });
    }
  }
  return { moves, anyCounted };
}
