import type { AppLifecycle } from './appLifecycle';
import type { Authenticator } from './authenticator';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DatabaseFile } from './databaseFile';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { ImageEditor } from './imageEditor';
import type { KeyValueStore } from './keyValueStore';
import type { LockFlagStore } from './lockFlagStore';
import type { Notifications } from './notifications';
import type { PdfPrinter } from './pdfPrinter';
import type { PdfViewerComponent } from './pdfViewer';
import type { ScreenPrivacy } from './screenPrivacy';
import type { ShareSheet } from './shareSheet';
import type { SystemLinks } from './systemLinks';
import type { TextRecognizer } from './textRecognizer';
import type { Widget } from './widget';

/** Everything that an entry point hands to the app. */
export interface Services {
  appLifecycle: AppLifecycle;
  authenticator: Authenticator;
  billing: Billing;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  createId(): string;
  databaseFile: DatabaseFile;
  filePicker: FilePicker;
  fileStore: FileStore;
  imageEditor: ImageEditor;
  keyValueStore: KeyValueStore;
  lockFlagStore: LockFlagStore;
  notifications: Notifications;
  pdfPrinter: PdfPrinter;
  PdfViewer: PdfViewerComponent;
  screenPrivacy: ScreenPrivacy;
  shareSheet: ShareSheet;
  systemLinks: SystemLinks;
  textRecognizer: TextRecognizer;
  widget: Widget;
}
