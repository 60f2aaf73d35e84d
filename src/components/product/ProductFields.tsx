import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { FormTextField } from '@/components/common/FormTextField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { excludeHiddenProducts, listCategories, PRODUCT_KINDS } from '@/domain/product';
import { useListProductsQuery } from '@/store/api/productApi';

import type { ProductForm } from './useProductForm';

export function ProductFields({ form }: { form: ProductForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const { data: products = [] } = useListProductsQuery();
  const currentCategory = useWatch({ control, name: 'category' }).trim();
  // Remounts the uncontrolled category input when a chip replaces its text.
  const [categoryInputKey, setCategoryInputKey] = useState(0);

  function toggleCategory(category: string) {
    const newCategory = category === currentCategory ? '' : category;
    form.setValue('category', newCategory, { shouldDirty: true, shouldValidate: true });
    setCategoryInputKey(categoryInputKey + 1);
  }

  return (
    <View className="gap-3">
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            label={t('product.fields.kind')}
            options={PRODUCT_KINDS.map((kind) => ({
              value: kind,
              label: t(`product.kinds.${kind}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField control={control} name="name" label={t('product.fields.name')} />
      <FormTextField
        control={control}
        name="price"
        label={t('product.fields.price')}
        prefix="¥"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="durationMin"
        label={t('product.fields.duration')}
        inputMode="numeric"
      />
      <View>
        <FormTextField
          key={categoryInputKey}
          control={control}
          name="category"
          label={t('product.fields.category')}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {listCategories(excludeHiddenProducts(products)).map((category) => (
            <Chip
              key={category}
              label={category}
              isSelected={category === currentCategory}
              onPress={() => toggleCategory(category)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
