// A store that does what a test tells it. It follows the library's types, and
// shows how the app reacts, not that a real store agrees.
export const { ErrorCode } = jest.requireActual('expo-iap/build/types');

const listeners = { purchase: new Set(), error: new Set() };

const listenTo = event => listener => {
  listeners[event].add(listener);
  return { remove: () => listeners[event].delete(listener) };
};

export const fakeStore = {
  products: [],
  owned: [],
  listeners,
  emit: (event, payload) =>
    [...listeners[event]].forEach(listener => listener(payload)),
};

export const purchaseUpdatedListener = listenTo('purchase');
export const purchaseErrorListener = listenTo('error');
export const initConnection = jest.fn();
export const fetchProducts = jest.fn();
export const getAvailablePurchases = jest.fn();
export const requestPurchase = jest.fn();
export const finishTransaction = jest.fn();
export const restorePurchases = jest.fn();
export const deepLinkToSubscriptions = jest.fn();

beforeEach(() => {
  fakeStore.owned = [];
  fakeStore.products = [
    { id: 'ad_free_monthly', displayPrice: 'EGP 24.99' },
    { id: 'ad_free_yearly', displayPrice: 'EGP 199.99' },
  ];
  initConnection.mockReset().mockResolvedValue(true);
  fetchProducts.mockReset().mockImplementation(async () => fakeStore.products);
  getAvailablePurchases
    .mockReset()
    .mockImplementation(async () => fakeStore.owned);
  for (const call of [
    requestPurchase,
    finishTransaction,
    restorePurchases,
    deepLinkToSubscriptions,
  ]) {
    call.mockReset().mockResolvedValue(undefined);
  }
});
