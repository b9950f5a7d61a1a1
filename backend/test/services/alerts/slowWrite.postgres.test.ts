import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { Phone, startMarket, summary } from './phone';

it('sends a move that came during a slow write without waiting for a tick', async () => {
  const market = await startMarket();
  const { alerts, database } = market.parts;
  const { deviceId, token } = await Phone.install(market, {
    currencies: ['USD', 'EUR'],
  });
  const heard = [];
  const session = alerts.attach({
    send: message => heard.push(...message.alerts),
  });
  session.receive({ type: 'identify', deviceId, token });
  await market.move('cib', 'EUR', 52.2);
  await expect.poll(() => heard).toHaveLength(1);
  const blockedWrites = sql`select 1 from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;

  let delivered;
  await database.db.transaction().execute(async transaction => {
    await sql`select 1 from installations for update`.execute(transaction);
    session.receive({ type: 'ack', ids: [heard[0].id] });
    await expect
      .poll(async () => (await blockedWrites.execute(database.db)).rows)
      .toHaveLength(1);
    await market.move('cib', 'USD', 48.2);
    delivered = alerts.deliverDue().then(() => heard.map(summary));
  });

  expect(await delivered).toEqual(['EUR cib 52>52.2', 'USD cib 48.1>48.2']);
});
