// Billing on the App Store and Google Play. Only the store on the phone is
// asked: no purchase is sent anywhere to be verified.
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
} from 'expo-iap';
import { getBundleId } from 'react-native-device-info';
import {
  isPlanId,
  PLAN_IDS,
  PLAN_PERIODS,
  type Billing,
  type Grant,
  type PlanId,
  type PurchaseResult,
} from './types';

/** Cheap when connected, and Play drops the connection at will. */
async function connect(): Promise<void> {
  if (!(await initConnection())) {
    throw new Error('The store is not available');
  }
}

async function subscriptions(): Promise<ProductSubscription[]> {
  await connect();
  const products = await fetchProducts({ skus: PLAN_IDS, type: 'subs' });
  return (products ?? []) as ProductSubscription[];
}

/** Play lists trials and discounts beside the plan; they have more phases. */
function basePlanOf(product: ProductSubscription | undefined) {
  return product?.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function statedExpiry(purchase: Purchase) {
  return 'expirationDateIOS' in purchase ? purchase.expirationDateIOS : null;
}

function expiryOf(purchase: Purchase, plan: PlanId): number {
  const now = Date.now();
  const stated = statedExpiry(purchase);
  // Apple's date is past in a grace period. Play tells only a server its date.
  return stated ? Math.max(stated, now) : now + PLAN_PERIODS[plan];
}

function grantOf(purchase: Purchase): Grant | null {
  const { productId, purchaseState } = purchase;
  const revoked = 'revocationDateIOS' in purchase && purchase.revocationDateIOS;
  if (!isPlanId(productId) || purchaseState !== 'purchased' || revoked) {
    return null;
  }
  const acknowledged =
    'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (!acknowledged) {
    // Play refunds what stays unacknowledged; the next check tries again.
    finishTransaction({ purchase }).catch(() => {});
  }
  return { productId, expiresAt: expiryOf(purchase, productId) };
}

async function currentEntitlement(): Promise<Grant | null> {
  await connect();
  const grants = (await getAvailablePurchases()).flatMap(
    purchase => grantOf(purchase) ?? [],
  );
  return grants.sort((a, b) => b.expiresAt - a.expiresAt)[0] ?? null;
}

/** The stores answer a request through events, not through its promise. */
async function paySheet(sku: PlanId): Promise<Purchase> {
  const product = (await subscriptions()).find(each => each.id === sku);
  const offerToken = basePlanOf(product)?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const listeners: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    listeners.push(
      purchaseErrorListener(reject),
      purchaseUpdatedListener(
        purchase => isPlanId(purchase.productId) && resolve(purchase),
        { dedupeTransactionIOS: false },
      ),
    );
    requestPurchase({
      type: 'subs',
      request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
    }).catch(reject);
  }).finally(() => listeners.forEach(listener => listener.remove()));
}

async function buy(productId: PlanId): Promise<PurchaseResult> {
  try {
    const bought = await paySheet(productId);
    if (bought.purchaseState === 'pending') {
      return 'pending';
    }
    // StoreKit may replay a lapsed transaction, which proves nothing.
    const lapsed = (statedExpiry(bought) ?? Infinity) < Date.now();
    const grant = grantOf(bought);
    return required(lapsed ? await currentEntitlement() : grant);
  } catch (error) {
    switch ((error as { code?: ErrorCode }).code) {
      case ErrorCode.UserCancelled:
        return 'cancelled';
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return 'pending';
      case ErrorCode.AlreadyOwned:
        return required(await currentEntitlement());
      default:
        throw error;
    }
  }
}

function required(grant: Grant | null): Grant {
  if (!grant) {
    throw new Error('The store lists no subscription after the purchase');
  }
  return grant;
}

export function createStoreBilling(): Billing {
  return {
    async getProducts() {
      const products = await subscriptions();
      return PLAN_IDS.flatMap(productId => {
        const product = products.find(each => each.id === productId);
        const price = (basePlanOf(product) ?? product)?.displayPrice;
        return price ? { productId, price } : [];
      });
    },
    purchase: buy,
    async restore() {
      await connect();
      await restorePurchases();
      return currentEntitlement();
    },
    currentEntitlement,
    onChange(listener) {
      const subscription = purchaseUpdatedListener(listener);
      return () => subscription.remove();
    },
    manage: productId =>
      deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: getBundleId(),
      }),
  };
}
