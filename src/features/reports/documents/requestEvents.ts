import type { ReportRequest } from '@/database/reportRecords';
import type { CalendarDate } from '@/domain/calendarDate';
import { type Denial, getResultingStatus } from '@/domain/denial';
import type { StatusChange } from '@/domain/statusChange';
import { strings } from '@/i18n';

import { sortByDate } from '../figures/statistics';

export interface ReportEvent {
  date: CalendarDate;
  title: string;
  detail?: string | null;
  /** The record whose exhibits document the event. */
  ownerId?: string;
}

const { events } = strings.reports.printed;

function createDenialEvent(denial: Denial): ReportEvent {
  return {
    date: denial.decidedOn,
    title: denial.isPartial ? events.partialDenial : events.denied,
    detail: strings.labels.denialReason[denial.reasonCategory],
    ownerId: denial.id,
  };
}

/** An imported status change has no `denialId`, so its date identifies its denial. */
function isCausedBy(change: StatusChange, denial: Denial): boolean {
  const status = getResultingStatus(denial);
  const isSameDecision = change.status === status && change.changedOn === denial.decidedOn;
  return change.denialId === denial.id || isSameDecision;
}

/** Returns the dated status history. A denial and the status change it caused are one event. */
export function listStatusEvents(request: ReportRequest): ReportEvent[] {
  const { submittedOn, statusChanges, denials, status, approvedUntil } = request;
  const changes = statusChanges
    // `submittedOn` can be edited later, so it replaces the changes that lead up to it.
    .filter(
      (change) => !submittedOn || (change.status !== 'submitted' && change.status !== 'draft'),
    )
    .filter((change) => !denials.some((denial) => isCausedBy(change, denial)));
  const createChangeEvent = (change: StatusChange) => ({
    date: change.changedOn,
    title: events[change.status],
  });
  const precedesDenial = (change: StatusChange) =>
    ['draft', 'submitted', 'pending'].includes(change.status);

  return sortByDate<ReportEvent>(
    [
      ...(submittedOn ? [{ date: submittedOn, title: events.submitted }] : []),
      ...changes.filter(precedesDenial).map(createChangeEvent),
      ...denials.map(createDenialEvent),
      ...changes.filter((change) => !precedesDenial(change)).map(createChangeEvent),
      ...(status === 'expired' && approvedUntil
        ? [{ date: approvedUntil, title: events.approvalEnded }]
        : []),
    ],
    (event) => event.date,
  );
}
