import { refreshEntitlement } from '@/features/pro/refreshEntitlement';

import type { TestServices } from './createTestServices';

/** The store reports no purchase, and the app has cached that answer. */
export function endPro(services: TestServices): Promise<void> {
  services.billing.setOwnedProduct(null);
  return refreshEntitlement(services);
}
