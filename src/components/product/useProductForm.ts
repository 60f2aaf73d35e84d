import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { productFormSchema, toProductFormValues, type Product } from '@/domain/product';
import { useRecordId } from '@/hooks/useRecordId';
import { useSaveProductMutation } from '@/store/api/productApi';

/** Edits the product with `initialValues.id`, or a new one. */
export function useProductForm(initialValues: Partial<Product> | undefined) {
  const id = useRecordId(initialValues?.id);
  const [saveProduct] = useSaveProductMutation();
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: toProductFormValues(initialValues),
  });

  async function saveValues(values: Omit<Product, 'id' | 'hidden'>): Promise<Product> {
    await saveProduct({ id, ...values }).unwrap();
    return { id, ...values, hidden: false };
  }

  return { form, saveValues };
}

export type ProductForm = ReturnType<typeof useProductForm>['form'];
