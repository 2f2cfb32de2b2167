import { Mutex } from 'async-mutex';
import * as z from 'zod';

import type { KeyValueStore } from './keyValueStore';

const SETTINGS_KEY = 'settings';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

// The lock flag is not here: it lives in `LockFlagStore` only.
const settingsSchema = z.object({
  onboardingDone: z.boolean().catch(false),
  appearance: z.enum(APPEARANCES).catch('system'),
  remindersEnabled: z.boolean().catch(false),
  widgetShowsTreatmentNames: z.boolean().catch(false),
  lastBackupAt: z.iso.datetime().nullable().catch(null),
  /** Opens the Import screen once, after a damaged database was moved aside. */
  isRestorePending: z.boolean().catch(false),
});

export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});

const updateMutex = new Mutex();

/** Unreadable settings give the defaults, because records must open without them. */
export async function readSettings(keyValueStore: KeyValueStore): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await keyValueStore.getItem(SETTINGS_KEY)) ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function updateSettings(
  keyValueStore: KeyValueStore,
  changes: Partial<Settings>,
): Promise<void> {
  return updateMutex.runExclusive(async () => {
    const settings = await readSettings(keyValueStore);
    await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify({ ...settings, ...changes }));
  });
}
