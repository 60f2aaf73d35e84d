import { defineScene } from './defineScene';

const setBillingState = (page, state) =>
  page.evaluate((value) => localStorage.setItem('dev.billingState', value), state);

defineScene('paywall', { url: '/paywall?feature=reminders' }, async ({ page, t, tap, capture }) => {
  await capture('paywall');
  await tap(t('plus.restore'));
  await capture('paywall-nothing-to-restore');
  for (const state of ['cancelled', 'offline', 'failing', 'free']) {
    await setBillingState(page, state);
    await tap(t('plus.subscribe'));
    await capture(`paywall-${state === 'free' ? 'subscribed' : state}`);
  }
});

for (const state of ['free', 'subscribed', 'lapsed']) {
  defineScene(
    `subscription ${state}`,
    { url: '/subscription', storage: { 'dev.billingState': state } },
    ({ capture }) => capture(`subscription-${state}`),
  );
}
