import { openDatabase } from '@/database/openDatabase';
import { importArchiveText } from '@/features/archive/importArchiveText';
import { refreshEntitlement } from '@/features/pro/refreshEntitlement';
import { updateSettings } from '@/services/settings';

import { loadLongContentRecords, loadSampleRecords } from '../sampleRecords';
import { loadSampleFiles } from '../samples/loadSampleFiles';
import { LAUNCH_OPTIONS_KEY, type LaunchOptions } from './previewApi';
import { setMode, type PreviewServices } from './previewServices';

export function relaunchWith(options: LaunchOptions): void {
  localStorage.setItem(LAUNCH_OPTIONS_KEY, JSON.stringify(options));
  location.assign('/');
}

export function readLaunchOptions(): LaunchOptions | null {
  return JSON.parse(localStorage.getItem(LAUNCH_OPTIONS_KEY) ?? 'null');
}

async function eraseStoredData({ fileStore }: PreviewServices): Promise<void> {
  localStorage.clear();
  // SQLite keeps its files in the origin's private file system.
  const rootDirectory = await navigator.storage.getDirectory();
  for await (const name of rootDirectory.keys()) {
    await rootDirectory.removeEntry(name, { recursive: true });
  }
  for (const localPath of await fileStore.listStored()) {
    await fileStore.remove(fileStore.getStoredUri(localPath));
  }
}

async function seedDatabase(services: PreviewServices, options: LaunchOptions): Promise<void> {
  const database = await openDatabase({ ...services, isPro: async () => true });
  if (options.hasSampleRecords) {
    await database.write(loadSampleRecords);
    await loadSampleFiles({ database, fileStore: services.fileStore });
  }
  if (options.hasLongContentRecords) await database.write(loadLongContentRecords);
  if (options.archive) await importArchiveText(database, JSON.stringify(options.archive));
  await database.close();
}

export async function applyLaunchOptions(services: PreviewServices, options: LaunchOptions) {
  await eraseStoredData(services);
  if (options.now) services.clock.setNow(options.now);
  await seedDatabase(services, options);
  if (options.isOnboarded) await updateSettings(services.keyValueStore, { onboardingDone: true });
  if (options.isPro) {
    services.billing.setOwnedProduct('lifetime');
    await refreshEntitlement(services);
  }
  for (const [serviceName, mode] of Object.entries(options.modes ?? {})) {
    setMode(services, serviceName, mode);
  }
}
