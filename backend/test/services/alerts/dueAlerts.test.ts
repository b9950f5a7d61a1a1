import {
  DAY,
  DEFAULT_ALERT_CHOICES,
  HOUR,
  MINUTE,
  toTicks,
} from '@rates/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  acknowledge,
  dueAlerts,
  nextWake,
} from '../../../src/services/alerts/dueAlerts';
import { withChoices } from '../../../src/services/alerts/following';

const NIGHT = { quietStart: '21:00', quietEnd: '07:00' };

/** One installation and two banks' dollars, from noon in Cairo. */
function scene(choices = {}) {
  let now = Date.parse('2027-01-10T12:00+02:00');
  let state = { following: null, journal: {} };
  const trails = new Map();
  const market = () => new Map([['USD', [...trails.values()]]]);
  const pair = (buy, sell = buy + 0.1) => ({
    buy: toTicks(buy),
    sell: toTicks(sell),
  });
  const self = {
    state: () => state,
    now: () => now,
    wait(time) {
      now += time;
      trails.forEach(trail => (trail.fetchedAt = trail.frozenAt ?? now));
      return self;
    },
    waitUntil(clockTime) {
      const today = Date.parse(`2027-01-10T${clockTime}+02:00`);
      return self.wait((((today - now) % DAY) + DAY) % DAY);
    },
    restart(bankId, buy, kind = 'cash') {
      const price = pair(buy);
      trails.set(bankId, {
        ...{ bankId, kind, price, changedAt: now, fetchedAt: now },
        ...{ start: { at: now, price }, changes: [] },
      });
      return self;
    },
    move(bankId, buy, sell = undefined) {
      const trail = trails.get(bankId);
      const to = pair(buy, sell);
      trail.changes.push({ at: now, from: trail.price, to });
      Object.assign(trail, { price: to, changedAt: now });
      return self;
    },
    freeze(bankId) {
      trails.get(bankId).frozenAt = now;
      return self;
    },
    save(edits = {}) {
      const saved = { ...DEFAULT_ALERT_CHOICES, enabled: true, ...choices };
      state = withChoices(state, { ...saved, ...edits }, market(), now);
      return self;
    },
    peek() {
      const { alerts, journal } = dueAlerts(state, {
        market: market(),
        now,
        marks: new Map(),
      });
      state = { ...state, journal };
      return alerts;
    },
    /** Acknowledges what is due, and sums each alert up in a line. */
    take() {
      const alerts = self.peek();
      const ids = alerts.map(alert => alert.id);
      state = { ...state, journal: acknowledge(state.journal, ids) };
      return alerts.map(a => `${a.reason} ${a.bankId} ${a.prevBuy}>${a.buy}`);
    },
  };
  return self.restart('nbe', 48.1).restart('cib', 48.1).save().wait(MINUTE);
}

describe('a change', () => {
  it('is announced with the price before the first step', () => {
    const s = scene().move('nbe', 48.15).move('cib', 48.2).wait(MINUTE);
    s.move('cib', 48.3);
    expect(s.peek()).toEqual([
      {
        id: expect.any(String),
        reason: 'change',
        currencyCode: 'USD',
        bankId: 'cib',
        kind: 'cash',
        buy: 48.3,
        sell: 48.4,
        prevBuy: 48.1,
        prevSell: 48.2,
        at: new Date(s.now()).toISOString(),
        otherBanks: 1,
      },
    ]);
  });

  it('counts when only the spread widens', () => {
    expect(scene().move('cib', 48.05, 48.25).take()).toHaveLength(1);
  });

  it('counts for the dollar even when it is not chosen', () => {
    const s = scene({ currencies: ['EUR'] }).move('cib', 48.2);
    expect(s.take()).toEqual(['change cib 48.1>48.2']);
  });

  it('is ignored at a bank that is not followed', () => {
    const s = scene({ bankIds: ['nbe'] }).move('cib', 49);
    expect(s.take()).toEqual([]);
    expect(s.move('nbe', 48.2).peek()).toMatchObject([{ otherBanks: 0 }]);
  });

  it('counts only after the save, even within its millisecond', () => {
    expect(scene().move('cib', 48.2).save().take()).toEqual([]);
    expect(scene().save().move('cib', 48.2).take()).toHaveLength(1);
  });

  it('counts for six hours', () => {
    const after = time => scene().move('cib', 48.2).wait(time).take();
    expect(after(6 * HOUR)).toHaveLength(1);
    expect(after(6 * HOUR + 1)).toEqual([]);
  });

  it('is forgotten once the bank switches to a transfer price', () => {
    const s = scene().move('cib', 48.2).wait(MINUTE);
    expect(s.restart('cib', 48.6, 'transfer').take()).toEqual([]);
  });
});

describe('the throttle', () => {
  it('only delays a change that a late poll would otherwise lose', () => {
    const s = scene().move('cib', 48.2);
    expect(s.wait(40 * MINUTE).take()).toHaveLength(1);
    expect(s.wait(MINUTE).move('cib', 48.3).take()).toEqual([]);
    expect(nextWake(s.state(), s.now())).toBe(s.now() + 14 * MINUTE);
    expect(s.wait(14 * MINUTE).take()).toEqual(['change cib 48.2>48.3']);
  });

  it('outlives saving and switching off', () => {
    const s = scene().move('cib', 48.2);
    s.take();
    s.wait(MINUTE).save({ enabled: false }).save().wait(MINUTE);
    expect(s.move('cib', 48.3).take()).toEqual([]);
    expect(s.wait(HOUR).take()).toEqual([]);
  });
});

describe('quiet hours', () => {
  const NAP = { quietStart: '14:00', quietEnd: '15:00' };

  it('delay an earlier change, which then shows the newest price', () => {
    const s = scene(NAP).move('cib', 48.2).waitUntil('14:30');
    expect(s.move('cib', 48.3).take()).toEqual([]);
    expect(s.waitUntil('15:00').take()).toEqual(['change cib 48.1>48.3']);
  });

  it('let no silent change tip a small move over the minimum', () => {
    const s = scene({ ...NAP, minMovePercent: 0.5 }).move('cib', 48.2);
    s.waitUntil('14:30').move('cib', 49);
    expect(s.waitUntil('15:00').take()).toEqual([]);
  });
});

describe('a minimum move', () => {
  it('adds steps up over days, and starts again at each alert', () => {
    const s = scene({ minMovePercent: 0.5 }).move('cib', 48.2);
    expect(s.wait(DAY).save().take()).toEqual([]);
    s.wait(DAY).move('cib', 48.35);
    expect(s.take()).toEqual(['change cib 48.1>48.35']);
    expect(s.wait(HOUR).move('cib', 48.5).take()).toEqual([]);
  });

  it('is met by exactly that much', () => {
    const s = scene({ minMovePercent: 0.07 }).restart('cib', 50).wait(MINUTE);
    expect(s.move('cib', 50.0349).take()).toEqual([]);
    expect(s.wait(MINUTE).move('cib', 50.035).take()).toHaveLength(1);
  });

  it('is measured afresh after a switch of kind', () => {
    const s = scene({ minMovePercent: 0.5 }).restart('cib', 49, 'transfer');
    expect(s.wait(MINUTE).move('cib', 49.1).take()).toEqual([]);
    expect(s.wait(DAY).move('cib', 49.3).take()).toEqual([
      'change cib 49>49.3',
    ]);
  });

  it('is measured from the day that a bank was added', () => {
    const s = scene({ minMovePercent: 0.5, bankIds: ['nbe'] }).move('cib', 49);
    s.wait(MINUTE).save({ bankIds: [] }).wait(MINUTE);
    expect(s.move('cib', 49.1).take()).toEqual([]);
  });
});

describe('catch-up', () => {
  const afterNight = (choices = {}) =>
    scene({ ...NIGHT, catchUp: true, ...choices })
      .waitUntil('22:00')
      .move('cib', 48.3)
      .waitUntil('07:00');

  it('reports the silent window once, when it ends', () => {
    const s = scene({ catchUp: true }).move('cib', 48.2);
    s.take();
    s.wait(5 * MINUTE).move('cib', 48.3);
    expect(s.wait(10 * MINUTE - 1).take()).toEqual([]);
    expect(s.wait(1).take()).toEqual(['catch-up cib 48.2>48.3']);
    expect(s.wait(HOUR).take()).toEqual([]);
  });

  it('reports the night for six hours from its end', () => {
    const after = time => afterNight().wait(time).take();
    expect(after(0)).toEqual(['catch-up cib 48.1>48.3']);
    expect(after(6 * HOUR)).toHaveLength(1);
    expect(after(6 * HOUR + 1)).toEqual([]);
  });

  it('is not hidden by a small step in the morning', () => {
    const s = afterNight().wait(MINUTE).move('cib', 48.29);
    expect(s.take()).toEqual(['change cib 48.1>48.29']);
  });

  it('keeps to the minimum, and leaves out a stale price', () => {
    expect(afterNight({ minMovePercent: 1 }).take()).toEqual([]);
    expect(
      afterNight()
        .freeze('cib')
        .wait(DAY + 1)
        .take(),
    ).toEqual([]);
  });
});

describe('an alert that was not acknowledged', () => {
  function unacknowledged(choices = {}) {
    const s = scene(choices).move('cib', 48.2);
    return [s, s.peek()] as const;
  }

  it('comes again unchanged until it is six hours old', () => {
    const [s, alerts] = unacknowledged();
    expect(s.wait(6 * HOUR - 1).peek()).toEqual(alerts);
    expect(s.wait(1).peek()).toEqual([]);
  });

  it('waits out quiet hours', () => {
    const [s, alerts] = unacknowledged({
      quietStart: '14:00',
      quietEnd: '15:00',
    });
    expect(s.waitUntil('14:00').peek()).toEqual([]);
    expect(s.waitUntil('15:00').peek()).toEqual(alerts);
  });

  it.each([
    ['its price changes', s => s.move('cib', 48.25)],
    ['its bank is dropped', s => s.save({ bankIds: ['nbe'] })],
    ['alerts are switched off and on', s => s.save({ enabled: false }).save()],
  ])('is withdrawn when %s', (_, event) => {
    const [s] = unacknowledged();
    expect(event(s.wait(MINUTE)).peek()).toEqual([]);
  });
});

it('makes nothing due before the next wake unless a price changes', () => {
  const step = fc.record({
    minutes: fc.integer({ min: 1, max: 200 }),
    bankId: fc.constantFrom('nbe', 'cib'),
    buy: fc.constantFrom(48, 48.1, 48.2, 48.6),
  });
  const choices = fc.record({
    catchUp: fc.boolean(),
    minMovePercent: fc.constantFrom(0, 0.5),
    quietStart: fc.constant('16:10'),
    quietEnd: fc.constantFrom('17:25', '07:00'),
  });
  fc.assert(
    fc.property(choices, fc.array(step, { minLength: 8 }), (chosen, steps) => {
      const s = scene(chosen);
      for (const { minutes, bankId, buy } of steps) {
        s.move(bankId, buy).take();
        let wake = nextWake(s.state(), s.now());
        for (let left = minutes; left > 0; left--) {
          const due = s.wait(MINUTE).take();
          if (s.now() >= wake) {
            wake = nextWake(s.state(), s.now());
          } else if (due.length > 0) {
            expect.fail(`slept through ${due}`);
          }
        }
      }
    }),
    { seed: 11, numRuns: 60 },
  );
});
