import type { ActiveSubscription, Purchase } from 'expo-iap';

import { NO_ENTITLEMENT, type ProductId, type StoreEntitlement } from '@/domain/entitlement';

/** The product identifiers registered in App Store Connect and the Play Console. */
export const STORE_SKUS: Record<ProductId, string> = {
  lifetime: 'com.onrecord.app.pro.lifetime',
  monthly: 'com.onrecord.app.pro.monthly',
};

function findPurchase(purchases: Purchase[], productId: ProductId): Purchase | undefined {
  return purchases.find(
    (purchase) =>
      purchase.productId === STORE_SKUS[productId] && purchase.purchaseState === 'purchased',
  );
}

function getMonthlyEntitlement(
  purchases: Purchase[],
  subscriptions: ActiveSubscription[],
  now: Date,
): StoreEntitlement {
  const purchase = findPurchase(purchases, 'monthly');
  const subscription = subscriptions.find(({ productId }) => productId === STORE_SKUS.monthly);
  const renewal = subscription?.renewalInfoIOS;

  // Apple counts the billing grace period as entitled, but expo-iap omits that purchase.
  const gracePeriodEnd = renewal?.gracePeriodExpirationDate ?? 0;
  const isInGracePeriod = gracePeriodEnd > now.getTime();
  if (!purchase && !isInGracePeriod) return NO_ENTITLEMENT;

  const expiry = isInGracePeriod ? gracePeriodEnd : subscription?.expirationDateIOS;
  return {
    isPro: true,
    source: 'monthly',
    expiresAt: expiry ? new Date(expiry).toISOString() : null,
    isRenewing: renewal?.willAutoRenew ?? purchase?.isAutoRenewing ?? false,
  };
}

export function getStoreEntitlement(
  purchases: Purchase[],
  subscriptions: ActiveSubscription[],
  now: Date,
): StoreEntitlement {
  const monthly = getMonthlyEntitlement(purchases, subscriptions, now);
  if (!findPurchase(purchases, 'lifetime')) return monthly;
  return { isPro: true, source: 'lifetime', expiresAt: null, isRenewing: monthly.isRenewing };
}
