import { getSampleLetterPage } from '../sampleLetter';
import type { RecordBatch } from './RecordBatch';
import { SAMPLE_IDS } from './sampleIds';

export const EXAMPLE_HEALTH_PLAN = {
  insurer: 'Example Health',
  planType: 'medicare_part_d',
  memberId: 'XH 4410 2298',
  insurerPhone: '(800) 555-0142',
} as const;

export const DENIAL_LETTER_PAGES = [0, 1, 2].map(getSampleLetterPage);

const treatmentId = SAMPLE_IDS.adalimumab;
const requestId = SAMPLE_IDS.adalimumabRequest;

function addExpiredApprovals(batch: RecordBatch) {
  let previousRequestId: string | undefined;
  for (const [index, day] of [-610, -427, -244].entries()) {
    const id = batch.addRequest(day, {
      ...(index === 2 && { id: SAMPLE_IDS.expiredRequest }),
      ...EXAMPLE_HEALTH_PLAN,
      treatmentId,
      previousRequestId,
      status: 'expired',
      approvedFrom: batch.getDate(day + 6),
      approvedUntil: batch.getDate(day + 188),
    });
    batch.addStatusChange(id, day + 6, 'approved');
    batch.add('reference', day + 6, {
      ownerType: 'request',
      ownerId: id,
      label: 'Authorization number',
      value: `PA-${batch.getDate(day).slice(0, 4)}-00${17304 + index * 9117}`,
    });
    previousRequestId = id;
  }
}

function addDeniedRenewal(batch: RecordBatch) {
  batch.addRequest(-69, {
    ...EXAMPLE_HEALTH_PLAN,
    id: requestId,
    treatmentId,
    previousRequestId: SAMPLE_IDS.expiredRequest,
    status: 'denied',
  });
  batch.addStatusChange(requestId, -67, 'pending');
  batch.add('reference', -67, {
    id: SAMPLE_IDS.adalimumabReference,
    ownerType: 'request',
    ownerId: requestId,
    label: 'Authorization number',
    value: 'PA-2026-0048291',
  });
  batch.addDenial(-60, {
    id: SAMPLE_IDS.adalimumabDenial,
    requestId,
    reasonCategory: 'step_therapy_required',
    originalWording:
      'Records do not show a trial of a preferred alternative for at least 12 weeks.',
    appealDeadline: batch.getDate(5),
  });
  batch.add('attachment', -56, {
    id: SAMPLE_IDS.denialLetter,
    ownerType: 'denial',
    ownerId: SAMPLE_IDS.adalimumabDenial,
    fileName: 'Denial letter.pdf',
    mimeType: 'application/pdf',
    bytes: 184_320,
    pages: DENIAL_LETTER_PAGES.length,
    addedAt: batch.createInstant(-56),
    recognizedText: DENIAL_LETTER_PAGES.flatMap(({ heading, paragraphs }) => [
      heading,
      ...paragraphs,
    ]).join('\n'),
  });
}

function addAppealPreparation(batch: RecordBatch) {
  batch.add('case', -52, {
    id: SAMPLE_IDS.stepTherapy,
    requestId,
    type: 'step_therapy',
    outcome: 'open',
    filedOn: batch.getDate(-52),
    stepDrug: 'Methotrexate',
    trialStart: batch.getDate(-740),
    trialEnd: batch.getDate(-628),
    stepResult: 'Stopped after 16 weeks because liver enzymes kept rising.',
  });
  batch.addCommunication(-40, {
    treatmentId,
    requestId,
    channel: 'portal',
    party: 'Dr. Okafor’s office',
    contactName: 'Renée',
    contactRole: 'Nurse',
    summary: 'Asked for a letter of medical necessity and the old methotrexate lab results.',
  });
  batch.addCommunication(-3, {
    id: SAMPLE_IDS.adalimumabCall,
    treatmentId,
    requestId,
    channel: 'phone',
    party: 'Example Health',
    contactName: 'Dana',
    contactRole: 'Appeals desk',
    contactPhone: '(800) 555-0142',
    summary: 'Confirmed the appeal can go by fax. They need the prescriber’s letter with it.',
  });
  batch.add('reference', -3, {
    ownerType: 'communication',
    ownerId: SAMPLE_IDS.adalimumabCall,
    label: 'Call reference',
    value: 'C-55120',
  });
}

/** A biologic that was approved three times for six months, and whose renewal is denied. */
export function addAdalimumabRecords(batch: RecordBatch) {
  batch.add('treatment', -612, {
    id: treatmentId,
    name: 'Adalimumab',
    kind: 'drug',
    prescriber: 'Dr. Amara Okafor',
    notes: '40 mg every other week, from the specialty pharmacy.',
  });
  addExpiredApprovals(batch);
  addDeniedRenewal(batch);
  addAppealPreparation(batch);
}
