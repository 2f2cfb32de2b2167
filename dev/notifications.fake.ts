import type {
  LocalNotification,
  NotificationPressListener,
  Notifications,
} from '@/services/notifications';

import { createModeControl, type ModeControl } from './modeControl';

/**
 * `allow` and `refuse` are the answer to the next prompt. `granted` needs no prompt.
 * `failing` has permission but rejects every `schedule` call.
 */
type Mode = 'allow' | 'refuse' | 'granted' | 'failing';

export interface FakeNotifications extends Notifications, ModeControl<Mode> {
  /** Ordered by `fireAt`. */
  getScheduled(): LocalNotification[];
  getSettingsOpenCount(): number;
  pressNotification(path: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const scheduledById = new Map<string, LocalNotification>();
  const modeControl = createModeControl<Mode>(['allow', 'refuse', 'granted', 'failing']);
  let settingsOpenCount = 0;
  let pressListener: NotificationPressListener | null = null;
  let pendingPath: string | null = null;

  const isGranted = () => ['granted', 'failing'].includes(modeControl.getMode());

  return {
    ...modeControl,
    getScheduled: () =>
      [...scheduledById.values()].sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime()),
    getSettingsOpenCount: () => settingsOpenCount,
    pressNotification(path) {
      if (pressListener) pressListener(path);
      else pendingPath = path;
    },

    hasPermission: async () => isGranted(),
    async requestPermission() {
      if (modeControl.getMode() === 'allow') modeControl.setMode('granted');
      return isGranted();
    },
    async openSettings() {
      settingsOpenCount += 1;
    },
    listScheduledIds: async () => [...scheduledById.keys()],
    async schedule(notification) {
      if (modeControl.getMode() === 'failing') {
        throw new Error(`Cannot schedule notification ${notification.id}`);
      }
      scheduledById.set(notification.id, notification);
    },
    async cancel(ids) {
      ids.forEach((id) => scheduledById.delete(id));
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      if (pendingPath) listener(pendingPath);
      pendingPath = null;
      return () => {
        pressListener = null;
      };
    },
  };
}
