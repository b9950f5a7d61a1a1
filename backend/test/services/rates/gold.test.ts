import { MINUTE } from '@rates/contract';
import { expect, it } from 'vitest';
import { startTestBackend } from '../../support/testBackend';

const SECOND_SOURCE = 'gold-price-today';

function karats(buy, sell) {
  const of = karat => [buy, sell].map(p => Math.round((p * karat) / 21));
  return { k24: of(24), k21: of(21), k18: of(18) };
}

const item = async (backend, name = 'k21') =>
  (await backend.get('/gold')).find(row => row.item === name);

async function withBothSources() {
  const backend = await startTestBackend();
  await backend.show(SECOND_SOURCE, karats(6230, 6280));
  await backend.show('isagha', karats(6250, 6300));
  backend.clock.advance(MINUTE);
  return backend;
}

it('lists five items from the first source, computing what it lacks', async () => {
  const backend = await startTestBackend();
  await backend.show('isagha', {
    ...karats(6255, 6300),
    pound: [50040, 50400],
  });

  expect(await backend.get('/gold')).toMatchObject([
    { item: 'k24', sell: 7200, source: 'isagha', sellDir: 'flat' },
    { item: 'k21', buy: 6255 },
    { item: 'k18', sell: 5400 },
    { item: 'pound', buy: 50040, computed: false },
    { item: 'ounce', sell: 223945.2, computed: true },
  ]);
});

it('draws arrows and history as for a bank', async () => {
  const backend = await withBothSources();
  await backend.show('isagha', karats(6250, 6290));

  expect(await item(backend)).toMatchObject({
    buyDir: 'flat',
    sellDir: 'down',
    prevSell: 6300,
  });
  expect(await backend.get('/history?item=k21&range=1D')).toMatchObject([
    { item: 'k21', sell: 6300 },
    { item: 'k21', sell: 6290 },
  ]);
});

it.each([
  ['disagree', { ...karats(6260, 6310), k18: [5400, 5450] }],
  ['are incomplete', { k24: [7154, 7211], k21: [6260, 6310] }],
])('rejects the whole page when its karats %s', async (_name, page) => {
  const backend = await withBothSources();
  const before = await backend.get('/gold');
  await backend.show('isagha', page);

  expect(await backend.get('/gold')).toEqual(before);
  expect(backend.logged).toContainEqual(
    expect.objectContaining({ level: 'error', code: 'k18' }),
  );
});

it('replaces a pound that is out of proportion with its weight in gold', async () => {
  const backend = await startTestBackend();
  await backend.show('isagha', { ...karats(6250, 6300), pound: [5000, 5040] });

  expect(await item(backend, 'pound')).toMatchObject({
    buy: 50000,
    computed: true,
  });
});

it('falls back after 15 minutes and returns, with no arrow either time', async () => {
  const backend = await withBothSources();
  await backend.show('isagha', karats(6260, 6310));
  backend.sources.fail('isagha');
  backend.clock.advance(14 * MINUTE);
  await backend.collect('isagha', SECOND_SOURCE);
  expect(await item(backend)).toMatchObject({ source: 'isagha', buyDir: 'up' });

  backend.clock.advance(MINUTE);
  await backend.collect('isagha', SECOND_SOURCE);
  expect(await item(backend)).toMatchObject({
    source: SECOND_SOURCE,
    buy: 6230,
    buyDir: 'flat',
  });

  await backend.show('isagha', karats(6270, 6320));
  expect(await item(backend)).toMatchObject({
    source: 'isagha',
    buy: 6270,
    buyDir: 'flat',
  });
});

it('does not fall back because the collector itself was away', async () => {
  const backend = await withBothSources();
  backend.clock.advance(60 * MINUTE);
  await backend.collect(SECOND_SOURCE);

  expect((await item(backend)).source).toBe('isagha');
});

it('does not fall back on a source that contradicts the price on show', async () => {
  const backend = await startTestBackend();
  await backend.show('isagha', karats(6250, 6300));
  backend.sources.show(SECOND_SOURCE, karats(62500, 63000));
  backend.sources.fail('isagha');
  backend.clock.advance(20 * MINUTE);
  await backend.collect('isagha', SECOND_SOURCE);

  expect((await item(backend)).buy).toBe(6250);
});

it('takes a jump only when the other source shows it too', async () => {
  const backend = await withBothSources();
  for (let poll = 0; poll < 4; poll++) {
    await backend.show('isagha', karats(9000, 9100));
  }
  expect((await item(backend)).buy).toBe(6250);

  await backend.show(SECOND_SOURCE, karats(9010, 9110));
  await backend.collect('isagha');
  expect(await item(backend)).toMatchObject({ buy: 9000, buyDir: 'up' });
  expect((await item(backend, 'pound')).buy).toBe(72000);
});
