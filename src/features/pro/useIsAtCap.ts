import { wouldExceedCap } from '@/database/caps';
import type { Cap } from '@/domain/caps';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';

export function useIsAtCap(cap: Cap): boolean {
  return (
    useDatabaseQuery(['isAtCap', cap], (session) => wouldExceedCap(session, cap)).data ?? false
  );
}
