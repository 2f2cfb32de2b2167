import type { Session } from '@/database/database';

import { addAdalimumabRecords } from './samples/addAdalimumabRecords';
import { addImagingRecords } from './samples/addImagingRecords';
import { addLongContentRecords } from './samples/addLongContentRecords';
import { addMobilityRecords } from './samples/addMobilityRecords';
import { RecordBatch } from './samples/RecordBatch';
import { createSampleId } from './samples/sampleIds';

function createBatch(session: Session, firstSequenceNumber: number) {
  let sequenceNumber = firstSequenceNumber;
  return new RecordBatch(session, () => createSampleId(sequenceNumber++));
}

/** Inserts two years of one caregiver's records for three people, dated relative to today. */
export function loadSampleRecords(session: Session): Promise<void> {
  const batch = createBatch(session, 1000);
  addAdalimumabRecords(batch);
  addImagingRecords(batch);
  addMobilityRecords(batch);
  return batch.insert();
}

export function loadLongContentRecords(session: Session): Promise<void> {
  const batch = createBatch(session, 2000);
  addLongContentRecords(batch);
  return batch.insert();
}
