import { type DefaultOptions, MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import type { Dependencies } from '@/database/dependencies';
import { isCorruptionError } from '@/database/errors';
import { LOCAL_QUERY_KEY } from '@/features/common/localQueryKey';
import { reconcileReminders } from '@/features/reminders/reconcileReminders';
import { publishWidgetSnapshot } from '@/features/widget/publishWidgetSnapshot';

export const QUERY_DEFAULTS: DefaultOptions = {
  // `gcTime: 0` keeps a form from opening on the outdated result of an earlier visit.
  queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
  mutations: { networkMode: 'always', gcTime: 0 },
};

/**
 * The mutation cache is the one place that reacts to a change: after any mutation the screens
 * reload, and the reminders and the widget are made to match the database.
 */
export function createQueryClient(
  dependencies: Dependencies,
  onCorruption: (error: Error) => void,
): QueryClient {
  function reportCorruption(error: Error): void {
    if (isCorruptionError(error)) onCorruption(error);
  }

  const queryClient = new QueryClient({
    defaultOptions: QUERY_DEFAULTS,
    queryCache: new QueryCache({ onError: reportCorruption }),
    mutationCache: new MutationCache({
      onError: reportCorruption,
      onSettled() {
        // Each runs even if the other fails. The next mutation or foreground repeats both.
        void Promise.allSettled([
          reconcileReminders(dependencies),
          publishWidgetSnapshot(dependencies),
        ]);
        void queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
      },
    }),
  });
  return queryClient;
}
