import {
  entitlementSchema,
  getProStatus,
  isProStatus,
  type Entitlement,
  type StoreEntitlement,
} from '@/domain/entitlement';
import type { Services } from '@/services/services';

const STORAGE_KEY = 'entitlement';

export type CacheDependencies = Pick<Services, 'keyValueStore' | 'clock'>;

/** Resolves null when the cache is absent or unreadable, so that it never blocks a write. */
export async function readEntitlement({
  keyValueStore,
}: Pick<Services, 'keyValueStore'>): Promise<Entitlement | null> {
  try {
    const json = await keyValueStore.getItem(STORAGE_KEY);
    return json === null ? null : entitlementSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export async function writeEntitlement(
  dependencies: CacheDependencies,
  storeEntitlement: StoreEntitlement,
): Promise<void> {
  const previous = await readEntitlement(dependencies);
  const entitlement: Entitlement = {
    ...storeEntitlement,
    lastVerifiedAt: dependencies.clock.getNow().toISOString(),
    hasBeenPro: storeEntitlement.isPro || (previous?.hasBeenPro ?? false),
  };
  await dependencies.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(entitlement));
}

/** Reads the cache only; it never waits for the store. */
export async function readIsPro(dependencies: CacheDependencies): Promise<boolean> {
  const entitlement = await readEntitlement(dependencies);
  return isProStatus(getProStatus(entitlement, dependencies.clock.getNow()));
}
