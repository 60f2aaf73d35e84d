import { z } from 'zod';

import { isBirthday, type Birthday } from './birthday';
import type { CustomValue } from './customItem';
import type { LocalDate } from './date';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  encodeValidationMessage,
} from './validation';

export const GENDERS = ['female', 'male', 'other', 'unset'] as const;
export type Gender = (typeof GENDERS)[number];

export const MAX_CUSTOMER_NAME_LENGTH = 60;
// A merge joins two customers' notes, and the result must still be editable and importable. The
// limit holds three full spreadsheet cells of 32,767 characters.
const MAX_NOTE_LENGTH = 100_000;

export interface CustomerProfile {
  name: string;
  nameReading: string | null;
  phone: string | null;
  email: string | null;
  birthday: Birthday | null;
  gender: Gender;
  address: string | null;
  memo: string | null;
  alertNote: string | null;
}

/** The values that a save writes. */
export interface CustomerInput extends CustomerProfile {
  id: string;
  photoHash: string | null;
  tagIds: string[];
  /** Values by custom item id, including those of inactive items. */
  custom: Record<string, CustomValue>;
  importedLastVisitDate: LocalDate | null;
}

export interface Customer extends CustomerInput {
  lastVisitDate: LocalDate | null;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
}

export function createCustomerInput(
  values: Pick<CustomerInput, 'id' | 'name'> & Partial<CustomerInput>,
): CustomerInput {
  return {
    nameReading: null,
    phone: null,
    email: null,
    birthday: null,
    gender: 'unset',
    address: null,
    memo: null,
    alertNote: null,
    photoHash: null,
    tagIds: [],
    custom: {},
    importedLastVisitDate: null,
    ...values,
  };
}

/** Converts full-width digits and every dash variant to ASCII. */
function normalizePhone(text: string): string {
  return text.normalize('NFKC').replace(/[ー\u2010-\u2015\u2212]/g, '-');
}

const phoneSchema = createTextSchema(30)
  .transform(normalizePhone)
  .refine(
    (phone) => phone === '' || (/^\+?[\d\s().-]+$/.test(phone) && /\d/.test(phone)),
    encodeValidationMessage('validation.phone'),
  )
  .transform((phone) => phone || null);

const emailSchema = createTextSchema(254)
  .normalize('NFKC')
  // Japanese carriers issued addresses with consecutive or trailing dots, which z.email() rejects.
  .regex(/^$|^[^\s@]+@[^\s@]+\.[^\s@]+$/, encodeValidationMessage('validation.email'))
  .transform((email) => email || null);

/** Parses typed or imported text to a CustomerProfile. */
export const customerProfileSchema = z.object({
  name: createRequiredTextSchema(MAX_CUSTOMER_NAME_LENGTH),
  nameReading: createOptionalTextSchema(120),
  phone: phoneSchema,
  email: emailSchema,
  birthday: z.string().refine(isBirthday, encodeValidationMessage('validation.date')).nullable(),
  gender: z.enum(GENDERS),
  address: createOptionalTextSchema(300),
  memo: createOptionalTextSchema(MAX_NOTE_LENGTH),
  alertNote: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
