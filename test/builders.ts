// Each builder saves one valid record through the app's own repositories and returns its id.
import type { Database } from '@/database/database';
import { createDenial } from '@/database/denials';
import { insertRecord } from '@/database/records';
import { createRequest } from '@/database/requests';
import { createTreatment } from '@/database/treatments';
import type { AttachmentFields } from '@/domain/attachment';
import { type CaseFields, caseSchema } from '@/domain/case';
import { type CommunicationFields, communicationSchema } from '@/domain/communication';
import { type DenialFormFields, denialFormSchema } from '@/domain/denial';
import type { Owner } from '@/domain/record';
import type { ReferenceFields, ReferenceOwnerType } from '@/domain/reference';
import { type RequestFormFields, requestFormSchema } from '@/domain/request';
import { type TreatmentFields, treatmentSchema } from '@/domain/treatment';

export function addTreatment(database: Database, overrides: Partial<TreatmentFields> = {}) {
  const fields = treatmentSchema.parse({ name: 'Adalimumab', kind: 'drug', ...overrides });
  return database.write((session) => createTreatment(session, fields));
}

export function addRequest(
  database: Database,
  treatmentId: string,
  overrides: Partial<RequestFormFields> = {},
) {
  const fields = requestFormSchema.parse({
    treatmentId,
    insurer: 'Example Health',
    status: 'submitted',
    submittedOn: '2026-11-03',
    changedOn: '2026-11-10',
    ...overrides,
  });
  return database.write((session) => createRequest(session, fields));
}

export function addDenial(
  database: Database,
  requestId: string,
  overrides: Partial<DenialFormFields> = {},
) {
  const fields = denialFormSchema.parse({
    requestId,
    reasonCategory: 'step_therapy_required',
    decidedOn: '2026-11-12',
    isEarlier: false,
    ...overrides,
  });
  return database.write((session) => createDenial(session, fields));
}

export function addCase(
  database: Database,
  requestId: string,
  overrides: Partial<CaseFields> = {},
) {
  const fields = caseSchema.parse({ requestId, type: 'appeal', outcome: 'open', ...overrides });
  return database.write((session) => insertRecord(session, 'case', fields));
}

export function addCommunication(
  database: Database,
  treatmentId: string,
  overrides: Partial<CommunicationFields> = {},
) {
  const fields = communicationSchema.parse({
    treatmentId,
    occurredAt: '2027-01-08T16:30:00.000Z',
    channel: 'phone',
    party: 'Example Health',
    summary: 'The appeal can go by fax.',
    ...overrides,
  });
  return database.write((session) => insertRecord(session, 'communication', fields));
}

export function addReference(
  database: Database,
  owner: Owner<ReferenceOwnerType>,
  overrides: Partial<ReferenceFields> = {},
) {
  const fields = {
    ...owner,
    label: 'Authorization number',
    value: 'PA-2026-0048291',
    ...overrides,
  };
  return database.write((session) => insertRecord(session, 'reference', fields));
}

export function addAttachment(
  database: Database,
  owner: Owner,
  overrides: Partial<AttachmentFields> = {},
) {
  const fields = {
    ...owner,
    fileName: 'Denial letter.pdf',
    mimeType: 'application/pdf',
    bytes: 1024,
    pages: 1,
    addedAt: '2026-11-16T20:00:00.000Z',
    localPath: null,
    thumbnailPath: null,
    recognizedText: null,
    ...overrides,
  };
  return database.write((session) => insertRecord(session, 'attachment', fields));
}
