import { eq } from 'drizzle-orm';

import type { Queryable } from './database';
import { customers } from './schema/customers';
import { sales } from './schema/sales';

/** True once there is a customer or a sale. Products and tags do not count: the setup adds them. */
export async function hasRecords(database: Queryable): Promise<boolean> {
  const [customer] = await database
    .select({ id: customers.id })
    .from(customers)
    .where(eq(customers.deleted, false))
    .limit(1);
  const [sale] = await database.select({ id: sales.id }).from(sales).limit(1);
  return customer !== undefined || sale !== undefined;
}
