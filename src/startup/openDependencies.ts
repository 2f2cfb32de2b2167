import type { Dependencies } from '@/database/dependencies';
import { openDatabase } from '@/database/openDatabase';
import { readIsPro } from '@/features/pro/entitlementCache';
import type { Services } from '@/services/services';

export async function openDependencies(services: Services): Promise<Dependencies> {
  const database = await openDatabase({ ...services, isPro: () => readIsPro(services) });
  return { ...services, database };
}
