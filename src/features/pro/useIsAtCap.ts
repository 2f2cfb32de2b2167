import type { Cap } from '@/domain/caps';

export function useIsAtCap(_cap: Cap): boolean {
  return false;
}
