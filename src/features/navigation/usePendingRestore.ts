import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSettings, useUpdateSettings } from '@/features/common/useSettings';

/** Opens the Import screen once, after a damaged database was moved aside. */
export function usePendingRestore(): void {
  const { isRestorePending } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  useEffect(() => {
    if (!isRestorePending) return;
    updateSettings({ isRestorePending: false }, { onSuccess: () => router.push('/import') });
  }, [isRestorePending, updateSettings]);
}
