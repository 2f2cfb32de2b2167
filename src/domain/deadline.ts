import type { CalendarDate } from './calendarDate';
import type { CaseType } from './case';
import type { Owner } from './record';

export const DEADLINE_KINDS = [
  'decision_due',
  'appeal_deadline',
  'case_due',
  'follow_up',
  'approval_end',
] as const;
export type DeadlineKind = (typeof DEADLINE_KINDS)[number];

export interface OpenDeadline extends Owner {
  kind: DeadlineKind;
  dueOn: CalendarDate;
  /** Negative when overdue. */
  daysLeft: number;
  /** Null for the follow-up of a communication that has no request. */
  requestId: string | null;
  treatmentId: string;
  treatmentName: string;
  patientName: string | null;
  /** Null unless `kind` is `case_due`. */
  caseType: CaseType | null;
  /** For `case_due`: false while `dueOn` is the filing date, true once it is the answer date. */
  isFiled: boolean;
}
