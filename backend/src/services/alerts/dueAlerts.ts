// Derives what one installation is due from its state, the market and the
// time. Nothing is queued, so a crash or a day offline leaves nothing behind.
import {
  ALERT_GAP,
  ALERT_LIFE,
  ALWAYS_FOLLOWED,
  DAY,
  isStale,
  toPounds,
  type CurrencyCode,
  type RateAlert,
} from '@rates/contract';
import { toIso } from '../../core/clock';
import {
  baselineOf,
  followedCurrencies,
  followsBank,
  needsBaseline,
  newestChange,
} from './following';
import { weighMoves, type Move } from './moves';
import { isQuiet, nextPossibleQuietEnd } from './quietHours';
import type {
  AlertState,
  Following,
  Journal,
  Mark,
  Trails,
  Trail,
} from './types';

export interface Due {
  /** Every alert to show now, whether new or not yet acknowledged. */
  alerts: RateAlert[];
  /** To be stored before they are sent. The same object if nothing is new. */
  journal: Journal;
}

function alertOf(
  id: string,
  currencyCode: CurrencyCode,
  { trail, reason, from }: Pick<Move, 'trail' | 'reason' | 'from'>,
  otherBanks: number,
): RateAlert {
  return {
    id,
    reason,
    currencyCode,
    bankId: trail.bankId,
    kind: trail.kind,
    buy: toPounds(trail.price.buy),
    sell: toPounds(trail.price.sell),
    prevBuy: toPounds(from.buy),
    prevSell: toPounds(from.sell),
    at: toIso(trail.changedAt),
    otherBanks,
  };
}

function withNewAlert(
  journal: Journal,
  following: Following,
  code: CurrencyCode,
  trails: readonly Trail[],
  now: number,
): Journal {
  const last = journal.marks[code];
  if (last && now < last.handedAt + ALERT_GAP) {
    return journal;
  }
  const { moves, anyCounted } = weighMoves(
    following,
    journal,
    code,
    trails,
    now,
  );
  // Steps below a minimum are left to add up. A rise and its fall are settled,
  // or the fall would become news once the rise was six hours old.
  if (moves.length === 0 && (!anyCounted || following.minMovePercent > 0)) {
    return journal;
  }
  const settledUpTo = { ...journal.settledUpTo, [code]: newestChange(trails) };
  if (moves.length === 0) {
    return { ...journal, settledUpTo };
  }
  const largest = moves.reduce((a, b) => (b.percent > a.percent ? b : a));
  const mark: Mark = {
    handedAt: now,
    firstAt: Math.min(...moves.map(move => move.firstAt)),
    unacknowledged: alertOf(`${code}-${now}`, code, largest, moves.length - 1),
  };
  return {
    ...journal,
    settledUpTo,
    marks: { ...journal.marks, [code]: mark },
    baselines: needsBaseline(following)
      ? { ...journal.baselines, [code]: baselineOf(following, trails) }
      : journal.baselines,
  };
}

function isStillTrue(alert: RateAlert, trails: readonly Trail[]): boolean {
  const trail = trails.find(({ bankId }) => bankId === alert.bankId);
  return trail?.kind === alert.kind && trail.changedAt === Date.parse(alert.at);
}

/** The price that a test alert shows: a followed bank's where there is one. */
export function sampleTrail(
  following: Following | null,
  market: Trails,
  now: number,
): Trail | undefined {
  const fresh = market.get(ALWAYS_FOLLOWED)?.filter(t => !isStale(t, now));
  return (
    fresh?.find(({ bankId }) => following && followsBank(following, bankId)) ??
    fresh?.[0]
  );
}

/** A test was asked for by hand, so it ignores the switch and quiet hours. */
function testAlerts(
  { following, journal: { test } }: AlertState,
  market: Trails,
  now: number,
): RateAlert[] {
  if (test === null || now - test.askedAt > ALERT_GAP) {
    return [];
  }
  const trail = sampleTrail(following, market, now);
  const move = trail && ({ trail, reason: 'test', from: trail.price } as const);
  return move ? [alertOf(test.id, ALWAYS_FOLLOWED, move, 0)] : [];
}

export function dueAlerts(state: AlertState, market: Trails, now: number): Due {
  const { following } = state;
  let { journal } = state;
  const alerts = testAlerts(state, market, now);
  if (following === null || isQuiet(following, now)) {
    return { alerts, journal };
  }
  for (const code of followedCurrencies(following)) {
    const trails = market.get(code) ?? [];
    journal = withNewAlert(journal, following, code, trails, now);
    const mark = journal.marks[code];
    if (
      mark?.unacknowledged &&
      now - mark.handedAt < ALERT_LIFE &&
      followsBank(following, mark.unacknowledged.bankId) &&
      isStillTrue(mark.unacknowledged, trails)
    ) {
      alerts.push(mark.unacknowledged);
    }
  }
  return { alerts, journal };
}

/** Until this time, only a change of price or of choices makes an alert due. */
export function nextWake({ following, journal }: AlertState, now: number) {
  const gapEnds = Object.values(journal.marks)
    .map(mark => mark.handedAt + ALERT_GAP)
    .filter(end => end > now);
  const quietEnd = following ? nextPossibleQuietEnd(following, now) : Infinity;
  return Math.min(now + DAY, quietEnd, ...gapEnds);
}

/** Returns the same journal when none of `ids` is waiting in it. */
export function acknowledge(journal: Journal, ids: readonly string[]): Journal {
  if (ids.length === 0) {
    return journal;
  }
  let { marks, test } = journal;
  for (const mark of Object.values(marks)) {
    if (mark.unacknowledged && ids.includes(mark.unacknowledged.id)) {
      const { currencyCode } = mark.unacknowledged;
      marks = { ...marks, [currencyCode]: { ...mark, unacknowledged: null } };
    }
  }
  if (test && ids.includes(test.id)) {
    test = null;
  }
  return marks === journal.marks && test === journal.test
    ? journal
    : { ...journal, marks, test };
}
