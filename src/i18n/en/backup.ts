export const backupStrings = {
  title: 'Backup advice',
  exportRow: 'Export and import',
  exportRowDetail: 'Markdown and JSON archives',
  lastCreated: (date: string) => `Last backup created ${date}`,
  neverCreated: 'No backup created yet',
  onlyCopy: 'This phone holds the only copy of your records.',
  checkSaved: 'Onrecord cannot see where it went. Check that the file is saved off this phone.',
  adviceSection: 'Good to know',
  cloudTitle: 'Not in iCloud or Google backups',
  cloud: 'Your records are kept out of them. If the phone is lost, they are lost with it.',
  contentTitle: 'One file holds everything',
  content: 'A full backup is a ZIP file with your records, scans and letters.',
  storageTitle: 'Keep it somewhere private',
  storage: 'The file has no password. Anyone who has it can read it.',
  restoreRow: 'Restore a backup',
  restoreRowDetail: 'On this phone or a new one',
  create: 'Create full backup',
  creating: 'Creating the backup',
  progressNote: 'Keep Onrecord open until the share sheet appears.',
  missingFiles: (count: number) =>
    count === 1
      ? '1 attachment has no file on this phone, so only its name is included.'
      : `${count} attachments have no file on this phone, so only their names are included.`,
  shareAgain: 'Save or send again',
  shareFailed: 'The share sheet did not open. The backup is still ready to send.',
  failedTitle: 'The backup was not created',
  failed: 'Something went wrong on this phone. Your records are unchanged. Try again.',
  fileTitle: 'Onrecord backup',
  errors: {
    damaged: 'This ZIP file is cut off or damaged. Try another copy of the backup.',
    unsupported:
      'This ZIP file has a password or a compression that Onrecord cannot open. Use the backup as Onrecord made it.',
    entry_too_large:
      'Something in this ZIP file is too large. An archive can be up to 50 MB, and an attached file up to 25 MB.',
    noArchive: 'This ZIP file is not an Onrecord backup: it has no archive.json.',
    notEnoughSpace: (megabytes: number) =>
      `This phone needs ${megabytes.toLocaleString('en-US')} MB more free space. Free some up and try again.`,
  },
};
