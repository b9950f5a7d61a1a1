// Random days in the life of the collector, the database, the API and the
// app's store, beside a model that knows only what the pages showed.
import { once } from 'node:events';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { directionOf, MINUTE, toPounds } from '@rates/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import WebSocket from 'ws';
import { selectQuote } from '../../../mobile/src/store/rateSelectors';
import { ratesReducer } from '../../../mobile/src/store/ratesSlice';
import { syncReducer } from '../../../mobile/src/store/syncSlice';
import { createSyncEngine } from '../../../mobile/src/sync/syncEngine';
import { startTestBackend } from '../support/testBackend';

const BANKS = ['cbe', 'cib', 'alexbank'];
const CODES = ['USD', 'EUR'];
const TABLES = ['sources', 'quotes', 'holds', 'history'];

/** Keeps each side's distinct prices since the last switch of kind. */
function modelAfter(model, { bank, code, buy, sell, kind }) {
  if (buy <= 0 || sell < buy) {
    return model;
  }
  const key = `${bank} ${code}`;
  const known = model[key]?.kind === kind ? model[key] : { buy: [], sell: [] };
  const add = (seen, price) =>
    seen.at(-1) === price ? seen : [...seen, price];
  const next = { kind, buy: add(known.buy, buy), sell: add(known.sell, sell) };
  return { ...model, [key]: next };
}

function arrowsInModel(model) {
  const arrow = seen => {
    const [price, before] = seen.toReversed();
    const direction = before ? (price > before ? 'up' : 'down') : 'flat';
    return `${price} ${direction} from ${before ?? null}`;
  };
  return Object.fromEntries(
    Object.entries(model).map(([key, { buy, sell }]) => [
      key,
      [arrow(buy), arrow(sell)],
    ]),
  );
}

function arrowsInApp(state) {
  const arrow = side =>
    `${toPounds(side.price)} ${directionOf(side)} from ${side.previous && toPounds(side.previous)}`;
  const entries = BANKS.flatMap(bank =>
    CODES.flatMap(code => {
      const quote = selectQuote(state, bank, code);
      return quote
        ? [[`${bank} ${code}`, [arrow(quote.buy), arrow(quote.sell)]]]
        : [];
    }),
  );
  return Object.fromEntries(entries);
}

/** An app whose messages wait in `mailbox` until the test lets them through. */
function startApp(backend) {
  const reducer = combineReducers({ rates: ratesReducer, sync: syncReducer });
  const store = configureStore({ reducer });
  const engine = createSyncEngine({
    store,
    request: ({ have }) =>
      backend.get(`/sync?have=${have.join('.')}`).then(
        reply => ({ reply }),
        () => ({ failure: 'unreachable' }),
      ),
    now: () => backend.clock.now(),
    schedule: () => () => {},
    reportFailure: () => {},
  });
  const mailbox = [];
  let socket;
  return {
    store,
    engine,
    mailbox,
    async connect() {
      socket = new WebSocket(`${backend.url.replace('http', 'ws')}/live`);
      socket.on('message', frame => mailbox.push(JSON.parse(frame)));
      await once(socket, 'open');
    },
    /** Resolves once all that the server has sent is in the mailbox. */
    drain: () => (socket.ping(), once(socket, 'pong')),
  };
}

const price = fc.constantFrom(48.1, 48.15, 48.2, 48.25, 48.3);
const reading = fc.record({
  bank: fc.constantFrom(...BANKS),
  code: fc.constantFrom(...CODES),
  buy: fc.oneof({ arbitrary: price, weight: 9 }, fc.constant(0)),
  sell: fc.constantFrom(48.2, 48.3, 48.35, 48.4),
  kind: fc.constantFrom('cash', 'cash', 'cash', 'cash', 'transfer'),
});
const step = fc.record({
  event: fc.constantFrom(
    ...Array(12).fill('read'),
    ...['fail', 'fail', 'restart', 'backUp', 'restore'],
  ),
  reading,
  fate: fc.constantFrom(
    'deliver',
    'deliver',
    'drop',
    'delay',
    'shuffle',
    'repeat',
  ),
  checks: fc.boolean(),
});

async function play(steps) {
  const backend = await startTestBackend();
  const app = startApp(backend);
  await app.connect();
  const rowsOf = table =>
    backend.parts.database.db.selectFrom(table).selectAll().execute();
  let model = {};
  let backup = { model, rows: TABLES.map(() => []) };
  const truths = new Set(['{}']);
  const delivered = [];
  const sorted = arrows => JSON.stringify(arrows, Object.keys(arrows).sort());

  const events = {
    async read(given) {
      const { bank, code, buy, sell, kind } = given;
      model = modelAfter(model, given);
      truths.add(sorted(arrowsInModel(model)));
      await backend.show(bank, { [code]: [buy, sell, kind] });
    },
    async fail({ bank }) {
      backend.sources.fail(bank);
      await backend.collect(bank);
    },
    async restart() {
      await backend.restart();
      await app.connect();
    },
    async backUp() {
      backup = { model, rows: await Promise.all(TABLES.map(rowsOf)) };
    },
    async restore() {
      const { db } = backend.parts.database;
      await db.transaction().execute(async transaction => {
        for (const [index, table] of TABLES.entries()) {
          await transaction.deleteFrom(table).execute();
          for (const row of backup.rows[index]) {
            await transaction.insertInto(table).values(row).execute();
          }
        }
      });
      model = backup.model;
      await events.restart();
    },
  };
  const fates = {
    deliver: () => app.mailbox.splice(0),
    drop: () => (app.mailbox.splice(0), []),
    delay: () => [],
    shuffle: () => app.mailbox.splice(0).reverse(),
    repeat: () => [...app.mailbox.splice(0), ...delivered.slice(-4)],
  };

  // At no moment does the app show a mixture that was never true.
  const mixtures = [];
  app.store.subscribe(() => {
    const shown = sorted(arrowsInApp(app.store.getState()));
    mixtures.push(...(truths.has(shown) ? [] : [shown]));
  });

  for (const { event, reading: given, fate, checks } of steps) {
    backend.clock.advance(MINUTE);
    await events[event](given);
    await app.drain();
    for (const message of fates[fate]()) {
      delivered.push(message);
      app.engine.receive(message);
    }
    if (checks) {
      // The next heartbeat is all that it takes to be right again.
      const { digest, now } = await backend.get('/sync');
      app.engine.receive({ type: 'beat', digest, now });
      await expect
        .poll(() => arrowsInApp(app.store.getState()), { interval: 5 })
        .toEqual(arrowsInModel(model));
    }
  }
  app.engine.stop();
  await backend.service.stop();
  expect(mixtures).toEqual([]);
}

it('shows the arrows of a simple model, whatever is lost on the way', async () => {
  const days = fc.array(step, { minLength: 50, maxLength: 50 });
  await fc.assert(fc.asyncProperty(days, play), {
    seed: 3,
    numRuns: 6,
    endOnFailure: true,
  });
});
