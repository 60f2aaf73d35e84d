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

interface BatchResult<Item> {
  /** The batch's matches in order, each with its index in the batch. */
  matches: { index: number; item: Item }[];
  isLastBatch: boolean;
}

/**
 * Builds a page by filtering consecutive batches of candidates from `offset`, stopping as soon as
 * the page is full. The next cursor is the offset of the next matching candidate.
 */
export async function collectPage<Item>(
  offset: number,
  batchSize: number,
  filterBatch: (batchOffset: number) => Promise<BatchResult<Item>>,
): Promise<Page<Item>> {
  const items: Item[] = [];
  for (let batchOffset = offset; ; batchOffset += batchSize) {
    const { matches, isLastBatch } = await filterBatch(batchOffset);
    for (const { index, item } of matches) {
      if (items.length === PAGE_SIZE) return { items, nextCursor: batchOffset + index };
      items.push(item);
    }
    if (isLastBatch) return { items, nextCursor: null };
  }
}
