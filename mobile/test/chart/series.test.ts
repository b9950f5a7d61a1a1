import { DAY, HOUR } from '@rates/contract';
import { isUpToDate, periodOf } from '../../src/chart/series';
import {
  historyForm,
  historyReducer,
  MOST_SAVED_SERIES,
  seriesLoaded,
} from '../../src/store/historySlice';

const series = {
  key: 'cib USD 1D',
  points: [{ at: 10 * HOUR, buy: 481_000, sell: 482_000 }],
  knownUntil: 12 * HOUR,
};

const quote = (buy: number, changedAt: number) => ({
  buy: { price: buy, changedAt },
  sell: { price: 482_000, changedAt: 0 },
  fetchedAt: 3 * DAY,
});

test('a price that still holds is carried on to its last read', () => {
  const unchanged = quote(481_000, 10 * HOUR);
  expect(isUpToDate(series, unchanged)).toBe(true);
  expect(periodOf(series, '1D', unchanged)).toEqual({
    start: 2 * DAY,
    end: 3 * DAY,
  });
});

test.each([
  ['has moved', quote(481_500, 2 * DAY)],
  ['has moved and come back', quote(481_000, 2 * DAY)],
  ['is gone', undefined],
])('a line stops where it was saved if the price %s', (_, current) => {
  expect(isUpToDate(series, current)).toBe(false);
  expect(periodOf(series, '1D', current).end).toBe(12 * HOUR);
});

test('only the charts loaded last are saved, each once', () => {
  const keys = Array.from({ length: 40 }, (_, index) => `chart ${index}`);
  const saved = [...keys, 'chart 35']
    .map(key => seriesLoaded({ ...series, key }))
    .reduce(historyReducer, []);
  expect(new Set(saved.map(({ key }) => key))).toEqual(
    new Set(keys.slice(-MOST_SAVED_SERIES)),
  );
  expect(saved).toHaveLength(MOST_SAVED_SERIES);
});

test('a damaged saved chart is dropped, and the others kept', () => {
  const damaged = { ...series, points: [{ at: 1, buy: null, sell: 2 }] };
  expect(historyForm.parse([damaged, 7, series], 1)).toEqual([series]);
});
