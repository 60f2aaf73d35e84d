import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { productFormSchema, toProductFormValues, type Product } from '@/domain/product';
import { useRecordId } from '@/hooks/useRecordId';
import { useSaveProductMutation } from '@/store/api/productApi';

/** Edits `product`, or a new product when it is omitted. */
export function useProductForm(product?: Product) {
  const id = useRecordId(product?.id);
  const [saveProduct] = useSaveProductMutation();
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: toProductFormValues(product),
  });

  async function saveValues(values: Omit<Product, 'id' | 'hidden'>): Promise<Product> {
    await saveProduct({ id, ...values }).unwrap();
    return { id, ...values, hidden: false };
  }

  return { form, saveValues };
}

export type ProductForm = ReturnType<typeof useProductForm>['form'];
