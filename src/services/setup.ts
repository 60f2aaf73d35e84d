import { z } from 'zod';

import { countCustomers } from '@/db/customerSearchRepository';
import { listCustomItems, saveCustomItem } from '@/db/customItemRepository';
import { listProducts, saveProduct } from '@/db/productRepository';
import { getNextItemOrder } from '@/domain/customItem';
import { isSameLabel } from '@/domain/label';
import { excludeHiddenProducts } from '@/domain/product';
import type { SetupInput } from '@/domain/setup';

import type { AppContext } from './appContext';
import { defineStoredValue } from './storedValue';

const storedIsSetupDismissed = defineStoredValue('isSetupDismissed', z.boolean(), false);

/** The setup is offered to an install without products and customers, until it is dismissed. */
export async function isSetupOffered({ adapters, database }: AppContext): Promise<boolean> {
  if (await storedIsSetupDismissed.read(adapters.keyValueStorage)) return false;
  if ((await listProducts(database)).length > 0) return false;
  return (await countCustomers(database, [])) === 0;
}

export function dismissSetup({ adapters }: AppContext): Promise<void> {
  return storedIsSetupDismissed.write(adapters.keyValueStorage, true);
}

/** Skips a service or a custom item whose name is already stored, so that a retry adds no copy. */
export async function completeSetup(context: AppContext, input: SetupInput): Promise<void> {
  const { createUuid } = context.adapters.cryptography;

  await context.database.transaction(async (transaction) => {
    const storedProducts = excludeHiddenProducts(await listProducts(transaction));
    for (const service of input.services) {
      if (storedProducts.some(({ name }) => isSameLabel(name, service.name))) continue;
      await saveProduct(transaction, { id: createUuid(), ...service });
    }

    const storedItems = await listCustomItems(transaction);
    for (const [index, item] of input.customItems.entries()) {
      if (storedItems.some(({ label }) => isSameLabel(label, item.label))) continue;
      const order = getNextItemOrder(storedItems) + index;
      await saveCustomItem(transaction, { id: createUuid(), ...item, order, active: true });
    }
  });
  await dismissSetup(context);
}
