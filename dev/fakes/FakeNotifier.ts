import type { Notifier } from '@/adapters/notifier';
import type { NotificationPermission, ReminderNotification } from '@/domain/reminder';

/** Records calls, and treats a notification as delivered once the clock reaches its trigger. */
export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the permission prompt. */
  promptAnswer: NotificationPermission = 'granted';
  channelName: string | undefined;
  readonly cancelledIds: string[] = [];

  private notifications: ReminderNotification[] = [];
  private unreportedTapId: string | undefined;
  private onTap: ((reservationId: string) => void) | undefined;

  getPending(): ReminderNotification[] {
    return this.notifications.filter(({ triggerAt }) => triggerAt > new Date());
  }

  getDelivered(): ReminderNotification[] {
    return this.notifications.filter(({ triggerAt }) => triggerAt <= new Date());
  }

  tapNotification(reservationId: string) {
    if (this.onTap) this.onTap(reservationId);
    else this.unreportedTapId = reservationId;
  }

  async registerChannel(name: string) {
    this.channelName = name;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'requestable') this.permission = this.promptAnswer;
    return this.permission === 'granted';
  }

  async listScheduledIds() {
    return this.getPending().map(({ reservationId }) => reservationId);
  }

  async schedule(notification: ReminderNotification) {
    this.removePending(notification.reservationId);
    this.notifications.push(notification);
  }

  async cancel(notificationId: string) {
    this.removePending(notificationId);
    this.cancelledIds.push(notificationId);
  }

  async dismissDelivered() {
    this.notifications = this.getPending();
  }

  subscribeToTaps(onTap: (reservationId: string) => void) {
    this.onTap = onTap;
    if (this.unreportedTapId !== undefined) onTap(this.unreportedTapId);
    this.unreportedTapId = undefined;
    return () => {
      this.onTap = undefined;
    };
  }

  private removePending(notificationId: string) {
    const others = this.getPending().filter((entry) => entry.reservationId !== notificationId);
    this.notifications = [...this.getDelivered(), ...others];
  }
}
