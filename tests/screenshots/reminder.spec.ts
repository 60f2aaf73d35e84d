import { expect } from '@playwright/test';

import { defineScene } from './defineScene';

const url = '/reservation?date=2027-01-15&start=600';

/** A new reservation opens with the customer picker. */
async function openReminderOptions({ page, t, tap }) {
  const customerPicker = page.getByRole('dialog');
  await expect(customerPicker.getByText(t('reservation.picker.emptyMessage'))).toBeInViewport();
  await customerPicker.getByRole('button', { name: t('common.close') }).click();
  await expect(customerPicker).toHaveCount(0);
  await tap(t('reminder.title'));
}

defineScene('reminder for a free user', { url }, async (scene) => {
  await openReminderOptions(scene);
  await scene.capture('reminder-options-free');
});

defineScene('reminder', { url, isSubscriber: true }, async (scene) => {
  const { page, t, tap, capture } = scene;
  await openReminderOptions(scene);
  await tap(t('reminder.offsets.minutes1440'), 'radio');
  await page.getByText(t('reminder.timePassed')).scrollIntoViewIfNeeded();
  await capture('reminder-time-passed');
});
