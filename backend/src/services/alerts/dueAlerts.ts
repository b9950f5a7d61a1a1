// Derives what one installation is due from its state, the market and the
// time. Nothing is queued, so a crash or a day offline leaves nothing behind.
import {
  ALERT_GAP,
  ALERT_LIFE,
  ALWAYS_FOLLOWED,
  CURRENCY_CODES,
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
import {
  BLANK_MARK,
  type AlertState,
  type Following,
  type Journal,
  type Mark,
  type Trail,
  type Trails,
} from './types';

/** One instant, for any number of installations. */
export interface Moment {
  market: Trails;
  now: number;
  /** Equal outcomes are made once, and so are stored and encoded once. */
  marks: Map<string, Mark>;
}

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

function nextMark(
  last: Mark,
  following: Following,
  code: CurrencyCode,
  { market, now, marks }: Moment,
): Mark {
  if (now < last.handedAt + ALERT_GAP) {
    return last;
  }
  const trails = market.get(code) ?? [];
  const { moves, anyCounted } = weighMoves(following, last, trails, now);
  if (moves.length === 0) {
    // Steps below a minimum are left to add up. A rise and its fall are
    // settled, or the fall would become news once the rise was six hours old.
    return anyCounted && following.minMovePercent === 0
      ? { ...last, settledUpTo: newestChange(trails) }
      : last;
  }
  const largest = moves.reduce((a, b) => (b.percent > a.percent ? b : a));
  const firstAt = Math.min(...moves.map(move => move.firstAt));
  const others = moves.length - 1;
  const measures = needsBaseline(following);
  const { trail, reason, from } = largest;
  const outcome = `${code} ${trail.bankId} ${reason} ${from.buy} ${from.sell} ${others} ${firstAt} ${measures}`;
  const mark = marks.get(outcome) ?? {
    handedAt: now,
    firstAt,
    settledUpTo: newestChange(trails),
    unacknowledged: alertOf(`${code}-${now}`, code, largest, others),
    baseline: measures ? baselineOf(trails) : null,
  };
  marks.set(outcome, mark);
  return mark;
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
  { market, now }: Moment,
): RateAlert[] {
  if (!test || now - test.askedAt > ALERT_GAP) {
    return [];
  }
  const trail = sampleTrail(following, market, now);
  const move = trail && ({ trail, reason: 'test', from: trail.price } as const);
  return move ? [alertOf(test.id, ALWAYS_FOLLOWED, move, 0)] : [];
}

export function dueAlerts(state: AlertState, moment: Moment): Due {
  const { market, now } = moment;
  const { following } = state;
  let { journal } = state;
  const alerts = testAlerts(state, moment);
  if (following === null || isQuiet(following, now)) {
    return { alerts, journal };
  }
  for (const code of followedCurrencies(following)) {
    const last = journal[code] ?? BLANK_MARK;
    const mark = nextMark(last, following, code, moment);
    if (mark !== last) {
      journal = { ...journal, [code]: mark };
    }
    if (
      mark.unacknowledged &&
      now - mark.handedAt < ALERT_LIFE &&
      followsBank(following, mark.unacknowledged.bankId) &&
      isStillTrue(mark.unacknowledged, market.get(code) ?? [])
    ) {
      alerts.push(mark.unacknowledged);
    }
  }
  return { alerts, journal };
}

/** Until this time, only a change of price or of choices makes an alert due. */
export function nextWake({ following, journal }: AlertState, now: number) {
  // An open socket is noted daily, so that it is not removed as unused.
  let wake = now + DAY;
  for (const code of following ? followedCurrencies(following) : []) {
    const gapEnd = (journal[code]?.handedAt ?? 0) + ALERT_GAP;
    wake = gapEnd > now ? Math.min(wake, gapEnd) : wake;
  }
  return following
    ? Math.min(wake, nextPossibleQuietEnd(following, now))
    : wake;
}

// Installations that shared a mark go on sharing it.
const acknowledgedMarks = new WeakMap<Mark, Mark>();

/** Returns the same journal when none of `ids` is waiting in it. */
export function acknowledge(journal: Journal, ids: readonly string[]): Journal {
  let result = journal;
  for (const code of ids.length > 0 ? CURRENCY_CODES : []) {
    const mark = journal[code];
    if (mark?.unacknowledged && ids.includes(mark.unacknowledged.id)) {
      const next = acknowledgedMarks.get(mark) ?? {
        ...mark,
        unacknowledged: null,
      };
      acknowledgedMarks.set(mark, next);
      result = { ...result, [code]: next };
    }
  }
  return journal.test && ids.includes(journal.test.id)
    ? { ...result, test: null }
    : result;
}
