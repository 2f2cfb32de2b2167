import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { restoreConditions, saveConditions } from './preview/conditions';
import { createPreviewControls } from './preview/createPreviewControls';
import { applyLaunchOptions, readLaunchOptions } from './preview/launchOptions';
import { Preview } from './preview/Preview';
import { createPreviewServices } from './preview/previewServices';

async function startPreview() {
  const services = createPreviewServices();
  const launchOptions = readLaunchOptions();
  await (launchOptions ? applyLaunchOptions(services, launchOptions) : restoreConditions(services));

  window.addEventListener('pagehide', () => saveConditions(services));
  window.previewControls = createPreviewControls(services);
  registerRootComponent(() => createElement(Preview, { services }));
}

void startPreview();
