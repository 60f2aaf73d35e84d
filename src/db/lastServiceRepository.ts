import { and, desc, eq, ne } from 'drizzle-orm';

import type { Queryable } from './database';
import { products } from './schema/products';
import { reservationItems, reservations } from './schema/reservations';
import { saleLines, sales } from './schema/sales';

const isService = eq(products.kind, 'service');

// The cross joins below make SQLite walk the customer's rows from the newest and stop at the first.

export async function findLastServiceSaleId(
  database: Queryable,
  customerId: string,
): Promise<string | null> {
  const [sale] = await database
    .select({ id: sales.id })
    .from(sales)
    .crossJoin(saleLines)
    .innerJoin(products, eq(products.id, saleLines.productId))
    .where(and(eq(sales.customerId, customerId), eq(saleLines.saleId, sales.id), isService))
    .orderBy(desc(sales.date), desc(sales.time))
    .limit(1);
  return sale?.id ?? null;
}

/** Leaves out cancelled reservations. */
export async function findLastServiceReservationId(
  database: Queryable,
  customerId: string,
): Promise<string | null> {
  const [reservation] = await database
    .select({ id: reservations.id })
    .from(reservations)
    .crossJoin(reservationItems)
    .innerJoin(products, eq(products.id, reservationItems.productId))
    .where(
      and(
        eq(reservations.customerId, customerId),
        ne(reservations.status, 'cancelled'),
        eq(reservationItems.reservationId, reservations.id),
        isService,
      ),
    )
    .orderBy(desc(reservations.date), desc(reservations.start))
    .limit(1);
  return reservation?.id ?? null;
}
