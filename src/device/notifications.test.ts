import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createNotifications, registerNotificationHandlers } from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const notifeeMock = jest.mocked(notifee);
const notification = {
  id: 'reminder-1',
  title: 'Appeal deadline',
  body: 'Due in 3 days',
  fireAt: new Date('2027-03-10T14:00:00Z'),
  path: '/request/request-1',
};

function buildSettings(
  authorizationStatus: AuthorizationStatus,
  alarm = AndroidNotificationSetting.DISABLED,
) {
  return { authorizationStatus, android: { alarm } } as NotificationSettings;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifeeMock.getInitialNotification.mockResolvedValue(null);
});

describe('permission', () => {
  test.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ] as const)('maps status %s to %s', async (status, expected) => {
    notifeeMock.getNotificationSettings.mockResolvedValueOnce(
      buildSettings(AuthorizationStatus[status]),
    );

    expect(await createNotifications().hasPermission()).toBe(expected);
  });

  test('is missing while the channel is blocked', async () => {
    notifeeMock.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await createNotifications().hasPermission()).toBe(false);
  });

  test('is requested only after the channel exists', async () => {
    notifeeMock.createChannel.mockRejectedValueOnce(new Error('createChannel failed'));

    await expect(createNotifications().requestPermission()).rejects.toThrow();

    expect(notifeeMock.requestPermission).not.toHaveBeenCalled();
  });

  test('is missing after a refused prompt', async () => {
    notifeeMock.requestPermission.mockResolvedValueOnce(buildSettings(AuthorizationStatus.DENIED));

    expect(await createNotifications().requestPermission()).toBe(false);
  });

  test('can be changed on the settings page of the platform', async () => {
    const expectedOpener =
      Platform.OS === 'android' ? notifeeMock.openNotificationSettings : Linking.openSettings;

    await createNotifications().openSettings();

    expect(expectedOpener).toHaveBeenCalledTimes(1);
  });
});

describe('schedule', () => {
  test('sends the text, the path and a press action for the given instant', async () => {
    await createNotifications().schedule(notification);

    expect(notifeeMock.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        id: 'reminder-1',
        title: 'Appeal deadline',
        body: 'Due in 3 days',
        data: { path: '/request/request-1' },
        android: expect.objectContaining({
          channelId: 'deadlines',
          pressAction: { id: 'default' },
        }),
      }),
      expect.objectContaining({
        type: TriggerType.TIMESTAMP,
        timestamp: notification.fireAt.getTime(),
      }),
    );
  });

  test.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ] as const)('with the alarm permission %s uses %s', async (alarm, expectedType) => {
    notifeeMock.getNotificationSettings.mockResolvedValueOnce(
      buildSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting[alarm]),
    );

    await createNotifications().schedule(notification);

    expect(notifeeMock.createTriggerNotification).toHaveBeenCalledWith(
      expect.anything(),
      expect.objectContaining({ alarmManager: { type: AlarmType[expectedType] } }),
    );
  });
});

describe('cancel', () => {
  test('cancels the given ids only', async () => {
    await createNotifications().cancel(['reminder-1']);

    expect(notifeeMock.cancelTriggerNotifications).toHaveBeenCalledWith(['reminder-1']);
  });

  test('makes no native call for an empty list', async () => {
    await createNotifications().cancel([]);

    expect(notifeeMock.cancelTriggerNotifications).not.toHaveBeenCalled();
  });
});

describe('presses', () => {
  const listener = jest.fn();
  let unsubscribe: () => void;

  async function subscribe() {
    unsubscribe = createNotifications().subscribeToPresses(listener);
    await notifeeMock.getInitialNotification.mock.results[0]?.value;
  }

  function emitEvent(
    source: 'onForegroundEvent' | 'onBackgroundEvent',
    type: EventType,
    id: string,
  ) {
    const handler = notifeeMock[source].mock.lastCall?.[0];
    return handler?.({ type, detail: { notification: { id, data: { path: `/request/${id}` } } } });
  }

  function setInitialNotification(id: string) {
    notifeeMock.getInitialNotification.mockResolvedValue({
      notification: { id, data: { path: `/request/${id}` } },
      pressAction: { id: 'default' },
    });
  }

  beforeEach(registerNotificationHandlers);
  afterEach(() => unsubscribe());

  test('reports a press in the foreground', async () => {
    await subscribe();

    await emitEvent('onForegroundEvent', EventType.PRESS, 'foreground');

    expect(listener.mock.calls).toEqual([['/request/foreground']]);
  });

  test('reports a background press that preceded the subscription', async () => {
    await emitEvent('onBackgroundEvent', EventType.PRESS, 'background');

    await subscribe();

    expect(listener.mock.calls).toEqual([['/request/background']]);
  });

  test('reports the notification that launched the app', async () => {
    setInitialNotification('launch');

    await subscribe();

    expect(listener.mock.calls).toEqual([['/request/launch']]);
  });

  test('reports a press once when it arrives from two sources', async () => {
    setInitialNotification('duplicate');
    await emitEvent('onBackgroundEvent', EventType.PRESS, 'duplicate');

    await subscribe();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('ignores a delivery', async () => {
    await subscribe();

    await emitEvent('onForegroundEvent', EventType.DELIVERED, 'delivery');

    expect(listener).not.toHaveBeenCalled();
  });
});
