import type { RecordType } from '@/domain/record';
import type { TimelineCategory, TimelineEventType } from '@/domain/timelineEvent';

import { LIVE_STATUS_CHANGES } from './statusChanges';

/** One branch of the timeline union. The strings are SQL; the event's row has the alias `record`. */
export interface TimelineSource {
  type: TimelineEventType;
  category: TimelineCategory;
  from: string;
  where: string;
  /** An indexed calendar date. Without one, the event is on the local date of `instant`. */
  date?: string;
  /** The number of days from `date` to the event. */
  dayOffset?: number;
  instant: string;
  /** Set on the one event of each record that a match in the record's text shows. */
  searchedRecordType?: RecordType;
  columns: {
    treatmentId: string;
    titleKey: string;
    requestId?: string;
    denialReason?: string;
    caseLevel?: string;
    party?: string;
    approvedUntil?: string;
    body?: string;
  };
}

const IS_LIVE = 'record.deleted_at IS NULL';
const JOIN_REQUEST = 'JOIN requests request ON request.id = record.request_id';
const REQUEST_COLUMNS = { treatmentId: 'record.treatment_id', requestId: 'record.id' };
const REQUEST_CHILD_COLUMNS = { treatmentId: 'request.treatment_id', requestId: 'request.id' };
const CASE_COLUMNS = { ...REQUEST_CHILD_COLUMNS, caseLevel: 'record.level' };

const REQUEST_EVENT = {
  type: 'request',
  category: 'request',
  from: 'requests record',
  instant: 'record.created_at',
} as const;

const CASE_EVENT = {
  type: 'case',
  category: 'case',
  from: `cases record ${JOIN_REQUEST}`,
  instant: 'record.created_at',
} as const;

export const TIMELINE_SOURCES: readonly TimelineSource[] = [
  {
    type: 'treatment',
    category: 'treatment',
    from: 'treatments record',
    where: IS_LIVE,
    instant: 'record.created_at',
    searchedRecordType: 'treatment',
    columns: { treatmentId: 'record.id', titleKey: "'treatment_added'" },
  },
  {
    ...REQUEST_EVENT,
    where: `${IS_LIVE} AND record.submitted_on IS NULL`,
    searchedRecordType: 'request',
    columns: {
      ...REQUEST_COLUMNS,
      titleKey: "iif(record.status = 'submitted', 'submitted', 'draft')",
    },
  },
  {
    ...REQUEST_EVENT,
    where: `${IS_LIVE} AND record.submitted_on IS NOT NULL`,
    date: 'record.submitted_on',
    searchedRecordType: 'request',
    columns: { ...REQUEST_COLUMNS, titleKey: "iif(record.status = 'draft', 'draft', 'submitted')" },
  },
  {
    ...REQUEST_EVENT,
    type: 'expiry',
    category: 'status_change',
    where: `${IS_LIVE} AND record.status = 'expired' AND record.approved_until IS NOT NULL`,
    date: 'record.approved_until',
    dayOffset: 1,
    columns: { ...REQUEST_COLUMNS, titleKey: "'expired'" },
  },
  {
    type: 'status_change',
    category: 'status_change',
    from: `${LIVE_STATUS_CHANGES} record ${JOIN_REQUEST}`,
    // The request's own event covers draft and submitted, and a denial covers the change it caused.
    where: `request.deleted_at IS NULL AND record.status NOT IN ('draft', 'submitted')
      AND NOT EXISTS (SELECT 1 FROM denials WHERE id = record.denial_id AND deleted_at IS NULL)`,
    date: 'record.changed_on',
    instant: 'record.created_at',
    columns: {
      ...REQUEST_CHILD_COLUMNS,
      titleKey: 'record.status',
      approvedUntil: "iif(record.status = 'approved', request.approved_until, NULL)",
    },
  },
  {
    type: 'denial',
    category: 'denial',
    from: `denials record ${JOIN_REQUEST}`,
    where: IS_LIVE,
    date: 'record.decided_on',
    instant: 'record.created_at',
    searchedRecordType: 'denial',
    columns: {
      ...REQUEST_CHILD_COLUMNS,
      titleKey: "iif(record.is_partial, 'partially_approved', 'denied')",
      denialReason: 'record.reason_category',
      body: 'record.original_wording',
    },
  },
  {
    ...CASE_EVENT,
    where: `${IS_LIVE} AND record.filed_on IS NULL`,
    searchedRecordType: 'case',
    columns: { ...CASE_COLUMNS, titleKey: "record.type || '_added'" },
  },
  {
    ...CASE_EVENT,
    where: `${IS_LIVE} AND record.filed_on IS NOT NULL`,
    date: 'record.filed_on',
    searchedRecordType: 'case',
    columns: { ...CASE_COLUMNS, titleKey: "record.type || '_filed'" },
  },
  {
    ...CASE_EVENT,
    type: 'case_decision',
    where: `${IS_LIVE} AND record.outcome <> 'open' AND record.decided_on IS NOT NULL`,
    date: 'record.decided_on',
    columns: { ...CASE_COLUMNS, titleKey: "record.type || '_' || record.outcome" },
  },
  {
    type: 'communication',
    category: 'communication',
    from: 'communications record',
    where: IS_LIVE,
    instant: 'record.occurred_at',
    searchedRecordType: 'communication',
    columns: {
      treatmentId: 'record.treatment_id',
      requestId: 'record.request_id',
      titleKey: 'record.channel',
      party: 'record.party',
      body: 'record.summary',
    },
  },
];
