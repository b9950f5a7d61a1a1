import { expect, it, onTestFinished, vi } from 'vitest';
import { POLL_EVERY } from '../../src/jobs/pollDelay';
import { isDeadEnd } from '../../src/sources/failures';
import { LIMITS } from '../../src/sources/limits';
import { ReaderPool } from '../../src/sources/readerPool';
import { silentLog, tempFile } from './support/fakeSites';

// No known page hangs the real reader, so this one misbehaves on request.
const UNRULY_READER = `let reads = 0;
export default ({ sourceId }) => {
  if (sourceId === 'counted') return { reading: ++reads };
  const hoard = [];
  while (sourceId === 'stuck');
  while (sourceId === 'greedy') hoard.push(new Array(100_000).fill(0));
  if (sourceId === 'buggy') throw new TypeError('a bug');
  return { reading: sourceId };
};`;

function startPool(readMs) {
  const worker = tempFile('reader.mjs', UNRULY_READER);
  const pool = new ReaderPool({ ...LIMITS, readMs }, silentLog, worker);
  onTestFinished(() => pool.close());
  const read = sourceId => pool.read({ sourceId }).catch(error => error);
  return { pool, read };
}

it('reads other pages while one is stuck, until it closes', async () => {
  const { pool, read } = startPool(600_000);
  const stuck = read('stuck');
  expect(await Promise.all(['a', 'b', 'c'].map(read))).toEqual(['a', 'b', 'c']);
  await pool.close();
  expect(await stuck).toBeInstanceOf(Error);
});

it('stops stuck pages, and does not charge the wait to the next', async () => {
  const { read } = startPool(3000);
  const [first, , next] = await Promise.all(['stuck', 'stuck', 'a'].map(read));
  expect(first).toMatchObject({
    kind: 'unreadable',
    message: 'reading the page took over 3 s',
  });
  expect(isDeadEnd(first)).toBe(false);
  expect(next).toBe('a');
});

it('keeps its thread from one round to the next, but not for ever', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const { read } = startPool(50_000);
  const readAfter = async ms => {
    await vi.advanceTimersByTimeAsync(ms);
    return read('counted');
  };

  expect(await readAfter(0)).toBe(1);
  expect(await readAfter(POLL_EVERY)).toBe(2);
  expect(await readAfter(10 * POLL_EVERY)).toBe(1);
});

it.each([
  ['greedy', /memory/],
  ['buggy', /a bug/],
])('outlives a %s reader', async (sourceId, cause) => {
  const { read } = startPool(50_000);
  expect(await read(sourceId)).toMatchObject({
    kind: 'unreadable',
    message: expect.stringMatching(cause),
  });
  expect(await read('a')).toBe('a');
});
