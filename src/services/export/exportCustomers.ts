import type { TFunction } from 'i18next';

import { listCustomersInOrder } from '@/db/customerRepository';
import { listCustomItems } from '@/db/customItemRepository';
import type { Queryable } from '@/db/database';
import { listCustomerKeys } from '@/db/exportRepository';
import { listTags } from '@/db/tagRepository';
import { BYTE_ORDER_MARK, formatCsvRows, type CsvCell } from '@/domain/csv';
import type { Customer } from '@/domain/customer';
import type { CustomItem, CustomValue } from '@/domain/customItem';
import { getToday } from '@/domain/date';
import { formatCustomItemHeader } from '@/domain/import/columns';
import type { Tag } from '@/domain/tag';

import type { AppContext } from '../appContext';
import type { ExportResult } from './exportRecords';

const CUSTOMERS_PER_BATCH = 500;
const FIRST_CURSOR = { sortKey: '', id: '' };
const TEXT_FIELDS = [
  'name',
  'nameReading',
  'phone',
  'email',
  'birthday',
  'address',
  'memo',
  'alertNote',
] as const;

function buildHeader(items: CustomItem[], t: TFunction): string[] {
  const fields = [...TEXT_FIELDS, 'gender', 'tags', 'lastVisit'] as const;
  return [
    ...fields.map((field) => t(`dataTransfer.fields.${field}`)),
    ...items.map(formatCustomItemHeader),
    t('dataTransfer.fields.id'),
  ];
}

function toCell(value: CustomValue | undefined, t: TFunction): CsvCell {
  if (typeof value === 'boolean') return t(value ? 'customItem.yes' : 'customItem.no');
  return value ?? null;
}

function buildRow(customer: Customer, tags: Tag[], items: CustomItem[], t: TFunction): CsvCell[] {
  return [
    ...TEXT_FIELDS.map((field) => customer[field]),
    customer.gender === 'unset' ? null : t(`customer.genders.${customer.gender}`),
    tags
      .filter(({ id }) => customer.tagIds.includes(id))
      .map(({ name }) => name)
      .join('\n'),
    customer.lastVisitDate,
    ...items.map(({ id }) => toCell(customer.custom[id], t)),
    customer.id,
  ];
}

async function writeCustomers(database: Queryable, t: TFunction, append: (text: string) => void) {
  const tags = await listTags(database);
  const items = await listCustomItems(database);
  append(BYTE_ORDER_MARK + formatCsvRows([buildHeader(items, t)]));

  let cursor: typeof FIRST_CURSOR | undefined = FIRST_CURSOR;
  while (cursor) {
    const keys: (typeof FIRST_CURSOR)[] = await listCustomerKeys(
      database,
      cursor,
      CUSTOMERS_PER_BATCH,
    );
    const customers = await listCustomersInOrder(
      database,
      keys.map(({ id }) => id),
    );
    append(formatCsvRows(customers.map((customer) => buildRow(customer, tags, items, t))));
    cursor = keys.at(-1);
  }
}

/** Shares every customer as a CSV file that the import reads back unchanged. */
export async function exportCustomers(
  { database, adapters }: AppContext,
  t: TFunction,
): Promise<ExportResult> {
  if ((await listCustomerKeys(database, FIRST_CURSOR, 1)).length === 0) return 'empty';
  await adapters.sharing.shareCsv(`najimi-customers-${getToday()}.csv`, (append) =>
    writeCustomers(database, t, append),
  );
  return 'shared';
}
