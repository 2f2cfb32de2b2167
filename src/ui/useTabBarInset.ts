import { spacing } from './tokens';
import { useBottomInset } from './useBottomInset';

export const TAB_BAR_HEIGHT = 56;

/** The bottom padding that lets content scroll clear of the floating tab bar. */
export function useTabBarInset() {
  return useBottomInset() + TAB_BAR_HEIGHT + spacing.xl;
}
