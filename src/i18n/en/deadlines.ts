const formatDayCount = (dayCount: number) => (dayCount === 1 ? '1 day' : `${dayCount} days`);

export const deadlinesStrings = {
  titles: {
    decision_due: 'Decision due',
    appeal_deadline: 'Appeal deadline',
    case_due: 'File by',
    follow_up: 'Follow-up',
    approval_end: 'Approval ends',
  },
  filedCaseTitle: 'Answer due',
  overdue: (dayCount: number) => `Overdue ${formatDayCount(dayCount)}`,
  dueToday: 'Due today',
  daysLeft: (dayCount: number) => `${formatDayCount(dayCount)} left`,

  title: 'Deadlines',
  openCount: (count: number) => `${count} open`,
  groups: { error: 'Overdue', warning: 'This week', neutral: 'Later' },
  reminders: 'Reminders',
  reference: {
    title: 'Deadline reference',
    subtitle: 'Common time limits by plan',
  },
  empty: {
    title: 'Nothing is due',
    message: 'Due dates for decisions, appeals, follow-ups and renewals appear here.',
  },
  loadFailed: 'Deadlines could not be loaded.',
  openCase: 'View case',
  openCommunication: 'View note',

  upcoming: {
    title: 'Upcoming deadlines',
    seeAll: 'See all',
    seeAllLabel: 'See all deadlines',
    none: (dayCount: number) => `Nothing is due in the next ${dayCount} days.`,
    overdueCount: (count: number) => `${count} overdue`,
    overdueTitle: 'Overdue deadlines',
    oldest: (date: string) => `Oldest was due ${date}`,
  },
};
