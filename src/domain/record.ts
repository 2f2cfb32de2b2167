import type { Instant } from './calendarDate';

/** The record types that a user can delete. A parent precedes its children. */
export const RECORD_TYPES = [
  'treatment',
  'request',
  'denial',
  'case',
  'communication',
  'reference',
  'attachment',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** The record types that can own an attachment or a deadline. */
export const OWNER_TYPES = ['request', 'denial', 'case', 'communication'] as const;
export type OwnerType = (typeof OWNER_TYPES)[number];

export interface Owner<Type extends OwnerType = OwnerType> {
  ownerType: Type;
  ownerId: string;
}

export interface RecordMetadata {
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
}

/** The record does not exist or is in Recently Deleted. */
export class RecordNotFoundError extends Error {
  constructor(recordType: RecordType, id: string) {
    super(`No live ${recordType} has id "${id}"`);
  }
}
