import * as z from 'zod';

import { getCalendarDate, getTimeOfDay, type Instant, toInstant } from './calendarDate';
import { communicationSchema } from './communication';
import { createOptionalTextSchema, dateSchema, optionalInstantSchema } from './fieldSchemas';
import { REFERENCE_VALUE_LIMIT } from './reference';

const baseFormSchema = communicationSchema
  .omit({ occurredAt: true, followUpCompletedAt: true })
  .extend({ referenceValue: createOptionalTextSchema(REFERENCE_VALUE_LIMIT) });

/** The form edits `occurredAt` as a local date and time. */
export const communicationFormSchema = baseFormSchema.extend({
  occurredOn: dateSchema,
  occurredTime: z.iso.time({ precision: z.TimePrecision.Minute }),
});

/** `startedAt` is when the user began the note. */
export const callFormSchema = baseFormSchema.extend({ startedAt: optionalInstantSchema });

export type CommunicationFormFields = z.output<typeof communicationFormSchema>;
export type CallFormFields = z.output<typeof callFormSchema>;

type LocalDateTime = Pick<CommunicationFormFields, 'occurredOn' | 'occurredTime'>;

export function splitOccurredAt(instant: Instant | Date, timeZone: string): LocalDateTime {
  return {
    occurredOn: getCalendarDate(instant, timeZone),
    occurredTime: getTimeOfDay(instant, timeZone),
  };
}

/** Returns `original` if the form still shows it, which keeps its seconds and its UTC offset. */
export function joinOccurredAt(
  { occurredOn, occurredTime }: LocalDateTime,
  timeZone: string,
  original: Instant,
): Instant {
  const shown = splitOccurredAt(original, timeZone);
  const isUnchanged = shown.occurredOn === occurredOn && shown.occurredTime === occurredTime;
  return isUnchanged ? original : toInstant(occurredOn, occurredTime, timeZone);
}
