import { z } from 'zod';

import { birthdayPartsSchema, toBirthdayParts } from './birthdayForm';
import { customerProfileSchema, type CustomerInput } from './customer';
import type { CustomItem } from './customItem';
import { createCustomValuesSchema, toCustomFormValues } from './customValue';

/** Parses the form to the values to save, keeping what `customer` has and the form does not show. */
export function createCustomerFormSchema(customer: CustomerInput, customItems: CustomItem[]) {
  const { id, importedLastVisitDate } = customer;
  return customerProfileSchema
    .extend({
      birthday: birthdayPartsSchema,
      photoHash: z.string().nullable(),
      tagIds: z.array(z.string()),
      custom: createCustomValuesSchema(customItems, customer.custom),
    })
    .transform((values): CustomerInput => ({ ...values, id, importedLastVisitDate }));
}

export type CustomerFormValues = z.input<ReturnType<typeof createCustomerFormSchema>>;

export function toCustomerFormValues(
  customer: CustomerInput,
  customItems: CustomItem[],
): CustomerFormValues {
  return {
    name: customer.name,
    nameReading: customer.nameReading ?? '',
    phone: customer.phone ?? '',
    email: customer.email ?? '',
    birthday: toBirthdayParts(customer.birthday),
    gender: customer.gender,
    address: customer.address ?? '',
    memo: customer.memo ?? '',
    alertNote: customer.alertNote ?? '',
    photoHash: customer.photoHash,
    tagIds: customer.tagIds,
    custom: toCustomFormValues(customItems, customer.custom),
  };
}
