import { defineScene } from './defineScene';

defineScene('product list', { url: '/products', shop: 'sample' }, ({ capture }) =>
  capture('product-list'),
);

defineScene('new product', { url: '/products' }, async ({ page, t, tap, capture }) => {
  await capture('product-list-empty');
  await tap(t('product.add'));
  await page.getByLabel(t('product.fields.price')).fill('12.5');
  await tap(t('common.save'));
  await capture('product-edit-invalid');
  await tap(t('common.close'));
  await capture('product-edit-discard-dialog');
});
