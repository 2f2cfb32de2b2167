import { addPurchase, NO_ENTITLEMENT, type ProductId } from '@/domain/entitlement';
import type { PurchaseOutcome } from '@/services/billing';

import { readEntitlement, writeEntitlement } from './entitlementCache';
import type { BillingDependencies } from './refreshEntitlement';

/** Grants Pro on the purchase result alone, so that a failed query cannot withhold it. */
export async function purchaseProduct(
  dependencies: BillingDependencies,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const outcome = await dependencies.billing.purchase(productId);
  if (outcome === 'purchased') {
    const current = (await readEntitlement(dependencies)) ?? NO_ENTITLEMENT;
    await writeEntitlement(dependencies, addPurchase(current, productId));
  }
  return outcome;
}
