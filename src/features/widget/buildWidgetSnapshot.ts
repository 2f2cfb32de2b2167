import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import type { OpenDeadline } from '@/domain/deadline';
import { getDeadlineTone } from '@/domain/deadlineTone';
import { getDeadlinePath } from '@/features/common/getDeadlinePath';
import { strings } from '@/i18n';
import { formatShortDate } from '@/i18n/formatDate';
import { getDaysLeftLabel, getDeadlineTitle } from '@/i18n/formatDeadline';
import { joinDetails } from '@/i18n/joinDetails';
import {
  DEADLINES_URL,
  getAppUrl,
  MAX_WIDGET_ROW_COUNT,
  type WidgetContent,
  type WidgetRow,
  type WidgetSnapshot,
} from '@/services/widget';

export const SNAPSHOT_DAY_COUNT = 60;

export interface WidgetInput {
  /** Earliest first, with `daysLeft` counted from `today`. */
  deadlines: OpenDeadline[];
  today: CalendarDate;
  timeZone: string;
  isLockEnabled: boolean;
  showsTreatmentNames: boolean;
}

export function buildWidgetSnapshot(input: WidgetInput): WidgetSnapshot {
  return {
    timeZone: input.timeZone,
    days: Array.from({ length: SNAPSHOT_DAY_COUNT }, (_day, dayOffset) => ({
      date: addCalendarDays(input.today, dayOffset),
      content: buildWidgetContent(input, dayOffset),
    })),
  };
}

/** Returns what the widget shows `dayOffset` days after `input.today`. */
export function buildWidgetContent(input: WidgetInput, dayOffset = 0): WidgetContent {
  // An approval expires when its date passes; every other deadline becomes overdue.
  const overdue = input.deadlines.filter(
    ({ daysLeft, kind }) => daysLeft < dayOffset && kind !== 'approval_end',
  );
  const upcoming = input.deadlines.filter(({ daysLeft }) => daysLeft >= dayOffset);
  if (overdue.length + upcoming.length === 0) return { type: 'message', ...strings.widget.empty };
  if (input.isLockEnabled) return buildCounts(overdue, upcoming, dayOffset);

  const date = addCalendarDays(input.today, dayOffset);
  const buildRow = (deadline: OpenDeadline): WidgetRow => {
    const dueOn = formatShortDate(deadline.dueOn, date);
    return {
      title: getDeadlineTitle(deadline),
      detail: input.showsTreatmentNames ? joinDetails(dueOn, deadline.treatmentName) : dueOn,
      badge: getDaysLeftLabel(deadline.daysLeft - dayOffset),
      tone: getDeadlineTone(deadline.daysLeft - dayOffset),
      url: getAppUrl(getDeadlinePath(deadline)),
    };
  };

  // Overdue deadlines get one row, plus the rows that upcoming ones leave free.
  const overdueRowCount = Math.max(1, MAX_WIDGET_ROW_COUNT - upcoming.length);
  const listedCount = overdue.length > overdueRowCount ? overdueRowCount - 1 : overdue.length;
  const rows = overdue.slice(0, listedCount).map(buildRow);
  const firstUnlisted = overdue[listedCount];
  if (firstUnlisted) {
    const formatTitle =
      listedCount > 0 ? strings.widget.moreOverdueGroup : strings.widget.overdueGroup;
    rows.push({
      title: formatTitle(overdue.length - listedCount),
      detail: strings.widget.overdueSince(formatShortDate(firstUnlisted.dueOn, date)),
      badge: strings.widget.overdueBadge,
      tone: 'error',
      url: DEADLINES_URL,
    });
  }
  rows.push(...upcoming.slice(0, MAX_WIDGET_ROW_COUNT - rows.length).map(buildRow));
  return { type: 'deadlines', rows };
}

function buildCounts(
  overdue: OpenDeadline[],
  upcoming: OpenDeadline[],
  dayOffset: number,
): WidgetContent {
  const thisWeekCount = upcoming.filter(
    ({ daysLeft }) => getDeadlineTone(daysLeft - dayOffset) === 'warning',
  ).length;
  const labels = strings.widget.counts;
  return {
    type: 'counts',
    counts: [
      {
        label: labels.overdue,
        count: overdue.length,
        tone: overdue.length > 0 ? 'error' : 'neutral',
      },
      {
        label: labels.thisWeek,
        count: thisWeekCount,
        tone: thisWeekCount > 0 ? 'warning' : 'neutral',
      },
      { label: labels.later, count: upcoming.length - thisWeekCount, tone: 'neutral' },
    ],
  };
}
