import type { CalendarDate } from './calendarDate';

/** A violated rule that zod has no issue code for. `getProblemMessage` gives its user text. */
export type ValidationProblem =
  | { code: 'date_too_early'; earliestDate: CalendarDate }
  | { code: 'date_too_late'; latestDate: CalendarDate }
  | { code: 'date_too_far_ahead' }
  | { code: 'date_required' }
  | { code: 'denial_before_decision'; decidedOn: CalendarDate }
  | { code: 'appeal_before_denial'; decidedOn: CalendarDate }
  | { code: 'status_not_allowed' };

/** Thrown by a repository for a rule that needs other records or today's date. */
export class FieldValidationError extends Error {
  constructor(
    readonly field: string,
    readonly problem: ValidationProblem,
  ) {
    super(`Field "${field}" is invalid: ${problem.code}`);
  }
}

/** Passes when either date is null. */
export function assertOnOrAfter(
  field: string,
  date: CalendarDate | null,
  earliestDate: CalendarDate | null,
): void {
  if (date && earliestDate && date < earliestDate) {
    throw new FieldValidationError(field, { code: 'date_too_early', earliestDate });
  }
}

/** Passes when either date is null. */
export function assertOnOrBefore(
  field: string,
  date: CalendarDate | null,
  latestDate: CalendarDate | null,
): void {
  if (date && latestDate && date > latestDate) {
    throw new FieldValidationError(field, { code: 'date_too_late', latestDate });
  }
}
