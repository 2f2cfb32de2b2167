import type { Services } from '@/services/services';

import { createFakeAppLifecycle } from './appLifecycle.fake';
import { createFakeAuthenticator } from './authenticator.fake';
import { createFakeBilling } from './billing.fake';
import { createFakeCamera } from './camera.fake';
import { createFakeClipboard } from './clipboard.fake';
import { createFakeClock } from './clock.fake';
import { createFakeFilePicker } from './filePicker.fake';
import { createFakeFileStore } from './fileStore.fake';
import { createFakeImageEditor } from './imageEditor.fake';
import { createFakeKeyValueStore } from './keyValueStore.fake';
import { createFakeLockFlagStore } from './lockFlagStore.fake';
import { createFakeNotifications } from './notifications.fake';
import { createFakePdfPrinter } from './pdfPrinter.fake';
import { FakePdfViewer } from './PdfViewer.fake';
import { createFakeScreenPrivacy } from './screenPrivacy.fake';
import { createFakeShareSheet } from './shareSheet.fake';
import { createFakeSystemLinks } from './systemLinks.fake';
import { createFakeTextRecognizer } from './textRecognizer.fake';
import { createFakeWidget } from './widget.fake';

/** In-memory fakes of every service but `databaseFile`, which is always real SQLite. */
export function createFakeServices() {
  const fileStore = createFakeFileStore();
  return {
    appLifecycle: createFakeAppLifecycle(),
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling(),
    camera: createFakeCamera(fileStore),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    createId: (): string => crypto.randomUUID(),
    filePicker: createFakeFilePicker(fileStore),
    fileStore,
    imageEditor: createFakeImageEditor(fileStore),
    keyValueStore: createFakeKeyValueStore(),
    lockFlagStore: createFakeLockFlagStore(),
    notifications: createFakeNotifications(),
    pdfPrinter: createFakePdfPrinter(fileStore),
    PdfViewer: FakePdfViewer,
    screenPrivacy: createFakeScreenPrivacy(),
    shareSheet: createFakeShareSheet(),
    systemLinks: createFakeSystemLinks(),
    textRecognizer: createFakeTextRecognizer(),
    widget: createFakeWidget(),
  } satisfies Omit<Services, 'databaseFile'>;
}
