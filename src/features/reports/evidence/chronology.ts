import type { ReportCommunication } from '@/database/reportRecords';
import { type CalendarDate, getCalendarDate } from '@/domain/calendarDate';
import type { Case } from '@/domain/case';
import { strings } from '@/i18n';

import { formatCaseName, joinParts } from '../documents/formatValues';
import { listStatusEvents, type ReportEvent } from '../documents/requestEvents';
import { sortByDate } from '../figures/statistics';
import type { EvidenceSource } from './loadEvidenceSource';

type OptionalEvent = Omit<ReportEvent, 'date'> & { date: CalendarDate | null };

const { events } = strings.reports.printed;

function listTrialEvents({ id, stepDrug, trialStart, trialEnd }: Case): OptionalEvent[] {
  return [
    { date: trialStart, title: events.trialStarted, detail: stepDrug, ownerId: id },
    { date: trialEnd, title: events.trialEnded, detail: stepDrug },
  ];
}

function listCaseEvents(record: Case): OptionalEvent[] {
  const name = formatCaseName(record);
  return [
    { date: record.filedOn, title: events.caseFiled(name), ownerId: record.id },
    {
      date: record.outcome === 'open' ? null : record.decidedOn,
      title: events.caseClosed(name, strings.labels.caseOutcome[record.outcome]),
    },
  ];
}

function createContactEvent(communication: ReportCommunication, timeZone: string): ReportEvent {
  const { id, occurredAt, channel, party, contactName, contactRole } = communication;
  return {
    date: getCalendarDate(occurredAt, timeZone),
    title: events.contact(strings.labels.channel[channel], party),
    detail: joinParts([contactName, contactRole], ', '),
    ownerId: id,
  };
}

/** Returns what has happened by today, oldest first. */
export function listChronology(
  { request, cases, trials, today, timeZone }: EvidenceSource,
  communications: ReportCommunication[],
): ReportEvent[] {
  const statusEvents = listStatusEvents(request);
  // On one day, an approval follows the appeal that won it, and an appeal follows its denial.
  const isApproval = (event: ReportEvent) => event.title === events.approved;
  const allEvents = [
    ...trials.flatMap(({ record }) => listTrialEvents(record)),
    ...statusEvents.filter((event) => !isApproval(event)),
    ...cases.flatMap(listCaseEvents),
    ...statusEvents.filter(isApproval),
    ...communications.map((communication) => createContactEvent(communication, timeZone)),
  ];
  return sortByDate(
    allEvents.filter((event): event is ReportEvent => event.date !== null && event.date <= today),
    (event) => event.date,
  );
}
