import {
  CUSTOM_ITEM_TYPES,
  MAX_CUSTOM_ITEM_LABEL_LENGTH,
  type CustomItem,
  type CustomItemType,
} from '../customItem';
import { isSameLabel } from '../label';
import { findFieldByHeader, IMPORT_FIELDS, type ImportField } from './headers';
import { detectDateOrder } from './parseDate';
import type { Sheet } from './readSheet';

interface CustomItemTarget {
  kind: 'customItem';
  /** Null for an item that the import creates. */
  itemId: string | null;
  label: string;
  type: CustomItemType;
}

export type ColumnTarget =
  | { kind: ImportField }
  /** Appends "header: value" to the memo. */
  | { kind: 'labeledMemo' }
  | CustomItemTarget;

export interface ImportColumn {
  index: number;
  /** The header, or the column's letter when it has none. */
  header: string;
  /** The first value in the column. */
  example: string;
  target: ColumnTarget;
}

/** Names the item's type, so that an import on another phone recreates the item. */
export function formatCustomItemHeader({ label, type }: CustomItem): string {
  return `${label} [${type}]`;
}

const CUSTOM_ITEM_HEADER_PATTERN = new RegExp(`^(.+) \\[(${CUSTOM_ITEM_TYPES.join('|')})\\]$`, 's');

function formatColumnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : formatColumnLetter(Math.floor(index / 26) - 1) + letter;
}

function createCustomItemTarget({ id, label, type }: CustomItem): ColumnTarget {
  return { kind: 'customItem', itemId: id, label, type };
}

function createNewCustomItemTarget(
  header: string,
  type: CustomItemType = 'text',
): CustomItemTarget {
  const label = Array.from(header).slice(0, MAX_CUSTOM_ITEM_LABEL_LENGTH).join('');
  return { kind: 'customItem', itemId: null, label, type };
}

function suggestTarget(header: string, customItems: CustomItem[]): ColumnTarget {
  const [, label, type] = CUSTOM_ITEM_HEADER_PATTERN.exec(header) ?? [];
  if (label !== undefined) {
    // Labels are unique, so an item whose type has changed since the export still takes the column.
    const item = customItems.find((candidate) => isSameLabel(candidate.label, label));
    return item
      ? createCustomItemTarget(item)
      : createNewCustomItemTarget(label, type as CustomItemType);
  }

  const field = findFieldByHeader(header);
  if (field) return { kind: field };

  const item = customItems.find(
    (candidate) => candidate.active && isSameLabel(candidate.label, header),
  );
  return item ? createCustomItemTarget(item) : { kind: 'labeledMemo' };
}

/** Returns the columns that hold any value, each with the target that its header suggests. */
export function suggestColumns({ header, rows }: Sheet, customItems: CustomItem[]): ImportColumn[] {
  const columnCount =
    header?.cells.length ?? rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);

  return Array.from({ length: columnCount }, (_, index) => index).flatMap((index) => {
    const example = rows.find(({ cells }) => cells[index])?.cells[index];
    if (example === undefined) return [];
    const headerText = header?.cells[index] ?? '';
    return {
      index,
      header: headerText || formatColumnLetter(index),
      example,
      target: suggestTarget(headerText, customItems),
    };
  });
}

/** Returns the targets that the owner can choose for `column`. */
export function listTargetOptions(
  { header }: ImportColumn,
  customItems: CustomItem[],
): ColumnTarget[] {
  const suggestedTarget = suggestTarget(header, []);
  const newItemTarget =
    suggestedTarget.kind === 'customItem' ? suggestedTarget : createNewCustomItemTarget(header);
  const isLabelTaken = customItems.some(({ label }) => isSameLabel(label, newItemTarget.label));
  return [
    { kind: 'skip' },
    { kind: 'labeledMemo' },
    ...(isLabelTaken ? [] : [newItemTarget]),
    ...customItems.filter(({ active }) => active).map(createCustomItemTarget),
    ...IMPORT_FIELDS.filter((kind) => kind !== 'skip').map((kind) => ({ kind })),
  ];
}

export function hasNameColumn(columns: ImportColumn[]): boolean {
  return columns.some(({ target }) => ['name', 'familyName', 'givenName'].includes(target.kind));
}

function isDateTarget(target: ColumnTarget): boolean {
  return target.kind === 'customItem'
    ? target.type === 'date'
    : ['birthday', 'lastVisit'].includes(target.kind);
}

export function detectSheetDateOrder({ rows }: Sheet, columns: ImportColumn[]) {
  return detectDateOrder(
    columns
      .filter(({ target }) => isDateTarget(target))
      .flatMap(({ index }) => rows.flatMap(({ cells }) => cells[index] || [])),
  );
}
