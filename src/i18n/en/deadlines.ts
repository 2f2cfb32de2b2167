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
};
