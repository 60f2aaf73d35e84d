import { defineScene } from './defineScene';

defineScene('no duplicates', { url: '/duplicates' }, ({ capture }) => capture('duplicates-empty'));

defineScene('merge', { url: '/duplicates', shop: 'sample' }, async ({ page, t, tap, capture }) => {
  await page.getByText(t('merge.duplicates.intro')).waitFor();
  await capture('duplicates');
  await tap(t('merge.duplicates.matches.name'));
  await page.getByText(t('merge.explanation')).waitFor();
  await capture('merge');
  await tap(t('merge.action'));
  await capture('merge-dialog');
});
