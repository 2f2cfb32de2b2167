import { router } from 'expo-router';

import type { PreviewControls } from './previewApi';
import { setMode, type PreviewServices } from './previewServices';

export function createPreviewControls(services: PreviewServices): PreviewControls {
  const { appLifecycle, billing, clock, databaseFile } = services;

  function sendToBackground(seconds: number) {
    appLifecycle.setState('background');
    clock.advanceBy(seconds * 1000);
    appLifecycle.setState('active');
  }

  // The app reads the date and the entitlement again when it returns to the foreground.
  const refreshApp = () => sendToBackground(0);

  return {
    navigate: (path) => router.push(path),
    setMode: (serviceName, mode) => setMode(services, serviceName, mode),
    setNow(isoInstant) {
      clock.setNow(isoInstant);
      refreshApp();
    },
    sendToBackground,
    endPro() {
      billing.setOwnedProduct(null);
      refreshApp();
    },
    setDatabaseFault: databaseFile.setMode,
    executeSql: databaseFile.executeSql,
  };
}
