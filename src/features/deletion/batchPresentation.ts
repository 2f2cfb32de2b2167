import type { DeletedBatch, TypedRecord } from '@/database/deletionList';
import { strings } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';

export function getRecordTitle({ recordType, row }: TypedRecord): string {
  switch (recordType) {
    case 'treatment':
      return row.name;
    case 'request':
      return strings.deletion.recentlyDeleted.requestTitle(row.insurer);
    case 'denial':
      return strings.labels.denialReason[row.reasonCategory];
    case 'case':
      return strings.labels.caseType[row.type];
    case 'communication':
      return strings.communications.titles[row.channel](row.party);
    case 'reference':
      return row.value;
    case 'attachment':
      return row.fileName;
  }
}

/** The record type, then its treatment or, for a treatment, its patient. */
export function getBatchSubtitle({ root, ancestors }: DeletedBatch): string {
  const treatment = ancestors.at(-1);
  return joinDetails(
    strings.labels.recordType[root.recordType],
    treatment && getRecordTitle(treatment),
    root.recordType === 'treatment' ? root.row.patientName : null,
  );
}

/** Returns the batches that restoring `batch` also restores. */
export function listParentBatches(batch: DeletedBatch, batches: DeletedBatch[]): DeletedBatch[] {
  return batches.filter((candidate) => isParentBatch(candidate, batch));
}

/** Returns the batches that purging `batch` also purges. */
export function listChildBatches(batch: DeletedBatch, batches: DeletedBatch[]): DeletedBatch[] {
  return batches.filter((candidate) => isParentBatch(batch, candidate));
}

function isParentBatch(parent: DeletedBatch, child: DeletedBatch): boolean {
  return child.ancestors.some(({ row }) => row.deletionBatchId === parent.id);
}
