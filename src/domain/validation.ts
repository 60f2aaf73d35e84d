import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { isLocalDate } from './date';
import { formatYen, MAX_PRICE, parseYen } from './money';

export const MAX_MEMO_LENGTH = 5000;

interface ValidationMessage {
  key: ParseKeys;
  values?: Record<string, string | number>;
}

/** Packs a translation key and its values into the string that zod and react-hook-form carry. */
export function encodeValidationMessage(
  key: ValidationMessage['key'],
  values?: ValidationMessage['values'],
): string {
  return JSON.stringify({ key, values });
}

export function decodeValidationMessage(message: string): ValidationMessage {
  return JSON.parse(message) as ValidationMessage;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims the text and limits it to `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      encodeValidationMessage('validation.tooLong', { maxLength }),
    );
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, encodeValidationMessage('validation.required'));
}

/** Parses blank text to null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength).transform((text) => text || null);
}

/** Parses an amount field's text to whole yen from 0 to `maxAmount`. */
export function createYenSchema(maxAmount = MAX_PRICE) {
  const error = encodeValidationMessage('validation.amount', { maxAmount: formatYen(maxAmount) });
  return z.string().transform(parseYen).pipe(z.number({ error }).max(maxAmount, { error }));
}

/** Parses half-width or full-width digits to an integer from `min` to `max`, and blank text to null. */
export function createOptionalIntegerSchema(min: number, max: number) {
  const error = encodeValidationMessage('validation.integer', { min, max });
  return z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^\d*$/, { error })
    .transform((digits) => (digits === '' ? null : Number(digits)))
    .pipe(z.number({ error }).min(min, { error }).max(max, { error }).nullable());
}

export const localDateSchema = z
  .string()
  .refine(isLocalDate, encodeValidationMessage('validation.date'));
