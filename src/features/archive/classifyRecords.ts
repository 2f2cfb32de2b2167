import type { LocalVersion, LocalVersions } from '@/database/archiveImport';
import { findRecordType } from '@/database/archiveTables';
import { listParentKeys, type RecordKey } from '@/database/hierarchy';
import {
  type Collection,
  COLLECTION_BY_RECORD_TYPE,
  COLLECTIONS,
  mapCollections,
} from '@/domain/archive';
import type { RecordType } from '@/domain/record';
import { strings } from '@/i18n';

import type { IncomingRecord, ParsedArchive, RecordSource } from './incomingRecord';
import { describeRecord } from './recordErrors';
import { TransferError } from './TransferError';

/** How a record of the file compares with the local record that has its id. */
export type Comparison = 'absent_locally' | 'newer' | 'not_newer';

export interface Classification {
  /** By id. Holds every record of the file that is not skipped. */
  comparisons: Record<Collection, Map<string, Comparison>>;
  /** Marked as deleted in the file, or a child of such a record. */
  skippedElements: RecordSource[];
  /** The batches of Recently Deleted that hold a record of the file or one of its parents. */
  deletionBatchIds: Set<string>;
}

function compareVersions(incoming: IncomingRecord, local: LocalVersion | undefined): Comparison {
  if (!local) return 'absent_locally';
  const isNewer = incoming.json.updatedAt && incoming.record.updatedAt > local.updatedAt;
  return isNewer ? 'newer' : 'not_newer';
}

function listParents({ record }: IncomingRecord, recordType?: RecordType): RecordKey[] {
  if (recordType) return listParentKeys(recordType, record);
  if ('ownerId' in record) return [{ recordType: record.ownerType, id: record.ownerId }];
  return 'changedOn' in record ? [{ recordType: 'request', id: record.requestId }] : [];
}

function createMissingParentError(incoming: IncomingRecord, parent: RecordKey): TransferError {
  const field = 'ownerId' in incoming.record ? 'ownerId' : `${parent.recordType}Id`;
  const parentName = strings.labels.recordType[parent.recordType].toLowerCase();
  return new TransferError(
    strings.archive.errors.missingParent(describeRecord(incoming), field, parentName, parent.id),
  );
}

/** Throws `TransferError` for a parent that is neither in the file nor in the database. */
export function classifyRecords(archive: ParsedArchive, local: LocalVersions): Classification {
  const comparisons = mapCollections(() => new Map<string, Comparison>());
  const skippedElements = [...archive.deletedElements];
  const skippedIds = new Set(skippedElements.map(({ json }) => json.id));
  const deletionBatchIds = new Set<string>();

  const findLocal = ({ recordType, id }: RecordKey) =>
    local[COLLECTION_BY_RECORD_TYPE[recordType]].get(id);
  const isOutsideFile = ({ recordType, id }: RecordKey) =>
    !comparisons[COLLECTION_BY_RECORD_TYPE[recordType]].has(id);
  // A parent that is live in the database keeps its children, whatever the file says of it.
  const isSkipped = (parent: RecordKey) =>
    skippedIds.has(parent.id) && findLocal(parent)?.deletionBatchId !== null;

  for (const collection of COLLECTIONS) {
    const recordType = findRecordType(collection);
    for (const incoming of archive.collections[collection]) {
      const { id } = incoming.record;
      const outsideParents = listParents(incoming, recordType).filter(isOutsideFile);
      if (outsideParents.some(isSkipped)) {
        skippedElements.push(incoming);
        skippedIds.add(id);
        continue;
      }

      for (const parent of outsideParents) {
        const localParent = findLocal(parent);
        if (!localParent) throw createMissingParentError(incoming, parent);
        if (localParent.deletionBatchId) deletionBatchIds.add(localParent.deletionBatchId);
      }
      const localVersion = local[collection].get(id);
      if (localVersion?.deletionBatchId) deletionBatchIds.add(localVersion.deletionBatchId);
      comparisons[collection].set(id, compareVersions(incoming, localVersion));
    }
  }
  return { comparisons, skippedElements, deletionBatchIds };
}
