// A resolver turns a row's tag names or columns into ids, and creates the records that are missing.
import { listCustomItems, saveCustomItem } from '@/db/customItemRepository';
import type { Transaction } from '@/db/database';
import { listTags, saveTag } from '@/db/tagRepository';
import { getNextItemOrder } from '@/domain/customItem';
import type { ImportedCustomer, ImportSource } from '@/domain/import/parseRow';
import { normalizeLabel } from '@/domain/label';
import { getDefaultTagColor } from '@/domain/tag';

export async function createTagResolver(transaction: Transaction, createUuid: () => string) {
  const tags = await listTags(transaction);
  const idsByName = new Map(tags.map(({ id, name }) => [normalizeLabel(name), id]));
  const createdIds: string[] = [];

  async function createTag(name: string): Promise<string> {
    const id = createUuid();
    await saveTag(transaction, { id, name, color: getDefaultTagColor(idsByName.size) });
    idsByName.set(normalizeLabel(name), id);
    createdIds.push(id);
    return id;
  }

  async function resolveTagIds(names: string[]): Promise<string[]> {
    const tagIds = new Set<string>();
    for (const name of names)
      tagIds.add(idsByName.get(normalizeLabel(name)) ?? (await createTag(name)));
    return [...tagIds];
  }

  return { resolveTagIds, createdIds };
}

export async function createCustomItemResolver(
  transaction: Transaction,
  createUuid: () => string,
  { sheet, columns }: ImportSource,
) {
  const firstOrder = getNextItemOrder(await listCustomItems(transaction));
  const idsByColumnIndex = new Map<number, string>();
  const createdIds: string[] = [];

  for (const { index, target } of columns) {
    if (target.kind !== 'customItem') continue;
    const id = target.itemId ?? createUuid();
    idsByColumnIndex.set(index, id);
    if (target.itemId !== null) continue;

    const { label, type } = target;
    const choices =
      type === 'choice' ? [...new Set(sheet.rows.flatMap(({ cells }) => cells[index] || []))] : [];
    await saveCustomItem(transaction, {
      id,
      label,
      type,
      choices,
      order: firstOrder + createdIds.length,
      active: true,
    });
    createdIds.push(id);
  }

  function resolveValues(values: ImportedCustomer['customValues']) {
    return Object.fromEntries(
      values.flatMap(({ columnIndex, value }) => {
        const itemId = idsByColumnIndex.get(columnIndex);
        return itemId === undefined ? [] : [[itemId, value] as const];
      }),
    );
  }

  return { resolveValues, createdIds };
}
