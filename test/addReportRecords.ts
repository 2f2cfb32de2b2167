import type { Database } from '@/database/database';
import { changeRequestStatus } from '@/database/requestStatus';

import {
  addCase,
  addCommunication,
  addDenial,
  addReference,
  addRequest,
  addTreatment,
} from './builders';

async function addAdalimumabRecords(database: Database) {
  const adalimumabId = await addTreatment(database, {
    name: 'Adalimumab',
    patientName: 'Ana Ruiz',
  });
  const expiredId = await addRequest(database, adalimumabId, {
    insurer: 'Example Health',
    submittedOn: '2025-12-20',
    status: 'approved',
    changedOn: '2025-12-30',
    approvedFrom: '2026-01-01',
    approvedUntil: '2026-06-30',
  });
  const renewalId = await addRequest(database, adalimumabId, {
    insurer: 'example  health',
    memberId: 'XH 4410',
    submittedOn: '2026-06-20',
    previousRequestId: expiredId,
    notes: 'A private remark',
  });
  await addReference(database, { ownerType: 'request', ownerId: renewalId }, { value: 'PA-77' });
  const denialId = await addDenial(database, renewalId, {
    decidedOn: '2026-06-24',
    reasonCategory: 'step_therapy_required',
    originalWording: '  No trial of\na preferred drug.',
  });
  await addCase(database, renewalId, {
    level: 'internal_1',
    filedOn: '2026-07-01',
    outcome: 'won',
    decidedOn: '2026-07-15',
  });
  await database.write((session) =>
    changeRequestStatus(session, renewalId, {
      status: 'approved',
      changedOn: '2026-07-15',
      approvedFrom: '2026-07-15',
      approvedUntil: '2027-03-01',
    }),
  );
  await addCase(database, expiredId, {
    type: 'step_therapy',
    stepDrug: 'Methotrexate',
    trialStart: '2026-01-05',
    trialEnd: '2026-03-30',
    stepResult: 'No improvement',
  });
  await addCase(database, renewalId, {
    type: 'step_therapy',
    stepDrug: 'Sulfasalazine',
    trialStart: '2026-12-12',
  });
  const callId = await addCommunication(database, adalimumabId, {
    requestId: renewalId,
    occurredAt: '2026-06-25T18:05:00Z',
    contactName: 'Dana',
    summary: 'Asked for the criteria.',
    followUpOn: '2026-07-02',
  });
  await addReference(database, { ownerType: 'communication', ownerId: callId }, { value: 'C-1' });
  const faxId = await addCommunication(database, adalimumabId, {
    requestId: renewalId,
    occurredAt: '2026-07-02T14:00:00Z',
    channel: 'fax',
    party: 'EXAMPLE HEALTH',
    summary: 'Faxed the lab results.',
  });
  return { adalimumabId, expiredId, renewalId, denialId, callId, faxId };
}

async function addImagingRecords(database: Database) {
  const imagingId = await addTreatment(database, { name: 'Knee MRI', patientName: 'Theo Ruiz' });
  const twiceDeniedId = await addRequest(database, imagingId, {
    insurer: 'Northfield',
    submittedOn: '2026-03-01',
  });
  const reasonCategory = 'not_medically_necessary';
  const denialId = await addDenial(database, twiceDeniedId, {
    decidedOn: '2026-03-08',
    reasonCategory,
  });
  await addCase(database, twiceDeniedId, { denialId, filedOn: '2026-03-20', outcome: 'lost' });
  await addDenial(database, twiceDeniedId, { decidedOn: '2026-06-02', reasonCategory });
  const deniedId = await addRequest(database, imagingId, {
    insurer: 'ExampleHealth',
    submittedOn: '2026-11-01',
  });
  await addDenial(database, deniedId, {
    decidedOn: '2026-11-21',
    reasonCategory: 'missing_information',
  });
  // December 31 at 22:00 in New York.
  await addCommunication(database, imagingId, {
    occurredAt: '2027-01-01T03:00:00Z',
    party: 'Dr. Lee',
  });
  await addCommunication(database, imagingId, {
    occurredAt: '2027-01-05T15:00:00Z',
    channel: 'portal',
    party: 'Northfield',
  });
  return { imagingId, twiceDeniedId, deniedId };
}

/**
 * A data set small enough to work out each report's figures on paper.
 *
 * | Request       | Submitted  | First decision | Days | Afterwards                           |
 * | ------------- | ---------- | -------------- | ---- | ------------------------------------ |
 * | expiredId     | 2025-12-20 | 2025-12-30     | 10   | approved through 2026-06-30          |
 * | renewalId     | 2026-06-20 | 2026-06-24     | 4    | appeal won, approved from 2026-07-15 |
 * | twiceDeniedId | 2026-03-01 | 2026-03-08     | 7    | appeal lost, denied again 2026-06-02 |
 * | deniedId      | 2026-11-01 | 2026-11-21     | 20   | not appealed                         |
 */
export async function addReportRecords(database: Database) {
  return { ...(await addAdalimumabRecords(database)), ...(await addImagingRecords(database)) };
}

export type ReportRecordIds = Awaited<ReturnType<typeof addReportRecords>>;
