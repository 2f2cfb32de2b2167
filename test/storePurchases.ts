import type { PurchaseAndroid } from 'expo-iap';

import { STORE_SKUS } from '@/device/storeEntitlement';
import type { ProductId } from '@/domain/entitlement';

/** A completed, acknowledged purchase as expo-iap reports it. */
export function buildStorePurchase(
  productId: ProductId,
  overrides: Partial<PurchaseAndroid> = {},
): PurchaseAndroid {
  return {
    id: `${productId}-purchase`,
    productId: STORE_SKUS[productId],
    purchaseState: 'purchased',
    isAcknowledgedAndroid: true,
    isAutoRenewing: productId === 'monthly',
    quantity: 1,
    store: 'google',
    transactionDate: 0,
    ...overrides,
  };
}
