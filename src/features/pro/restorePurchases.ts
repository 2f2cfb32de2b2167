import { writeEntitlement } from './entitlementCache';
import type { BillingDependencies } from './refreshEntitlement';

export type RestoreOutcome = 'restored' | 'nothing_to_restore' | 'restore_failed';

export async function restorePurchases(dependencies: BillingDependencies): Promise<RestoreOutcome> {
  const storeEntitlement = await dependencies.billing.restore().catch(() => null);
  if (!storeEntitlement) return 'restore_failed';
  await writeEntitlement(dependencies, storeEntitlement);
  return storeEntitlement.isPro ? 'restored' : 'nothing_to_restore';
}
