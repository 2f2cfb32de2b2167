import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettings } from '@/features/common/useSettings';
import { useInactiveReminderNotice } from '@/features/reminders/useInactiveReminderNotice';
import { useNotificationNavigation } from '@/features/reminders/useNotificationNavigation';
import { useColors } from '@/ui/ThemeProvider';

export function RootNavigator() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const { onboardingDone } = useSettings();
  useNotificationNavigation();
  useInactiveReminderNotice();

  // No screen is a native modal, which would be drawn above the lock.
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // From iOS 26 a swipe anywhere goes back, which takes the drag from an open swipe row.
        fullScreenGestureEnabled: false,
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
