import { archiveStrings } from './en/archive';
import { attachmentsStrings } from './en/attachments';
import { backupStrings } from './en/backup';
import { casesStrings } from './en/cases';
import { commonStrings } from './en/common';
import { communicationsStrings } from './en/communications';
import { deadlineReferenceStrings } from './en/deadlineReference';
import { deadlinesStrings } from './en/deadlines';
import { deletionStrings } from './en/deletion';
import { denialsStrings } from './en/denials';
import { exportStrings } from './en/export';
import { labelsStrings } from './en/labels';
import { legalStrings } from './en/legal';
import { lockStrings } from './en/lock';
import { navigationStrings } from './en/navigation';
import { proStrings } from './en/pro';
import { referencesStrings } from './en/references';
import { remindersStrings } from './en/reminders';
import { reportsStrings } from './en/reports';
import { requestsStrings } from './en/requests';
import { scanStrings } from './en/scan';
import { settingsStrings } from './en/settings';
import { startupStrings } from './en/startup';
import { timelineStrings } from './en/timeline';
import { treatmentsStrings } from './en/treatments';
import { uiStrings } from './en/ui';
import { validationStrings } from './en/validation';
import { welcomeStrings } from './en/welcome';
import { widgetStrings } from './en/widget';

/** All user text. An entry that takes values is a function. */
export const strings = {
  archive: archiveStrings,
  attachments: attachmentsStrings,
  backup: backupStrings,
  cases: casesStrings,
  common: commonStrings,
  communications: communicationsStrings,
  deadlineReference: deadlineReferenceStrings,
  deadlines: deadlinesStrings,
  deletion: deletionStrings,
  denials: denialsStrings,
  export: exportStrings,
  labels: labelsStrings,
  legal: legalStrings,
  lock: lockStrings,
  navigation: navigationStrings,
  pro: proStrings,
  references: referencesStrings,
  reminders: remindersStrings,
  reports: reportsStrings,
  requests: requestsStrings,
  scan: scanStrings,
  settings: settingsStrings,
  startup: startupStrings,
  timeline: timelineStrings,
  treatments: treatmentsStrings,
  ui: uiStrings,
  validation: validationStrings,
  welcome: welcomeStrings,
  widget: widgetStrings,
};
