import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Opens the record of a pressed notification. If the app is locked, it opens under the lock. */
export function useNotificationNavigation(): void {
  const { notifications } = useServices();

  useEffect(
    () => notifications.subscribeToPresses((path) => router.navigate(path)),
    [notifications],
  );
}
