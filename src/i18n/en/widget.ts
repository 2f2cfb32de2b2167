export const widgetStrings = {
  heading: 'Deadlines',
  empty: { title: 'No open deadlines', detail: 'Dates you add in Onrecord show up here.' },
  stale: { title: 'Open Onrecord', detail: 'Your deadlines appear here once you do.' },
  overdueBadge: 'Overdue',
  overdueGroup: (count: number) => `${count} deadlines`,
  moreOverdueGroup: (count: number) => `${count} more deadlines`,
  overdueSince: (date: string) => `Since ${date}`,
  counts: { overdue: 'Overdue', thisWeek: 'This week', later: 'Later' },

  help: {
    title: 'Home screen widget',
    previewTitle: 'Preview',
    previewCaption: 'Your next three deadlines. On the home screen, tap one to open it.',
    lockedCaption: 'The app lock is on, so the widget shows only counts.',
    privacyTitle: 'Privacy',
    namesTitle: 'Show treatment names',
    namesLockedSubtitle: 'Hidden while the app lock is on',
    namesWarning: {
      ios: 'Anyone who sees your home screen can read them. They can also show on a Mac with iPhone widgets, and be included in a backup of this phone.',
      android:
        'Anyone who sees your home screen can read them, and other apps on this phone can read the widget’s picture.',
    },
    stepsTitle: 'Add it to your home screen',
    steps: {
      ios: [
        'Touch and hold an empty spot on your home screen.',
        'Tap Edit, then Add Widget. On older iPhones, tap the plus button.',
        'Find Onrecord, choose a size and tap Add Widget.',
      ],
      android: [
        'Touch and hold an empty spot on your home screen.',
        'Tap Widgets and find Onrecord.',
        'Drag Deadlines to where you want it.',
      ],
    },
  },
};
