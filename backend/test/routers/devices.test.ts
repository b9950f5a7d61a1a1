import { HOUR, MINUTE } from '@rates/contract';
import { describe, expect, it } from 'vitest';
import {
  ALERTS_ON,
  openSocket,
  Phone,
  startMarket,
} from '../services/alerts/phone';
import { startTestBackend } from '../support/testBackend';

describe('preferences', () => {
  it("take the spec's fields as people write them", async () => {
    const market = await startMarket();
    const phone = await Phone.install(market, null);
    const saved = await phone.call('PUT', 'prefs', {
      enabled: true,
      currencies: [' eur', 'usd', 'EUR'],
      bankIds: ['CIB'],
      quietStart: '٢١:٣٠',
      quietEnd: '7:00',
      updatedAt: '1999-01-01',
    });
    expect(saved.headers.get('cache-control')).toBe('no-store');
    expect(saved.body).toEqual({
      enabled: true,
      currencies: ['USD', 'EUR'],
      bankIds: ['cib'],
      quietStart: '21:30',
      quietEnd: '07:00',
      minMovePercent: 0,
      catchUp: false,
      updatedAt: new Date(market.clock.now()).toISOString(),
    });
    expect((await phone.call('PUT', 'prefs', saved.body)).body).toEqual(
      saved.body,
    );
  });

  it('refuse a bad field by name, and change nothing', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    await market.move('cib', 'USD', 48.2);
    for (const [field, edits] of [
      ['enabled', { enabled: 'yes' }],
      ['currencies', { currencies: ['XYZ'] }],
      ['currencies', { currencies: 'USD' }],
      ['currencies', { currencies: Array(101).fill('USD') }],
      ['bankIds', { bankIds: ['__proto__'] }],
      ['bankIds', { bankIds: undefined }],
      ['quietStart', { quietStart: '25:00', quietEnd: '07:00' }],
      ['quietEnd', { quietStart: '21:00' }],
      ['quietEnd', { quietStart: '7', quietEnd: '07:00' }],
      ['minMovePercent', { minMovePercent: -1, enabled: false }],
      ['catchUp', { catchUp: 1 }],
      ['catchup', { catchup: true }],
    ]) {
      const { status, body } = await phone.save(edits);
      expect([status, body.error.message]).toEqual([
        400,
        expect.stringContaining(field),
      ]);
    }
    expect((await phone.call('PUT', 'prefs')).status).toBe(400);
    const huge = await phone.save({ updatedAt: 'x'.repeat(20_000) });
    expect(huge.status).toBe(413);
    expect(await phone.poll()).toEqual(['USD cib 48.1>48.2']);
  });

  it('are removed by DELETE, as often as it is called', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    expect((await phone.call('DELETE', 'prefs')).status).toBe(204);
    expect((await phone.call('DELETE', 'prefs')).status).toBe(204);
    await market.move('cib', 'USD', 48.2);
    expect(await phone.poll()).toEqual([]);
    expect(await market.parts.alerts.counts()).toMatchObject({ alertsOn: 0 });
  });
});

describe('installations', () => {
  it('need their own id and token on every route', async () => {
    const market = await startMarket();
    const owner = await Phone.install(market);
    const other = await Phone.install(market, {}, 'phone-2');
    await market.move('cib', 'USD', 48.2);
    const socket = await openSocket(market);
    for (const token of [undefined, 'wrong', other.token]) {
      const stranger = Object.assign(owner.at(market), { token });
      for (const call of [
        ['PUT', 'prefs', { ...ALERTS_ON, enabled: false }],
        ['DELETE', 'prefs'],
        ['POST', 'inbox', { ack: [] }],
        ['POST', 'test'],
      ]) {
        const { status, body, headers } = await stranger.call(...call);
        expect([status, body.error.code]).toEqual([401, 'unauthorized']);
        expect(headers.get('www-authenticate')).toBe('Bearer');
      }
      expect(
        await socket.identify({ ...stranger, token: token ?? 'none' }),
      ).toEqual({ type: 'unauthorized' });
    }
    expect((await socket.identify(owner)).alerts).toHaveLength(1);
  });

  it('are separate, even under one device id', async () => {
    const market = await startMarket();
    const first = await Phone.install(market);
    const second = await Phone.install(market);
    await market.move('cib', 'USD', 48.2);
    const alerts = await first.inbox();
    await second.inbox(alerts.map(alert => alert.id));
    await second.call('DELETE', 'prefs');
    expect(alerts).toHaveLength(1);
    expect(await first.inbox()).toEqual(alerts);
  });

  it('leave a socket that identifies as another', async () => {
    const market = await startMarket();
    const socket = await (await Phone.install(market)).connect();
    await socket.identify(await Phone.install(market, null));
    await market.move('cib', 'USD', 48.2);
    expect(await socket.heard()).toEqual([]);
  });

  it('leave no device id or token in the database or the log', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    const { db } = market.parts.database;
    const rows = await db.selectFrom('installations').selectAll().execute();
    const kept = JSON.stringify([rows, market.logged]);
    expect(rows).toHaveLength(1);
    expect(kept).not.toContain(phone.token);
    expect(kept).not.toContain(phone.deviceId);
  });

  it('are registered at most 600 times a minute from one address', async () => {
    const backend = await startTestBackend();
    const register = address =>
      new Phone(backend).call('POST', 'register', undefined, {
        'x-forwarded-for': address,
      });
    for (let count = 0; count < 600; count += 20) {
      const calls = Array.from({ length: 20 }, () => register('192.0.2.1'));
      expect((await Promise.all(calls)).every(r => r.body.token)).toBe(true);
    }
    const refused = await register('192.0.2.1');
    expect(refused.body.error.code).toBe('too_many_requests');
    expect(refused.headers.has('retry-after')).toBe(true);
    expect((await register('192.0.2.2')).status).toBe(200);
  });

  it('refuse a device id that is not plain text', async () => {
    const phone = new Phone(await startTestBackend(), 'a\0b');
    expect((await phone.call('POST', 'register')).status).toBe(400);
  });
});

describe('the inbox', () => {
  it('needs no body, and takes at most 100 acknowledgements', async () => {
    const phone = await Phone.install(await startMarket());
    expect((await phone.call('POST', 'inbox')).body).toEqual({ alerts: [] });
    const ack = Array(101).fill('id');
    expect((await phone.call('POST', 'inbox', { ack })).status).toBe(400);
  });
});

describe('a test alert', () => {
  it('shows a real price, in quiet hours too, and spares the throttle', async () => {
    const market = await startMarket('2027-01-14T06:50+02:00');
    const phone = await Phone.install(market, {
      bankIds: ['cib'],
      quietStart: '21:00',
      quietEnd: '07:00',
    });
    const socket = await phone.connect();
    expect((await phone.call('POST', 'test')).status).toBe(204);
    await expect.poll(socket.alerts).toMatchObject([{ reason: 'test' }]);
    expect(await phone.poll()).toEqual(['USD cib 48.1>48.1']);
    market.clock.advance(10 * MINUTE);
    await market.move('cib', 'USD', 48.2);
    expect((await socket.heard()).slice(1)).toEqual(['USD cib 48.1>48.2']);
  });

  it('lapses if nobody collects it', async () => {
    const market = await startMarket();
    const phone = await Phone.install(market);
    await phone.call('POST', 'test');
    market.clock.advance(HOUR);
    expect(await phone.poll()).toEqual([]);
  });

  it('is refused rather than made up when there is no price', async () => {
    const phone = await Phone.install(await startTestBackend());
    const { status, body } = await phone.call('POST', 'test');
    expect([status, body.error.code]).toEqual([409, 'no_prices']);
  });

  it('is limited to five a minute for each installation', async () => {
    const market = await startMarket();
    const eager = await Phone.install(market);
    const statuses = [];
    for (const phone of [
      ...Array(6).fill(eager),
      await Phone.install(market),
    ]) {
      statuses.push((await phone.call('POST', 'test')).status);
    }
    expect(statuses).toEqual([204, 204, 204, 204, 204, 429, 204]);
  });
});
