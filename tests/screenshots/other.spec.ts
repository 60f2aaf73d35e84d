import { defineScene } from './defineScene';

defineScene('other', { url: '/other', shop: 'sample' }, async ({ t, tap, capture }) => {
  await capture('other');
  await tap(t('other.theme'));
  await capture('other-theme-sheet');
});

defineScene('not found', { url: '/unknown' }, ({ capture }) => capture('not-found'));
