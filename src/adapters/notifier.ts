import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, ReminderNotification } from '@/domain/reminder';

/** A notification's id is the id of its reservation. */
export interface Notifier {
  /** Creates or renames the Android channel. Call it before `requestPermission` and `schedule`. */
  registerChannel(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt if it still can be shown. Resolves to true when granted. */
  requestPermission(): Promise<boolean>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces the reservation's pending notification, if it has one. */
  schedule(notification: ReminderNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  /** Removes the notifications that have already been shown. */
  dismissDelivered(): Promise<void>;
  /** Reports each tap once, including one that preceded the call. Returns an unsubscribe function. */
  subscribeToTaps(onTap: (reservationId: string) => void): () => void;
}

const CHANNEL_ID = 'reminders';

async function registerChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

/** Android can report `granted: true` while the app's notifications are switched off. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

async function getPermission(): Promise<NotificationPermission> {
  const response = await Notifications.getPermissionsAsync();
  if (isGranted(response)) return 'granted';
  // Android 13 reports the status `denied`, not `undetermined`, before the first prompt.
  return response.canAskAgain && !response.granted ? 'requestable' : 'denied';
}

async function requestPermission(): Promise<boolean> {
  const ios = { allowAlert: true, allowSound: true };
  return isGranted(await Notifications.requestPermissionsAsync({ ios }));
}

async function listScheduledIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

async function schedule({ reservationId, triggerAt, title, body }: ReminderNotification) {
  await Notifications.scheduleNotificationAsync({
    identifier: reservationId,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(onTap: (reservationId: string) => void) {
  function handleResponse(response: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const earlierResponse = Notifications.getLastNotificationResponse();
  if (earlierResponse) handleResponse(earlierResponse);
  return () => subscription.remove();
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    registerChannel,
    getPermission,
    requestPermission,
    listScheduledIds,
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    subscribeToTaps,
  };
}
