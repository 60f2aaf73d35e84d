import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import type { Product } from '@/domain/product';
import { useDeletion } from '@/hooks/useDeletion';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { textParam, useRouteParams } from '@/hooks/useRouteParams';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useSubmit } from '@/hooks/useSubmit';
import { useGetProductQuery, useHideProductMutation } from '@/store/api/productApi';

import { ProductFields } from './ProductFields';
import { useProductForm } from './useProductForm';

function ProductEditor({ product }: { product?: Product }) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [hideProduct] = useHideProductMutation();
  const { form, saveValues } = useProductForm(product);
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const saveAction = useSubmit(form, async (values) => {
    await saveValues(values);
    showSuccess(t('common.saved'));
    leaveScreen();
  });

  const deleteAction = useDeletion({
    getQuestion: ({ name }: Product) => ({
      title: t('product.deleteDialog.title', { name }),
      message: t('product.deleteDialog.message'),
    }),
    deleteRecord: ({ id }) => hideProduct(id).unwrap(),
    onDeleted: leaveScreen,
  });

  return (
    <FormScreen
      title={t(product ? 'product.editTitle' : 'product.newTitle')}
      onDelete={product && (() => deleteAction.run(product))}
      footer={
        <Button
          label={t('common.save')}
          onPress={saveAction.run}
          isLoading={saveAction.isRunning}
          className="flex-1"
        />
      }
    >
      <Card>
        <ProductFields form={form} />
      </Card>
    </FormScreen>
  );
}

function ExistingProductEditor({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const productQuery = useGetProductQuery(productId);
  return (
    <FormLoader title={t('product.editTitle')} query={productQuery}>
      {(product) => <ProductEditor product={product} />}
    </FormLoader>
  );
}

export function ProductEditScreen() {
  const { id } = useRouteParams({ id: textParam });
  return id ? <ExistingProductEditor productId={id} /> : <ProductEditor />;
}
