import type { CaseLevel, CaseOutcome, CaseType } from '@/domain/case';
import type { Channel } from '@/domain/communication';
import type { DenialReason } from '@/domain/denial';
import type { RecordType } from '@/domain/record';
import type { PlanType } from '@/domain/request';
import type { RequestStatus } from '@/domain/requestStatus';
import type { TreatmentKind } from '@/domain/treatment';

export const labelsStrings = {
  recordType: {
    treatment: 'Treatment',
    request: 'Request',
    denial: 'Denial',
    case: 'Case',
    communication: 'Communication',
    reference: 'Reference number',
    attachment: 'Attachment',
  } satisfies Record<RecordType, string>,
  treatmentKind: {
    drug: 'Medication',
    procedure: 'Procedure',
    device: 'Device',
    imaging: 'Imaging',
    other: 'Other',
  } satisfies Record<TreatmentKind, string>,
  requestStatus: {
    draft: 'Draft',
    submitted: 'Submitted',
    pending: 'Pending',
    approved: 'Approved',
    partially_approved: 'Partially approved',
    denied: 'Denied',
    withdrawn: 'Withdrawn',
    expired: 'Expired',
  } satisfies Record<RequestStatus, string>,
  planType: {
    employer: 'Employer plan',
    individual_aca: 'Marketplace or individual plan',
    medicare_advantage: 'Medicare Advantage',
    medicare_part_d: 'Medicare Part D',
    original_medicare: 'Original Medicare',
    medicaid_managed_care: 'Medicaid managed care',
    medicaid_fee_for_service: 'Medicaid fee-for-service',
    fehb: 'Federal employee plan (FEHB)',
    tricare: 'TRICARE',
    other: 'Other plan',
  } satisfies Record<PlanType, string>,
  denialReason: {
    not_medically_necessary: 'Not medically necessary',
    non_formulary: 'Non-formulary',
    step_therapy_required: 'Step therapy required',
    quantity_limit: 'Quantity limit',
    missing_information: 'Missing information',
    out_of_network: 'Out of network',
    other: 'Other',
  } satisfies Record<DenialReason, string>,
  caseType: {
    appeal: 'Appeal',
    step_therapy: 'Step therapy',
    complaint: 'Complaint',
  } satisfies Record<CaseType, string>,
  caseLevel: {
    internal_1: 'First level',
    internal_2: 'Second level',
    external: 'External review',
    other: 'Other level',
  } satisfies Record<CaseLevel, string>,
  caseOutcome: {
    open: 'Open',
    won: 'Won',
    lost: 'Lost',
    withdrawn: 'Withdrawn',
  } satisfies Record<CaseOutcome, string>,
  channel: {
    phone: 'Phone',
    portal: 'Portal',
    letter: 'Letter',
    in_person: 'In person',
    fax: 'Fax',
    email: 'Email',
  } satisfies Record<Channel, string>,
};
