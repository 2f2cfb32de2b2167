import { type SQL, sql } from 'drizzle-orm';

import { addCalendarDays, toInstant } from '@/domain/calendarDate';
import { TIMELINE_EVENT_TYPES, type TimelineCursor } from '@/domain/timelineEvent';

import type { TimelineSource } from './timelineSources';

export function getTypeRank({ type }: Pick<TimelineCursor, 'type'>): number {
  return TIMELINE_EVENT_TYPES.indexOf(type);
}

function getSortKey(event: TimelineCursor): string {
  return `${event.date} ${event.instant} ${getTypeRank(event)} ${event.id}`;
}

export function compareNewestFirst(first: TimelineCursor, second: TimelineCursor): number {
  return getSortKey(first) < getSortKey(second) ? 1 : -1;
}

/** Returns the key below which an event that is dated by its instant comes after `cursor`. */
function getInstantBound(cursor: TimelineCursor, timeZone: string): SQL {
  const dayStart = toInstant(cursor.date, '00:00', timeZone);
  const dayEnd = toInstant(addCalendarDays(cursor.date, 1), '00:00', timeZone);
  if (cursor.instant < dayStart) return sql`(${dayStart}, -1, '')`;
  if (cursor.instant >= dayEnd) return sql`(${dayEnd}, -1, '')`;
  return sql`(${cursor.instant}, ${getTypeRank(cursor)}, ${cursor.id})`;
}

/** Returns a function that gives a source's condition for the events that come after `cursor`. */
export function createCursorCondition(cursor: TimelineCursor, timeZone: string) {
  const instantBound = getInstantBound(cursor, timeZone);
  return (source: TimelineSource): SQL => {
    const key = `${source.instant}, ${getTypeRank(source)}, record.id`;
    if (!source.date) return sql`(${sql.raw(key)}) < ${instantBound}`;

    const date = source.dayOffset ? addCalendarDays(cursor.date, -source.dayOffset) : cursor.date;
    return sql`(${sql.raw(`${source.date}, ${key}`)})
      < (${date}, ${cursor.instant}, ${getTypeRank(cursor)}, ${cursor.id})`;
  };
}
