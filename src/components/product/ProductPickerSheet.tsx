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
import { groupBy } from '@/domain/collections';
import { toProductFormValues, type Product } from '@/domain/product';
import { useSubmit } from '@/hooks/useSubmit';

import { ProductFields } from './ProductFields';
import { ProductRow } from './ProductRow';
import { useProductForm } from './useProductForm';
import { useProductSearch } from './useProductSearch';

type SelectProduct = (product: Product) => void;

function ProductResults({ searchText, onSelect }: { searchText: string; onSelect: SelectProduct }) {
  const { t } = useTranslation();
  const search = useProductSearch(searchText);

  function renderResults(products: Product[]) {
    if (products.length === 0) {
      return (
        <Text color="muted" className="py-6 text-center">
          {t(searchText.trim() === '' ? 'product.empty.message' : 'product.picker.noResults')}
        </Text>
      );
    }
    return [...groupBy(products, ({ category }) => category)].map(([category, group]) => (
      <View key={category ?? ''} className="border-t border-border pt-3">
        <View className="-ml-1">
          <SectionTitle title={category ?? t('product.uncategorized')} />
        </View>
        {group.map((product) => (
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

  return (
    <>
      <QueryState query={search}>{renderResults}</QueryState>
      {search.hasNextPage && (
        <Button
          variant="text"
          label={t('product.picker.showMore')}
          onPress={search.fetchNextPage}
        />
      )}
    </>
  );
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
  const { form, saveValues } = useProductForm();
  const saveAction = useSubmit(form, async (values) => selectProduct(await saveValues(values)));

  function selectProduct(product: Product) {
    onClose();
    onSelect(product);
  }

  function startNewProduct() {
    form.reset(toProductFormValues({ name: searchText }));
    setIsCreating(true);
  }

  return (
    <Sheet
      title={t(isCreating ? 'product.newTitle' : 'product.listTitle')}
      onClose={onClose}
      isFullHeight
      isDirty={form.formState.isDirty}
    >
      {isCreating ? (
        <View className="gap-3">
          <ProductFields form={form} />
          <Button
            label={t('common.add')}
            onPress={saveAction.run}
            isLoading={saveAction.isRunning}
          />
        </View>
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
            onPress={startNewProduct}
          />
          {children}
          <ProductResults searchText={searchText} onSelect={selectProduct} />
        </>
      )}
    </Sheet>
  );
}
