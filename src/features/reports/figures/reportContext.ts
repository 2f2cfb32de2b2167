import type { CalendarDate } from '@/domain/calendarDate';
import type { ReportPeriod } from '@/domain/report';

export interface ReportContext {
  period: ReportPeriod;
  today: CalendarDate;
  timeZone: string;
}
