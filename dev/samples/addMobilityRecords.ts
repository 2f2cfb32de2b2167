import type { RecordBatch } from './RecordBatch';
import { SAMPLE_IDS } from './sampleIds';

const PLAN = {
  insurer: 'Harbor Senior Care',
  planType: 'medicare_advantage',
  memberId: 'H55 0291 8840',
  insurerPhone: '(800) 555-0163',
} as const;

function addWheelchair(batch: RecordBatch) {
  const treatmentId = batch.add('treatment', -64, {
    id: SAMPLE_IDS.wheelchair,
    name: 'Power wheelchair',
    kind: 'device',
    patientName: 'Mom',
    prescriber: 'Dr. Samuel Lindqvist',
    notes: 'Group 2, from Lakeside Mobility. The home assessment is done.',
  });
  const requestId = batch.addRequest(-62, {
    ...PLAN,
    id: SAMPLE_IDS.wheelchairRequest,
    treatmentId,
    status: 'pending',
  });
  batch.addStatusChange(requestId, -58, 'pending');
  batch.addCommunication(-24, {
    id: SAMPLE_IDS.followUpCall,
    treatmentId,
    requestId,
    channel: 'phone',
    party: 'Lakeside Mobility',
    contactName: 'Marcus',
    contactRole: 'Intake coordinator',
    contactPhone: '(555) 010-4471',
    summary: 'The plan has had the seating evaluation for five weeks. He will ask them again.',
    followUpOn: batch.getDate(10),
  });
  batch.add('case', -12, {
    id: SAMPLE_IDS.complaint,
    requestId,
    type: 'complaint',
    outcome: 'open',
    filedOn: batch.getDate(-12),
    dueOn: batch.getDate(18),
    deliveryMethod: 'Member portal',
    notes: 'No decision seven weeks after the request.',
  });
}

function addPhysicalTherapy(batch: RecordBatch) {
  const treatmentId = batch.add('treatment', -30, {
    id: SAMPLE_IDS.physicalTherapy,
    name: 'Physical therapy',
    kind: 'procedure',
    patientName: 'Mom',
    prescriber: 'Dr. Samuel Lindqvist',
  });
  const requestId = batch.addRequest(-28, {
    ...PLAN,
    id: SAMPLE_IDS.approvedRequest,
    treatmentId,
    status: 'approved',
    approvedFrom: batch.getDate(-7),
    approvedUntil: batch.getDate(174),
    notes: '24 visits, twice a week.',
  });
  batch.addStatusChange(requestId, -7, 'approved');
  batch.add('reference', -7, {
    ownerType: 'request',
    ownerId: requestId,
    label: 'Authorization number',
    value: 'HSC-4471-2093',
  });
}

/** A wheelchair request with a complaint about its delay, and approved physical therapy. */
export function addMobilityRecords(batch: RecordBatch) {
  addWheelchair(batch);
  addPhysicalTherapy(batch);
}
