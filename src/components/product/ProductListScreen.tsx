import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { SectionTitle } from '@/components/common/Section';
import { GroupedList } from '@/components/layout/GroupedList';
import { StackHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import type { Product } from '@/domain/product';
import { routes } from '@/navigation/routes';

import { ProductRow } from './ProductRow';
import { useProductSearch } from './useProductSearch';

function openNewProduct() {
  router.navigate(routes.editProduct({}));
}

function renderRow(product: Product) {
  return (
    <ProductRow
      product={product}
      onPress={() => router.navigate(routes.editProduct({ id: product.id }))}
    />
  );
}

export function ProductListScreen() {
  const { t } = useTranslation();
  const products = useProductSearch('');

  const emptyState = (
    <EmptyState
      icon="storefront"
      title={t('product.empty.title')}
      message={t('product.empty.message')}
    >
      <Button icon="plus" label={t('common.add')} onPress={openNewProduct} />
    </EmptyState>
  );

  return (
    <Screen>
      <StackHeader
        title={t('product.listTitle')}
        actions={
          <IconButton
            icon="plus"
            color="accentText"
            label={t('product.add')}
            onPress={openNewProduct}
          />
        }
      />
      <GroupedList
        query={products}
        groupField="category"
        renderGroupHeader={({ category }) => (
          <SectionTitle title={category ?? t('product.uncategorized')} />
        )}
        renderRow={renderRow}
        emptyState={emptyState}
      />
    </Screen>
  );
}
