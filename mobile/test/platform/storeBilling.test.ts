import { DAY } from '@rates/contract';
import {
  ErrorCode,
  fakeStore,
  finishTransaction,
  initConnection,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { billingFor } from '../../src/platform/billing';

const MONTHLY = 'ad_free_monthly';
// Even a demo server gets the real store on a phone.
const billing = billingFor(true);

const bought = (fields = {}) => ({
  productId: MONTHLY,
  purchaseState: 'purchased',
  ...fields,
});

function sheetEndsWith(event: string, payload: object) {
  requestPurchase.mockImplementation(async () => {
    setTimeout(() => fakeStore.emit(event, payload));
  });
}

test("offers the store's plans in order, and leaves out one that it lacks", async () => {
  fakeStore.products.reverse();
  expect(await billing.getProducts()).toEqual([
    { productId: MONTHLY, price: 'EGP 24.99' },
    { productId: 'ad_free_yearly', price: 'EGP 199.99' },
  ]);
  fakeStore.products.pop();
  expect(await billing.getProducts()).toHaveLength(1);
});

test("shows and buys Play's base plan, not a trial listed before it", async () => {
  const offer = (displayPrice, offerTokenAndroid, phases) => ({
    displayPrice,
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList: Array(phases).fill({}) },
  });
  const subscriptionOffers = [
    offer('Free', 'trial', 2),
    offer('25', 'base', 1),
  ];
  fakeStore.products = [
    { id: MONTHLY, displayPrice: 'Free', subscriptionOffers },
  ];
  sheetEndsWith('purchase', bought());

  expect(await billing.getProducts()).toEqual([
    { productId: MONTHLY, price: '25' },
  ]);
  await billing.purchase(MONTHLY);
  expect(requestPurchase.mock.calls[0][0].request.google).toEqual({
    skus: [MONTHLY],
    subscriptionOffers: [{ sku: MONTHLY, offerToken: 'base' }],
  });
});

test('grants a purchase, acknowledges it, and stops listening', async () => {
  const purchase = bought({ expirationDateIOS: Date.now() + 30 * DAY });
  sheetEndsWith('purchase', purchase);
  expect(await billing.purchase(MONTHLY)).toEqual({
    productId: MONTHLY,
    expiresAt: purchase.expirationDateIOS,
  });
  expect(finishTransaction).toHaveBeenCalledWith({ purchase });
  expect(Object.values(fakeStore.listeners)).toEqual([new Set(), new Set()]);
});

test.each([
  ['cancelled', 'error', { code: ErrorCode.UserCancelled }],
  ['pending', 'error', { code: ErrorCode.DeferredPayment }],
  ['pending', 'purchase', bought({ purchaseState: 'pending' })],
])('reports %s from the %s event', async (result, event, payload) => {
  sheetEndsWith(event, payload);
  expect(await billing.purchase(MONTHLY)).toBe(result);
  expect(finishTransaction).not.toHaveBeenCalled();
});

test('fails when the request does, or a lapsed transaction is replayed', async () => {
  const error = { code: ErrorCode.NetworkError };
  requestPurchase.mockRejectedValue(error);
  await expect(billing.purchase(MONTHLY)).rejects.toBe(error);

  sheetEndsWith('purchase', bought({ expirationDateIOS: Date.now() - DAY }));
  await expect(billing.purchase(MONTHLY)).rejects.toThrow('no subscription');
});

test('buying what is already owned grants it', async () => {
  fakeStore.owned = [bought()];
  sheetEndsWith('error', { code: ErrorCode.AlreadyOwned });
  expect(await billing.purchase(MONTHLY)).toMatchObject({ productId: MONTHLY });
});

test('pending, refunded and unrelated purchases are no subscription', async () => {
  fakeStore.owned = [
    bought({ purchaseState: 'pending' }),
    bought({ revocationDateIOS: Date.now() }),
    bought({ productId: 'something_else' }),
  ];
  expect(await billing.currentEntitlement()).toBeNull();
});

test('an acknowledgement that failed is tried again, and only until it holds', async () => {
  finishTransaction.mockRejectedValue(new Error('Service unavailable'));
  for (const isAcknowledgedAndroid of [false, false, true]) {
    fakeStore.owned = [bought({ isAcknowledgedAndroid })];
    expect(await billing.currentEntitlement()).not.toBeNull();
  }
  expect(finishTransaction).toHaveBeenCalledTimes(2);
});

test('a store that will not connect gives no answer, rather than "none"', async () => {
  initConnection.mockResolvedValue(false);
  await expect(billing.currentEntitlement()).rejects.toThrow('not available');
});

test('restoring first syncs with the store account', async () => {
  restorePurchases.mockImplementation(async () => {
    fakeStore.owned = [bought()];
  });
  expect(await billing.restore()).toMatchObject({ productId: MONTHLY });
});
