import { DAY, isStale, MINUTE } from '@rates/contract';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../support/testBackend';

const historyOf = backend =>
  backend.parts.database.db
    .selectFrom('history')
    .select(['buy', 'prev_buy'])
    .orderBy('at')
    .execute();

async function afterRise() {
  const backend = await startTestBackend();
  await backend.show('cib', { USD: [48.1, 48.3] });
  backend.clock.advance(MINUTE);
  await backend.show('cib', { USD: [48.25, 48.3] });
  backend.clock.advance(MINUTE);
  return backend;
}

describe('arrows', () => {
  it('move one side at a time', async () => {
    const backend = await afterRise();
    await backend.show('cib', { USD: [48.25, 48.28] });

    expect(await backend.quote('cib')).toMatchObject({
      buyDir: 'up',
      prevBuy: 48.1,
      buyChangedAt: '2027-01-06T10:01:00.000Z',
      sellDir: 'down',
      prevSell: 48.3,
      sellChangedAt: '2027-01-06T10:02:00.000Z',
      changedAt: '2027-01-06T10:02:00.000Z',
    });
  });

  it('outlast a failed poll and a restart, which add no history', async () => {
    const backend = await afterRise();
    const before = await backend.quote('cib');
    backend.sources.fail('cib');
    await backend.collect('cib');
    await backend.restart();
    await backend.show('cib', { USD: [48.25, 48.3] });

    expect(await backend.quote('cib')).toEqual({
      ...before,
      fetchedAt: '2027-01-06T10:02:00.000Z',
    });
    expect(await historyOf(backend)).toHaveLength(2);
  });

  it('are cleared by a switch to the transfer price, which is no news', async () => {
    const backend = await afterRise();
    await backend.show('cib', { USD: [48.25, 48.4, 'transfer'] });

    expect(await backend.quote('cib')).toMatchObject({
      kind: 'transfer',
      sell: 48.4,
      buyDir: 'flat',
      sellDir: 'flat',
      prevBuy: null,
    });
    expect((await historyOf(backend)).map(row => row.prev_buy)).toEqual([
      null,
      481_000,
      null,
    ]);
  });

  it("show a stale quote's return, which is no news either", async () => {
    const backend = await afterRise();
    backend.clock.advance(2 * DAY);
    await backend.show('cib', { USD: [48, 48.3] });

    expect((await backend.quote('cib')).buyDir).toBe('down');
    expect((await historyOf(backend)).at(-1).prev_buy).toBeNull();
  });

  it('keep history in order when the clock is set back', async () => {
    const backend = await afterRise();
    backend.clock.advance(-DAY);
    await backend.show('cib', { USD: [48, 48.3] });

    expect((await historyOf(backend)).at(-1).buy).toBe(480_000);
  });
});

describe('freshness', () => {
  const staleAt = async (backend, bank) => {
    const fetchedAt = Date.parse((await backend.quote(bank)).fetchedAt);
    return isStale({ fetchedAt }, backend.clock.now());
  };

  it('goes by the last read, not the last change', async () => {
    const backend = await startTestBackend();
    await backend.show('cib', { USD: [48.1, 48.2] });
    await backend.show('cbe', { USD: [48.1, 48.2] });
    backend.sources.fail('cbe');
    backend.clock.advance(3 * DAY);
    await backend.collect('cib', 'cbe');

    expect(await staleAt(backend, 'cib')).toBe(false);
    expect(await staleAt(backend, 'cbe')).toBe(true);
  });

  it("goes by a page's own date once that is over 14 days back", async () => {
    const backend = await startTestBackend();
    const dated = backend.clock.now() - 14 * DAY;
    await backend.show('cbe', { USD: [48.1, 48.2] }, dated);
    expect(await staleAt(backend, 'cbe')).toBe(false);

    backend.clock.advance(MINUTE);
    await backend.collect('cbe');
    expect(Date.parse((await backend.quote('cbe')).fetchedAt)).toBe(dated);
  });
});
