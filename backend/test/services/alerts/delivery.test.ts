import { BANK_IDS, DAY, HOUR, MINUTE, SECOND } from '@rates/contract';
import { describe, expect, it } from 'vitest';
import { installationKey } from '../../../src/services/alerts/credentials';
import { Phone, startMarket, summary } from './phone';

const NIGHT = { quietStart: '21:00', quietEnd: '07:00' };

describe('the throttle', () => {
  it('acceptance check 7: one alert for the euro, and none 5 minutes later', async () => {
    const market = await startMarket();
    const socket = await (await Phone.install(market)).connect();
    await market.move('cib', 'EUR', 52.2);
    await expect.poll(socket.alerts).toHaveLength(1);
    market.clock.advance(5 * MINUTE);
    await market.move('cib', 'EUR', 52.3);
    market.clock.advance(HOUR);
    expect(await socket.heard()).toEqual(['EUR cib 52>52.2']);
  });

  it.each([
    ['14:59', 15 * MINUTE - SECOND, []],
    ['15:00', 15 * MINUTE, ['USD cib 48.2>48.3']],
  ])('at %s after an alert', async (_, wait, expected) => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    await market.move('cib', 'USD', 48.2);
    expect(await phone.poll()).toHaveLength(1);
    market.clock.advance(wait);
    await market.move('cib', 'USD', 48.3);
    expect(await phone.poll()).toEqual(expected);
    market.clock.advance(HOUR);
    expect(await phone.poll()).toEqual([]);
  });

  it('is kept for each currency, across a restart and a switch off', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    await market.move('cib', 'USD', 48.2);
    await phone.poll();
    await phone.call('DELETE', 'prefs');
    await phone.save();
    await market.restart();
    market.clock.advance(MINUTE);
    await market.move('cib', 'USD', 48.3);
    await market.move('cib', 'EUR', 52.2);
    expect(await phone.poll()).toEqual(['EUR cib 52>52.2']);
  });

  it('releases a delayed alert to a socket by itself', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    await market.move('cib', 'USD', 48.2);
    market.clock.advance(40 * MINUTE);
    const socket = await phone.connect();
    await market.move('cib', 'USD', 48.3);
    expect(await socket.heard()).toEqual(['USD cib 48.1>48.2']);
    market.clock.advance(15 * MINUTE);
    await expect.poll(socket.alerts).toHaveLength(2);
  });
});

describe('quiet hours from 21:00 to 07:00', () => {
  it.each([
    ['in January', '2027-01-14T20:00+02:00', '01-15T00:30+02:00', '+02:00'],
    ['in July', '2027-07-14T20:00+03:00', '07-15T00:30+03:00', '+03:00'],
    // Clocks go from 00:00 to 01:00, so what would be 00:30 reads 01:30.
    [
      'as summer begins',
      '2027-04-29T20:00+02:00',
      '04-30T00:30+02:00',
      '+03:00',
    ],
    ['as summer ends', '2027-10-28T20:00+03:00', '10-29T00:30+02:00', '+02:00'],
  ])('silence 00:30 and 06:59, not 07:00, %s', async (_, eve, night, zone) => {
    const market = await startMarket(eve);
    const poller = await Phone.install(market, NIGHT);
    const socket = await (await Phone.install(market, NIGHT)).connect();
    const morning = time => `2027-${night.slice(0, 5)}T${time}${zone}`;
    for (const [time, buy] of [
      [`2027-${night}`, 48.2],
      [morning('06:59'), 48.3],
    ]) {
      market.clock.set(time);
      await market.move('cib', 'USD', buy);
      expect(await poller.poll()).toEqual([]);
    }
    market.clock.set(morning('07:00'));
    expect(await socket.heard()).toEqual([]);
    await market.move('cib', 'USD', 48.4);
    expect(await socket.heard()).toEqual(['USD cib 48.3>48.4']);
    expect(await poller.poll()).toEqual(['USD cib 48.3>48.4']);
  });

  it('end with one catch-up for those who asked, even after a restart', async () => {
    const market = await startMarket('2027-01-14T20:00+02:00');
    const phone = await Phone.install(market, { ...NIGHT, catchUp: true });
    market.clock.set('2027-01-14T22:00+02:00');
    await market.move('cib', 'USD', 48.4);
    market.clock.set('2027-01-15T06:59+02:00');
    await market.restart();
    const socket = await phone.connect();
    expect(await socket.heard()).toEqual([]);
    market.clock.advance(MINUTE);
    await expect
      .poll(socket.alerts)
      .toMatchObject([{ reason: 'catch-up', prevBuy: 48.1, buy: 48.4 }]);
  });
});

describe('what counts', () => {
  it('acceptance check 8: nothing with the switch off', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    const socket = await phone.connect();
    await phone.save({ enabled: false });
    await market.move('cib', 'USD', 48.2);
    expect(await socket.heard()).toEqual([]);
    expect(await phone.poll()).toEqual([]);
  });

  it('follows choices saved while the socket is open', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market, null);
    const socket = await phone.connect();
    await phone.save({ currencies: [], bankIds: ['cbe'] });
    await market.move('cib', 'USD', 48.2);
    await market.move('cbe', 'EUR', 52.2);
    await market.move('cbe', 'USD', 48.3);
    expect(await socket.heard()).toEqual(['USD cbe 48.1>48.3']);
  });

  it('0.5% over 48.10, 48.20 and 48.35 is one alert, at 48.35', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market, { minMovePercent: 0.5 });
    const socket = await phone.connect();
    await market.move('cib', 'USD', 48.2);
    expect(await socket.heard()).toEqual([]);
    market.clock.advance(HOUR);
    await market.move('cib', 'USD', 48.35);
    expect(await socket.heard()).toEqual(['USD cib 48.1>48.35']);
  });

  it('a minimum is measured from a switch of kind long past', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market, { minMovePercent: 0.5 });
    await market.move('cib', 'USD', 49, 'transfer');
    for (const buy of [49.1, 49.2]) {
      market.clock.advance(12 * HOUR);
      await market.restart();
      await market.move('cib', 'USD', buy, 'transfer');
      expect(await phone.poll()).toEqual([]);
    }
    await market.move('cib', 'USD', 49.3, 'transfer');
    expect(await phone.poll()).toEqual(['USD cib 49>49.3']);
  });

  it('31 banks moving at once are one alert', async () => {
    const market = await startMarket();
    const banks = BANK_IDS.filter(id => id !== 'cbe');
    const showAll = price => {
      banks.forEach(id => market.sources.show(id, { USD: [price(id), 49] }));
      return market.collect();
    };
    await showAll(() => 48.1);
    const poller = await Phone.install(market);
    const socket = await (await Phone.install(market)).connect();
    market.clock.advance(MINUTE);
    await showAll(id => (id === 'hsbc' ? 48.4 : 48.2));
    expect(await poller.inbox()).toMatchObject([
      { bankId: 'hsbc', buy: 48.4, prevBuy: 48.1, otherBanks: 30 },
    ]);
    market.clock.advance(HOUR);
    expect(await socket.heard()).toHaveLength(1);
  });

  it('not a price that goes up and back between two polls', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    for (const buy of [48.3, 48.1]) {
      market.clock.advance(5 * MINUTE);
      await market.move('cib', 'USD', buy);
    }
    expect(await phone.poll()).toEqual([]);
    // The rise is now over six hours old, and the fall is not.
    market.clock.advance(6 * HOUR - MINUTE);
    expect(await phone.poll()).toEqual([]);
  });

  it('not a first, rejected, switched or returning quote', async () => {
    const market = await startMarket();
    const socket = await (await Phone.install(market)).connect();
    await market.move('alexbank', 'USD', 48.3);
    await market.move('cib', 'USD', 96);
    await market.move('cbe', 'USD', 48.5, 'transfer');
    market.clock.advance(2 * DAY);
    await market.move('alexbank', 'USD', 48.6);
    expect((await market.quote('alexbank')).buy).toBe(48.6);
    expect(await socket.heard()).toEqual([]);
  });

  it('only the last six hours for a phone that was away a day', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    await market.move('cib', 'EUR', 53);
    for (const buy of [48.2, 48.3, 48.4, 48.5, 48.6, 48.7]) {
      market.clock.advance(4 * HOUR);
      await market.move('cib', 'USD', buy);
    }
    expect(await phone.poll()).toEqual(['USD cib 48.5>48.7']);
  });
});

describe('a delivery that breaks', () => {
  it('comes again under its id until the socket acknowledges it', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    const first = await phone.connect();
    await market.move('cib', 'USD', 48.2);
    expect(await first.heard()).toHaveLength(1);
    first.cut();
    market.clock.advance(20 * MINUTE);
    const second = await phone.connect();
    expect(second.alerts()).toEqual(first.alerts());
    second.send({ type: 'ack', ids: [second.alerts()[0].id, 'unknown'] });
    expect(await second.heard()).toHaveLength(1);
    await market.restart();
    expect(await phone.inbox()).toEqual([]);
  });

  it('survives the server dying between the change and the send', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    const before = await phone.connect();
    await market.parts.alerts.stop();
    await market.move('cib', 'USD', 48.2);
    await market.restart();
    expect(before.alerts()).toEqual([]);
    const after = await phone.connect();
    expect(await after.heard()).toEqual(['USD cib 48.1>48.2']);
  });

  it('sends nothing that the database could not record, then recovers', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    const socket = await phone.connect();
    const rename = async (from, to) => {
      const { schema } = market.parts.database.db;
      for (const table of ['installations', 'alert_receipts']) {
        await schema
          .alterTable(table + from)
          .renameTo(table + to)
          .execute();
      }
    };
    await rename('', '_away');
    await market.move('cib', 'USD', 48.2);
    expect(await socket.heard()).toEqual([]);
    expect((await phone.call('POST', 'inbox', {})).status).toBeGreaterThan(499);
    await rename('_away', '');
    await expect.poll(socket.alerts).toHaveLength(1);
    expect(
      market.logged.filter(line => line.msg.includes('alerts are waiting')),
    ).toHaveLength(1);
  });

  it('gives two sockets and many polls at once the same one alert', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    const sockets = [await phone.connect(), await phone.connect()];
    const polls = Array.from({ length: 20 }, () => phone.inbox());
    await market.move('cib', 'USD', 48.2);
    const polled = (await Promise.all([...polls, phone.inbox()])).flat();
    for (const socket of sockets) {
      expect(await socket.heard()).toEqual(['USD cib 48.1>48.2']);
    }
    const all = [...polled, ...sockets.flatMap(socket => socket.alerts())];
    expect(new Set(all.map(alert => alert.id)).size).toBe(1);
  });
});

describe('an installation that is away', () => {
  it('is not written to when a price changes', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    (await phone.connect()).cut();
    await expect
      .poll(() => market.parts.alerts.counts())
      .toEqual({ installations: 1, alertsOn: 1, connected: 0 });
    const row = () =>
      market.parts.database.db
        .selectFrom('installations')
        .where('key', '=', installationKey(phone.deviceId, phone.token))
        .selectAll()
        .executeTakeFirstOrThrow();
    const before = await row();
    await market.move('cib', 'USD', 48.2);
    await market.parts.alerts.deliverDue();
    expect(await row()).toEqual(before);
    expect((await phone.inbox()).map(summary)).toEqual(['USD cib 48.1>48.2']);
  });

  it('is removed after 180 days, or 7 with alerts off', async () => {
    const market = await startMarket();
    const { alerts } = market.parts;
    const [away, off, poller, connected] = await Promise.all(
      [{}, null, {}, {}].map(choices => Phone.install(market, choices)),
    );
    const socket = await connected.connect();
    const removedAfter = async time => {
      market.clock.advance(time);
      await Promise.all([poller.poll(), socket.heard()]);
      return alerts.removeUnused();
    };
    expect(await removedAfter(7 * DAY)).toBe(0);
    expect(await removedAfter(DAY)).toBe(1);
    expect((await off.save()).status).toBe(401);
    expect(await removedAfter(172 * DAY)).toBe(0);
    expect(await removedAfter(DAY)).toBe(1);
    expect((await away.save()).status).toBe(401);
    expect(await alerts.counts()).toEqual({
      installations: 2,
      alertsOn: 2,
      connected: 1,
    });
  });
});
