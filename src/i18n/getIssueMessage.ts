import type * as z from 'zod';

import type { ValidationProblem } from '@/domain/validation';

import { formatDate } from './formatDate';
import { strings } from './index';

export function getProblemMessage(problem: ValidationProblem): string {
  switch (problem.code) {
    case 'date_too_early':
      return strings.validation.dateTooEarly(formatDate(problem.earliestDate));
    case 'date_too_late':
      return strings.validation.dateTooLate(formatDate(problem.latestDate));
    case 'date_too_far_ahead':
      return strings.validation.dateTooFarAhead;
    case 'date_required':
      return strings.validation.dateRequired;
    case 'denial_before_decision':
      return strings.validation.denialBeforeDecision(formatDate(problem.decidedOn));
    case 'appeal_before_denial':
      return strings.validation.appealBeforeDenial(formatDate(problem.decidedOn));
    case 'status_not_allowed':
      return strings.validation.statusNotAllowed;
  }
}

function getFormatMessage(format: string, input: unknown): string {
  switch (format) {
    case 'date':
      return input === '' ? strings.validation.dateRequired : strings.validation.invalidDate;
    case 'time':
      return strings.validation.invalidTime;
    case 'guid':
      return strings.validation.choiceRequired;
    default:
      return strings.validation.invalidValue;
  }
}

/** A zod error map: `schema.safeParse(value, { error: getIssueMessage })`. */
export function getIssueMessage(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_type':
    case 'too_small':
      return strings.validation.required;
    case 'too_big':
      return strings.validation.tooLong(Number(issue.maximum));
    case 'invalid_value':
      return strings.validation.choiceRequired;
    case 'invalid_format':
      return getFormatMessage(issue.format, issue.input);
    case 'custom':
      return issue.params?.problem
        ? getProblemMessage(issue.params.problem)
        : strings.validation.invalidValue;
    default:
      return strings.validation.invalidValue;
  }
}
