import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hideAsync } from 'expo-splash-screen';
import { type ComponentProps, type PropsWithChildren, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { DependenciesContext } from '@/features/common/DependenciesContext';
import { useSettings } from '@/features/common/useSettings';
import { LockGate } from '@/features/lock/LockGate';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';
import { OverlayHost } from '@/ui/OverlayHost';
import { UiProvider } from '@/ui/UiProvider';
import { useAppFonts } from '@/ui/useAppFonts';

import { QUERY_DEFAULTS } from './createQueryClient';
import { LaunchFailureScreen } from './LaunchFailureScreen';
import { RenderFailureScreen } from './RenderFailureScreen';
import { useBackgroundTasks } from './useBackgroundTasks';
import { useLaunch } from './useLaunch';

/** Launches the app, and renders `children` once the database is open. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const { state, retry } = useLaunch(services);
  const isLoading = !useAppFonts() || state.status === 'loading';

  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <ServicesContext value={services}>
      {state.status === 'failed' ? (
        <FailedApp error={state.error} onRetry={retry} />
      ) : (
        <DependenciesContext value={state.dependencies}>
          <QueryClientProvider client={state.queryClient}>
            <LaunchedApp>{children}</LaunchedApp>
          </QueryClientProvider>
        </DependenciesContext>
      )}
    </ServicesContext>
  );
}

function FailedApp(props: ComponentProps<typeof LaunchFailureScreen>) {
  // The lock screen needs a query client, and the app's own needs the database.
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  return (
    <QueryClientProvider client={queryClient}>
      <ProtectedUi appearance="system">
        <LaunchFailureScreen {...props} />
      </ProtectedUi>
    </QueryClientProvider>
  );
}

function LaunchedApp({ children }: PropsWithChildren) {
  const { appearance } = useSettings();
  useBackgroundTasks();
  return <ProtectedUi appearance={appearance}>{children}</ProtectedUi>;
}

/** The inner `OverlayHost` keeps sheets and dialogs beneath the lock. */
function ProtectedUi({ appearance, children }: ComponentProps<typeof UiProvider>) {
  return (
    <UiProvider appearance={appearance}>
      <ErrorBoundary FallbackComponent={RenderFailureScreen}>
        <LockGate>
          <OverlayHost>{children}</OverlayHost>
        </LockGate>
      </ErrorBoundary>
    </UiProvider>
  );
}
