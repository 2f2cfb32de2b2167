import { deadlinesStrings } from './en/deadlines';

interface TitledDeadline {
  kind: keyof typeof deadlinesStrings.titles;
  /** The case's filing date. Only a `case_due` deadline has one. */
  caseFiledOn?: string | null;
}

/** Names the kind of deadline and no record, so that notifications and the widget can show it. */
export function getDeadlineTitle({ kind, caseFiledOn }: TitledDeadline): string {
  if (kind === 'case_due' && caseFiledOn) return deadlinesStrings.filedCaseTitle;
  return deadlinesStrings.titles[kind];
}

export function getDaysLeftLabel(daysLeft: number): string {
  if (daysLeft < 0) return deadlinesStrings.overdue(-daysLeft);
  if (daysLeft === 0) return deadlinesStrings.dueToday;
  return deadlinesStrings.daysLeft(daysLeft);
}
