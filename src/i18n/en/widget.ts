export const widgetStrings = {
  heading: 'Deadlines',
  empty: { title: 'No open deadlines', detail: 'Dates you add in Onrecord show up here.' },
  stale: { title: 'Open Onrecord', detail: 'Your deadlines appear here once you do.' },
  overdueBadge: 'Overdue',
  overdueGroup: (count: number) => `${count} deadlines`,
  moreOverdueGroup: (count: number) => `${count} more deadlines`,
  overdueSince: (date: string) => `Since ${date}`,
  counts: { error: 'Overdue', warning: 'This week', neutral: 'Later' },
};
