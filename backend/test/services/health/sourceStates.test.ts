import { DAY, HOUR, MINUTE } from '@rates/contract';
import { expect, test } from 'vitest';
import { sourceStatuses } from '../../../src/services/health/sourceStates';
import { startTestBackend } from '../../support/testBackend';

const DOLLAR = { USD: [48.1, 48.2] };

async function start() {
  const backend = await startTestBackend();
  const stateOf = id =>
    sourceStatuses(
      backend.parts.board.snapshot.market,
      backend.sources.ids,
    ).find(source => source.id === id).state;
  return { backend, stateOf };
}

test('a source goes through its states, with one log line for each', async () => {
  const { backend, stateOf } = await start();
  const seen = [stateOf('qnb')];
  const then = async step => {
    for (let poll = 0; poll < 2; poll++) {
      backend.clock.advance(MINUTE);
      await step();
    }
    seen.push(stateOf('qnb'));
  };
  await then(() => backend.collect('qnb'));
  await then(() => backend.show('qnb', DOLLAR));
  await then(() => backend.show('cib', DOLLAR));
  await then(() => backend.show('qnb', { USD: [48.2, 48.1] }));
  await then(() => backend.show('qnb', { USD: [481, 482] }));
  await then(() => backend.show('qnb', DOLLAR));

  expect(seen).toEqual([
    'not-polled',
    'unreachable',
    'awaiting-confirmation',
    'working',
    'unusable',
    'awaiting-confirmation',
    'working',
  ]);
  const lines = backend.logged.filter(l => l.msg === 'source state changed');
  expect(lines.map(line => line.state)).toEqual(seen.slice(1));
  expect(lines[0]).toMatchObject({
    level: 'warn',
    source: 'qnb',
    cause: 'timed out',
  });
});

test('a page dated weeks ago is not working', async () => {
  const { backend, stateOf } = await start();
  await backend.show('cbe', DOLLAR, backend.clock.now() - 15 * DAY);
  expect(stateOf('cbe')).toBe('unusable');
});

test('a source is frozen only while the others move', async () => {
  const { backend, stateOf } = await start();
  const movers = ['cib', 'alexbank', 'banque-misr'];
  const pass = async (time, moved = DOLLAR) => {
    backend.clock.advance(time);
    for (const id of [...movers, 'cbe', 'qnb']) {
      await backend.show(id, movers.includes(id) ? moved : DOLLAR);
    }
    return ['cib', 'cbe', 'qnb'].map(stateOf);
  };
  await pass(0);
  expect(await pass(3 * DAY)).toEqual(['working', 'working', 'working']);
  expect(await pass(HOUR, { USD: [48.3, 48.4] })).toEqual([
    'working',
    'working',
    'frozen',
  ]);
  expect(await pass(DAY, { USD: [48.4, 48.5] })).toEqual([
    'working',
    'frozen',
    'frozen',
  ]);
});

test('a source that is switched off says so', async () => {
  const { backend, stateOf } = await start();
  await backend.show('cib', DOLLAR);
  backend.sources.ids = ['cbe'];
  expect(stateOf('cib')).toBe('off');
});
