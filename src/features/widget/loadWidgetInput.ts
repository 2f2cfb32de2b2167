import type { Dependencies } from '@/database/dependencies';
import { listOpenDeadlines } from '@/database/openDeadlines';
import { readSettings } from '@/services/settings';

import type { WidgetInput } from './buildWidgetSnapshot';

export type WidgetInputDependencies = Pick<
  Dependencies,
  'database' | 'keyValueStore' | 'lockFlagStore'
>;

export async function loadWidgetInput({
  database,
  keyValueStore,
  lockFlagStore,
}: WidgetInputDependencies): Promise<WidgetInput> {
  const settings = await readSettings(keyValueStore);
  // An unreadable flag counts as on, as it does for the app itself.
  const isLockEnabled = await lockFlagStore.read().catch(() => true);

  return database.read(async (session) => ({
    deadlines: await listOpenDeadlines(session),
    today: session.today,
    timeZone: session.timeZone,
    isLockEnabled,
    showsTreatmentNames: settings.widgetShowsTreatmentNames,
  }));
}
