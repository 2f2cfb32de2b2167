import { deadlinesStrings } from './en/deadlines';

interface TitledDeadline {
  kind: keyof typeof deadlinesStrings.titles;
  /** For `case_due`: true once the case is filed. */
  isFiled?: boolean;
}

/** Names the kind of deadline and no record, so that notifications and the widget can show it. */
export function getDeadlineTitle({ kind, isFiled }: TitledDeadline): string {
  if (kind === 'case_due' && isFiled) return deadlinesStrings.filedCaseTitle;
  return deadlinesStrings.titles[kind];
}

export function getDaysLeftLabel(daysLeft: number): string {
  if (daysLeft < 0) return deadlinesStrings.overdue(-daysLeft);
  if (daysLeft === 0) return deadlinesStrings.dueToday;
  return deadlinesStrings.daysLeft(daysLeft);
}
