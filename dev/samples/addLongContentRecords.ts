import type { RecordBatch } from './RecordBatch';
import { LONG_SAMPLE_IDS } from './sampleIds';

const INSURER = 'Consolidated Tri-State Educators and Municipal Employees Health and Welfare Fund';
const PARAGRAPH =
  'The documentation does not establish IgG < 400 mg/dL on ≥ 2 occasions & an inadequate response to vaccination, as section 4.2 of the clinical policy requires. ';

const { treatment: treatmentId, request: requestId, denial: denialId } = LONG_SAMPLE_IDS;

function addDeniedRequest(batch: RecordBatch) {
  batch.addRequest(-140, {
    id: requestId,
    treatmentId,
    insurer: INSURER,
    planType: 'individual_aca',
    memberId: 'CTSE-0044-1029-8817-2265-DEPENDENT-03',
    insurerPhone: '+1 (800) 555-0188 ext. 44102',
    status: 'denied',
    notes: PARAGRAPH.repeat(4),
  });
  batch.add('reference', -140, {
    id: LONG_SAMPLE_IDS.reference,
    ownerType: 'request',
    ownerId: requestId,
    label: 'Utilization management vendor’s tracking number',
    value: 'UM-2026-0048291-7731-AAQX-5520-0019-REV2-NORTHEAST-000000000417',
  });
  batch.addDenial(-128, {
    id: denialId,
    requestId,
    reasonCategory: 'not_medically_necessary',
    originalWording: [PARAGRAPH.repeat(3), PARAGRAPH.repeat(5)].join('\n\n'),
    appealDeadline: batch.getDate(-112),
  });
  batch.add('attachment', -126, {
    id: LONG_SAMPLE_IDS.attachment,
    ownerType: 'denial',
    ownerId: denialId,
    fileName: 'Notice_of_adverse_benefit_determination_with_clinical_rationale_final_copy.pdf',
    mimeType: 'application/pdf',
    bytes: 24_117_248,
    pages: 148,
    addedAt: batch.createInstant(-126),
  });
  batch.add('case', -1, {
    id: LONG_SAMPLE_IDS.appeal,
    requestId,
    denialId,
    type: 'appeal',
    level: 'external',
    outcome: 'open',
    dueOn: batch.getDate(0),
    notes: PARAGRAPH.repeat(6),
  });
}

/** One treatment whose names, numbers and notes are near their limits, with overdue deadlines. */
export function addLongContentRecords(batch: RecordBatch) {
  batch.add('treatment', -141, {
    id: treatmentId,
    name: 'Subcutaneous immunoglobulin with recombinant hyaluronidase, home infusion and nursing visits',
    kind: 'drug',
    patientName: 'Maria de los Ángeles Fernández-Wojciechowska',
    prescriber: 'Dr. Bartholomew Featherstonehaugh-Ramachandran, Allergy and Clinical Immunology',
    notes: PARAGRAPH.repeat(5),
  });
  addDeniedRequest(batch);
  for (const day of [-90, -45, -14, -1]) {
    batch.addCommunication(day, {
      ...(day === -1 && { id: LONG_SAMPLE_IDS.communication }),
      treatmentId,
      requestId,
      channel: 'phone',
      party: INSURER,
      contactName: 'Anastasia Papadopoulou-Oyelaran',
      contactRole: 'Senior grievance and appeals resolution specialist, second tier',
      summary: PARAGRAPH.repeat(31),
      followUpOn: batch.getDate(day + 7),
    });
  }
}
