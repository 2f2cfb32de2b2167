import type { ArchiveRecord } from '@/domain/archive';
import { addCalendarDays, getTimeOfDay } from '@/domain/calendarDate';
import { strings } from '@/i18n';
import { formatDate, formatOptionalDate, formatTime } from '@/i18n/formatDate';

import type { ArchiveIndex } from './indexArchive';
import { type Fact, type MarkdownEvent } from './markdownBlocks';

const { labels } = strings;
const text = strings.export.document;

/** Sorts before every timestamp, so that the event opens its date. */
export const FIRST_SORT_KEY = '0';

/** The reference numbers and the attachments of a record. */
export function listOwnedFacts(index: ArchiveIndex, ownerId: string): Fact[] {
  return [
    ...index.listReferences(ownerId).map(({ label, value }): Fact => [label, value]),
    ...index.listAttachments(ownerId).map(({ fileName }): Fact => [text.attachment, fileName]),
  ];
}

function createDenialEvent(index: ArchiveIndex, denial: ArchiveRecord<'denials'>): MarkdownEvent {
  const reason = labels.denialReason[denial.reasonCategory];
  const waivedOn = denial.appealWaivedAt && index.getDate(denial.appealWaivedAt);
  return {
    date: denial.decidedOn,
    sortKey: denial.createdAt,
    title: denial.isPartial ? text.partiallyDenied(reason) : text.denied(reason),
    facts: [
      [text.appealDeadline, formatOptionalDate(denial.appealDeadline)],
      [text.notAppealing, formatOptionalDate(waivedOn)],
      ...listOwnedFacts(index, denial.id),
    ],
    quote: denial.originalWording,
  };
}

function listCaseEvents(index: ArchiveIndex, record: ArchiveRecord<'cases'>): MarkdownEvent[] {
  const level = record.level ? ` (${labels.caseLevel[record.level].toLowerCase()})` : '';
  const title = labels.caseType[record.type] + level;
  const outcome = labels.caseOutcome[record.outcome];
  const sortKey = record.createdAt;

  const opening: MarkdownEvent = {
    date: record.filedOn ?? record.decidedOn ?? index.getDate(record.createdAt),
    sortKey,
    title: record.filedOn ? text.caseFiled(title) : text.caseAdded(title),
    facts: [
      [text.outcome, outcome],
      [record.filedOn ? text.answerDue : text.fileBy, formatOptionalDate(record.dueOn)],
      [text.deliveryMethod, record.deliveryMethod],
      [text.stepDrug, record.stepDrug],
      [text.trialStart, formatOptionalDate(record.trialStart)],
      [text.trialEnd, formatOptionalDate(record.trialEnd)],
      [text.stepResult, record.stepResult],
      ...listOwnedFacts(index, record.id),
      [text.notes, record.notes],
    ],
  };
  if (!record.decidedOn || record.outcome === 'open') return [opening];
  return [opening, { date: record.decidedOn, sortKey, title: text.caseDecided(title, outcome) }];
}

export function listCommunicationEvents(index: ArchiveIndex, parentId: string): MarkdownEvent[] {
  return index.listCommunications(parentId).map((communication) => {
    const { occurredAt, contactName, contactRole, contactPhone, followUpOn } = communication;
    const followUp =
      followUpOn && communication.followUpCompletedAt
        ? text.followUpDone(formatDate(followUpOn))
        : formatOptionalDate(followUpOn);
    return {
      date: index.getDate(occurredAt),
      sortKey: occurredAt,
      title: strings.communications.titles[communication.channel](communication.party),
      facts: [
        [text.time, formatTime(getTimeOfDay(occurredAt, index.timeZone))],
        [text.contact, [contactName, contactRole, contactPhone].filter(Boolean).join(', ')],
        [text.followUp, followUp],
        ...listOwnedFacts(index, communication.id),
      ],
      quote: communication.summary,
    };
  });
}

function listStatusEvents(index: ArchiveIndex, request: ArchiveRecord<'requests'>) {
  const { submittedOn, approvedUntil } = request;
  const events: MarkdownEvent[] = index
    .listStatusChanges(request.id)
    // A denial and the status change that it caused are one event.
    .filter(({ status, denialId }) => !denialId && !(status === 'submitted' && submittedOn))
    .map(({ status, changedOn, createdAt }) => ({
      date: changedOn,
      sortKey: createdAt,
      title: status === 'draft' ? text.requestCreated : labels.requestStatus[status],
    }));

  if (submittedOn) {
    const draft = events.find(({ title }) => title === text.requestCreated);
    const sortKey = draft?.sortKey ?? FIRST_SORT_KEY;
    events.push({ date: submittedOn, sortKey, title: text.requestSubmitted });
  }
  if (request.status === 'expired' && approvedUntil) {
    const date = addCalendarDays(approvedUntil, 1);
    events.push({ date, sortKey: FIRST_SORT_KEY, title: text.approvalExpired });
  }
  return events;
}

export function listRequestEvents(
  index: ArchiveIndex,
  request: ArchiveRecord<'requests'>,
): MarkdownEvent[] {
  return [
    ...listStatusEvents(index, request),
    ...index.listDenials(request.id).map((denial) => createDenialEvent(index, denial)),
    ...index.listCases(request.id).flatMap((record) => listCaseEvents(index, record)),
    ...listCommunicationEvents(index, request.id),
  ];
}
