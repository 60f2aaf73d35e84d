import type { Notifier } from '@/adapters/notifier';

export class FakeNotifier implements Notifier {
  readonly cancelledIds: string[] = [];

  async cancel(notificationId: string) {
    this.cancelledIds.push(notificationId);
  }
}
