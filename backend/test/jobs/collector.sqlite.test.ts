import { HOUR, MINUTE, SECOND } from '@rates/contract';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { SourceError } from '../../src/sources/sourceError';
import { pageOf } from '../support/scriptedSources';
import { startTestBackend } from '../support/testBackend';

const page = async () => pageOf({ USD: [48.1, 48.2] });
const failing = (kind, retryAfterMs?) => async () => {
  throw new SourceError(kind, 'no', retryAfterMs);
};

/** Runs the collector for a while, and answers when each source was polled. */
async function pollsOver(duration, behaviours) {
  const times = Object.fromEntries(Object.keys(behaviours).map(id => [id, []]));
  const sources = {
    ids: Object.keys(behaviours),
    poll(id) {
      times[id].push(Math.round((Date.now() - start) / SECOND));
      return behaviours[id]();
    },
    close: async () => {},
  };
  const backend = await startTestBackend({ sources });
  const start = Date.now();
  backend.parts.collector.start();
  await vi.advanceTimersByTimeAsync(duration);
  backend.parts.collector.stop();
  await vi.advanceTimersByTimeAsync(HOUR);
  return { times, backend };
}

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
});
afterEach(() => {
  vi.useRealTimers();
});

it('polls each source every 60 s, staggered, however slow the others', async () => {
  const { times } = await pollsOver(200 * SECOND, {
    cbe: page,
    hdb: () =>
      new Promise(done => setTimeout(() => done(page()), 150 * SECOND)),
    cib: page,
  });

  expect(times).toEqual({
    cbe: [0, 60, 120, 180],
    hdb: [0, 150],
    cib: [0, 40, 100, 160],
  });
});

it.each([
  ['keeps its pace after a timeout', failing('unreachable'), [0, 1, 2, 3, 4]],
  ['leaves a site that refuses us', failing('blocked'), [0, 15, 30]],
  ['backs off from a missing page', failing('no-page'), [0, 1, 3, 7, 15, 30]],
  ['honours Retry-After', failing('unreachable', 20 * MINUTE), [0, 20]],
])('%s', async (_name, behaviour, minutes) => {
  const { times } = await pollsOver(31 * MINUTE, { cib: behaviour });

  expect(times.cib.slice(0, minutes.length)).toEqual(minutes.map(m => m * 60));
});

it('names the demo when no source answers, and only then', async () => {
  const mentionsDemo = ({ backend }) =>
    backend.logged.some(line => line.msg.includes('npm run demo'));
  const down = failing('unreachable');

  expect(mentionsDemo(await pollsOver(0, { cbe: down, cib: down }))).toBe(true);
  expect(mentionsDemo(await pollsOver(0, { cbe: down, cib: page }))).toBe(
    false,
  );
});
