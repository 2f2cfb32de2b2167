import {
  type Archive,
  ARCHIVE_VERSION,
  type ArchiveRecord,
  clearDanglingLinks,
  type Collection,
  COLLECTIONS,
  listArchivedFields,
} from '@/domain/archive';

import { findRecordType, selectFields } from './archiveTables';
import type { Session } from './database';

/** Returns every live record, without file paths, recognized text or notification ids. */
export async function readArchive(session: Session): Promise<Archive> {
  const collections: Partial<Record<Collection, ArchiveRecord[]>> = {};
  const liveIds = new Set<string>();

  for (const collection of COLLECTIONS) {
    const condition = findRecordType(collection) && 'deleted_at IS NULL';
    const fields = listArchivedFields(collection);
    const records = await selectFields<ArchiveRecord>(session, collection, fields, condition);
    collections[collection] = records;
    for (const { id } of records) liveIds.add(id);
  }

  const archive = {
    schemaVersion: ARCHIVE_VERSION,
    exportedAt: session.now,
    ...collections,
  } as Archive;
  archive.statusChanges = archive.statusChanges.filter(({ requestId }) => liveIds.has(requestId));
  archive.reminders = archive.reminders.filter(({ ownerId }) => liveIds.has(ownerId));
  clearDanglingLinks(archive, (_collection, id) => liveIds.has(id));
  return archive;
}
