import { HOUR, MINUTE } from '@rates/contract';
import { createAppStore } from '../../src/store';
import { clockTicked, selectNow } from '../../src/store/clockSlice';
import { selectQuote } from '../../src/store/rateSelectors';
import { selectIsOnline, socketFailed } from '../../src/store/syncSlice';
import { createSyncEngine } from '../../src/sync/syncEngine';
import { beat, NOW, prices, reply, unit } from '../support/wire';

const PHONE_TIME = 5 * HOUR;

/** An engine that has synced once, to digest "a" with CIB buying at 1. */
async function syncedEngine() {
  const store = createAppStore();
  const requests = [];
  const timers = new Set();
  const toasts = [];
  const engine = createSyncEngine({
    store,
    request: query => new Promise(answer => requests.push({ query, answer })),
    now: () => PHONE_TIME,
    schedule(task, delay) {
      const timer = { task, delay };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    reportFailure: cause => toasts.push(cause),
  });
  const settle = outcome => {
    requests.shift().answer(outcome);
    return new Promise(setImmediate);
  };
  const app = {
    store,
    engine,
    requests,
    toasts,
    settle,
    answer: (...parts) => settle({ reply: reply(...parts) }),
    failPoll(failure) {
      [...timers][0].task();
      return settle({ failure });
    },
    delays: () => [...timers].map(timer => timer.delay),
    buy: (id = 'cib') => selectQuote(store.getState(), id, 'USD')?.buy.price,
  };
  engine.refresh();
  await app.answer('a', unit('cib', 1));
  return app;
}

let app;
beforeEach(async () => {
  app = await syncedEngine();
});

describe('live messages', () => {
  test('apply in order, and a repeat is ignored', () => {
    app.engine.receive(prices('a', 'b', unit('cib', 2)));
    app.engine.receive(prices('a', 'b', unit('cib', 2)));
    app.engine.receive(beat('b'));
    expect(app.buy()).toBe(2);
    expect(app.requests).toEqual([]);
  });

  test.each([prices('b', 'c', unit('cib', 3)), beat('c')])(
    'a $type that does not follow asks /sync',
    async message => {
      app.engine.receive(message);
      expect(app.buy()).toBe(1);
      expect(app.requests[0].query).toEqual({ have: ['cib1'], seen: 'c' });
      await app.answer('c', unit('cib', 3));
      expect(app.buy()).toBe(3);
      expect(app.requests).toEqual([]);
    },
  );

  test('let the next poll, and only that, send the digest alone', async () => {
    app.engine.receive(beat('a'));
    app.engine.refresh();
    expect(app.requests[0].query.have).toEqual(['a']);
    await app.answer('b', unit('cib', 2));
    app.engine.refresh();
    expect(app.requests[0].query.have).toEqual(['cib2']);
  });

  test('wait for the request in flight, and ask again only if it fell short', async () => {
    app.engine.refresh();
    app.engine.receive(beat('b'));
    app.engine.receive(beat('c'));
    expect(app.requests).toHaveLength(1);
    await app.answer('b', unit('cib', 2));
    expect(app.requests[0].query.seen).toBe('c');
    app.engine.receive(beat('c'));
    await app.answer('c', unit('cib', 3));
    expect(app.requests).toEqual([]);
  });

  test('are not undone by a reply that they overtook', async () => {
    app.engine.refresh();
    app.engine.receive(prices('a', 'b', unit('cib', 2)));
    app.engine.receive(prices('b', 'c', unit('cib', 3)));
    await app.answer('b', unit('cib', 2));
    expect(app.buy()).toBe(3);
    expect(app.requests[0].query).toEqual({ have: ['cib3'], seen: 'c' });
  });
});

describe('a slow link in a busy market', () => {
  test('joins the live stream from a reply that is already behind it', async () => {
    app.engine.receive(beat('b'));
    app.engine.receive(prices('b', 'c', unit('cib', 3)));
    app.engine.receive(prices('c', 'd', unit('cib', 4)));
    await app.answer('c', unit('cib', 3));
    expect([app.buy(), app.requests]).toEqual([4, []]);
  });

  test('stops asking when overtaken twice, yet learns of quiet banks', async () => {
    app.engine.receive(prices('a', 'b', unit('nbe', 7)));
    app.engine.refresh();
    const overtake = (from, to, buy) => {
      app.engine.receive(prices(from, to, unit('cib', buy)));
      const readAges = { cib: 0, nbe: 0 };
      return app.settle({ reply: { ...reply(from), now: NOW + 60, readAges } });
    };
    await overtake('b', 'c', 2);
    await overtake('c', 'd', 3);
    expect([app.buy(), app.requests]).toEqual([3, []]);
    expect(app.store.getState().rates.readAt).toEqual({
      cib: NOW * 1000,
      nbe: (NOW + 60) * 1000,
    });
  });
});

test('a unit that the server no longer has is dropped', async () => {
  app.engine.refresh();
  await app.answer('restored', unit('nbe', 7));
  expect([app.buy('cib'), app.buy('nbe')]).toEqual([undefined, 7]);
});

test('polls each minute, and every five after three failures until one works', async () => {
  const delays = [app.delays()];
  for (let failure = 0; failure < 3; failure++) {
    await app.failPoll('server');
    delays.push(app.delays());
  }
  app.engine.receive(prices('x', 'y', unit('cib', 9)));
  expect(app.requests).toEqual([]);
  app.engine.refresh();
  await app.answer('a', unit('cib', 1));
  expect([...delays, app.delays()]).toEqual(
    [1, 1, 1, 5, 1].map(minutes => [minutes * MINUTE]),
  );
  expect(app.toasts).toEqual(['server', 'server', 'server']);
  expect(selectIsOnline(app.store.getState())).toBe(true);
});

test('repeated failures to connect count as offline, and end the toasts', async () => {
  app.store.dispatch(socketFailed());
  await app.failPoll('unreachable');
  expect(selectIsOnline(app.store.getState())).toBe(true);
  await app.failPoll('unreachable');
  expect(selectIsOnline(app.store.getState())).toBe(false);
  expect(app.toasts).toEqual(['unreachable']);
  expect(app.buy()).toBe(1);
});

test('once stopped, it polls no more and ignores a late reply', async () => {
  app.engine.refresh();
  app.engine.stop();
  await app.answer('b', unit('cib', 2));
  expect([app.buy(), app.delays()]).toEqual([1, []]);
});

test("time is the server's, advances with the phone's, and never runs back", () => {
  const times = [PHONE_TIME + HOUR, 0, HOUR].map(phoneTime => {
    app.store.dispatch(clockTicked(phoneTime));
    return selectNow(app.store.getState()) - NOW * 1000;
  });
  expect(times).toEqual([HOUR, HOUR, 2 * HOUR]);
});
