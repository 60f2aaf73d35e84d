import type { z } from 'zod';

import { customerProfileSchema, type Customer } from './customer';

export const newCustomerSchema = customerProfileSchema.pick({
  name: true,
  nameReading: true,
  phone: true,
});

export type NewCustomer = z.output<typeof newCustomerSchema>;

/** A new customer is stored only when the record that refers to it is saved. */
export type CustomerSelection = { type: 'existing'; id: string } | ({ type: 'new' } & NewCustomer);

/** What the owner needs to tell two customers of the same name apart. */
export type CustomerSummary = Pick<
  Customer,
  'id' | 'name' | 'phone' | 'photoHash' | 'lastVisitDate'
>;
