import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { calculateSaleTotal, calculateSubtotal, type SaleDraft } from '@/domain/sale';
import { createSaleFormSchema, parseDiscount, toSaleFormValues } from '@/domain/saleForm';

export function useSaleForm(draft: SaleDraft) {
  return useForm({
    resolver: zodResolver(createSaleFormSchema(draft)),
    defaultValues: toSaleFormValues(draft),
  });
}

export type SaleForm = ReturnType<typeof useSaleForm>;

/** Returns the amounts for the form's current values; an invalid discount counts as 0. */
export function useSaleAmounts({ control }: SaleForm) {
  const [lines, discountText, discountUnit] = useWatch({
    control,
    name: ['lines', 'discountText', 'discountUnit'],
  });
  const discount = parseDiscount({ lines, discountText, discountUnit }) ?? 0;
  return {
    subtotal: calculateSubtotal(lines),
    discount,
    total: calculateSaleTotal(lines, discount),
  };
}
