import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { ProductId, ProStatus } from '@/domain/entitlement';
import { useServices } from '@/services/ServicesContext';

/** The products that a user with `status` can still buy, and the selected one. */
export function usePlans(status: ProStatus) {
  const { billing } = useServices();
  const [selectedId, selectProduct] = useState<ProductId>('lifetime');
  const query = useQuery({
    queryKey: ['store', 'products'],
    queryFn: () => billing.getProducts(),
    enabled: status !== 'lifetime',
  });
  const products = query.data?.filter(({ id }) => id !== status) ?? [];

  return {
    products,
    selectedProduct: products.find(({ id }) => id === selectedId) ?? products[0],
    selectProduct,
    isLoading: query.isFetching,
    isUnreachable: query.isError && !query.isFetching,
    retry: () => void query.refetch(),
  };
}

export type Plans = ReturnType<typeof usePlans>;
