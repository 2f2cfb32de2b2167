import * as Haptics from 'expo-haptics';

// Haptics are optional feedback, and the calls reject on devices without a vibrator.
function ignoreError() {}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}

export function playWarningHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignoreError);
}

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreError);
}
