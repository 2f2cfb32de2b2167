import { getRequestDetail } from '@/database/requestDetail';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useRequestDetail(id: string) {
  return useDatabaseQuery(['requestDetail', id], (session) => getRequestDetail(session, id));
}
