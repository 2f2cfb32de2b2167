import { router, Stack } from 'expo-router';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettings, useUpdateSettings } from '@/features/common/useSettings';
import { useInactiveReminderNotice } from '@/features/reminders/useInactiveReminderNotice';
import { useNotificationNavigation } from '@/features/reminders/useNotificationNavigation';
import { useColors } from '@/ui/ThemeProvider';

function usePendingRestore(): void {
  const { isRestorePending } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  useEffect(() => {
    if (!isRestorePending) return;
    updateSettings({ isRestorePending: false });
    router.push('/import');
  }, [isRestorePending, updateSettings]);
}

export function RootNavigator() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const { onboardingDone } = useSettings();
  useNotificationNavigation();
  useInactiveReminderNotice();
  usePendingRestore();

  // No screen is a native modal, which would be drawn above the lock.
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Protected guard={onboardingDone}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={!onboardingDone}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
