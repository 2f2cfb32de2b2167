import { isProStatus } from '@/domain/entitlement';

import { useProStatus } from './useProStatus';

export function useIsPro(): boolean {
  return isProStatus(useProStatus()?.status ?? 'free');
}
