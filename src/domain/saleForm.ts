import { z } from 'zod';

import type { CustomerSelection } from './customerSelection';
import { formatYen, MAX_PRICE, parseYen } from './money';
import { MAX_PRODUCT_NAME_LENGTH } from './product';
import {
  calculateSubtotal,
  isSavedSale,
  MAX_LINE_QUANTITY,
  PAY_METHODS,
  type SaleDraft,
  type SaleLine,
} from './sale';
import {
  createOptionalIntegerSchema,
  createRequiredTextSchema,
  createYenSchema,
  encodeValidationMessage,
  localDateSchema,
} from './validation';

const DISCOUNT_UNITS = ['yen', 'percent'] as const;
export type DiscountUnit = (typeof DISCOUNT_UNITS)[number];

const MAX_PERCENT = 100;

interface DiscountValues {
  lines: SaleLine[];
  discountText: string;
  discountUnit: DiscountUnit;
}

/** A percentage of a large subtotal can exceed MAX_PRICE, and the saved sale must stay editable. */
function getMaxDiscount(lines: SaleLine[]): number {
  return Math.max(MAX_PRICE, calculateSubtotal(lines));
}

/** Returns the discount in yen, rounded down, or undefined when `discountText` is invalid. */
export function parseDiscount({
  lines,
  discountText,
  discountUnit,
}: DiscountValues): number | undefined {
  const text = discountText.normalize('NFKC').trim();
  if (text === '') return 0;
  if (discountUnit === 'yen') {
    const amount = parseYen(text);
    return amount !== undefined && amount <= getMaxDiscount(lines) ? amount : undefined;
  }
  const percent = Number(/^(\d+)\s*%?$/.exec(text)?.[1]);
  return percent <= MAX_PERCENT
    ? Math.floor((calculateSubtotal(lines) * percent) / MAX_PERCENT)
    : undefined;
}

function getDiscountError(lines: SaleLine[], discountUnit: DiscountUnit): string {
  return discountUnit === 'yen'
    ? encodeValidationMessage('validation.amount', { maxAmount: formatYen(getMaxDiscount(lines)) })
    : encodeValidationMessage('validation.integer', { min: 0, max: MAX_PERCENT });
}

/** Only a new sale without a reservation needs a line: a completed visit may be free of charge. */
export function createSaleFormSchema(draft: SaleDraft) {
  const minLineCount = !isSavedSale(draft) && draft.reservationId === null ? 1 : 0;
  return z
    .object({
      customer: z.custom<CustomerSelection | null>(),
      date: localDateSchema,
      time: z.number(),
      lines: z
        .array(z.custom<SaleLine>())
        .min(minLineCount, encodeValidationMessage('sale.lines.required')),
      discountText: z.string(),
      discountUnit: z.enum(DISCOUNT_UNITS),
      payMethod: z.enum(PAY_METHODS),
    })
    .transform(({ discountText, discountUnit, ...values }, context) => {
      const discount = parseDiscount({ lines: values.lines, discountText, discountUnit });
      if (discount !== undefined) return { ...values, discount };
      const message = getDiscountError(values.lines, discountUnit);
      context.addIssue({ code: 'custom', path: ['discountText'], message });
      return z.NEVER;
    });
}

type SaleFormValues = z.input<ReturnType<typeof createSaleFormSchema>>;

export function toSaleFormValues(draft: SaleDraft): SaleFormValues {
  return {
    customer: draft.customerId === null ? null : { type: 'existing', id: draft.customerId },
    date: draft.date,
    time: draft.time,
    lines: draft.lines,
    discountText: draft.discount === 0 ? '' : String(draft.discount),
    discountUnit: 'yen',
    payMethod: draft.payMethod,
  };
}

export const saleLineFormSchema = z.object({
  nameSnapshot: createRequiredTextSchema(MAX_PRODUCT_NAME_LENGTH),
  unitPrice: createYenSchema(),
  qty: createOptionalIntegerSchema(1, MAX_LINE_QUANTITY).transform((qty) => qty ?? 1),
});

export function toSaleLineFormValues(line?: SaleLine): z.input<typeof saleLineFormSchema> {
  return {
    nameSnapshot: line?.nameSnapshot ?? '',
    unitPrice: String(line?.unitPrice ?? ''),
    qty: String(line?.qty ?? 1),
  };
}
