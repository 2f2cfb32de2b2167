import { getCaseDetail } from '@/database/cases';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';

export function useCaseDetail(id: string) {
  return useDatabaseQuery(['caseDetail', id], (session) => getCaseDetail(session, id));
}
