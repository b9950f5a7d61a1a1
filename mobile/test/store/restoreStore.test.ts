import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { selectBankQuotes } from '../../src/store/rateSelectors';
import { ratesForm, syncReplied } from '../../src/store/ratesSlice';
import { restoreStore } from '../../src/store/restoreStore';
import { sortChosen } from '../../src/store/uiPrefsSlice';
import { reply, unit } from '../support/wire';

const synced = syncReplied({
  reply: reply('a', unit('cib', 481_000)),
  receivedAt: Date.now(),
});
const restored = async () => (await restoreStore()).getState();

beforeEach(() => AsyncStorage.clear());

test('opens what the first release stored', async () => {
  await AsyncStorage.setMany({
    rates:
      '{"version":1,"data":{"digest":"a","demo":false,"readAt":{"cib":1800000000000},"units":{"cib":{"id":"cib","hash":"h","quotes":[["USD",482500,1000,1500,0,1800000000,0,60,0,0]]}}}}',
    uiPrefs:
      '{"version":1,"data":{"sortKey":"sell","sortDir":"asc","lastTab":"Gold"}}',
  });
  const state = await restored();
  expect(selectBankQuotes(state, 'USD')).toMatchObject([
    { buy: { price: 482_500, previous: 481_000 }, sell: { price: 483_500 } },
  ]);
  expect(state.uiPrefs).toEqual({
    sortKey: 'sell',
    sortDir: 'asc',
    lastTab: 'Gold',
  });
});

test('keeps the last of several quick changes', async () => {
  const store = await restoreStore();
  store.dispatch(sortChosen({ sortKey: 'buy', sortDir: 'asc' }));
  store.dispatch(sortChosen({ sortKey: 'sell', sortDir: 'asc' }));
  await waitFor(async () =>
    expect((await restored()).uiPrefs.sortKey).toBe('sell'),
  );
});

test('a cache that is cut short or has a value replaced opens whole or empty', async () => {
  (await restoreStore()).dispatch(synced);
  const text = await AsyncStorage.getItem('rates');
  const numbers = [...text.matchAll(/\b\d+/g)];
  const damaged = fc.oneof(
    fc.nat(text.length - 1).map(length => text.slice(0, length)),
    fc.json().map(data => `{"version":1,"data":${data}}`),
    fc
      .tuple(fc.constantFrom(...numbers), fc.constantFrom('null', '"x"', '[]'))
      .map(
        ([{ 0: found, index }, junk]) =>
          text.slice(0, index) + junk + text.slice(index + found.length),
      ),
  );
  await fc.assert(
    fc.asyncProperty(damaged, async stored => {
      await AsyncStorage.setItem('rates', stored);
      expect((await restored()).rates).toEqual(ratesForm.defaults);
    }),
    { seed: 9, numRuns: 200 },
  );
});

test('works while storage fails, and saves once it is back', async () => {
  const broken = ['getItem', 'setItem'].map(method =>
    jest.spyOn(AsyncStorage, method).mockRejectedValue(new Error('Disk full')),
  );
  const store = await restoreStore();
  store.dispatch(synced);
  await new Promise(setImmediate);
  expect(selectBankQuotes(store.getState(), 'USD')).toHaveLength(1);

  broken.forEach(spy => spy.mockRestore());
  store.dispatch({ type: 'any' });
  await waitFor(async () => expect((await restored()).rates.digest).toBe('a'));
});
