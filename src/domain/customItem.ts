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
