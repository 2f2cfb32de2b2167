import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  requestPurchase,
  type ProductOrSubscription,
  type Purchase,
} from 'expo-iap';

import type { ProductId } from '@/domain/entitlement';
import type { PurchaseOutcome } from '@/services/billing';

import { STORE_SKUS } from './storeEntitlement';

export type PurchaseResult = PurchaseOutcome | 'already_owned';

const RESULTS_BY_ERROR_CODE = new Map<unknown, PurchaseResult>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'already_owned'],
  [ErrorCode.NetworkError, 'unreachable'],
  [ErrorCode.ServiceTimeout, 'unreachable'],
  [ErrorCode.ServiceDisconnected, 'unreachable'],
  [ErrorCode.BillingUnavailable, 'unreachable'],
  [ErrorCode.InitConnection, 'unreachable'],
]);

export function getErrorResult(error: unknown): PurchaseResult {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return RESULTS_BY_ERROR_CODE.get(code) ?? 'declined';
}

export async function fetchStoreProduct(
  productId: ProductId,
): Promise<ProductOrSubscription | undefined> {
  const type = productId === 'monthly' ? 'subs' : 'in-app';
  const products = await fetchProducts({ skus: [STORE_SKUS[productId]], type });
  // Play lists a product that it could not resolve, without a price.
  return products?.find(({ displayPrice }) => displayPrice !== '');
}

/** Opens the store's payment sheet. The outcome arrives in the library's listeners. */
export async function openPaymentSheet(product: ProductOrSubscription): Promise<void> {
  const sku = product.id;
  if (product.type === 'in-app') {
    await requestPurchase({ type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } });
    return;
  }
  const offerToken = product.subscriptionOffers?.[0]?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  await requestPurchase({
    type: 'subs',
    request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
  });
}

export function isUnacknowledged(purchase: Purchase): boolean {
  return (
    purchase.purchaseState === 'purchased' &&
    'isAcknowledgedAndroid' in purchase &&
    purchase.isAcknowledgedAndroid === false
  );
}

/** Play refunds a purchase that is not acknowledged within three days. Never rejects. */
export async function acknowledgePurchase(purchase: Purchase): Promise<void> {
  try {
    await finishTransaction({ purchase, isConsumable: false });
  } catch {
    // The purchase is valid regardless. The next entitlement query retries on Android, and
    // StoreKit delivers an unfinished transaction again at the next launch.
  }
}
