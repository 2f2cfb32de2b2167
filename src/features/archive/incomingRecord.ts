import type { ArchiveRecord, Collection } from '@/domain/archive';

export type JsonObject = Record<string, unknown>;

/** Locates an element of an archive for an error message. */
export interface RecordSource {
  collection: Collection;
  index: number;
  /** The element as the file has it. It tells an absent key from a null. */
  json: JsonObject;
}

export interface IncomingRecord<Name extends Collection = Collection> extends RecordSource {
  /** The validated values, with a default for each absent optional key. */
  record: ArchiveRecord<Name>;
}

export interface ParsedArchive {
  /** Null if the file does not say. */
  exportedAt: string | null;
  collections: { [Name in Collection]: IncomingRecord<Name>[] };
  /** The elements that have `deletedAt`. They are not validated. */
  deletedElements: RecordSource[];
}

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
