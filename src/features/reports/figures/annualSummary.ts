import type { ReportCommunication, ReportRequest } from '@/database/reportRecords';
import { type CalendarDate, getCalendarDate } from '@/domain/calendarDate';
import { groupBy } from '@/domain/groupBy';
import { overlapsPeriod } from '@/domain/report';
import type { Treatment } from '@/domain/treatment';

import type { ReportContext } from './reportContext';
import { getMedianDaysToDecision, getOutcome, getRequestDate, isFiled } from './requestFacts';
import { groupByMonth, listMonthStarts, rankGroups, sortByDate } from './statistics';

/** A record with the date that puts it in a year. */
export interface Dated<Item> {
  date: CalendarDate;
  treatment: Treatment;
  record: Item;
}

function listDatedRecords(
  requests: ReportRequest[],
  communications: ReportCommunication[],
  { today, timeZone }: ReportContext,
) {
  return {
    requests: requests.map((record) => ({
      date: getRequestDate(record, timeZone),
      treatment: record.treatment,
      record,
    })),
    denials: requests.flatMap(({ denials, treatment }) =>
      denials.map((record) => ({ date: record.decidedOn, treatment, record })),
    ),
    appeals: requests.flatMap(({ cases, treatment }) =>
      cases
        .filter((record) => record.type === 'appeal' && isFiled(record, today))
        .map((record) => ({
          date: record.filedOn ?? record.decidedOn ?? getCalendarDate(record.createdAt, timeZone),
          treatment,
          record,
        })),
    ),
    contacts: communications.map((record) => ({
      date: getCalendarDate(record.occurredAt, timeZone),
      treatment: record.treatment,
      record,
    })),
  };
}

function summarizeYear(year: string, records: ReturnType<typeof listDatedRecords>) {
  const selectYear = <Item>(items: Dated<Item>[]) =>
    sortByDate(
      items.filter(({ date }) => date.startsWith(year)),
      ({ date }) => date,
    );
  const requests = selectYear(records.requests);
  const appeals = selectYear(records.appeals);
  const contacts = selectYear(records.contacts);
  const monthStarts = listMonthStarts(`${year}-01-01`, `${year}-12-31`);

  return {
    year,
    requests,
    appeals,
    denialCount: selectYear(records.denials).length,
    contactCount: contacts.length,
    medianDaysToDecision: getMedianDaysToDecision(requests.map(({ record }) => record)),
    requestsByOutcome: rankGroups(requests, ({ record }) => getOutcome(record)),
    contactsByChannel: rankGroups(contacts, ({ record }) => record.channel),
    contactsByMonth: groupByMonth(contacts, ({ date }) => date, monthStarts),
  };
}

/** Summarizes each year of the period that has a record, latest first. */
export function computeAnnualSummary(
  requests: ReportRequest[],
  communications: ReportCommunication[],
  context: ReportContext,
) {
  const records = listDatedRecords(requests, communications, context);
  const includedRecords = Object.values<Dated<unknown>[]>(records)
    .flat()
    .filter(({ date }) => overlapsPeriod(context.period, date));
  const years = [...groupBy(includedRecords, ({ date }) => date.slice(0, 4)).keys()];
  return {
    includedRecords,
    years: years
      .sort()
      .reverse()
      .map((year) => summarizeYear(year, records)),
  };
}

export type YearSummary = ReturnType<typeof summarizeYear>;
