import { COLLECTION_SCHEMAS, mapCollections } from '@/domain/archive';
import type { CalendarDate } from '@/domain/calendarDate';
import { dateSchema, optionalDateSchema } from '@/domain/fieldSchemas';
import { getProblemMessage } from '@/i18n/getIssueMessage';

import type { JsonObject, RecordSource } from './incomingRecord';
import { createFieldError } from './recordErrors';

const dateFields = mapCollections((collection) =>
  Object.entries(COLLECTION_SCHEMAS[collection].shape)
    .filter(([, schema]) => schema === dateSchema || schema === optionalDateSchema)
    .map(([field]) => field),
);

/** Throws `TransferError` for a calendar date of `record` that is after `latestDate`. */
export function checkDateLimit(source: RecordSource, record: object, latestDate: CalendarDate) {
  for (const field of dateFields[source.collection]) {
    const date = (record as JsonObject)[field];
    if (typeof date === 'string' && date > latestDate) {
      throw createFieldError(source, field, getProblemMessage({ code: 'date_too_far_ahead' }));
    }
  }
}
