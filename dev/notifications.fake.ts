import type {
  LocalNotification,
  NotificationPressListener,
  Notifications,
} from '@/services/notifications';

/** `allow` and `refuse` are the answer to the next prompt; `granted` needs no prompt. */
const modes = ['allow', 'refuse', 'granted', 'failing'] as const;
type Mode = (typeof modes)[number];

export interface FakeNotifications extends Notifications {
  modes: typeof modes;
  getMode(): Mode;
  setMode(mode: Mode): void;
  /** Ordered by `fireAt`. */
  getScheduled(): LocalNotification[];
  getOpenSettingsCount(): number;
  pressNotification(path: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const scheduledById = new Map<string, LocalNotification>();
  let mode: Mode = 'allow';
  let openSettingsCount = 0;
  let pressListener: NotificationPressListener | null = null;
  let pendingPath: string | null = null;

  const isGranted = () => mode === 'granted' || mode === 'failing';

  return {
    modes,
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    getScheduled: () =>
      [...scheduledById.values()].sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime()),
    getOpenSettingsCount: () => openSettingsCount,
    pressNotification(path) {
      if (pressListener) pressListener(path);
      else pendingPath = path;
    },

    hasPermission: async () => isGranted(),
    async requestPermission() {
      if (mode === 'allow') mode = 'granted';
      return isGranted();
    },
    async openSettings() {
      openSettingsCount += 1;
    },
    listScheduledIds: async () => [...scheduledById.keys()],
    async schedule(notification) {
      if (mode === 'failing') throw new Error(`Cannot schedule notification ${notification.id}`);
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
