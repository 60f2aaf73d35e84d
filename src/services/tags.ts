import { rebuildCustomerSearch } from '@/db/rebuildCustomerSearch';
import { deleteTag, listTaggedCustomerIds, saveTag } from '@/db/tagRepository';
import type { Tag } from '@/domain/tag';

import type { AppContext } from './appContext';

// A tag's name is part of the search text of its customers.

export function saveTagAndReindex({ database }: AppContext, tag: Tag): Promise<void> {
  return database.transaction(async (transaction) => {
    await saveTag(transaction, tag);
    await rebuildCustomerSearch(transaction, await listTaggedCustomerIds(transaction, tag.id));
  });
}

export function deleteTagAndReindex({ database }: AppContext, tagId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const customerIds = await listTaggedCustomerIds(transaction, tagId);
    await deleteTag(transaction, tagId);
    await rebuildCustomerSearch(transaction, customerIds);
  });
}
