import { EXAMPLE_HEALTH_PLAN } from './addAdalimumabRecords';
import type { RecordBatch } from './RecordBatch';
import { SAMPLE_IDS } from './sampleIds';

const INSURER = 'Northfield Mutual';
const treatmentId = SAMPLE_IDS.kneeMri;
const requestId = SAMPLE_IDS.kneeMriRequest;

const KNEE_MRI_CALLS = [
  [-292, 'Luis', 'The reviewer never received the X-ray report. An appeal has to be in writing.'],
  [-255, 'Priya', 'First appeal upheld. The second level goes to a different physician.'],
  [-226, 'Priya', 'Second appeal is with the reviewer. They expect a decision within a week.'],
] as const;

function addKneeMriAppeals(batch: RecordBatch) {
  const denialId = batch.addDenial(-296, {
    requestId,
    reasonCategory: 'not_medically_necessary',
    originalWording:
      'Imaging is not medically necessary until six weeks of conservative treatment have failed.',
    appealDeadline: batch.getDate(-116),
  });
  const appeal = { requestId, denialId, type: 'appeal' } as const;
  batch.add('case', -285, {
    ...appeal,
    id: SAMPLE_IDS.lostAppeal,
    level: 'internal_1',
    outcome: 'lost',
    filedOn: batch.getDate(-285),
    decidedOn: batch.getDate(-257),
    deliveryMethod: 'Fax',
    notes: 'Sent the X-ray report and the orthopedist’s notes.',
  });
  batch.add('case', -248, {
    ...appeal,
    id: SAMPLE_IDS.wonAppeal,
    level: 'internal_2',
    outcome: 'won',
    filedOn: batch.getDate(-248),
    decidedOn: batch.getDate(-220),
    deliveryMethod: 'Certified mail',
    notes: 'Added eight weeks of physical therapy records.',
  });
  batch.add('reference', -246, {
    ownerType: 'case',
    ownerId: SAMPLE_IDS.wonAppeal,
    label: 'Appeal number',
    value: 'AP-77-31904',
  });
  batch.add('attachment', -248, {
    id: SAMPLE_IDS.missingAttachment,
    ownerType: 'case',
    ownerId: SAMPLE_IDS.wonAppeal,
    fileName: 'Physical therapy records.pdf',
    mimeType: 'application/pdf',
    bytes: 1_204_224,
    pages: 11,
    addedAt: batch.createInstant(-248),
  });
}

function addKneeMri(batch: RecordBatch) {
  batch.add('treatment', -306, {
    id: treatmentId,
    name: 'Knee MRI',
    kind: 'imaging',
    patientName: 'Theo',
    prescriber: 'Dr. José Marín',
  });
  batch.addRequest(-305, {
    id: requestId,
    treatmentId,
    insurer: INSURER,
    planType: 'employer',
    memberId: 'NM 802 114 637',
    insurerPhone: '(800) 555-0177',
    status: 'expired',
    approvedFrom: batch.getDate(-220),
    approvedUntil: batch.getDate(-160),
  });
  addKneeMriAppeals(batch);
  for (const [day, contactName, summary] of KNEE_MRI_CALLS) {
    batch.addCommunication(day, {
      treatmentId,
      requestId,
      channel: 'phone',
      party: INSURER,
      contactName,
      contactRole: 'Member services',
      summary,
    });
  }
  batch.addStatusChange(requestId, -220, 'approved');
}

function addLumbarMri(batch: RecordBatch) {
  batch.add('treatment', -20, {
    id: SAMPLE_IDS.lumbarMri,
    name: 'Lumbar MRI',
    kind: 'imaging',
    prescriber: 'Dr. Hannah Weiss',
  });
  batch.addRequest(-16, {
    ...EXAMPLE_HEALTH_PLAN,
    id: SAMPLE_IDS.submittedRequest,
    treatmentId: SAMPLE_IDS.lumbarMri,
    planType: 'medicare_advantage',
    status: 'submitted',
    decisionDueOn: batch.getDate(-2),
  });
}

/** An MRI that was approved after two appeals, and one whose decision is overdue. */
export function addImagingRecords(batch: RecordBatch) {
  addKneeMri(batch);
  addLumbarMri(batch);
}
