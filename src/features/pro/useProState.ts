import { useQuery } from '@tanstack/react-query';

import { getProStatus, type ProStatus } from '@/domain/entitlement';
import { LOCAL_QUERY_KEY } from '@/features/common/localQueryKey';
import { useServices } from '@/services/ServicesContext';

import { readEntitlement } from './entitlementCache';

export interface ProState {
  status: ProStatus;
  /** Monthly will be charged again, which is also possible with status 'lifetime'. */
  isRenewing: boolean;
}

/** Undefined until the cached entitlement is read. Never waits for the store. */
export function useProState(): ProState | undefined {
  const services = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'proState'],
    queryFn: async () => {
      const entitlement = await readEntitlement(services);
      return {
        status: getProStatus(entitlement, services.clock.getNow()),
        isRenewing: entitlement?.isRenewing ?? false,
      };
    },
  }).data;
}
