import type { Adapters } from '@/adapters/adapters';
import { AppError } from '@/domain/errors';
import {
  applyExpiry,
  FREE_STATUS,
  subscriptionStatusSchema,
  type SubscriptionStatus,
} from '@/domain/subscription';

import { defineStoredValue } from './storedValue';

export type StoreRequest = 'purchase' | 'restore';

const storedStatus = defineStoredValue('subscription', subscriptionStatusSchema, FREE_STATUS);

/** The cached status holds until its `expiresAt`. */
export async function readCachedStatus(adapters: Adapters): Promise<SubscriptionStatus> {
  return applyExpiry(await storedStatus.read(adapters.keyValueStorage), new Date());
}

async function cacheStatus(adapters: Adapters, status: SubscriptionStatus) {
  // A failed write must not withhold a paid subscription; the next refresh writes it again.
  await storedStatus
    .write(adapters.keyValueStorage, status)
    .catch((error) => console.error('Caching the subscription status failed', error));
  return applyExpiry(status, new Date());
}

/** Returns the store's status, or the cached one when the store does not answer. */
export function fetchStatus(adapters: Adapters): Promise<SubscriptionStatus> {
  return adapters.billing.getStatus().then(
    (status) => cacheStatus(adapters, status),
    () => readCachedStatus(adapters),
  );
}

export async function sendStoreRequest(
  adapters: Adapters,
  request: StoreRequest,
): Promise<SubscriptionStatus> {
  if (await adapters.network.isOffline()) {
    throw new AppError('offline', `Billing.${request} requires a network connection`);
  }
  return cacheStatus(adapters, await adapters.billing[request]());
}
