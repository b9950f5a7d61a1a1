import { DAY, HOUR, MINUTE } from '@rates/contract';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../support/testBackend';

const rejections = backend =>
  backend.logged.filter(line => line.msg === 'quote rejected');

async function poll(backend, times, ...ids) {
  for (let round = 0; round < times; round++) {
    for (const id of ids) {
      backend.clock.advance(MINUTE);
      await backend.collect(id);
    }
  }
}

async function withDollarAt(prices, ...ids) {
  const backend = await startTestBackend();
  for (const id of ids) {
    await backend.show(id, { USD: prices });
  }
  return backend;
}

describe('validation', () => {
  it.each([
    [[48.3, 48.2], 'sell is below buy'],
    [[0, 48.2], 'blank, zero or negative'],
    [[-48.1, 48.2], 'blank, zero or negative'],
    [[48.1, 1e30], 'impossibly large'],
    [[48.1, 58], 'more than 20%'],
  ])('keeps the old price for %j and logs it once', async (prices, reason) => {
    const backend = await withDollarAt([48.1, 48.2], 'cib');
    backend.sources.show('cib', { USD: prices });
    await poll(backend, 2, 'cib');
    await backend.restart();
    await poll(backend, 2, 'cib');

    expect(await backend.quote('cib')).toMatchObject({
      buy: 48.1,
      sell: 48.2,
      fetchedAt: '2027-01-06T10:00:00.000Z',
    });
    expect(rejections(backend)).toMatchObject([
      {
        level: 'error',
        source: 'cib',
        reason: expect.stringContaining(reason),
      },
    ]);
  });

  it('accepts exactly 20%, and no more', async () => {
    const backend = await withDollarAt([30.85, 30.95], 'cib', 'cbe');
    await backend.show('cib', { USD: [37.02, 37.14] });
    await backend.show('cbe', { USD: [37.0201, 37.14] });

    expect((await backend.quote('cib')).buy).toBe(37.02);
    expect((await backend.quote('cbe')).buy).toBe(30.85);
  });

  it('takes a zero for a currency never quoted as no quote', async () => {
    const backend = await startTestBackend();
    await backend.show('cib', {
      USD: [48.1, 48.2],
      JOD: [0, 0],
      OMR: [0, 125],
    });

    expect(await backend.get('/quotes?bank=cib')).toHaveLength(1);
    expect(rejections(backend)).toEqual([]);
  });

  it('rejects a yen price that is not per 100', async () => {
    const backend = await startTestBackend();
    await backend.show('cib', { USD: [48.1, 48.2], JPY: [0.32, 0.33] });

    expect(await backend.quote('cib', 'JPY')).toBeUndefined();
  });

  it('lets a typo in the dollar cost only the dollar', async () => {
    const backend = await withDollarAt([48.1, 48.2], 'cib');
    await backend.show('cib', { USD: [481, 482], JPY: [32, 33] });

    expect((await backend.quote('cib', 'JPY')).buy).toBe(32);
  });
});

describe('a first quote from an unrecorded layout', () => {
  it('must be within 10% of the published median', async () => {
    const backend = await withDollarAt([48.1, 48.2], 'cib');
    await backend.show('hdb', { USD: [48.3, 48.4] });
    await backend.show('qnb', { USD: [56, 56.1] });

    expect((await backend.quote('hdb')).buy).toBe(48.3);
    expect(await backend.quote('qnb')).toBeUndefined();
  });

  it('waits for a second bank, and then both show', async () => {
    const backend = await withDollarAt([48.1, 48.2], 'hdb');
    await backend.show('saib', { USD: [4.81, 4.82] });
    expect(await backend.get('/quotes?currency=USD')).toEqual([]);

    await backend.show('qnb', { USD: [48.3, 48.4] });
    const shown = await backend.get('/quotes?currency=USD');
    expect(shown.map(quote => quote.bankId)).toEqual(['qnb', 'hdb']);
  });

  it('is not confirmed by a stale quote', async () => {
    const backend = await withDollarAt([48.1, 48.2], 'cib');
    backend.clock.advance(DAY + 1);
    await backend.show('hdb', { USD: [48.1, 48.2] });

    expect(await backend.quote('hdb')).toBeUndefined();
  });
});

describe('a jump', () => {
  it('shows on the third poll when another bank jumps too', async () => {
    const backend = await withDollarAt([30.85, 30.95], 'cib', 'cbe');
    backend.sources.show('cib', { USD: [49.4, 49.5] });
    backend.sources.show('cbe', { USD: [49.5, 49.6] });
    await poll(backend, 2, 'cib', 'cbe');
    expect(await backend.quote('cib')).toMatchObject({
      buy: 30.85,
      jump: 'witnessed',
    });

    await backend.restart();
    await poll(backend, 1, 'cib');
    expect(await backend.quote('cib')).toMatchObject({
      buy: 49.4,
      prevBuy: 30.85,
      buyDir: 'up',
      jump: 'none',
    });
  });

  it('never shows at one bank alone, and is forgotten when it ends', async () => {
    const backend = await withDollarAt([30.85, 30.95], 'cib', 'cbe');
    backend.sources.show('cib', { USD: [49.4, 49.5] });
    await poll(backend, 10, 'cib', 'cbe');
    expect(await backend.quote('cib')).toMatchObject({
      buy: 30.85,
      jump: 'lone',
    });

    await backend.show('cib', { USD: [30.85, 30.95] });
    expect((await backend.quote('cib')).jump).toBe('none');
  });

  it('never shows a slipped decimal point, even at two banks', async () => {
    const backend = await withDollarAt([30.85, 30.95], 'cib', 'cbe');
    backend.sources.show('cib', { USD: [308.5, 309.5] });
    backend.sources.show('cbe', { USD: [308.5, 309.5] });
    await poll(backend, 5, 'cib', 'cbe');

    const shown = await backend.get('/quotes?currency=USD');
    expect(shown.map(quote => quote.buy)).toEqual([30.85, 30.85]);
  });

  it('counts its polls afresh when it is unsteady', async () => {
    const backend = await withDollarAt([30.85, 30.95], 'cib', 'cbe');
    backend.clock.advance(MINUTE);
    await backend.show('cbe', { USD: [49.5, 49.6] });
    for (const buy of [49, 49, 40, 49, 49]) {
      await backend.show('cib', { USD: [buy, buy + 0.1] });
    }

    expect((await backend.quote('cib')).buy).toBe(30.85);
  });

  it('is not witnessed by a price that has not changed since', async () => {
    const backend = await withDollarAt([49.5, 49.6], 'cbe');
    backend.clock.advance(HOUR);
    await backend.show('cib', { USD: [30.85, 30.95] });
    backend.sources.show('cib', { USD: [49.4, 49.5] });
    await poll(backend, 4, 'cib', 'cbe');

    expect((await backend.quote('cib')).buy).toBe(30.85);
  });

  it("follows the bank's own dollar where no other bank quotes", async () => {
    const backend = await withDollarAt([30.85, 30.95], 'cbe');
    await backend.show('cib', {
      USD: [30.85, 30.95],
      JOD: [43.4, 43.7],
      OMR: [80, 80.4],
    });
    backend.sources.show('cbe', { USD: [49.5, 49.6] });
    backend.sources.show('cib', {
      JOD: [69.5, 70],
      OMR: [200, 201],
      USD: [49.4, 49.5],
    });
    await poll(backend, 3, 'cbe', 'cib');

    expect((await backend.quote('cib', 'JOD')).buy).toBe(69.5);
    expect((await backend.quote('cib', 'OMR')).buy).toBe(80);
  });

  it("shows on the operator's word, for the prices that they saw", async () => {
    const backend = await withDollarAt([30.85, 30.95], 'cib');
    await backend.show('cib', { USD: [49.4, 49.5] });
    const accept = (buy, sell) =>
      backend.parts.ledger.acceptHold('cib', 'USD', { buy, sell });

    await expect(accept(490_000, 495_000)).rejects.toThrow('49.4 / 49.5');
    await accept(494_000, 495_000);
    expect((await backend.quote('cib')).buy).toBe(49.4);
    await expect(accept(494_000, 495_000)).rejects.toThrow('no USD on hold');
  });
});
