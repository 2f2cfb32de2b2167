import { createReminder } from '@/database/reminders';
import type { LeadDays } from '@/domain/reminder';
import { updateSettings } from '@/services/settings';

import { createFakeClock } from '../dev/clock.fake';
import { createFakeKeyValueStore } from '../dev/keyValueStore.fake';
import { createFakeLockFlagStore } from '../dev/lockFlagStore.fake';
import { createMemoryDatabaseFile } from '../dev/node/databaseFile';
import { createFakeNotifications } from '../dev/notifications.fake';
import { createFakeWidget } from '../dev/widget.fake';
import { addRequest, addTreatment } from './builders';
import { createTestDatabase } from './createTestDatabase';
import { injectDatabaseFaults } from './faults/injectDatabaseFaults';

/** Dependencies with one treatment, reminders on and notification permission granted. */
export async function createReminderFixture() {
  const services = {
    clock: createFakeClock(),
    databaseFile: injectDatabaseFaults(createMemoryDatabaseFile()),
    keyValueStore: createFakeKeyValueStore(),
    lockFlagStore: createFakeLockFlagStore(),
    notifications: createFakeNotifications(),
    widget: createFakeWidget(),
  };
  const database = await createTestDatabase(services);
  const treatmentId = await addTreatment(database, { patientName: 'Mom' });
  await updateSettings(services.keyValueStore, { remindersEnabled: true });
  services.notifications.setMode('granted');

  /** Adds a request whose decision is due on `decisionDueOn`, with its reminders. Returns its id. */
  async function addRemindedRequest(decisionDueOn: string, ...leadDaysList: LeadDays[]) {
    const ownerId = await addRequest(database, treatmentId, { decisionDueOn });
    for (const leadDays of leadDaysList) {
      await database.write((session) =>
        createReminder(session, { deadline: { ownerId, kind: 'decision_due' }, leadDays }),
      );
    }
    return ownerId;
  }

  return { ...services, database, treatmentId, addRemindedRequest };
}

export type ReminderFixture = Awaited<ReturnType<typeof createReminderFixture>>;
