import fc from 'fast-check';

import { addCalendarDays } from '@/domain/calendarDate';
import type { TimelineCursor, TimelineEvent } from '@/domain/timelineEvent';

import { createFakeClock } from '../../dev/clock.fake';
import { addCase, addCommunication, addRequest, addTreatment } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestDatabase';
import type { Database } from './database';
import { listTimelinePage, TIMELINE_PAGE_SIZE } from './timeline';

// The six days from here include the end of daylight saving time in the United States.
const FIRST_DATE = '2026-10-29';
const HOUR_MS = 3_600_000;

function getInstant(hourOffset: number): string {
  return new Date(Date.parse(FIRST_DATE) + hourOffset * HOUR_MS).toISOString();
}

function readPage(database: Database, cursor: TimelineCursor | null = null) {
  return database.read((session) => listTimelinePage(session, {}, cursor));
}

async function readAllPages(database: Database): Promise<TimelineEvent[]> {
  let page = await readPage(database);
  const events = [...page.events];
  while (page.nextCursor) {
    page = await readPage(database, page.nextCursor);
    events.push(...page.events);
  }
  return events;
}

async function createDatabaseWithEvents(eventCount: number) {
  const database = await createTestDatabase();
  const treatmentId = await addTreatment(database);
  for (let index = 1; index < eventCount; index += 1) await addCommunication(database, treatmentId);
  return { database, treatmentId };
}

test('has no next page when the events fill exactly one page', async () => {
  const { database } = await createDatabaseWithEvents(TIMELINE_PAGE_SIZE);
  expect((await readPage(database)).nextCursor).toBeNull();
});

test('does not repeat an event when a newer one is added between two pages', async () => {
  const { database, treatmentId } = await createDatabaseWithEvents(TIMELINE_PAGE_SIZE + 1);
  const { nextCursor } = await readPage(database);
  await addCommunication(database, treatmentId, { occurredAt: '2027-01-11T14:00:00.000Z' });
  expect((await readPage(database, nextCursor)).events).toHaveLength(1);
});

test('returns every event once, newest date first, in any time zone', async () => {
  const entry = fc.record({
    type: fc.constantFrom('communication', 'case', 'expired_request'),
    dayOffset: fc.integer({ min: 0, max: 5 }),
    hourOffset: fc.integer({ min: 0, max: 6 * 24 }),
  });
  const timeZones = ['America/New_York', 'Pacific/Honolulu', 'Pacific/Auckland', 'Asia/Kathmandu'];

  const property = fc.asyncProperty(
    fc.constantFrom(...timeZones),
    fc.array(entry, { minLength: 60, maxLength: 80 }),
    async (timeZone, entries) => {
      const clock = createFakeClock(getInstant(0), timeZone);
      const database = await createTestDatabase({ clock });
      const treatmentId = await addTreatment(database);
      const requestId = await addRequest(database, treatmentId);
      const expectedKeys = [`treatment ${treatmentId}`, `request ${requestId}`];

      for (const { type, dayOffset, hourOffset } of entries) {
        const date = addCalendarDays(FIRST_DATE, dayOffset);
        const occurredAt = getInstant(hourOffset);
        clock.setNow(type === 'expired_request' ? getInstant(10 * 24) : occurredAt);
        if (type === 'expired_request') {
          const fields = { status: 'expired', submittedOn: null, approvedUntil: date } as const;
          const id = await addRequest(database, treatmentId, fields);
          expectedKeys.push(`request ${id}`, `expiry ${id}`);
        } else if (type === 'case') {
          expectedKeys.push(`case ${await addCase(database, requestId, { filedOn: date })}`);
        } else {
          const id = await addCommunication(database, treatmentId, { occurredAt });
          expectedKeys.push(`communication ${id}`);
        }
      }

      const events = (await readAllPages(database)).filter(({ type }) => type !== 'status_change');
      const dates = events.map(({ date }) => date);
      expect(events.map(({ type, id }) => `${type} ${id}`).sort()).toEqual(expectedKeys.sort());
      expect(dates).toEqual([...dates].sort().reverse());
    },
  );
  await fc.assert(property, { seed: 20270111, numRuns: 15 });
}, 60_000);
