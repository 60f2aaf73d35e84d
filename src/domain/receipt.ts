import { z } from 'zod';

import { customerProfileSchema, MAX_CUSTOMER_NAME_LENGTH } from './customer';
import { createTextSchema } from './validation';

const MAX_PURPOSE_LENGTH = 100;
const RECEIPT_NUMBER_LENGTH = 8;

export const shopFormSchema = z.object({
  name: createTextSchema(60),
  address: createTextSchema(300),
  phone: customerProfileSchema.shape.phone.transform((phone) => phone ?? ''),
});

/** A blank field is printed as a blank line, to be filled in by hand. */
export const receiptFormSchema = z.object({
  recipient: createTextSchema(MAX_CUSTOMER_NAME_LENGTH),
  purpose: createTextSchema(MAX_PURPOSE_LENGTH),
});

export type ReceiptFormValues = z.output<typeof receiptFormSchema>;

/** A sale keeps its number, so a reissued receipt can be recognized. */
export function getReceiptNumber(saleId: string): string {
  return saleId.slice(0, RECEIPT_NUMBER_LENGTH).toUpperCase();
}
