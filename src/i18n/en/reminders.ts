export const remindersStrings = {
  title: 'Reminders',
  channelName: 'Deadline reminders',
  notificationTitle: (deadlineTitle: string, date: string) => `${deadlineTitle}: ${date}`,
  notificationBody: (daysLeftLabel: string) => `${daysLeftLabel}. Open Onrecord for the details.`,

  switchTitle: 'Deadline reminders',
  switchSubtitle: (time: string) => `Sent at ${time}`,
  listRowTitle: 'Your reminders',
  reminderCount: (count: number) => (count === 0 ? 'None coming up' : `${count} coming up`),

  setReminder: 'Set reminder',
  setReminderFor: (deadline: string) => `Set reminder for ${deadline}`,
  changeRemindersFor: (deadline: string) => `Change reminders for ${deadline}`,
  changeInactiveRemindersFor: (deadline: string) => `Change inactive reminders for ${deadline}`,
  deadlineChoice: 'Deadline',
  firstReminderHint: 'Choose one or more. The first one turns reminders on.',
  privacyHint: 'Notifications show no treatment, person or insurer.',
  leadTime(leadDays: number) {
    if (leadDays === 0) return 'On the day';
    return leadDays === 1 ? '1 day before' : `${leadDays} days before`;
  },
  fireTime: (date: string, time: string) => `${date} at ${time}`,
  pastFireTime: (date: string, time: string) => `${date} at ${time} has passed`,
  inactive: 'Inactive',

  removeReminder: (leadTime: string, deadline: string) =>
    `Remove reminder: ${leadTime}, ${deadline}`,
  removed: 'Reminder removed',
  becameInactive: (count: number) =>
    count === 1
      ? 'A reminder is now inactive: with the new date, its time has passed.'
      : `${count} reminders are now inactive: with the new date, their time has passed.`,
  view: 'View',

  empty: {
    title: 'No reminders yet',
    message: 'Tap the bell on any deadline to be reminded before it is due.',
    action: 'See deadlines',
  },
  problems: {
    disabled: {
      title: 'Reminders are off',
      message: 'Your reminders are saved but inactive until you turn them on.',
      action: 'Turn on reminders',
    },
    permission: {
      title: 'Notifications are not allowed',
      message: 'Your reminders are saved but inactive until you allow notifications for Onrecord.',
      action: 'Open device settings',
    },
    scheduling: {
      title: 'Your phone did not accept a reminder',
      message: 'It is saved but inactive. Onrecord tries again each time you open it.',
      action: 'Try again',
    },
  },
};
