import { spacing } from './tokens';
import { useBottomInset } from './useBottomInset';

export const TAB_BAR_HEIGHT = 56;

/** The bottom padding that keeps the end of the content above the floating tab bar. */
export function useTabBarInset() {
  return useBottomInset() + TAB_BAR_HEIGHT + spacing.xl;
}
