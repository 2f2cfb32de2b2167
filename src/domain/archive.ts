import type * as z from 'zod';

import { attachmentSchema } from './attachment';
import type { Instant } from './calendarDate';
import { caseSchema } from './case';
import { communicationSchema } from './communication';
import { denialSchema } from './denial';
import type { RecordMetadata, RecordType } from './record';
import { referenceSchema } from './reference';
import { reminderSchema } from './reminder';
import { requestSchema } from './request';
import { statusChangeSchema } from './statusChange';
import { treatmentSchema } from './treatment';

export const ARCHIVE_VERSION = 1;
export const MAX_ARCHIVE_MEGABYTES = 50;
export const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_MEGABYTES * 1024 * 1024;

/** The arrays of an archive, with the schema of their elements. A parent precedes its children. */
export const COLLECTION_SCHEMAS = {
  treatments: treatmentSchema,
  requests: requestSchema,
  denials: denialSchema,
  cases: caseSchema,
  communications: communicationSchema,
  references: referenceSchema,
  attachments: attachmentSchema,
  statusChanges: statusChangeSchema,
  reminders: reminderSchema,
};

export type Collection = keyof typeof COLLECTION_SCHEMAS;
export const COLLECTIONS = Object.keys(COLLECTION_SCHEMAS) as Collection[];

export const COLLECTION_BY_RECORD_TYPE = {
  treatment: 'treatments',
  request: 'requests',
  denial: 'denials',
  case: 'cases',
  communication: 'communications',
  reference: 'references',
  attachment: 'attachments',
} as const satisfies Record<RecordType, Collection>;

export type ArchiveRecord<Name extends Collection = Collection> = RecordMetadata &
  z.output<(typeof COLLECTION_SCHEMAS)[Name]>;

export type ArchiveCollections = { [Name in Collection]: ArchiveRecord<Name>[] };

export interface Archive extends ArchiveCollections {
  schemaVersion: typeof ARCHIVE_VERSION;
  exportedAt: Instant;
}

export function listArchivedFields(collection: Collection): string[] {
  return ['id', ...Object.keys(COLLECTION_SCHEMAS[collection].shape), 'createdAt', 'updatedAt'];
}

export function mapCollections<Value>(
  createValue: (collection: Collection) => Value,
): Record<Collection, Value> {
  const entries = COLLECTIONS.map((collection) => [collection, createValue(collection)]);
  return Object.fromEntries(entries);
}

type HasRecord = (collection: 'requests' | 'denials', id: string) => boolean;

/** Sets each link whose target is absent to null, in place. Links are not ownership. */
export function clearDanglingLinks(collections: ArchiveCollections, hasRecord: HasRecord): void {
  for (const request of collections.requests) {
    const targetId = request.previousRequestId;
    if (targetId && !hasRecord('requests', targetId)) request.previousRequestId = null;
  }
  for (const record of [...collections.cases, ...collections.statusChanges]) {
    if (record.denialId && !hasRecord('denials', record.denialId)) record.denialId = null;
  }
}
