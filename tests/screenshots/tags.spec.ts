import { defineScene } from './defineScene';

defineScene('tag list', { url: '/tags', shop: 'sample' }, async ({ page, t, tap, capture }) => {
  await page.getByText('VIP').waitFor();
  await capture('tag-list');
  await tap('VIP');
  await capture('tag-edit');
  await tap(t('common.delete'));
  await page.getByRole('alertdialog').waitFor();
  await capture('tag-delete-dialog');
});

defineScene('new tag', { url: '/tags' }, async ({ page, t, tap, capture }) => {
  await capture('tag-list-empty');
  await tap(t('tag.newTitle'));
  await page.getByLabel(t('tag.fields.name')).fill('Weekday mornings and evenings only');
  await tap(t('tag.create'));
  await capture('tag-edit-invalid');
});
