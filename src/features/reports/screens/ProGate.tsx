import { useIsFetching } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams, usePathname } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { isProStatus } from '@/domain/entitlement';
import { LOCAL_QUERY_KEY } from '@/features/common/localQueryKey';
import { useProState } from '@/features/pro/useProState';
import { LoadingState } from '@/ui/LoadingState';
import { Screen } from '@/ui/Screen';

/** Without Pro, leads to the Pro page, which returns to the current route after a purchase. */
export function ProGate({ children }: PropsWithChildren) {
  const proState = useProState();
  // Right after a purchase, `proState` holds the earlier status until it has been read again.
  const isReloading = useIsFetching({ queryKey: [LOCAL_QUERY_KEY] }) > 0;
  const pathname = usePathname();
  const query = new URLSearchParams(useLocalSearchParams<Record<string, string>>()).toString();

  if (proState && isProStatus(proState.status)) return children;
  if (!proState || isReloading) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  const next = query ? `${pathname}?${query}` : pathname;
  return <Redirect href={{ pathname: '/pro', params: { next } }} />;
}
