import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  deepLinkToSubscriptions,
  fakeStore,
  fetchProducts,
  requestPurchase,
} from 'expo-iap';
import { renderApp, setAppState, withDemo } from '../support/renderApp';

withDemo({ empty: true });

const press = async (role: string, name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(role, { name }));

const ads = () =>
  screen.queryAllByTestId('ad-banner', { includeHiddenElements: true });

async function openSubscription() {
  await renderApp();
  await press('tab', 'الإعدادات');
  await press('button', /^الاشتراك/);
}

test('a pending payment removes the ads once it clears, until the plan lapses', async () => {
  const purchase = { productId: 'ad_free_yearly', purchaseState: 'pending' };
  requestPurchase.mockImplementation(async () => {
    fakeStore.owned = [purchase];
    fakeStore.emit('purchase', purchase);
  });
  await openSubscription();
  await press('radio', /EGP 199.99/);
  await press('button', 'اشترك');
  await screen.findByText(/الدفع قيد التأكيد/);
  expect(requestPurchase.mock.calls[0][0].request.apple.sku).toBe(
    purchase.productId,
  );
  expect(ads()).not.toHaveLength(0);

  purchase.purchaseState = 'purchased';
  await act(async () => fakeStore.emit('purchase', purchase));
  await screen.findByText('تمت إزالة الإعلانات');
  expect(ads()).toHaveLength(0);
  await press('button', 'إدارة الاشتراك');
  expect(deepLinkToSubscriptions).toHaveBeenCalledWith(
    expect.objectContaining({ skuAndroid: purchase.productId }),
  );

  await setAppState('background');
  fakeStore.owned = [];
  await setAppState('active');
  await waitFor(() => expect(ads()).not.toHaveLength(0));
});

test("without the store's prices nothing can be bought, until a retry brings them", async () => {
  fetchProducts.mockRejectedValue(new Error('Service unavailable'));
  await openSubscription();
  await screen.findByText('تعذّر تحميل الأسعار من المتجر.');
  expect(screen.getByRole('button', { name: 'اشترك' })).toBeDisabled();

  fetchProducts.mockResolvedValue(fakeStore.products);
  await press('button', 'أعد المحاولة');
  await screen.findByText(/EGP 24.99/);
  expect(screen.getByRole('button', { name: 'اشترك' })).toBeEnabled();
});
