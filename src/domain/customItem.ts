export const CUSTOM_ITEM_TYPES = ['text', 'number', 'date', 'yesno', 'choice'] as const;
export type CustomItemType = (typeof CUSTOM_ITEM_TYPES)[number];

/** A number for `number`, a boolean for `yesno`, a LocalDate for `date`, else a string. */
export type CustomValue = string | number | boolean;

export const MAX_CUSTOM_ITEM_LABEL_LENGTH = 30;
export const MAX_CUSTOM_TEXT_LENGTH = 500;

export interface CustomItem {
  id: string;
  label: string;
  type: CustomItemType;
  choices: string[];
  order: number;
  active: boolean;
}

export interface CustomItemWithCount extends CustomItem {
  /** The number of customers who have a value for the item. */
  valueCount: number;
}

export interface ChoiceRename {
  from: string;
  to: string;
}

/** Returns whether every value of `fromType` can become a value of `toType` without loss. */
export function canConvertValues(fromType: CustomItemType, toType: CustomItemType): boolean {
  return (
    fromType === toType || (fromType !== 'yesno' && (toType === 'text' || toType === 'choice'))
  );
}

/** Returns the order that puts a new item after `items`. */
export function getNextItemOrder(items: CustomItem[]): number {
  return Math.max(-1, ...items.map(({ order }) => order)) + 1;
}

/** Returns the ids of `items` with the two items' positions exchanged. */
export function swapItemIds(items: CustomItem[], firstId: string, secondId: string): string[] {
  return items.map(({ id }) => (id === firstId ? secondId : id === secondId ? firstId : id));
}
