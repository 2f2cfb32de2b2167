export const startupStrings = {
  openFailed: {
    title: 'Your records could not be opened',
    message: 'Nothing was changed. Check that the phone has free space, then try again.',
  },
  newerVersion: {
    title: 'Update Onrecord to continue',
    message:
      'Your records were saved by a newer version of the app. They have not been changed, and will open after you update.',
  },
  damaged: {
    title: 'The records file is damaged',
    message:
      'Nothing has been removed. You can keep the damaged file and your letters on this phone, start a new records file, and restore a backup into it.',
    action: 'Keep it and restore a backup',
    confirmTitle: 'Start a new records file?',
    confirmMessage:
      'The app will open empty until you restore a backup. The damaged file stays on this phone.',
    confirmAction: 'Start a new file',
    failed: 'The damaged file could not be moved. Nothing was changed.',
  },
  renderFailed: {
    title: 'Something went wrong',
    message: 'Your records are safe on this phone, and nothing about this was sent anywhere.',
    action: 'Reopen Onrecord',
  },
};
