import { type SQL, sql } from 'drizzle-orm';

import { getCalendarDate } from '@/domain/calendarDate';
import type { TimelineCursor, TimelineEvent, TimelineFilter } from '@/domain/timelineEvent';

import type { Session } from './database';
import { compareNewestFirst, createCursorCondition } from './timelineOrder';
import { buildTimelineQuery } from './timelineQuery';
import { listSearchConditions, resolveSearchTerms } from './timelineSearch';
import { TIMELINE_SOURCES, type TimelineSource } from './timelineSources';

export const TIMELINE_PAGE_SIZE = 30;

/** Up to this many treatments, sorting all their events is cheaper than skipping all others. */
const MAX_SORTED_TREATMENT_COUNT = 5;

export interface TimelinePage {
  events: TimelineEvent[];
  nextCursor: TimelineCursor | null;
}

type EventRow = [
  date: string | null,
  instant: string,
  type: TimelineEvent['type'],
  id: string,
  titleKey: TimelineEvent['titleKey'],
  treatmentId: string,
  treatmentName: string,
  patientName: string | null,
  requestId: string | null,
  denialReason: TimelineEvent['denialReason'],
  caseLevel: TimelineEvent['caseLevel'],
  party: string | null,
  approvedUntil: string | null,
  body: string | null,
  referenceJson: string | null,
  searchedFieldsJson: string | null,
  attachmentJson: string | null,
];

function parseEventRow(row: EventRow, timeZone: string): TimelineEvent {
  const searchedFields: (string | null)[] = JSON.parse(row[15] ?? '[]');
  return {
    date: row[0] ?? getCalendarDate(row[1], timeZone),
    instant: row[1],
    type: row[2],
    id: row[3],
    titleKey: row[4],
    treatmentId: row[5],
    treatmentName: row[6],
    patientName: row[7],
    requestId: row[8],
    denialReason: row[9],
    caseLevel: row[10],
    party: row[11],
    approvedUntil: row[12],
    body: row[13],
    reference: JSON.parse(row[14] ?? 'null'),
    searchedTexts: searchedFields.filter((text) => text !== null),
    attachment: JSON.parse(row[16] ?? 'null'),
  };
}

function createTreatmentCondition(treatmentIds: unknown[]) {
  return ({ columns }: TimelineSource) => sql`${sql.raw(columns.treatmentId)} IN ${treatmentIds}`;
}

async function createPatientCondition(session: Session, patientName: string | null) {
  const rows = await session.connection.query(
    'SELECT id FROM treatments WHERE patient_name IS ? AND deleted_at IS NULL LIMIT ?',
    [patientName, MAX_SORTED_TREATMENT_COUNT + 1],
  );
  if (rows.length <= MAX_SORTED_TREATMENT_COUNT) return createTreatmentCondition(rows.flat());
  return ({ columns }: TimelineSource) =>
    sql`(SELECT patient_name FROM treatments WHERE id = ${sql.raw(columns.treatmentId)}) IS ${patientName}`;
}

/** Returns the events that come after `cursor`, newest first. */
export async function listTimelinePage(
  session: Session,
  { treatmentId, category, patientName, searchText = '' }: TimelineFilter = {},
  cursor: TimelineCursor | null = null,
): Promise<TimelinePage> {
  const terms = await resolveSearchTerms(session, searchText);
  const conditionFactories: ((source: TimelineSource) => SQL)[] = [];
  if (cursor) conditionFactories.push(createCursorCondition(cursor, session.timeZone));
  if (treatmentId) conditionFactories.push(createTreatmentCondition([treatmentId]));
  if (patientName !== undefined) {
    conditionFactories.push(await createPatientCondition(session, patientName));
  }

  const rows = await session.orm.values<EventRow>(
    buildTimelineQuery({
      sources: TIMELINE_SOURCES.filter((source) => !category || source.category === category),
      listConditions: (source) => [
        ...conditionFactories.map((createCondition) => createCondition(source)),
        ...listSearchConditions(source, terms),
      ],
      terms,
      // The extra row shows whether a next page exists.
      limit: TIMELINE_PAGE_SIZE + 1,
    }),
  );

  const events = rows
    .map((row) => parseEventRow(row, session.timeZone))
    .sort(compareNewestFirst)
    .slice(0, TIMELINE_PAGE_SIZE);
  const lastEvent = events.at(-1);
  if (!lastEvent || rows.length === events.length) return { events, nextCursor: null };
  const { date, instant, type, id } = lastEvent;
  return { events, nextCursor: { date, instant, type, id } };
}
