import { Redirect, useLocalSearchParams, usePathname } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { isProStatus } from '@/domain/entitlement';
import { useProState } from '@/features/pro/useProState';
import { LoadingState } from '@/ui/LoadingState';
import { Screen } from '@/ui/Screen';

/** Without Pro, leads to the Pro page, which returns to the current route after a purchase. */
export function ProGate({ children }: PropsWithChildren) {
  const proState = useProState();
  const pathname = usePathname();
  const query = new URLSearchParams(useLocalSearchParams<Record<string, string>>()).toString();

  if (!proState) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  if (isProStatus(proState.status)) return children;
  const next = query ? `${pathname}?${query}` : pathname;
  return <Redirect href={{ pathname: '/pro', params: { next } }} />;
}
