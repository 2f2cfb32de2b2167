import type { CalendarDate, Instant } from './calendarDate';
import type { CaseLevel, CaseOutcome, CaseType } from './case';
import type { Channel } from './communication';
import type { DenialReason } from './denial';
import type { RequestStatus } from './requestStatus';

/** In the order in which they happen, which also orders events that share a date and a time. */
export const TIMELINE_EVENT_TYPES = [
  'treatment',
  'request',
  'denial',
  'case',
  'case_decision',
  'status_change',
  'expiry',
  'communication',
] as const;
export type TimelineEventType = (typeof TIMELINE_EVENT_TYPES)[number];

/** The choices of the Event type filter. */
export const TIMELINE_CATEGORIES = [
  'communication',
  'request',
  'status_change',
  'denial',
  'case',
  'treatment',
] as const;
export type TimelineCategory = (typeof TIMELINE_CATEGORIES)[number];

/** Selects the title and the icon of an event. */
export type TimelineTitleKey =
  | 'treatment_added'
  | RequestStatus
  | `${CaseType}_${'added' | 'filed' | Exclude<CaseOutcome, 'open'>}`
  | Channel;

/** The sort key of an event, most significant field first. The last event of a page is a cursor. */
export interface TimelineCursor {
  date: CalendarDate;
  /** When a communication took place, or when any other event was entered. */
  instant: Instant;
  type: TimelineEventType;
  /** The id of the record. One record can have events of several types. */
  id: string;
}

export interface TimelineEvent extends TimelineCursor {
  titleKey: TimelineTitleKey;
  treatmentId: string;
  treatmentName: string;
  patientName: string | null;
  requestId: string | null;
  denialReason: DenialReason | null;
  caseLevel: CaseLevel | null;
  party: string | null;
  approvedUntil: CalendarDate | null;
  /** The summary of a communication, or the wording of a denial. */
  body: string | null;
  /** The first reference number, or during a search the one that matches best. */
  reference: { label: string; value: string } | null;
  /** During a search: the record's searched fields that have a value. */
  searchedTexts: string[];
  /** During a search: the attachment that matches best, if any does. */
  attachment: { fileName: string; recognizedText: string | null } | null;
}

export interface TimelineFilter {
  treatmentId?: string;
  category?: TimelineCategory;
  /** Null selects the treatments that name no patient. */
  patientName?: string | null;
  searchText?: string;
}
