import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Dependencies } from '@/database/dependencies';
import { createSettingsQuery } from '@/features/common/useSettings';
import { clearStaleLockFlag } from '@/features/lock/clearStaleLockFlag';
import type { Services } from '@/services/services';

import { createQueryClient } from './createQueryClient';
import { runLaunchTasks } from './launchTasks';
import { openDependencies } from './openDependencies';

type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; dependencies: Dependencies; queryClient: QueryClient };

async function launchApp(services: Services, onFailure: (error: unknown) => void) {
  const dependencies = await openDependencies(services);
  async function closeAndFail(error: unknown): Promise<void> {
    // The recovery screen can move the file only once it is closed.
    await Promise.allSettled([dependencies.database.close()]);
    onFailure(error);
  }

  try {
    await clearStaleLockFlag(dependencies);
    await runLaunchTasks(dependencies);
  } catch (error) {
    await dependencies.database.close();
    throw error;
  }
  const queryClient = createQueryClient(dependencies, closeAndFail);
  await queryClient.prefetchQuery(createSettingsQuery(services.keyValueStore));
  return { dependencies, queryClient };
}

/** Opens the database and runs the launch tasks. Corruption found later also ends in `failed`. */
export function useLaunch(services: Services) {
  const [state, setState] = useState<LaunchState>({ status: 'loading' });
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const reportFailure = (error: unknown) => setState({ status: 'failed', error });
    const launch = launchApp(services, reportFailure);
    launch.then((result) => setState({ status: 'ready', ...result }), reportFailure);
    return () =>
      void Promise.allSettled([launch.then(({ dependencies }) => dependencies.database.close())]);
  }, [services, attemptIndex]);

  return { state, retry: () => setAttemptIndex((index) => index + 1) };
}
