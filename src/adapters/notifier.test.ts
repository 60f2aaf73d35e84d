import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from './notifier';

// Follows the library's documented behaviour; jest-expo lacks its Android native modules.
jest.mock('expo-notifications', () => {
  const requests = new Map();
  let lastResponse = null;
  let responseListener;

  return {
    AndroidImportance: { HIGH: 6 },
    PermissionStatus: jest.requireActual('expo').PermissionStatus,
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: async (request) => void requests.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => void requests.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => requests.clear(),
    getAllScheduledNotificationsAsync: async () => [...requests.values()],
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      responseListener = listener;
      return { remove: () => (responseListener = undefined) };
    },
    simulateTap(identifier) {
      lastResponse = { notification: { request: { identifier } } };
      responseListener?.(lastResponse);
    },
  };
});

const { simulateTap } = jest.requireMock('expo-notifications');

const NOTIFICATION = {
  reservationId: 'reservation-1',
  triggerAt: new Date(2100, 0, 15, 9, 0),
  title: 'Sato Hana',
  body: 'In 1 hour · 10:00–11:00',
};

let notifier;

beforeEach(async () => {
  await Notifications.cancelAllScheduledNotificationsAsync();
  Notifications.clearLastNotificationResponse();
  notifier = createDeviceNotifier();
});

describe('scheduling', () => {
  it('sends a date trigger on the reminders channel under the reservation id', async () => {
    await notifier.schedule(NOTIFICATION);

    expect(await Notifications.getAllScheduledNotificationsAsync()).toEqual([
      {
        identifier: 'reservation-1',
        content: { title: 'Sato Hana', body: 'In 1 hour · 10:00–11:00', sound: true },
        trigger: { type: 'date', date: NOTIFICATION.triggerAt, channelId: 'reminders' },
      },
    ]);
  });

  it('keeps one notification for a reservation that is scheduled twice', async () => {
    await notifier.schedule(NOTIFICATION);
    await notifier.schedule({ ...NOTIFICATION, title: 'Suzuki Hana' });

    expect(await notifier.listScheduledIds()).toEqual(['reservation-1']);
  });

  it('cancels by reservation id', async () => {
    await notifier.schedule(NOTIFICATION);

    await notifier.cancel('reservation-1');

    expect(await notifier.listScheduledIds()).toEqual([]);
  });

  it('registers a high-importance channel on Android only', async () => {
    await notifier.registerChannel('Reminders');

    const channel = { name: 'Reminders', importance: Notifications.AndroidImportance.HIGH };
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.OS === 'android' ? [['reminders', channel]] : [],
    );
  });

  it('shows a notification that arrives in the foreground', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });
});

describe('permission', () => {
  it.each([
    ['once allowed', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
    [
      'on iOS at first',
      'requestable',
      { status: 'undetermined', granted: false, canAskAgain: true },
    ],
    ['on Android at first', 'requestable', { status: 'denied', granted: false, canAskAgain: true }],
    ['once refused', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['once switched off', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('%s is %s', async (_condition, expectedPermission, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notifier.getPermission()).toBe(expectedPermission);
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])('resolves a request with status %s to %s', async (status, isGranted) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status });

    expect(await notifier.requestPermission()).toBe(isGranted);
  });
});

describe('taps', () => {
  const onTap = jest.fn();

  it('reports a tap while subscribed', () => {
    notifier.subscribeToTaps(onTap);

    simulateTap('reservation-1');

    expect(onTap.mock.calls).toEqual([['reservation-1']]);
  });

  it('reports a tap that preceded the subscription', () => {
    notifier.subscribeToTaps(jest.fn())();
    simulateTap('reservation-1');

    notifier.subscribeToTaps(onTap);

    expect(onTap.mock.calls).toEqual([['reservation-1']]);
  });

  it('does not repeat a tap to a later subscription', () => {
    const unsubscribe = notifier.subscribeToTaps(jest.fn());
    simulateTap('reservation-1');
    unsubscribe();

    notifier.subscribeToTaps(onTap);

    expect(onTap).not.toHaveBeenCalled();
  });
});
