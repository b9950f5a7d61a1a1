import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, toTicks } from '@rates/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createLog } from '../../src/core/log';
import { readSettings } from '../../src/core/settings';
import { loadInstallations } from '../../src/db/installationQueries';
import { openDatabase } from '../../src/db/openDatabase';
import { installationKey } from '../../src/services/alerts/credentials';
import { Phone } from '../services/alerts/phone';
import { collectAt, dollarAt, newInstallation } from './installation';

// Every kill costs a start-up, so the full count is left to CI.
const KILLS = process.env.CI ? 50 : 8;

/** Repeats a step until the server is gone. */
async function untilKilled(step) {
  try {
    for (;;) {
      await step();
    }
  } catch (error) {
    expect(error.message).toMatch(/fetch failed|terminated/);
  }
}

async function stored(env, phone) {
  const { db, close } = await openDatabase(
    readSettings(env),
    createLog('silent'),
  );
  const key = installationKey(phone.deviceId, phone.token);
  const installation = (await loadInstallations(db, [key])).get(key);
  const quotes = await db.selectFrom('quotes').selectAll().execute();
  const history = await db
    .selectFrom('history')
    .selectAll()
    .orderBy('at')
    .execute();
  await close();
  return { choices: installation.following, quotes, history };
}

it(
  `loses nothing that was acknowledged in ${KILLS} kills`,
  async () => {
    const installation = await newInstallation();
    await installation.setDollar(45);
    const first = await installation.start();
    await collectAt(first);
    const phone = await Phone.install(first);
    expect(await first.kill('SIGTERM')).toBe(0);

    const published = new Set([45]);
    let priceStep = 0;
    let sentMinimum = 0;
    let savedMinimum = 0;
    const movePrice = async url => {
      await installation.setDollar((450_000 + ++priceStep) / 10_000);
      await collectAt({ url });
      published.add(await dollarAt({ url }));
    };
    const saveChoices = async url => {
      const minMovePercent = ++sentMinimum / 10_000;
      const { status } = await phone.at({ url }).save({ minMovePercent });
      expect(status).toBe(200);
      savedMinimum = minMovePercent;
    };
    const lives = fc.sample(fc.nat(600), {
      seed: 9,
      numRuns: KILLS,
      unbiased: true,
    });

    for (const life of lives) {
      const server = installation.spawn();
      // One kill in ten lands during start-up, and the rest in mid-work.
      const url = life % 10 === 0 ? null : await server.ready;
      const steps = url
        ? [movePrice, saveChoices].map(step => () => step(url))
        : [];
      await Promise.all(steps.map(step => step()));
      const work = steps.map(untilKilled);
      await sleep(life);
      await server.kill();
      await Promise.all(work);

      const { choices, quotes, history } = await stored(
        installation.env,
        phone,
      );
      expect(choices.minMovePercent).toBeGreaterThanOrEqual(savedMinimum);
      const kept = new Set(history.map(point => point.buy));
      expect([...published].filter(buy => !kept.has(toTicks(buy)))).toEqual([]);
      const { buy, sell, at } = history.at(-1);
      expect(quotes).toMatchObject([{ buy, sell, buy_changed_at: at }]);
    }
    expect(published.size).toBeGreaterThan(1);
    expect(savedMinimum).toBeGreaterThan(0);
  },
  10 * MINUTE,
);
