import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { QueryState } from '@/components/common/QueryState';
import { SearchField } from '@/components/common/SearchField';
import { SectionTitle } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { excludeHiddenProducts, groupProductsByCategory, type Product } from '@/domain/product';
import { buildSearchText, normalizeSearchText } from '@/domain/search';
import { useSubmit } from '@/hooks/useSubmit';
import { useListProductsQuery } from '@/store/api/productApi';

import { ProductFields } from './ProductFields';
import { ProductRow } from './ProductRow';
import { useProductForm } from './useProductForm';

type SelectProduct = (product: Product) => void;

function NewProductForm({ name, onSaved }: { name: string; onSaved: SelectProduct }) {
  const { t } = useTranslation();
  const { form, saveValues } = useProductForm({ name });
  const saveAction = useSubmit(form, async (values) => onSaved(await saveValues(values)));
  return (
    <View className="gap-3">
      <ProductFields form={form} />
      <Button label={t('common.add')} onPress={saveAction.run} isLoading={saveAction.isRunning} />
    </View>
  );
}

function ProductResults({ searchText, onSelect }: { searchText: string; onSelect: SelectProduct }) {
  const { t } = useTranslation();
  const productsQuery = useListProductsQuery();
  const searchTerm = normalizeSearchText(searchText);

  function renderResults(products: Product[]) {
    const matches = excludeHiddenProducts(products).filter(({ name, category }) =>
      buildSearchText([name, category]).includes(searchTerm),
    );
    if (matches.length === 0) {
      return (
        <Text color="muted" className="py-6 text-center">
          {t(searchTerm === '' ? 'product.empty.message' : 'product.picker.noResults')}
        </Text>
      );
    }
    return groupProductsByCategory(matches).map((group) => (
      <View key={group.category ?? ''} className="border-t border-border pt-3">
        <View className="-ml-1">
          <SectionTitle title={group.category ?? t('product.uncategorized')} />
        </View>
        {group.products.map((product) => (
          <ProductRow
            key={product.id}
            product={product}
            hasChevron={false}
            onPress={() => onSelect(product)}
          />
        ))}
      </View>
    ));
  }

  return <QueryState query={productsQuery}>{renderResults}</QueryState>;
}

interface ProductPickerSheetProps {
  onSelect: SelectProduct;
  onClose: () => void;
  /** Further rows above the products. */
  children?: ReactNode;
}

/** Chooses an existing product or creates one; it closes on selection. */
export function ProductPickerSheet({ onSelect, onClose, children }: ProductPickerSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);

  function selectProduct(product: Product) {
    onClose();
    onSelect(product);
  }

  return (
    <Sheet
      title={t(isCreating ? 'product.newTitle' : 'product.listTitle')}
      onClose={onClose}
      isFullHeight
    >
      {isCreating ? (
        <NewProductForm name={searchText} onSaved={selectProduct} />
      ) : (
        <>
          <SearchField
            label={t('product.picker.search')}
            text={searchText}
            onChangeText={setSearchText}
          />
          <ListRow
            leading={<IconTile icon="plus" tone="accent" />}
            title={t('product.picker.create')}
            onPress={() => setIsCreating(true)}
          />
          {children}
          <ProductResults searchText={searchText} onSelect={selectProduct} />
        </>
      )}
    </Sheet>
  );
}
