import { type QueryKey, useQuery } from '@tanstack/react-query';

import type { Operation } from '@/database/database';

import { useDependencies } from './DependenciesContext';
import { LOCAL_QUERY_KEY } from './localQueryKey';

/** `key` must hold every value that `operation` depends on. */
export function useDatabaseQuery<Result>(key: QueryKey, operation: Operation<Result>) {
  const { database } = useDependencies();
  return useQuery({ queryKey: [LOCAL_QUERY_KEY, ...key], queryFn: () => database.read(operation) });
}
