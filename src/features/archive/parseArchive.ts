import * as z from 'zod';

import {
  ARCHIVE_VERSION,
  type ArchiveRecord,
  type Collection,
  COLLECTION_SCHEMAS,
  COLLECTIONS,
  mapCollections,
} from '@/domain/archive';
import { type CalendarDate, getLatestAllowedDate, type Instant } from '@/domain/calendarDate';
import { idSchema, optionalInstantSchema } from '@/domain/fieldSchemas';
import { strings } from '@/i18n';

import { addDeadlineKinds } from './addDeadlineKinds';
import { checkDateLimit } from './checkDateLimit';
import {
  type IncomingRecord,
  isJsonObject,
  type JsonObject,
  type ParsedArchive,
  type RecordSource,
} from './incomingRecord';
import { normalizeInstants } from './normalizeInstants';
import { createProgressCounter, type TaskOptions } from './progress';
import { createFieldError, describeRecord, parseRecord, quoteValue } from './recordErrors';
import { TransferError } from './TransferError';

const PROGRESS_INTERVAL = 200;
const { errors, hints } = strings.archive;

const metadataShape = {
  id: idSchema,
  createdAt: optionalInstantSchema,
  updatedAt: optionalInstantSchema,
};

/** Compiling makes validation several times faster. Where it is not possible, zod interprets. */
function compileElementSchema(collection: Collection): z.ZodObject {
  const schema: z.ZodObject = COLLECTION_SCHEMAS[collection];
  return z.compile(schema.safeExtend(metadataShape));
}

/** Checks everything that does not depend on the database. Throws `TransferError`. */
export async function parseArchive(
  text: string,
  { now, today }: { now: Instant; today: CalendarDate },
  options: TaskOptions = {},
): Promise<ParsedArchive> {
  const document = parseDocument(text);
  normalizeInstants(document);
  const exportedAt = parseExportedAt(document);
  const sources = COLLECTIONS.flatMap((collection) => listSources(document, collection));
  addDeadlineKinds(sources);
  const schemas = mapCollections(compileElementSchema);
  const latestDate = getLatestAllowedDate(today);

  const advanceProgress = createProgressCounter(sources.length, options);
  const collections = mapCollections((): IncomingRecord[] => []);
  const deletedElements: RecordSource[] = [];
  const sourcesById = new Map<string, RecordSource>();

  for (const [position, source] of sources.entries()) {
    if (position % PROGRESS_INTERVAL === 0) await advanceProgress(PROGRESS_INTERVAL);
    if (source.json.deletedAt) {
      deletedElements.push(source);
      continue;
    }
    normalizeInstants(source.json);
    const record = parseElement(schemas[source.collection], source, exportedAt ?? now);
    checkDateLimit(source, record, latestDate);
    const duplicate = sourcesById.get(record.id);
    if (duplicate) {
      throw new TransferError(
        errors.duplicateId(describeRecord(source), describeRecord(duplicate)),
      );
    }
    sourcesById.set(record.id, source);
    const { collection, index, json } = source;
    collections[collection].push({ collection, index, json, record });
  }
  return { exportedAt, collections: collections as ParsedArchive['collections'], deletedElements };
}

function parseJson(text: string): unknown {
  if (text === '') throw new TransferError(errors.empty);
  try {
    return JSON.parse(text);
  } catch {
    const resemblesArchive = text.startsWith('{') || text.includes('"schemaVersion"');
    throw new TransferError(resemblesArchive ? errors.damagedJson : errors.notAnArchive);
  }
}

function parseDocument(text: string): JsonObject {
  const document = parseJson(text.trimStart());
  if (!isJsonObject(document)) throw new TransferError(errors.notAnArchive);

  const version = document.schemaVersion;
  if (typeof version === 'number' && version !== ARCHIVE_VERSION) {
    throw new TransferError(errors.unknownVersion(version, ARCHIVE_VERSION));
  }
  if (!COLLECTIONS.some((collection) => collection in document)) {
    throw new TransferError(errors.notAnArchive);
  }
  if (version === undefined) throw new TransferError(errors.missingVersion);
  if (version !== ARCHIVE_VERSION) {
    const hint = hints.version(ARCHIVE_VERSION);
    throw new TransferError(
      errors.wrongValue(errors.archive, 'schemaVersion', quoteValue(version), hint),
    );
  }
  return document;
}

function parseExportedAt({ exportedAt }: JsonObject): Instant | null {
  const result = optionalInstantSchema.safeParse(exportedAt);
  if (result.success) return result.data;
  throw new TransferError(
    errors.wrongValue(errors.archive, 'exportedAt', quoteValue(exportedAt), hints.instant),
  );
}

function listSources(document: JsonObject, collection: Collection): RecordSource[] {
  const elements = document[collection] ?? [];
  if (!Array.isArray(elements)) throw new TransferError(errors.notAList(collection));

  return elements.map((json: unknown, index) => {
    if (isJsonObject(json)) return { collection, index, json };
    throw new TransferError(errors.notARecord(describeRecord({ collection, index, json: {} })));
  });
}

/** A record without timestamps is known to have had its values when the file was exported. */
function parseElement(
  schema: z.ZodObject,
  source: RecordSource,
  exportedAt: Instant,
): ArchiveRecord {
  const record = parseRecord(schema, source.json, source);
  if (record.previousRequestId === record.id) {
    throw createFieldError(source, 'previousRequestId', hints.selfReference);
  }
  record.updatedAt ??= exportedAt;
  record.createdAt ??= record.addedAt ?? record.updatedAt;
  return record as unknown as ArchiveRecord;
}
