import { useMemo, useState } from 'react';

import { searchProducts, type Product } from '@/domain/product';
import type { PagedItems } from '@/hooks/usePagedItems';
import { useListProductsQuery } from '@/store/api/productApi';

// Large enough for a typical menu to fit on the first page.
const PRODUCT_PAGE_SIZE = 60;

/** Pages the matches of `searchText` in memory, which limits the number of rows to render. */
export function useProductSearch(searchText: string): PagedItems<Product> {
  const { data: products, error, refetch } = useListProductsQuery();
  const [limit, setLimit] = useState(PRODUCT_PAGE_SIZE);
  const matches = useMemo(
    () => products && searchProducts(products, searchText),
    [products, searchText],
  );
  const data = useMemo(() => matches?.slice(0, limit), [matches, limit]);
  const hasNextPage = (matches?.length ?? 0) > limit;

  function fetchNextPage() {
    if (hasNextPage) setLimit(limit + PRODUCT_PAGE_SIZE);
  }

  return { data, error, refetch, hasNextPage, fetchNextPage };
}
