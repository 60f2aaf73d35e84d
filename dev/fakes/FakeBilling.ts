import type { Billing } from '@/adapters/billing';
import type { KeyValueStorage } from '@/adapters/keyValueStorage';

export type FakeBillingState = 'free' | 'subscribed';

const STATE_KEY = 'dev.billingState';

export class FakeBilling implements Billing {
  constructor(private readonly storage: KeyValueStorage) {}

  setState(state: FakeBillingState) {
    return this.storage.setItem(STATE_KEY, state);
  }

  async getStatus() {
    const isSubscriber = (await this.storage.getItem(STATE_KEY)) === 'subscribed';
    return { isSubscriber, expiresAt: isSubscriber ? '2100-01-01T00:00:00.000Z' : null };
  }
}
