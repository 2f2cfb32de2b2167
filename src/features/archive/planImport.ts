import { type LocalVersions, readLocalVersions } from '@/database/archiveImport';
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

import { type Classification, classifyRecords, type Comparison } from './classifyRecords';
import type { ParsedArchive } from './incomingRecord';
import { mergeRecords } from './mergeRecords';
import { planHistory } from './planHistory';

export const OUTCOMES = ['added', 'updated', 'restored', 'unchanged', 'skipped'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** Counts the records of the file. Status changes and reminders are not counted. */
export type OutcomeCounts = Record<Outcome, Partial<Record<RecordType, number>>>;

export interface ImportPlan {
  writes: ArchiveCollections;
  /** The local status changes that the history of a newer request lacks. */
  replacedChangeIds: string[];
  deletionBatchIds: string[];
  /** The attachments of the file that are not skipped. */
  attachments: ArchiveRecord<'attachments'>[];
  counts: OutcomeCounts;
}

const OUTCOME_BY_COMPARISON: Record<Comparison, Outcome> = {
  absent_locally: 'added',
  newer: 'updated',
  same: 'unchanged',
  older: 'unchanged',
};

function countOutcomes(classification: Classification, local: LocalVersions): OutcomeCounts {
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
    classification.comparisons[collection].forEach((comparison, id) => {
      const isDeleted = local[collection].get(id)?.deletionBatchId;
      countRecord(isDeleted ? 'restored' : OUTCOME_BY_COMPARISON[comparison]);
    });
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
  const history = await planHistory(session, archive, classification, writes);
  writes.statusChanges = history.changes;
  clearDanglingLinks(writes, (name, id) => comparisons[name].has(id) || local[name].has(id));

  return {
    writes,
    replacedChangeIds: history.replacedChangeIds,
    deletionBatchIds: [...classification.deletionBatchIds],
    attachments: archive.collections.attachments
      .map(({ record }) => record)
      .filter(({ id }) => comparisons.attachments.has(id)),
    counts: countOutcomes(classification, local),
  };
}
