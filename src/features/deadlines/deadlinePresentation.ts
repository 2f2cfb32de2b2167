import type { CalendarDate } from '@/domain/calendarDate';
import type { OpenDeadline } from '@/domain/deadline';
import { strings } from '@/i18n';
import { formatWeekdayDate } from '@/i18n/formatDate';
import { getDaysLeftLabel, getDeadlineTitle } from '@/i18n/formatDeadline';
import { joinDetails } from '@/i18n/joinDetails';

/** "Saturday, January 16", after the type of the case if the deadline has one. */
export function getDueDateLine({ caseType, dueOn }: OpenDeadline, today: CalendarDate): string {
  return joinDetails(
    caseType && strings.labels.caseType[caseType],
    formatWeekdayDate(dueOn, today),
  );
}

export function getDeadlineAccessibilityLabel(deadline: OpenDeadline, today: CalendarDate): string {
  return [
    getDeadlineTitle(deadline),
    getDaysLeftLabel(deadline.daysLeft),
    joinDetails(deadline.treatmentName, deadline.patientName),
    getDueDateLine(deadline, today),
  ].join(', ');
}
