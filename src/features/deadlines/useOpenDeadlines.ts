import { type DeadlineFilter, listOpenDeadlines } from '@/database/openDeadlines';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';

export function useOpenDeadlines(filter?: DeadlineFilter) {
  return useDatabaseQuery(['openDeadlines', filter], (session) =>
    listOpenDeadlines(session, filter),
  );
}
