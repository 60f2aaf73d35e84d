import { cancelScheduledNotificationAsync } from 'expo-notifications';

export interface Notifier {
  cancel(notificationId: string): Promise<void>;
}

export function createDeviceNotifier(): Notifier {
  return { cancel: cancelScheduledNotificationAsync };
}
