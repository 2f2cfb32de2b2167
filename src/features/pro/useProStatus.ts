import { queryOptions, useQuery } from '@tanstack/react-query';

import { getProStatus } from '@/domain/entitlement';
import { LOCAL_QUERY_KEY } from '@/features/common/localQueryKey';
import { useServices } from '@/services/ServicesContext';

import { type CacheDependencies, readEntitlement } from './entitlementCache';

export function createProStatusQuery(dependencies: CacheDependencies) {
  return queryOptions({
    queryKey: [LOCAL_QUERY_KEY, 'proStatus'],
    queryFn: async () => {
      const entitlement = await readEntitlement(dependencies);
      return {
        status: getProStatus(entitlement, dependencies.clock.getNow()),
        isRenewing: entitlement?.isRenewing ?? false,
      };
    },
  });
}

/** Undefined until the cached entitlement is read. Never waits for the store. */
export function useProStatus() {
  return useQuery(createProStatusQuery(useServices())).data;
}
