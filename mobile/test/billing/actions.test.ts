import { DAY } from '@rates/contract';
import { getAvailablePurchases } from 'expo-iap';
import {
  buyPlan,
  CHECK_TIMEOUT,
  checkEntitlement,
} from '../../src/billing/actions';
import { createLocalBilling } from '../../src/platform/billing/localBilling';
import { createAppStore } from '../../src/store';
import {
  selectShowsAds,
  storeAnswered,
} from '../../src/store/entitlementSlice';
import { networkChanged } from '../../src/store/syncSlice';

const nowhere = { read: () => null, write() {} };
const localBilling = () => createLocalBilling(nowhere, nowhere);

function lapsedSubscriber(daysAgo: number) {
  const store = createAppStore();
  const expiresAt = Date.now() - daysAgo * DAY;
  const grant = { productId: 'ad_free_yearly', expiresAt };
  store.dispatch(storeAnswered({ grant, now: expiresAt - DAY }));
  return store;
}

async function showsAdsAfterCheck(store) {
  await store.dispatch(checkEntitlement());
  return selectShowsAds(store.getState());
}

afterEach(() => jest.useRealTimers());

test('"expired" from the store ends the subscription at once', async () => {
  expect(await showsAdsAfterCheck(lapsedSubscriber(1))).toBe(true);
});

test('a failing store leaves the days of trust', async () => {
  getAvailablePurchases.mockRejectedValue(new Error('Service unavailable'));
  expect(await showsAdsAfterCheck(lapsedSubscriber(6))).toBe(false);
  expect(await showsAdsAfterCheck(lapsedSubscriber(8))).toBe(true);
});

test("offline, the store's empty cache is not taken for an answer", async () => {
  const store = lapsedSubscriber(1);
  store.dispatch(networkChanged(false));
  expect(await showsAdsAfterCheck(store)).toBe(false);
});

test('a fresh install waits for the store before any ad, but not for ever', () => {
  jest.useFakeTimers();
  getAvailablePurchases.mockReturnValue(new Promise(() => {}));
  const store = createAppStore();
  store.dispatch(checkEntitlement());
  expect(selectShowsAds(store.getState())).toBe(false);
  jest.advanceTimersByTime(CHECK_TIMEOUT);
  expect(selectShowsAds(store.getState())).toBe(true);
});

test('a slow check does not undo a purchase made meanwhile', async () => {
  let answer;
  getAvailablePurchases.mockReturnValue(new Promise(done => (answer = done)));
  const store = createAppStore();
  const showsAds = showsAdsAfterCheck(store);
  await store.dispatch(buyPlan(localBilling(), 'ad_free_monthly'));
  answer([]);
  expect(await showsAds).toBe(false);
});

test.each(['cancelled', 'pending', 'failed'])(
  'a %s purchase changes nothing',
  async ending => {
    const billing = localBilling();
    billing.answerWith(ending);
    for (const store of [createAppStore(), lapsedSubscriber(1)]) {
      const before = store.getState().entitlement;
      const buying = store.dispatch(buyPlan(billing, 'ad_free_monthly'));
      expect(await buying).toBe(ending);
      expect(store.getState().entitlement).toBe(before);
    }
  },
);
