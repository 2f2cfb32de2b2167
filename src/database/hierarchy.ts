import { OWNER_TYPES, type RecordType } from '@/domain/record';
import { REFERENCE_OWNER_TYPES } from '@/domain/reference';

import {
  attachments,
  cases,
  communications,
  denials,
  referenceNumbers,
  requests,
  treatments,
} from './schema';

export const RECORD_TABLES = {
  treatment: treatments,
  request: requests,
  denial: denials,
  case: cases,
  communication: communications,
  reference: referenceNumbers,
  attachment: attachments,
} satisfies Record<RecordType, unknown>;

export type RecordRow<Type extends RecordType> = (typeof RECORD_TABLES)[Type]['$inferSelect'];

/** `field` of a `childType` record holds the id of a `parentType` record that owns it. */
export interface ParentLink {
  childType: RecordType;
  parentType: RecordType;
  field: 'treatmentId' | 'requestId' | 'ownerId';
}

/**
 * Ownership between records; the links of a parent precede those of its children. An `ownerId`
 * link applies to the rows whose `ownerType` is `parentType`. `denialId` and `previousRequestId`
 * are not ownership. Status changes and reminders are visible exactly while their owner is.
 */
export const PARENT_LINKS: readonly ParentLink[] = [
  { childType: 'request', parentType: 'treatment', field: 'treatmentId' },
  { childType: 'denial', parentType: 'request', field: 'requestId' },
  { childType: 'case', parentType: 'request', field: 'requestId' },
  { childType: 'communication', parentType: 'treatment', field: 'treatmentId' },
  { childType: 'communication', parentType: 'request', field: 'requestId' },
  ...REFERENCE_OWNER_TYPES.map((parentType): ParentLink => ({
    childType: 'reference',
    parentType,
    field: 'ownerId',
  })),
  ...OWNER_TYPES.map((parentType): ParentLink => ({
    childType: 'attachment',
    parentType,
    field: 'ownerId',
  })),
];

export interface RecordKey {
  recordType: RecordType;
  id: string;
}

type ParentFields = Partial<Record<ParentLink['field'] | 'ownerType', string | null>>;

/** Returns the direct parents that the fields of a `recordType` record name. */
export function listParentKeys(recordType: RecordType, fields: object): RecordKey[] {
  const parentFields: ParentFields = fields;
  const keys: RecordKey[] = [];
  for (const { childType, parentType, field } of PARENT_LINKS) {
    if (childType !== recordType) continue;
    const id = parentFields[field];
    if (id && (field !== 'ownerId' || parentFields.ownerType === parentType)) {
      keys.push({ recordType: parentType, id });
    }
  }
  return keys;
}
