import * as z from 'zod';

import { type CalendarDate, getLatestAllowedDate } from './calendarDate';
import { FieldValidationError, type ValidationProblem } from './validation';

export const SHORT_TEXT_LIMIT = 200;
export const LONG_TEXT_LIMIT = 50_000;

/** iOS truncates bound SQLite text at the first U+0000. */
export function removeNullCharacters(text: string): string {
  return text.replaceAll('\u0000', '');
}

function convertEmptyToNull<Value>(value: Value | '' | null | undefined): Value | null {
  return value === '' || value === undefined ? null : value;
}

export function createRequiredTextSchema(maximumLength: number) {
  return z.string().overwrite(removeNullCharacters).trim().min(1).max(maximumLength);
}

export function createOptionalTextSchema(maximumLength: number) {
  return z
    .string()
    .overwrite(removeNullCharacters)
    .trim()
    .max(maximumLength)
    .nullish()
    .transform(convertEmptyToNull);
}

export function createOptionalEnumSchema<const Values extends readonly string[]>(values: Values) {
  return z
    .enum(values)
    .nullish()
    .transform((value) => value ?? null);
}

export const shortTextSchema = createOptionalTextSchema(SHORT_TEXT_LIMIT);
export const longTextSchema = createOptionalTextSchema(LONG_TEXT_LIMIT);

export const idSchema = z.guid();
export const optionalIdSchema = idSchema.nullish().transform(convertEmptyToNull);

export const dateSchema = z.iso.date({ abort: true });
export const optionalDateSchema = z
  .string()
  .nullish()
  .transform(convertEmptyToNull)
  .pipe(dateSchema.nullable());

export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());
export const optionalInstantSchema = instantSchema.nullish().transform(convertEmptyToNull);

/** Returns a refinement that reports `laterField` when it is before `earlierField`. */
export function createDateOrderRule<Field extends string>(earlierField: Field, laterField: Field) {
  return (fields: Record<Field, CalendarDate | null>, context: z.RefinementCtx) => {
    const earliestDate = fields[earlierField];
    const laterDate = fields[laterField];
    if (earliestDate && laterDate && laterDate < earliestDate) {
      const problem: ValidationProblem = { code: 'date_too_early', earliestDate };
      context.addIssue({ code: 'custom', path: [laterField], params: { problem } });
    }
  };
}

const CALENDAR_DATE_FIELDS = new Set([
  'submittedOn',
  'decisionDueOn',
  'approvedOn',
  'approvedFrom',
  'approvedUntil',
  'changedOn',
  'decidedOn',
  'appealDeadline',
  'filedOn',
  'dueOn',
  'trialStart',
  'trialEnd',
  'followUpOn',
]);

/** Rejects a calendar date in `fields` that is more than 10 years after `today`. */
export function assertDatesWithinLimit(fields: object, today: CalendarDate): void {
  const latestDate = getLatestAllowedDate(today);
  for (const [field, value] of Object.entries(fields)) {
    if (CALENDAR_DATE_FIELDS.has(field) && typeof value === 'string' && value > latestDate) {
      throw new FieldValidationError(field, { code: 'date_too_far_ahead' });
    }
  }
}
