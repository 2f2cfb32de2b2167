import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { expireApprovals } from '@/database/requestStatus';
import { addCalendarDays, toInstant } from '@/domain/calendarDate';
import { cleanUpFiles } from '@/features/attachments/cleanUpFiles';
import { recognizePendingText } from '@/features/attachments/recognizePendingText';
import { useDependencies } from '@/features/common/DependenciesContext';
import { refreshEntitlement } from '@/features/pro/refreshEntitlement';
import { getToday } from '@/services/clock';

/**
 * Runs the tasks that no screen waits for: at launch, on foreground and at midnight. Each is a
 * mutation, so that the screens, the reminders and the widget follow its result.
 */
export function useBackgroundTasks(): void {
  const dependencies = useDependencies();
  const { mutate: runTask } = useMutation({ mutationFn: (task: () => Promise<unknown>) => task() });

  useEffect(() => {
    // Not repeated on foreground: the cleanup would remove the file that a picker just returned.
    runTask(() => cleanUpFiles(dependencies).finally(() => recognizePendingText(dependencies)));
  }, [dependencies, runTask]);

  useEffect(() => {
    const { appLifecycle, billing, database } = dependencies;
    const checkEntitlement = () => runTask(() => refreshEntitlement(dependencies));
    function runForegroundTasks(): void {
      runTask(() => database.write(expireApprovals));
      checkEntitlement();
    }

    runForegroundTasks();
    const removePurchaseListener = billing.addPurchaseListener(checkEntitlement);
    const removeLifecycleListener = appLifecycle.subscribe((state) => {
      if (state === 'active') runForegroundTasks();
    });
    return () => {
      removePurchaseListener();
      removeLifecycleListener();
    };
  }, [dependencies, runTask]);

  useEffect(() => {
    const { appLifecycle, clock, database } = dependencies;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleMidnightTask(): void {
      clearTimeout(timer);
      const midnight = toInstant(addCalendarDays(getToday(clock), 1), '00:00', clock.getTimeZone());
      timer = setTimeout(
        () => {
          runTask(() => database.write(expireApprovals));
          scheduleMidnightTask();
        },
        Date.parse(midnight) - clock.getNow().getTime(),
      );
    }

    scheduleMidnightTask();
    // Timers pause in the background, and the time zone can change there.
    const removeLifecycleListener = appLifecycle.subscribe(scheduleMidnightTask);
    return () => {
      clearTimeout(timer);
      removeLifecycleListener();
    };
  }, [dependencies, runTask]);
}
