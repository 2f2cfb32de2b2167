import { addCalendarDays } from '@/domain/calendarDate';
import type { OpenDeadline } from '@/domain/deadline';

/** An appeal deadline that is due `daysLeft` days after 2027-01-11. */
export function buildOpenDeadline(
  daysLeft: number,
  overrides: Partial<OpenDeadline> = {},
): OpenDeadline {
  return {
    kind: 'appeal_deadline',
    ownerType: 'denial',
    ownerId: 'denial-1',
    dueOn: addCalendarDays('2027-01-11', daysLeft),
    daysLeft,
    requestId: 'request-1',
    treatmentId: 'treatment-1',
    treatmentName: 'Adalimumab',
    patientName: 'Mom',
    caseType: null,
    isFiled: false,
    ...overrides,
  };
}
