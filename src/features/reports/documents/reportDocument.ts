import type { CalendarDate } from '@/domain/calendarDate';

/** A report before it is printed. */
export interface ReportDocument {
  title: string;
  /** Says whose records these are, on top of each page. */
  subject: string;
  period: string;
  preparedOn: CalendarDate;
  html: string;
}
