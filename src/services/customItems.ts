import {
  convertNumberValuesToText,
  listCustomerIdsWithValue,
  listCustomItems,
  renameChoiceValues,
  saveCustomItem,
} from '@/db/customItemRepository';
import { rebuildCustomerSearch } from '@/db/rebuildCustomerSearch';
import {
  canConvertValues,
  getNextItemOrder,
  type ChoiceRename,
  type CustomItem,
} from '@/domain/customItem';

import type { AppContext } from './appContext';

export interface CustomItemEdit extends Omit<CustomItem, 'order'> {
  renames: ChoiceRename[];
}

/** Saves the item and carries its values along. A new item goes last. */
export function saveCustomItemWithValues(
  { database }: AppContext,
  { renames, ...item }: CustomItemEdit,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const items = await listCustomItems(transaction);
    const storedItem = items.find(({ id }) => id === item.id);

    if (storedItem && storedItem.valueCount > 0 && storedItem.type !== item.type) {
      if (!canConvertValues(storedItem.type, item.type)) {
        throw new Error(`Values of type ${storedItem.type} cannot be converted to ${item.type}`);
      }
      if (storedItem.type === 'number') await convertNumberValuesToText(transaction, item.id);
    }

    const order = storedItem?.order ?? getNextItemOrder(items);
    await saveCustomItem(transaction, { ...item, order });
    const customerIds = await renameChoiceValues(transaction, item.id, renames);
    await rebuildCustomerSearch(transaction, customerIds);

    // The label of a yes-or-no item is part of its customers' search text.
    if (item.type === 'yesno' && item.label !== storedItem?.label) {
      await rebuildCustomerSearch(
        transaction,
        await listCustomerIdsWithValue(transaction, item.id),
      );
    }
  });
}
