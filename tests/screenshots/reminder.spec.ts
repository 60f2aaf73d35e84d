import { defineScene } from './defineScene';

const url = '/reservation?date=2027-01-15&start=600';

defineScene('reminder for a free user', { url }, async ({ t, tap, capture }) => {
  await tap(t('reminder.title'));
  await capture('reminder-options-free');
});

defineScene('reminder', { url, isSubscriber: true }, async ({ page, t, tap, capture }) => {
  await tap(t('reminder.title'));
  await tap(t('reminder.offsets.minutes1440'), 'radio');
  await page.getByText(t('reminder.timePassed')).scrollIntoViewIfNeeded();
  await capture('reminder-time-passed');
});
