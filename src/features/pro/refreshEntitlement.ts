import type { Services } from '@/services/services';

import { readEntitlement, writeEntitlement } from './entitlementCache';

export type BillingDependencies = Pick<Services, 'billing' | 'keyValueStore' | 'clock'>;

/** Caches the store's current answer. A failed store query leaves the cache unchanged. */
export async function refreshEntitlement(dependencies: BillingDependencies): Promise<void> {
  const cachedBefore = await readEntitlement(dependencies);
  const storeEntitlement = await dependencies.billing.getEntitlement().catch(() => null);
  if (!storeEntitlement) return;

  // Closing the payment sheet triggers a foreground refresh, whose answer can predate the
  // purchase. A purchase cached during the query is newer than that answer.
  const cachedAfter = await readEntitlement(dependencies);
  if (cachedAfter?.isPro && cachedAfter.source !== cachedBefore?.source) return;

  await writeEntitlement(dependencies, storeEntitlement);
}
