export type DeadlineTone = 'error' | 'warning' | 'neutral';

/** A deadline with at most this many days left is due "this week". */
const DUE_SOON_DAY_COUNT = 7;

export function getDeadlineTone(daysLeft: number): DeadlineTone {
  if (daysLeft < 0) return 'error';
  return daysLeft <= DUE_SOON_DAY_COUNT ? 'warning' : 'neutral';
}
