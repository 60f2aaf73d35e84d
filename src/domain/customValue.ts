import { z } from 'zod';

import {
  MAX_CUSTOM_TEXT_LENGTH,
  type CustomItem,
  type CustomItemType,
  type CustomValue,
} from './customItem';
import { createTextSchema, encodeValidationMessage, localDateSchema } from './validation';

// A double holds 15 digits exactly, and String() prints these without an exponent.
const NUMBER_PATTERN = /^-?(\d{1,15}|\d{0,9}\.\d{1,6})$/;

function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/^[ー\u2010-\u2015\u2212]/, '-')
    .replace(/(\d),(?=\d{3}(\D|$))/g, '$1');
}

const VALUE_SCHEMAS: Record<CustomItemType, z.ZodType<CustomValue, string>> = {
  text: createTextSchema(MAX_CUSTOM_TEXT_LENGTH),
  number: z
    .string()
    .overwrite(normalizeNumberText)
    .regex(NUMBER_PATTERN, encodeValidationMessage('customItem.errors.number'))
    .transform(Number),
  date: localDateSchema,
  yesno: z.stringbool({ error: encodeValidationMessage('customItem.errors.yesno') }),
  // A customer keeps a choice that was removed from the item, so any text is valid.
  choice: createTextSchema(MAX_CUSTOM_TEXT_LENGTH),
};

/** Parses `String(value)` or typed text to a value of `type`, and blank text to null. */
export function createCustomValueSchema(type: CustomItemType) {
  return z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(VALUE_SCHEMAS[type].nullable());
}

function filterActiveItems(items: CustomItem[]): CustomItem[] {
  return items.filter((item) => item.active);
}

/** Returns the field text of each active item, by item id. */
export function toCustomFormValues(
  items: CustomItem[],
  storedValues: Record<string, CustomValue>,
): Record<string, string> {
  return Object.fromEntries(
    filterActiveItems(items).map(({ id }) => [id, String(storedValues[id] ?? '')]),
  );
}

/** Parses the texts of the active items. The result keeps the other items' `storedValues`. */
export function createCustomValuesSchema(
  items: CustomItem[],
  storedValues: Record<string, CustomValue>,
) {
  const shape = Object.fromEntries(
    filterActiveItems(items).map(({ id, type }) => [id, createCustomValueSchema(type)]),
  );
  return z.object(shape).transform((parsedValues): Record<string, CustomValue> => {
    const entries = Object.entries({ ...storedValues, ...parsedValues });
    return Object.fromEntries(
      entries.flatMap(([id, value]) => (value === null ? [] : [[id, value]])),
    );
  });
}
