import { HOUR, MINUTE } from '@rates/contract';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../support/testBackend';
import { Phone, startMarket } from './phone';

async function startTwo() {
  const first = await startMarket();
  const second = await startTestBackend({
    env: { ...first.env, ROLE: 'api' },
    clock: first.clock,
  });
  const move = async (code, buy) => {
    await first.move('cib', code, buy);
    await expect.poll(() => second.quote('cib', code)).toMatchObject({ buy });
  };
  return { first, second, move, clock: first.clock };
}

describe('two API processes', () => {
  it('give no second alert to an installation that moves between them', async () => {
    const { first, second, move, clock } = await startTwo();
    const phone = await Phone.install(first);
    const socket = await phone.connect();
    await move('USD', 48.2);
    expect(await socket.heard()).toHaveLength(1);
    socket.send({ type: 'ack', ids: [socket.alerts()[0].id] });
    await socket.heard();
    socket.cut();
    const moved = await phone.at(second).connect();
    clock.advance(5 * MINUTE);
    await move('USD', 48.3);
    clock.advance(HOUR);
    expect(await moved.heard()).toEqual([]);
  });

  it('agree on one alert when both hold a socket and race', async () => {
    const { first, second, move } = await startTwo();
    // No two readings agree, so two alerts could not share an id.
    first.clock.now = () => ++first.clock.time;
    const pairs = [];
    for (let count = 0; count < 15; count++) {
      const phone = await Phone.install(first);
      pairs.push(
        await Promise.all([phone.connect(), phone.at(second).connect()]),
      );
    }
    await move('USD', 48.2);
    for (const [here, there] of pairs) {
      await expect.poll(here.alerts).toHaveLength(1);
      await expect.poll(there.alerts).toEqual(here.alerts());
    }
  });

  it('send nothing against choices saved at the other, even unannounced', async () => {
    const { first, second, move } = await startTwo();
    const phone = await Phone.install(first);
    const socket = await phone.connect();
    second.parts.database.peers.announce = async () => {};
    await phone.at(second).save({ currencies: ['USD'] });
    await move('EUR', 52.2);
    await move('USD', 48.2);
    expect(await socket.heard()).toEqual(['USD cib 48.1>48.2']);
  });

  it('pass on new choices and a test to the one with the socket', async () => {
    const { first, second, move } = await startTwo();
    const phone = await Phone.install(first, null);
    const socket = await phone.at(second).connect();
    await phone.save();
    await move('USD', 48.2);
    await expect.poll(socket.alerts).toMatchObject([{ reason: 'change' }]);
    await phone.call('POST', 'test');
    await expect.poll(() => socket.alerts()[1]?.reason).toBe('test');
  });

  it('catch up on choices saved while one could not listen', async () => {
    const { first, second, move } = await startTwo();
    const phone = await Phone.install(first, null);
    const socket = await phone.at(second).connect();
    first.parts.database.peers.announce = async () => {};
    await phone.save();
    const listeners = sql`from pg_stat_activity
      where datname = current_database() and query = 'select 1'`;
    const { db } = first.parts.database;
    await expect
      .poll(async () => (await sql`select 1 ${listeners}`.execute(db)).rows)
      .toHaveLength(2);
    await sql`select pg_terminate_backend(pid) ${listeners}`.execute(db);
    await move('USD', 48.2);
    await expect.poll(socket.alerts).toHaveLength(1);
  });
});
