import { count, eq, sql } from 'drizzle-orm';

import type { Customer } from '@/domain/customer';
import type { MergeCandidate } from '@/domain/customerMerge';

import { findCustomer } from './customerRepository';
import type { Queryable, Transaction } from './database';
import { charts, chartSearch } from './schema/charts';
import { customers } from './schema/customers';
import { reservations } from './schema/reservations';
import { sales } from './schema/sales';

/** Returns null when the customer does not exist or is deleted. */
export async function findMergeCandidate(
  database: Queryable,
  customerId: string,
): Promise<MergeCandidate | null> {
  const customer = await findCustomer(database, customerId);
  if (!customer || customer.deleted) return null;

  async function countRecords(table: typeof charts | typeof reservations | typeof sales) {
    const [row] = await database
      .select({ recordCount: count() })
      .from(table)
      .where(eq(table.customerId, customerId));
    return row?.recordCount ?? 0;
  }

  return {
    ...customer,
    recordCounts: {
      charts: await countRecords(charts),
      reservations: await countRecords(reservations),
      sales: await countRecords(sales),
    },
  };
}

/**
 * Moves the records of `source` to the customer `targetId` and deletes `source`. The target keeps
 * the earlier registration date; the caller saves its fields, tags and custom values.
 */
export async function transferCustomerRecords(
  transaction: Transaction,
  source: Pick<Customer, 'id' | 'createdAt'>,
  targetId: string,
): Promise<void> {
  for (const table of [charts, chartSearch, reservations, sales]) {
    await transaction
      .update(table)
      .set({ customerId: targetId })
      .where(eq(table.customerId, source.id));
  }
  await transaction
    .update(customers)
    .set({ createdAt: sql`min(${customers.createdAt}, ${source.createdAt})` })
    .where(eq(customers.id, targetId));
  await transaction.delete(customers).where(eq(customers.id, source.id));
}
