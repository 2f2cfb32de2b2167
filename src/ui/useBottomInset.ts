import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './tokens';

/** The distance from the bottom of the screen to the lowest control. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return Math.max(bottom, spacing.lg);
}
