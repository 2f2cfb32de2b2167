import { router } from 'expo-router';

import type { PreviewControls } from './previewApi';
import { setMode, type PreviewServices } from './previewServices';

export function createPreviewControls(services: PreviewServices): PreviewControls {
  const { appLifecycle, clock, databaseFile } = services;

  return {
    navigate: (path) => router.push(path),
    setMode: (serviceName, mode) => setMode(services, serviceName, mode),
    setNow(isoInstant) {
      clock.setNow(isoInstant);
      // The app reads the date again when it returns to the foreground.
      appLifecycle.setState('background');
      appLifecycle.setState('active');
    },
    sendToBackground(seconds) {
      appLifecycle.setState('background');
      clock.advanceBy(seconds * 1000);
      appLifecycle.setState('active');
    },
    setDatabaseFault: databaseFile.setMode,
    executeSql: databaseFile.executeSql,
  };
}
