import { addMonths } from 'date-fns/addMonths';
import { subDays } from 'date-fns/subDays';

import type { Billing } from '@/adapters/billing';
import type { KeyValueStorage } from '@/adapters/keyValueStorage';
import { AppError } from '@/domain/errors';
import { FREE_STATUS, type SubscriptionStatus } from '@/domain/subscription';

/** Each state of the fake store, with its description in the developer menu. */
export const FAKE_BILLING_STATES = {
  free: 'free',
  subscribed: 'subscribed',
  lapsed: 'lapsed',
  cancelled: 'user cancels the purchase',
  restorable: 'purchase to restore',
  offline: 'offline',
  failing: 'store error',
} as const;

export type FakeBillingState = keyof typeof FAKE_BILLING_STATES;

const STATE_KEY = 'dev.billingState';

export class FakeBilling implements Billing {
  readonly canPurchase = true;

  constructor(private readonly storage: KeyValueStorage) {}

  setState(state: FakeBillingState) {
    return this.storage.setItem(STATE_KEY, state);
  }

  async getStatus(): Promise<SubscriptionStatus> {
    switch (await this.readState()) {
      case 'subscribed':
        return { isSubscriber: true, expiresAt: addMonths(new Date(), 1).toISOString() };
      case 'lapsed':
        return { isSubscriber: false, expiresAt: subDays(new Date(), 1).toISOString() };
      default:
        return FREE_STATUS;
    }
  }

  async purchase() {
    if ((await this.readState()) !== 'cancelled') await this.setState('subscribed');
    return this.getStatus();
  }

  async restore() {
    if ((await this.readState()) === 'restorable') await this.setState('subscribed');
    return this.getStatus();
  }

  /** Rejects in the states in which a store would not answer. */
  private async readState(): Promise<FakeBillingState> {
    const state = ((await this.storage.getItem(STATE_KEY)) ?? 'free') as FakeBillingState;
    if (state === 'offline') throw new AppError('offline', 'FakeBilling state is offline');
    if (state === 'failing') throw new Error('FakeBilling state is failing');
    return state;
  }
}
