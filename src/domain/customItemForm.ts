import { z } from 'zod';

import { CUSTOM_ITEM_TYPES, MAX_CUSTOM_ITEM_LABEL_LENGTH, type CustomItem } from './customItem';
import { isSameLabel } from './label';
import { createRequiredTextSchema, createTextSchema, encodeValidationMessage } from './validation';

const MAX_CHOICE_LENGTH = 40;

const choiceRowSchema = z.object({
  /** The stored name of the choice, which identifies a rename; null for a new choice. */
  storedName: z.string().nullable(),
  name: z.string().trim(),
});

type ChoiceRow = z.infer<typeof choiceRowSchema>;

export const BLANK_CHOICE_ROW: ChoiceRow = { storedName: null, name: '' };

function getChoiceError(rows: ChoiceRow[], name: string, index: number): string | undefined {
  if (index === 0 && rows.every((row) => row.name === '')) {
    return encodeValidationMessage('customItem.errors.noChoices');
  }
  if (name !== '' && rows.slice(0, index).some((row) => isSameLabel(row.name, name))) {
    return encodeValidationMessage('customItem.errors.duplicateChoice');
  }
  return createTextSchema(MAX_CHOICE_LENGTH).safeParse(name).error?.issues[0]?.message;
}

/** Rejects a label that one of `otherItems` has. A blank choice counts as removed. */
export function createCustomItemFormSchema(otherItems: CustomItem[]) {
  return z
    .object({
      label: createRequiredTextSchema(MAX_CUSTOM_ITEM_LABEL_LENGTH).refine(
        (label) => !otherItems.some((item) => isSameLabel(item.label, label)),
        encodeValidationMessage('customItem.errors.duplicateLabel'),
      ),
      type: z.enum(CUSTOM_ITEM_TYPES),
      choiceRows: z.array(choiceRowSchema),
      active: z.boolean(),
    })
    .superRefine(({ type, choiceRows }, context) => {
      if (type !== 'choice') return;
      choiceRows.forEach(({ name }, index) => {
        const message = getChoiceError(choiceRows, name, index);
        if (message)
          context.addIssue({ code: 'custom', path: ['choiceRows', index, 'name'], message });
      });
    })
    .transform(({ choiceRows, ...item }) => {
      const rows = item.type === 'choice' ? choiceRows.filter(({ name }) => name !== '') : [];
      return {
        ...item,
        choices: rows.map(({ name }) => name),
        renames: rows.flatMap(({ storedName, name }) =>
          storedName === null || storedName === name ? [] : [{ from: storedName, to: name }],
        ),
      };
    });
}

type CustomItemFormSchema = ReturnType<typeof createCustomItemFormSchema>;
export type CustomItemFormValues = z.input<CustomItemFormSchema>;
export type ParsedCustomItemForm = z.output<CustomItemFormSchema>;

export function toCustomItemFormValues(item?: CustomItem): CustomItemFormValues {
  const storedRows = (item?.choices ?? []).map((name) => ({ storedName: name, name }));
  return {
    label: item?.label ?? '',
    type: item?.type ?? 'text',
    choiceRows: storedRows.length > 0 ? storedRows : [BLANK_CHOICE_ROW, BLANK_CHOICE_ROW],
    active: item?.active ?? true,
  };
}
