import type { OpenDeadline } from '@/domain/deadline';
import { getDeadlineTone } from '@/domain/deadlineTone';
import { strings } from '@/i18n';

type DaysLeft = Pick<OpenDeadline, 'daysLeft'>;

export const UPCOMING_DAY_COUNT = 60;
const MAX_OVERDUE_CARD_COUNT = 2;

const GROUP_TONES = ['error', 'warning', 'neutral'] as const;

/** Returns the sections of the Deadlines tab that have a deadline: overdue, this week, later. */
export function groupDeadlines<Deadline extends DaysLeft>(deadlines: Deadline[]) {
  return GROUP_TONES.map((tone) => ({
    key: tone,
    title: strings.deadlines.groups[tone],
    data: deadlines.filter(({ daysLeft }) => getDeadlineTone(daysLeft) === tone),
  })).filter(({ data }) => data.length > 0);
}

/** The Timeline shows `collapsed` as one card, so that upcoming deadlines stay visible. */
export function selectUpcomingDeadlines<Deadline extends DaysLeft>(deadlines: Deadline[]) {
  const overdue = deadlines.filter(({ daysLeft }) => daysLeft < 0);
  const upcoming = deadlines.filter(
    ({ daysLeft }) => daysLeft >= 0 && daysLeft <= UPCOMING_DAY_COUNT,
  );
  return overdue.length > MAX_OVERDUE_CARD_COUNT
    ? { collapsed: overdue, listed: upcoming }
    : { collapsed: [], listed: [...overdue, ...upcoming] };
}
