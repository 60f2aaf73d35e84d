import { deleteCustomerCharts } from '@/db/chartRepository';
import { clearCustomerReminders, deleteUpcomingReservations } from '@/db/customerHistoryRepository';
import { eraseCustomer, findCustomer } from '@/db/customerRepository';

import type { AppContext } from './appContext';
import { removePhotosIfUnreferenced } from './photos';

/** Erases the customer's profile, charts, photos and upcoming reservations. Past records remain. */
export async function deleteCustomer(context: AppContext, customerId: string): Promise<void> {
  const now = new Date();
  const photoHashes = await context.database.transaction(async (transaction) => {
    const customer = await findCustomer(transaction, customerId);
    const chartPhotoHashes = await deleteCustomerCharts(transaction, customerId);
    await deleteUpcomingReservations(transaction, customerId, now);
    await clearCustomerReminders(transaction, customerId);
    await eraseCustomer(transaction, customerId);
    return customer?.photoHash ? [customer.photoHash, ...chartPhotoHashes] : chartPhotoHashes;
  });
  // The deletion is committed, so it must not be reported as failed. The cleanup at launch removes
  // any file that is left.
  await removePhotosIfUnreferenced(context, photoHashes).catch(() => undefined);
}
