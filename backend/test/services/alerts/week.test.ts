import { MINUTE, SECOND, toPounds, toTicks } from '@rates/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { installationKey } from '../../../src/services/alerts/credentials';
import {
  onPostgres,
  startTestBackend,
  TestClock,
} from '../../support/testBackend';
import { PromisedAlerts } from './promisedAlerts';

// Summer time begins on this week's Friday.
const START = '2027-04-26T08:00+02:00';
const MINUTES = 7 * 24 * 60;
// Each minute costs PostgreSQL round trips, whatever the number of phones.
const PHONES = onPostgres ? 100 : 1000;
const BANKS = ['cbe', 'banque-misr', 'cib', 'alexbank'];
const OPENING = { USD: 481_000, EUR: 520_000, SAR: 128_000 };
const CODES = Object.keys(OPENING);

const cairo = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Africa/Cairo',
  timeStyle: 'short',
});
const timeOf = minute => Date.parse(START) + minute * MINUTE;
const wallClock = Array.from({ length: MINUTES + 1 }, (_, minute) =>
  cairo.format(timeOf(minute)),
);

const dice = fc.sample(fc.noBias(fc.nat(2 ** 30)), {
  seed: 2024,
  numRuns: 100_003,
});
let throws = 0;
const below = limit => dice[throws++ % dice.length] % limit;
const pick = (...options) => options[below(options.length)];

function randomChoices() {
  const [quietStart, quietEnd] = pick(
    [null, null],
    ['21:00', '07:00'],
    ['22:15', '00:30'],
    ['13:00', '14:40'],
  );
  return {
    enabled: below(10) > 0,
    currencies: CODES.filter(() => below(2)),
    bankIds: pick([], [], ['cib'], ['cbe', 'alexbank']),
    quietStart,
    quietEnd,
    minMovePercent: pick(0, 0, 0.1, 0.5),
    catchUp: below(4) === 0,
  };
}

class SimulatedPhone {
  holdsSocket = below(10) < 3;
  /** When it next polls, or else connects or is cut off. */
  nextAt = 1 + below(60);
  session = null;
  inbox = [];
  acks = [];
  /** The promised alerts that this socket has been sent. */
  sent = new Set();
  shown = new Set();
  lastNew = {};

  constructor(prices, tally) {
    this.tally = tally;
    this.promises = CODES.map(
      code => new PromisedAlerts(code, prices[code], wallClock),
    );
  }

  async register(alerts, deviceId) {
    this.identity = { deviceId, token: await alerts.register(deviceId) };
    this.key = installationKey(deviceId, this.identity.token);
  }

  save(alerts) {
    const choices = randomChoices();
    this.promises.forEach(promise => promise.save(choices));
    return alerts.saveChoices(this.key, choices);
  }

  disconnect(minute, away) {
    this.session?.detach();
    this.session = null;
    this.nextAt = minute + away;
  }

  async act(alerts, minute) {
    if (!this.holdsSocket) {
      this.nextAt = minute + 15 + below(46);
      this.inbox = await alerts.poll(this.key, this.takeAcks());
      this.sent.clear();
      this.check(minute);
    } else if (this.session) {
      this.disconnect(minute, pick(1, 5, 90, 500));
    } else {
      this.nextAt = minute + 1 + below(1200);
      this.sent.clear();
      this.session = alerts.attach({
        send: message => this.inbox.push(...message.alerts),
      });
      this.session.receive({ type: 'identify', ...this.identity });
    }
  }

  takeAcks() {
    return this.acks.splice(0).map(({ id, promise, promised }) => {
      if (promise.unacknowledged === promised) {
        promise.unacknowledged = null;
      }
      return id;
    });
  }

  /** Exactly what was promised has arrived: nothing missed and nothing extra. */
  check(minute) {
    for (const promise of this.promises) {
      const due = promise.contact(minute);
      const promised = due && !this.sent.has(due) ? due : null;
      if (!promised && this.inbox.length === 0) {
        continue;
      }
      const given = this.inbox.filter(a => a.currencyCode === promise.code);
      const told = given.map(
        a =>
          `${a.bankId} ${toTicks(a.prevBuy)}>${toTicks(a.buy)} +${a.otherBanks}`,
      );
      const owed = promised
        ? `${due.bank} ${due.from}>${due.price} +${due.others}`
        : '';
      if (told.join() !== owed) {
        expect.fail(
          `minute ${minute}, ${promise.code}: "${told}" for "${owed}"`,
        );
      }
      if (promised) {
        this.sent.add(promised);
        this.receive(minute, given[0], promise, promised);
      }
    }
    this.inbox = [];
    if (this.session && this.acks.length > 0) {
      this.session.receive({ type: 'ack', ids: this.takeAcks() });
    }
  }

  receive(minute, { id, reason }, promise, promised) {
    const { tally } = this;
    if (promised.id === undefined) {
      promised.id = id;
      tally[reason] += 1;
      tally.tooSoon += minute - this.lastNew[promise.code] < 15 ? 1 : 0;
      tally.idsReused += this.shown.has(id) ? 1 : 0;
      this.lastNew[promise.code] = minute;
      this.shown.add(id);
    } else {
      tally.repeats += 1;
      // The app shows an id once, so a repeat under a new id is shown twice.
      tally.shownTwice += id === promised.id ? 0 : 1;
    }
    tally.inQuietHours += promise.isQuiet(minute) ? 1 : 0;
    if (below(8) > 0) {
      this.acks.push({ id, promise, promised });
    }
  }
}

it(
  'keeps every promise to a crowd for a week',
  { timeout: 15 * MINUTE },
  async () => {
    const clock = new TestClock(START);
    const backend = await startTestBackend({ clock });
    const alerts = () => backend.parts.alerts;
    const prices = Object.fromEntries(
      CODES.map(code => [
        code,
        Object.fromEntries(BANKS.map(bank => [bank, OPENING[code]])),
      ]),
    );
    const publish = bank => {
      const row = ticks => [toPounds(ticks), toPounds(ticks + 1000)];
      const rows = CODES.map(code => [code, row(prices[code][bank])]);
      return backend.show(bank, Object.fromEntries(rows));
    };
    const tally = {
      ...{ change: 0, 'catch-up': 0, repeats: 0, restarts: 0 },
      ...{ tooSoon: 0, inQuietHours: 0, shownTwice: 0, idsReused: 0 },
    };
    const phones = Array.from(
      { length: PHONES },
      () => new SimulatedPhone(prices, tally),
    );
    const promises = phones.flatMap(phone => phone.promises);
    const checkSockets = async minute => {
      await alerts().deliverDue();
      phones.forEach(phone => phone.session && phone.check(minute));
    };

    await Promise.all(BANKS.map(publish));
    clock.advance(SECOND);
    for (const [index, phone] of phones.entries()) {
      await phone.register(alerts(), `phone-${index}`);
      await phone.save(alerts());
    }

    for (let minute = 1; minute <= MINUTES; minute++) {
      await alerts().deliverDue();
      clock.time = timeOf(minute);
      promises.forEach(promise => promise.minuteBegins(minute));
      await checkSockets(minute);

      const isBusy = wallClock[minute] >= '09' && wallClock[minute] < '15';
      const restarts = below(700) === 0;
      if (restarts) {
        // This minute's change is published, and the server dies before sending.
        await alerts().deliverDue();
        await alerts().stop();
        phones.forEach(p => p.session && p.disconnect(minute, below(3)));
      }
      if (restarts || below(isBusy ? 8 : 60) === 0) {
        const bank = pick(...BANKS);
        for (const code of CODES.filter(() => below(3) > 0)) {
          const from = prices[code][bank];
          const to = (prices[code][bank] += pick(-900, -200, 200, 900));
          for (const phone of phones) {
            phone.promises[CODES.indexOf(code)].priceChanges(
              minute,
              bank,
              from,
              to,
            );
          }
        }
        await publish(bank);
        await checkSockets(minute);
      }
      if (restarts) {
        await backend.restart();
        tally.restarts += 1;
      }
      if (minute % 600 === 0) {
        await Promise.all(BANKS.map(publish));
      }

      const acting = phones.filter(phone => phone.nextAt <= minute);
      await Promise.all(acting.map(phone => phone.act(alerts(), minute)));
      await checkSockets(minute);
      if (below(10) === 0) {
        clock.advance(SECOND);
        await phones[below(PHONES)].save(alerts());
        await checkSockets(minute);
      }
    }

    expect(tally).toMatchObject({
      tooSoon: 0,
      inQuietHours: 0,
      shownTwice: 0,
      idsReused: 0,
    });
    expect(tally.change).toBeGreaterThan(50 * PHONES);
    expect(tally['catch-up']).toBeGreaterThan(PHONES);
    expect(tally.repeats).toBeGreaterThan(PHONES);
    expect(tally.restarts).toBeGreaterThan(5);
  },
);
