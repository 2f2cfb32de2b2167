import { useQuery } from '@tanstack/react-query';

import type { CalendarDate } from '@/domain/calendarDate';
import { getToday } from '@/services/clock';
import { useServices } from '@/services/ServicesContext';

import { LOCAL_QUERY_KEY } from './localQueryKey';

/** Updates at midnight and on foreground, when all local queries are invalidated. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  const readToday = () => getToday(clock);
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'today'],
    queryFn: readToday,
    initialData: readToday,
  }).data;
}
