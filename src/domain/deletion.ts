import { millisecondsInDay } from 'date-fns/constants';

import type { Instant } from './calendarDate';

export const RETENTION_DAYS = 30;

/** Records deleted before the returned instant are older than the retention period. */
export function getPurgeCutoff(now: Instant): Instant {
  return new Date(Date.parse(now) - RETENTION_DAYS * millisecondsInDay).toISOString();
}

/** Rounds up. Zero means that the next launch purges the record. */
export function countRetentionDaysLeft(deletedAt: Instant, now: Instant): number {
  const remainingTime = Date.parse(deletedAt) - Date.parse(getPurgeCutoff(now));
  return Math.max(0, Math.ceil(remainingTime / millisecondsInDay));
}
