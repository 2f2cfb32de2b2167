import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  getActiveSubscriptions,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  restorePurchases,
  type ProductOrSubscription,
  type Purchase,
} from 'expo-iap';

import { PRODUCT_IDS, type ProductId, type StoreEntitlement } from '@/domain/entitlement';
import type { Billing, Product, PurchaseOutcome } from '@/services/billing';

import { getStoreEntitlement, STORE_SKUS } from './storeEntitlement';
import {
  acknowledgePurchase,
  fetchStoreProduct,
  getErrorResult,
  isUnacknowledged,
  openPaymentSheet,
  type PurchaseResult,
} from './storePurchase';

/**
 * Rejects while offline, because the stores then answer from a cache that lacks the latest
 * renewal. `initConnection` is idempotent and reconnects after a disconnect.
 */
async function connectToStore(): Promise<void> {
  const { isConnected } = await NetInfo.fetch();
  if (isConnected === false) throw new Error('Store unreachable: NetInfo isConnected is false');
  if (!(await initConnection())) throw new Error('Store unreachable: initConnection is false');
}

async function getProducts(): Promise<Product[]> {
  await connectToStore();
  const products: Product[] = [];
  for (const id of PRODUCT_IDS) {
    const storeProduct = await fetchStoreProduct(id);
    if (storeProduct) products.push({ id, displayPrice: storeProduct.displayPrice });
  }
  if (products.length === 0) throw new Error('Store unreachable: the product list is empty');
  return products;
}

async function getEntitlement(): Promise<StoreEntitlement> {
  await connectToStore();
  const purchases = await getAvailablePurchases();
  await Promise.all(purchases.filter(isUnacknowledged).map(acknowledgePurchase));
  const subscriptions = await getActiveSubscriptions([STORE_SKUS.monthly]);
  return getStoreEntitlement(purchases, subscriptions, new Date());
}

async function restore(): Promise<StoreEntitlement> {
  await connectToStore();
  await restorePurchases();
  return getEntitlement();
}

function openSubscriptionSettings(): Promise<void> {
  return deepLinkToSubscriptions({
    skuAndroid: STORE_SKUS.monthly,
    packageNameAndroid: Constants.expoConfig?.android?.package,
  });
}

export function createBilling(): Billing {
  // By default NetInfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const purchaseListeners = new Set<() => void>();
  let activeRequest: { sku: string; resolve: (result: PurchaseResult) => void } | null = null;

  async function handlePurchaseUpdate(update: Purchase): Promise<void> {
    const request = activeRequest?.sku === update.productId ? activeRequest : null;
    if (update.purchaseState !== 'purchased') {
      request?.resolve(update.purchaseState === 'pending' ? 'pending' : 'declined');
      return;
    }
    await acknowledgePurchase(update);
    if (request) request.resolve('purchased');
    else purchaseListeners.forEach((listener) => listener());
  }

  purchaseUpdatedListener((update) => void handlePurchaseUpdate(update));
  purchaseErrorListener((error) => activeRequest?.resolve(getErrorResult(error)));

  /** An error can arrive both in the listener and as a rejection; the first result wins. */
  async function requestPayment(product: ProductOrSubscription): Promise<PurchaseResult> {
    const result = await new Promise<PurchaseResult>((resolve) => {
      activeRequest = { sku: product.id, resolve };
      openPaymentSheet(product).catch((error: unknown) => resolve(getErrorResult(error)));
    });
    activeRequest = null;
    return result;
  }

  async function purchase(productId: ProductId): Promise<PurchaseOutcome> {
    try {
      await connectToStore();
      const product = await fetchStoreProduct(productId);
      if (!product) return 'unreachable';
      const result = await requestPayment(product);
      if (result !== 'already_owned') return result;
      // Play also reports "already owned" for a purchase whose payment is still pending.
      return (await getEntitlement()).source === productId ? 'purchased' : 'pending';
    } catch {
      return 'unreachable';
    }
  }

  return {
    getProducts,
    purchase,
    restore,
    getEntitlement,
    openSubscriptionSettings,
    addPurchaseListener(listener) {
      purchaseListeners.add(listener);
      return () => purchaseListeners.delete(listener);
    },
  };
}
