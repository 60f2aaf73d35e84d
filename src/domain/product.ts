import { z } from 'zod';

import { groupBy } from './collections';
import { buildSearchText, parseSearchTerms } from './search';
import { MINUTES_PER_DAY } from './time';
import {
  createOptionalIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createYenSchema,
} from './validation';

export const PRODUCT_KINDS = ['service', 'product'] as const;
export type ProductKind = (typeof PRODUCT_KINDS)[number];

export const MAX_PRODUCT_NAME_LENGTH = 40;

export interface Product {
  id: string;
  name: string;
  kind: ProductKind;
  price: number;
  durationMin: number | null;
  category: string | null;
  hidden: boolean;
}

export type ProductInput = Omit<Product, 'hidden'>;

export const productFormSchema = z.object({
  name: createRequiredTextSchema(MAX_PRODUCT_NAME_LENGTH),
  kind: z.enum(PRODUCT_KINDS),
  price: createYenSchema(),
  durationMin: createOptionalIntegerSchema(1, MINUTES_PER_DAY),
  category: createOptionalTextSchema(30),
});

export type ProductFormValues = z.input<typeof productFormSchema>;

export function toProductFormValues(product?: Partial<ProductInput>): ProductFormValues {
  return {
    name: product?.name ?? '',
    kind: product?.kind ?? 'service',
    price: String(product?.price ?? ''),
    durationMin: String(product?.durationMin ?? ''),
    category: product?.category ?? '',
  };
}

/**
 * Returns the visible products that match every word of `searchText`. Categories are in order of
 * first appearance, with uncategorized products last.
 */
export function searchProducts(products: Product[], searchText: string): Product[] {
  const terms = parseSearchTerms(searchText);
  const matches = excludeHiddenProducts(products).filter(({ name, category }) =>
    terms.every((term) => buildSearchText([name, category]).includes(term)),
  );
  const matchesByCategory = groupBy(matches, ({ category }) => category);
  return [...listCategories(matches), null].flatMap(
    (category) => matchesByCategory.get(category) ?? [],
  );
}

export function listCategories(products: Product[]): string[] {
  return [...new Set(products.flatMap(({ category }) => category ?? []))];
}

export function excludeHiddenProducts(products: Product[]): Product[] {
  return products.filter((product) => !product.hidden);
}
