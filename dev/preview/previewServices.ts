import { createKeyValueStore } from '@/device/keyValueStore';
import type { Services } from '@/services/services';

import { createBrowserCamera } from '../browser/camera';
import { createBrowserClock } from '../browser/clock';
import { createBrowserFilePicker } from '../browser/filePicker';
import { createBrowserFileStore } from '../browser/fileStore';
import { createBrowserImageEditor } from '../browser/imageEditor';
import { createBrowserPdfPrinter } from '../browser/pdfPrinter';
import { createBrowserPdfViewer } from '../browser/pdfViewer';
import { createBrowserShareSheet } from '../browser/shareSheet';
import { createFakeServices } from '../createFakeServices';
import type { ModeControl } from '../modeControl';
import { createPreviewDatabaseFile } from './previewDatabaseFile';

/** The fakes of the tests, with richer stand-ins where a browser can offer them. */
export function createPreviewServices() {
  const fileStore = createBrowserFileStore();

  return {
    ...createFakeServices(),
    camera: createBrowserCamera(fileStore),
    clock: createBrowserClock(),
    databaseFile: createPreviewDatabaseFile(),
    filePicker: createBrowserFilePicker(fileStore),
    fileStore,
    imageEditor: createBrowserImageEditor(fileStore),
    keyValueStore: createKeyValueStore(),
    pdfPrinter: createBrowserPdfPrinter(fileStore),
    PdfViewer: createBrowserPdfViewer(fileStore),
    shareSheet: createBrowserShareSheet(fileStore),
  } satisfies Services;
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;

/** Returns each service that has modes, by name. */
export function getModeControls(services: PreviewServices): Map<string, ModeControl> {
  const controls = new Map<string, ModeControl>();
  for (const [serviceName, service] of Object.entries(services)) {
    if ('modes' in service) controls.set(serviceName, service);
  }
  return controls;
}

export function getModes(services: PreviewServices): Record<string, string> {
  return Object.fromEntries(
    [...getModeControls(services)].map(([name, control]) => [name, control.getMode()]),
  );
}

export function setMode(services: PreviewServices, serviceName: string, mode: string): void {
  const control = getModeControls(services).get(serviceName);
  if (!control?.modes.includes(mode)) {
    throw new Error(`Service "${serviceName}" has no mode "${mode}"`);
  }
  control.setMode(mode);
}
