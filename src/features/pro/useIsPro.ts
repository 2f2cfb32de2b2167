import { isProStatus } from '@/domain/entitlement';

import { useProState } from './useProState';

export function useIsPro(): boolean {
  return isProStatus(useProState()?.status ?? 'free');
}
