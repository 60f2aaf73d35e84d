import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryState } from '@/components/common/QueryState';
import { Section } from '@/components/common/Section';
import { StackHeader } from '@/components/layout/Header';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { excludeHiddenProducts, groupProductsByCategory, type Product } from '@/domain/product';
import { routes } from '@/navigation/routes';
import { useListProductsQuery } from '@/store/api/productApi';

import { ProductRow } from './ProductRow';

function openNewProduct() {
  router.push(routes.editProduct({}));
}

function ProductGroups({ products }: { products: Product[] }) {
  const { t } = useTranslation();

  if (products.length === 0) {
    return (
      <EmptyState
        icon="storefront"
        title={t('product.empty.title')}
        message={t('product.empty.message')}
      >
        <Button icon="plus" label={t('common.add')} onPress={openNewProduct} />
      </EmptyState>
    );
  }
  return groupProductsByCategory(products).map((group) => (
    <Section key={group.category ?? ''} title={group.category ?? t('product.uncategorized')}>
      <ListCard>
        {group.products.map((product) => (
          <ProductRow
            key={product.id}
            product={product}
            onPress={() => router.push(routes.editProduct({ id: product.id }))}
          />
        ))}
      </ListCard>
    </Section>
  ));
}

export function ProductListScreen() {
  const { t } = useTranslation();
  const productsQuery = useListProductsQuery();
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
      <ScreenScrollView>
        <QueryState query={productsQuery}>
          {(products) => <ProductGroups products={excludeHiddenProducts(products)} />}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}
