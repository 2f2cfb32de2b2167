import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import { createAppLifecycle } from './appLifecycle';
import { createAuthenticator } from './authenticator';
import { createBilling } from './billing';
import { createCamera } from './camera';
import { createClipboard } from './clipboard';
import { createClock } from './clock';
import { createDatabaseFile } from './databaseFile';
import { createFilePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { createImageEditor } from './imageEditor';
import { createKeyValueStore } from './keyValueStore';
import { createLockFlagStore } from './lockFlagStore';
import { createNotifications } from './notifications';
import { createPdfPrinter } from './pdfPrinter';
import { PdfViewer } from './PdfViewer';
import { createScreenPrivacy } from './screenPrivacy';
import { createShareSheet } from './shareSheet';
import { createSystemLinks } from './systemLinks';
import { createTextRecognizer } from './textRecognizer';
import { createWidget } from './widget';

export function createDeviceServices(): Services {
  return {
    appLifecycle: createAppLifecycle(),
    authenticator: createAuthenticator(),
    billing: createBilling(),
    camera: createCamera(),
    clipboard: createClipboard(),
    clock: createClock(),
    createId: randomUUID,
    databaseFile: createDatabaseFile(),
    filePicker: createFilePicker(),
    fileStore: createFileStore(),
    imageEditor: createImageEditor(),
    keyValueStore: createKeyValueStore(),
    lockFlagStore: createLockFlagStore(),
    notifications: createNotifications(),
    pdfPrinter: createPdfPrinter(),
    PdfViewer,
    screenPrivacy: createScreenPrivacy(),
    shareSheet: createShareSheet(),
    systemLinks: createSystemLinks(),
    textRecognizer: createTextRecognizer(),
    widget: createWidget(),
  };
}
