import { type LocalVersion, type LocalVersions, readLocalVersions } from '@/database/archiveImport';
import type { Session } from '@/database/database';
import {
  type ArchiveCollections,
  type ArchiveRecord,
  clearDanglingLinks,
  COLLECTION_BY_RECORD_TYPE,
  COLLECTIONS,
  mapCollections,
} from '@/domain/archive';
import { RECORD_TYPES, type RecordType } from '@/domain/record';

import { type Classification, classifyRecords } from './classifyRecords';
import type { ParsedArchive } from './incomingRecord';
import { mergeRecords } from './mergeRecords';
import { reconcileStatuses } from './reconcileStatuses';

export const OUTCOMES = ['added', 'updated', 'restored', 'unchanged', 'skipped'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** Counts the records of the file. Status changes and reminders are not counted. */
export type OutcomeCounts = Record<Outcome, Partial<Record<RecordType, number>>>;

export interface ImportPlan {
  writes: ArchiveCollections;
  deletionBatchIds: string[];
  /** The attachments of the file that are not skipped. */
  attachments: ArchiveRecord<'attachments'>[];
  counts: OutcomeCounts;
}

function getOutcome(localVersion: LocalVersion | undefined, isWritten: boolean): Outcome {
  if (!localVersion) return 'added';
  if (localVersion.deletionBatchId) return 'restored';
  return isWritten ? 'updated' : 'unchanged';
}

function countOutcomes(
  classification: Classification,
  local: LocalVersions,
  writes: ArchiveCollections,
): OutcomeCounts {
  const counts: OutcomeCounts = {
    added: {},
    updated: {},
    restored: {},
    unchanged: {},
    skipped: {},
  };
  for (const recordType of RECORD_TYPES) {
    const collection = COLLECTION_BY_RECORD_TYPE[recordType];
    const countRecord = (outcome: Outcome) => {
      counts[outcome][recordType] = (counts[outcome][recordType] ?? 0) + 1;
    };
    const writtenIds = new Set(writes[collection].map(({ id }) => id));
    for (const id of classification.comparisons[collection].keys()) {
      countRecord(getOutcome(local[collection].get(id), writtenIds.has(id)));
    }
    for (const element of classification.skippedElements) {
      if (element.collection === collection) countRecord('skipped');
    }
  }
  return counts;
}

/** Works out what an import would change, and changes nothing. Throws `TransferError`. */
export async function planImport(session: Session, archive: ParsedArchive): Promise<ImportPlan> {
  const local = await readLocalVersions(session);
  const classification = classifyRecords(archive, local);
  const { comparisons } = classification;

  const mergedRecords = mapCollections((): ArchiveRecord[] => []);
  for (const name of COLLECTIONS) {
    const incomingRecords = archive.collections[name];
    mergedRecords[name] = await mergeRecords(session, name, incomingRecords, comparisons[name]);
  }
  const writes = mergedRecords as ArchiveCollections;
  Object.assign(writes, await reconcileStatuses(session, archive, writes));
  clearDanglingLinks(writes, (name, id) => comparisons[name].has(id) || local[name].has(id));

  return {
    writes,
    deletionBatchIds: [...classification.deletionBatchIds],
    attachments: archive.collections.attachments
      .map(({ record }) => record)
      .filter(({ id }) => comparisons.attachments.has(id)),
    counts: countOutcomes(classification, local, writes),
  };
}
