import type { Page } from '@/domain/page';

/** The `infiniteQueryOptions` of an endpoint whose cursor is an offset. */
export const OFFSET_PAGE_OPTIONS = {
  initialPageParam: 0,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};
