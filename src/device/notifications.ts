import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { strings } from '@/i18n';
import type { NotificationPressListener, Notifications } from '@/services/notifications';

const CHANNEL_ID = 'deadlines';
/** The drawable that the native configuration installs. */
const SMALL_ICON_NAME = 'notification_icon';

// Module state, because the background handler is registered before any adapter exists.
const pressedIds = new Set<string>();
let pressListener: NotificationPressListener | null = null;
let pendingPath: string | null = null;

/** One press can arrive both as an event and as the initial notification. */
function reportPress(notification: Notification | undefined) {
  const path = notification?.data?.path;
  if (!notification?.id || typeof path !== 'string' || pressedIds.has(notification.id)) return;
  pressedIds.add(notification.id);
  if (pressListener) pressListener(path);
  else pendingPath = path;
}

async function handleEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) reportPress(detail.notification);
}

export function registerNotificationHandlers() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

/** Idempotent, and a no-op on iOS. */
function createChannel() {
  return notifee.createChannel({
    id: CHANNEL_ID,
    name: strings.reminders.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

/** On Android the channel can be blocked while the app's permission stays granted. */
async function isDeliverable(settings: NotificationSettings) {
  const isAuthorized = settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

/** Notifee drops an exact alarm without an error when the alarm permission is missing. */
async function getAlarmType() {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export function createNotifications(): Notifications {
  return {
    hasPermission: async () => isDeliverable(await notifee.getNotificationSettings()),

    async requestPermission() {
      await createChannel();
      return isDeliverable(await notifee.requestPermission({ badge: false, carPlay: false }));
    },

    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    listScheduledIds: () => notifee.getTriggerNotificationIds(),

    async schedule({ id, title, body, fireAt, path }) {
      await createChannel();
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          data: { path },
          android: {
            channelId: CHANNEL_ID,
            smallIcon: SMALL_ICON_NAME,
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt.getTime(),
          alarmManager: { type: await getAlarmType() },
        },
      );
    },

    async cancel(ids) {
      if (ids.length > 0) await notifee.cancelTriggerNotifications(ids);
    },

    subscribeToPresses(listener) {
      pressListener = listener;
      if (pendingPath) listener(pendingPath);
      pendingPath = null;
      void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
      return () => {
        pressListener = null;
      };
    },
  };
}
