import type { z } from 'zod';

import { customerProfileSchema } from './customer';

export const newCustomerSchema = customerProfileSchema.pick({
  name: true,
  nameReading: true,
  phone: true,
});

export type NewCustomer = z.output<typeof newCustomerSchema>;

/** A new customer is stored only when the record that refers to it is saved. */
export type CustomerSelection = { type: 'existing'; id: string } | ({ type: 'new' } & NewCustomer);
