import { defineScene } from './defineScene';

defineScene('calendar', { shop: 'sample' }, async ({ page, t, tap, capture }) => {
  await capture('calendar');
  await tap(/^(Thu, Jan 14|1月14日)/);
  await capture('day');
});
