import { defineScene } from './defineScene';

async function addItem({ page, t, tap }, label, type) {
  await tap(t('customItem.newTitle'));
  await page.getByLabel(t('customItem.fields.label')).fill(label);
  await tap(t(`customItem.types.${type}`), 'radio');
  await tap(t('common.save'));
}

defineScene('custom item list', { url: '/custom-items', shop: 'sample' }, async (scene) => {
  const { page, t, tap, capture } = scene;
  await addItem(scene, 'Height (cm)', 'number');
  await addItem(scene, 'Patch test', 'date');
  await addItem(scene, 'Consent form signed in person', 'yesno');
  await addItem(scene, 'Pets', 'text');
  await tap('Pets');
  await tap(t('customItem.fields.active'), 'switch');
  await tap(t('common.save'));
  await page.getByRole('heading', { name: t('customItem.sections.inactive') }).waitFor();
  await capture('custom-item-list');
  await tap(t('customItem.reorder'));
  await capture('custom-item-reorder');
  await tap(t('common.done'));
  await tap(t('customItem.types.choice'));
  await capture('custom-item-edit-choice');

  await page.goto('/customer/edit');
  await tap(/Consent form signed in person/, 'checkbox');
  await capture('custom-value-fields');
});

defineScene('new custom item', { url: '/custom-items' }, async ({ t, tap, capture }) => {
  await capture('custom-item-list-empty');
  await tap(t('customItem.newTitle'));
  await tap(t('customItem.types.choice'), 'radio');
  await tap(t('common.save'));
  await capture('custom-item-edit-invalid');
});
