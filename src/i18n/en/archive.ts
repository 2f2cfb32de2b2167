import type { Collection } from '@/domain/archive';
import type { RecordType } from '@/domain/record';

import { formatCount, RECORD_NOUNS } from './counts';

const instantHint = 'Use a time with its zone, like 2027-01-16T14:30:00Z.';

const typeHints: Partial<Record<string, string>> = {
  string: 'It needs text.',
  number: 'It needs a number.',
  int: 'It needs a whole number.',
  boolean: 'Use true or false.',
};

const formatHints: Partial<Record<string, string>> = {
  date: 'Use a real date, written like 2027-01-16.',
  datetime: instantHint,
  guid: 'It needs a UUID.',
};

export const archiveStrings = {
  title: 'Import or restore',
  intro: 'Choose a file that Onrecord made. You will see what changes before anything is saved.',
  backupKind: 'Full backup',
  backupKindDetail: 'A .zip file. Brings back records and attached files.',
  archiveKind: 'JSON archive',
  archiveKindDetail: 'A .json file. Brings back records only. Attachments are not included.',
  mergeNote: 'No record is deleted. When one is both here and in the file, the newer edit stays.',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  reading: 'Reading the file',
  importing: 'Importing records',
  restoring: 'Restoring the backup',
  progressNote: 'Keep Onrecord open. If you cancel, nothing changes.',
  failedTitle: 'Nothing was imported',
  failed: 'Something went wrong on this phone. Your records are unchanged. Try again.',
  createdOn: (date: string) => `Created ${date}`,
  previewSection: 'What will change',
  noChanges: 'Everything in this file is already here.',
  noAttachmentsTitle: 'Attachments are not included',
  noAttachments: 'An archive holds the names of attached files, not the files themselves.',
  willBeMissing: (count: number) => `${formatCount(count, 'file')} will be listed as missing.`,
  notInBackupTitle: 'Some files are not in this backup',
  importAction: 'Import',
  restoreAction: 'Restore backup',
  importedTitle: 'Import finished',
  restoredTitle: 'Backup restored',
  saved: 'The records are saved on this phone.',
  summarySection: 'What changed',
  missingFilesTitle: (count: number) => formatCount(count, 'missing file'),
  missingFiles: 'Open a missing attachment to attach its file again, or restore a full backup.',
  done: 'Done',
  openTimeline: 'Open Timeline',
  previewOutcomes: {
    added: 'To add',
    updated: 'To update',
    restored: 'To restore from Recently Deleted',
    unchanged: 'To leave as they are',
    skipped: 'To skip, marked as deleted',
    files: 'Attached files to bring back',
  },
  summaryOutcomes: {
    added: 'Added',
    updated: 'Updated',
    restored: 'Restored from Recently Deleted',
    unchanged: 'Left as they were',
    skipped: 'Skipped, marked as deleted',
    files: 'Attached files brought back',
  },
  recordCount: (recordType: RecordType, count: number) =>
    formatCount(count, RECORD_NOUNS[recordType]),
  fileCount: (count: number) => formatCount(count, 'file'),

  elementNames: {
    treatments: 'Treatment',
    requests: 'Request',
    denials: 'Denial',
    cases: 'Case',
    communications: 'Communication',
    references: 'Reference number',
    attachments: 'Attachment',
    statusChanges: 'Status change',
    reminders: 'Reminder',
  } satisfies Record<Collection, string>,

  errors: {
    empty: 'This file is empty.',
    notAnArchive: 'This file is not an Onrecord archive or backup.',
    notUtf8: 'This file is not an Onrecord archive or backup, or it was not saved as UTF-8 text.',
    damagedJson: 'This archive is cut off or damaged: it is not valid JSON. Try another copy.',
    missingVersion: 'This file has no "schemaVersion", so it is not a complete Onrecord archive.',
    unknownVersion: (version: number, supportedVersion: number) =>
      `This archive has schemaVersion ${version}, and this version of Onrecord reads only ${supportedVersion}. If a newer version made it, update the app.`,
    tooLarge: (megabytes: number) =>
      `This file is too large. An archive can be up to ${megabytes} MB.`,
    archive: 'The archive',
    record: (name: string, position: number, id: string | null) =>
      id ? `${name} ${position} (id ${id})` : `${name} ${position}`,
    notAList: (key: string) => `"${key}" in this archive is not a list.`,
    notARecord: (record: string) => `${record} in this archive is not a record.`,
    missingValue: (record: string, field: string, hint: string) =>
      `${record} has no value for "${field}". ${hint}`,
    wrongValue: (record: string, field: string, value: string, hint: string) =>
      `${record} has a wrong value for "${field}": ${value}. ${hint}`,
    duplicateId: (record: string, firstRecord: string) =>
      `${record} has the same id as ${firstRecord}. Each record needs its own.`,
    missingParent: (record: string, field: string, parentName: string, parentId: string) =>
      `${record} belongs to a missing ${parentName}: "${field}" is "${parentId}", which is neither in the file nor on this phone.`,
  },

  hints: {
    types: typeHints,
    formats: formatHints,
    instant: instantHint,
    version: (version: number) => `It needs the number ${version}.`,
    oneOf: (values: string) => `Use one of: ${values}.`,
    notEmpty: 'It cannot be empty.',
    selfReference: 'A request cannot be a renewal of itself.',
    tooSmall: 'This number is too small.',
  },
};
