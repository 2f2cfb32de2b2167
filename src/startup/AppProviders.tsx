import { QueryClientProvider } from '@tanstack/react-query';
import { hideAsync } from 'expo-splash-screen';
import { type PropsWithChildren, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { DependenciesContext, useDependencies } from '@/features/common/DependenciesContext';
import { useSettings } from '@/features/common/useSettings';
import { LockGate } from '@/features/lock/LockGate';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';
import { OverlayHost } from '@/ui/OverlayHost';
import { UiProvider } from '@/ui/UiProvider';
import { useAppFonts } from '@/ui/useAppFonts';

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
        <UiProvider appearance="system">
          <LaunchFailureScreen error={state.error} onRetry={retry} />
        </UiProvider>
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

function LaunchedApp({ children }: PropsWithChildren) {
  const { database } = useDependencies();
  const { appearance } = useSettings();
  useBackgroundTasks();

  return (
    <UiProvider appearance={appearance}>
      <ErrorBoundary FallbackComponent={RenderFailureScreen}>
        <LockGate isNewDatabase={database.isNew}>
          <OverlayHost>{children}</OverlayHost>
        </LockGate>
      </ErrorBoundary>
    </UiProvider>
  );
}
