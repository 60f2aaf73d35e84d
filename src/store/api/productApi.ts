import { findProduct, hideProduct, listProducts, saveProduct } from '@/db/productRepository';
import type { Product, ProductInput } from '@/domain/product';

import { baseApi, createQueryFn } from './baseApi';

const productApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Includes hidden products, which remain on the reservations that have them. */
    listProducts: build.query<Product[], void>({
      queryFn: createQueryFn(({ database }) => listProducts(database)),
      providesTags: ['Product'],
    }),
    getProduct: build.query<Product | null, string>({
      queryFn: createQueryFn(({ database }, productId) => findProduct(database, productId)),
      providesTags: ['Product'],
    }),
    saveProduct: build.mutation<void, ProductInput>({
      queryFn: createQueryFn(({ database }, product) => saveProduct(database, product)),
      invalidatesTags: ['Product'],
    }),
    hideProduct: build.mutation<void, string>({
      queryFn: createQueryFn(({ database }, productId) => hideProduct(database, productId)),
      invalidatesTags: ['Product'],
    }),
  }),
});

export const {
  useListProductsQuery,
  useGetProductQuery,
  useSaveProductMutation,
  useHideProductMutation,
} = productApi;
