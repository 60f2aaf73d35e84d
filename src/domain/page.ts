export interface Page<Item, Cursor = number> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

export const PAGE_SIZE = 30;

/** A query reads one row beyond the page, which tells whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** Builds a page from at most PAGE_QUERY_LIMIT `rows` that were read at `offset`. */
export function buildPage<Item>(rows: Item[], offset: number): Page<Item> {
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
