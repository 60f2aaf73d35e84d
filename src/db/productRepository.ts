import { eq, sql } from 'drizzle-orm';

import type { Product, ProductInput } from '@/domain/product';

import type { Queryable } from './database';
import { products } from './schema/products';

/** Returns every product in creation order, including hidden ones. */
export function listProducts(database: Queryable): Promise<Product[]> {
  return database
    .select()
    .from(products)
    .orderBy(sql`rowid`);
}

export async function findProduct(database: Queryable, productId: string): Promise<Product | null> {
  const [product] = await database.select().from(products).where(eq(products.id, productId));
  return product ?? null;
}

export async function saveProduct(database: Queryable, product: ProductInput): Promise<void> {
  await database
    .insert(products)
    .values(product)
    .onConflictDoUpdate({ target: products.id, set: product });
}

export async function hideProduct(database: Queryable, productId: string): Promise<void> {
  await database.update(products).set({ hidden: true }).where(eq(products.id, productId));
}
