// Real price series, replayed through the collector, the database and the API.
import { readFileSync } from 'node:fs';
import {
  BANK_IDS,
  bestBanks,
  MINUTE,
  SECOND,
  unpackQuote,
} from '@rates/contract';
import { describe, expect, it } from 'vitest';
import {
  startTestBackend,
  TestClock,
} from '../../backend/test/support/testBackend';

function rowsOf(name) {
  const file = new URL(
    `../../../shared/sources/series/${name}`,
    import.meta.url,
  );
  const [, ...lines] = readFileSync(file, 'utf8').trim().split(/\r?\n/);
  return lines.map(line => line.split(','));
}

const days = new Map();
for (const [date, code, ...prices] of rowsOf('cbe-usd-eur-2022-2026.csv')) {
  days.set(date, { ...days.get(date), [code]: prices.map(Number) });
}
const EVE = days.get('2024-03-05');
const DEVALUED = days.get('2024-03-06');

async function startOn(date) {
  return startTestBackend({ clock: new TestClock(`${date}T12:00:00Z`) });
}

async function pollAll(backend, banks, page, afterEach = async () => {}) {
  for (let poll = 0; poll < 3; poll++) {
    for (const bank of banks) {
      backend.clock.advance(SECOND);
      await backend.show(bank, page);
      await afterEach();
    }
  }
}

const buysOf = async (backend, code) =>
  (await backend.get(`/quotes?currency=${code}`)).map(quote => quote.buy);

describe("the central bank's dollar and euro, 2022 to 2026", () => {
  const banks = ['cbe', 'cib', 'hdb'];

  it(
    'gives the right arrows every day',
    async () => {
      const backend = await startOn('2022-01-01');
      const expected = { USD: {}, EUR: {} };
      for (const [date, page] of days) {
        backend.clock.set(`${date}T12:00:00Z`);
        await pollAll(backend, banks, page);
        for (const [code, [buy, sell]] of Object.entries(page)) {
          const quote = expected[code];
          for (const [side, price] of Object.entries({ buy, sell })) {
            if (sell >= buy && price !== quote[side]) {
              const move = price > quote[side] ? 'up' : 'down';
              quote[`${side}Dir`] = quote[side] ? move : 'flat';
              quote[side] = price;
            }
          }
          const shown = await backend.get(`/quotes?currency=${code}`);
          expect(shown, `${code} on ${date}`).toMatchObject(
            banks.map(() => quote),
          );
        }
      }

      const invalid = backend.logged.filter(
        l => l.reason === 'sell is below buy',
      );
      const shown = days.get('2022-03-08').EUR.join(' / ');
      expect(invalid).toMatchObject(banks.map(() => ({ code: 'EUR', shown })));
      expect(await buysOf(backend, 'USD')).toEqual([52.8875, 52.8875, 52.8875]);
    },
    10 * MINUTE,
  );

  it('never shows the devaluation at one bank alone, or a tenfold price', async () => {
    const backend = await startOn('2024-03-05');
    await pollAll(backend, banks, EVE);
    const tenfold = { USD: EVE.USD.map(price => price * 10) };
    for (let round = 0; round < 3; round++) {
      await pollAll(backend, ['cbe'], EVE);
      await pollAll(backend, ['cib'], DEVALUED);
      await pollAll(backend, ['hdb'], tenfold);
    }

    expect(await buysOf(backend, 'USD')).toEqual(banks.map(() => EVE.USD[0]));
  });

  it('marks no frozen price best when 18 of 32 pages freeze through it', async () => {
    const backend = await startOn('2024-03-05');
    await pollAll(backend, BANK_IDS, EVE);
    const moving = BANK_IDS.slice(0, 14);
    const frozen = BANK_IDS.slice(14);
    const best = async () => {
      const { now, readAges, units } = await backend.get('/sync');
      const quotes = units.map(({ id, quotes: [dollar] }) => ({
        ...unpackQuote(dollar, (now - readAges[id]) * SECOND),
        bankId: id,
      }));
      return Object.values(bestBanks(quotes, now * SECOND)).flat();
    };
    backend.clock.set('2024-03-06T09:00:00Z');
    await pollAll(backend, BANK_IDS, EVE);
    // Until a second bank shows the jump, it cannot be told from a typo.
    await backend.show(moving[13], DEVALUED);
    await pollAll(backend, moving, DEVALUED, async () => {
      expect((await best()).filter(bank => frozen.includes(bank))).toEqual([]);
    });

    expect(new Set(await best())).toEqual(new Set(moving.slice(1)));
  });
});

it(
  'publishes no gold row whose karats disagree',
  async () => {
    const backend = await startOn('2025-10-30');
    const rows = rowsOf('gold-2025-2026-with-misreads.csv');
    let published = 0;
    for (const [time, ...cells] of rows) {
      const [k24, k21, k18] = [0, 2, 4].map(column =>
        cells.slice(column, column + 2).map(Number),
      );
      backend.clock.set(time);
      await backend.show('isagha', { k24, k21, k18 });
      const [g24, g21, g18] = await backend.get('/gold');
      for (const side of ['buy', 'sell']) {
        expect(Math.abs((g24[side] * 7) / 8 / g21[side] - 1)).toBeLessThan(
          0.0021,
        );
        expect(Math.abs((g18[side] * 7) / 6 / g21[side] - 1)).toBeLessThan(
          0.0021,
        );
      }
      published += Date.parse(g21.fetchedAt) === backend.clock.now() ? 1 : 0;
    }

    console.log(`${published} of ${rows.length} gold readings were published`);
    expect(published / rows.length).toBeGreaterThan(0.7);
  },
  10 * MINUTE,
);
