import { expect } from '@playwright/test';

import { formatDate } from '@/i18n/formatDate';

import { defineScene } from './defineScene';
import { holdAndDrag, HOUR_HEIGHT } from '../e2e/support/pointer';

const NAMES = {
  en: ['Alexandria Catherine Montgomery-Featherstonehaugh of Lincoln', 'Ito Yui'],
  ja: ['勅使河原'.repeat(15), '伊藤 結衣'],
};

function findBlocks(page) {
  return page.getByTestId('timetable-block');
}

async function saveForm({ page, t }) {
  const saveButton = page.getByRole('button', { name: t('common.save'), exact: true });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

async function addBlockedTime(scene, suggestionKey) {
  const { t, tap } = scene;
  await tap(t('timetable.blockTime'));
  const title = t(`reservation.blockedTime.suggestions.${suggestionKey}`);
  await tap(title);
  await saveForm(scene);
  await scene.page.getByRole('button', { name: title }).first().waitFor();
}

async function startReservation({ page, t, tap }, name, time) {
  await tap(t('timetable.addAt', { time }));
  await page.getByRole('searchbox').fill(name);
  await tap(t('reservation.picker.add', { name }));
}

defineScene('month and day', { shop: 'sample' }, async (scene) => {
  const { page, language, t, tap, capture } = scene;
  const tapDate = (date, role) => tap(formatDate(date, 'weekdayMonthDay', language), role);
  await page.getByText(t('common.status.completed')).first().waitFor();
  await capture('calendar');

  await tapDate('2027-01-14');
  await addBlockedTime(scene, 'lunch');
  await capture('day');

  await tapDate('2027-01-11', 'tab');
  await addBlockedTime(scene, 'dayOff');
  await capture('day-holiday');

  await tap(t('common.back'));
  await capture('calendar-blocked-time');

  await tap(formatDate('2027-01-01', 'yearMonth', language));
  await capture('calendar-month-picker');
});

defineScene('open reservations', { shop: 'sample' }, async ({ page, t, tap, capture }) => {
  await page.getByText(t('common.status.completed')).first().waitFor();
  await page.clock.setSystemTime(new Date('2027-01-16T09:00:00+09:00'));
  await page.reload();
  await page.getByRole('button', { name: t('calendar.open.review') }).waitFor();
  await capture('calendar-open-notice');

  await tap(t('calendar.open.review'));
  await tap(t('common.status.noshow'));
  await capture('open-reservations');
});

defineScene('no open reservations', { url: '/open-reservations' }, ({ capture }) =>
  capture('open-reservations-empty'),
);

defineScene('first launch', {}, async (scene) => {
  const { page, language, t, tap, capture } = scene;
  const [longName, shortName] = NAMES[language];
  await page.getByText(t('setup.welcome.title')).waitFor();
  await capture('calendar-welcome');

  await tap(t('setup.welcome.start'));
  await capture('setup');

  await page.getByText(t('setup.hint')).scrollIntoViewIfNeeded();
  await capture('setup-end');

  await tap(t('setup.services.cut'));
  await page.getByLabel(t('setup.price')).fill('45.5');
  await tap(t('setup.finish'));
  await capture('setup-invalid');

  await page.getByLabel(t('setup.price')).fill('9999999');
  await tap(t('setup.finish'));
  await tap(formatDate('2027-01-14', 'weekdayMonthDay', language));
  await capture('day-empty');

  await startReservation(scene, longName, '12:00');
  await tap(t('reservation.items.add', { name: t('setup.services.cut') }));
  await saveForm(scene);
  await startReservation(scene, shortName, '12:00');
  await saveForm(scene);
  await expect(findBlocks(page)).toHaveCount(2);
  await holdAndDrag(page, findBlocks(page).filter({ hasText: shortName }), {
    deltaY: 0.5 * HOUR_HEIGHT,
    isBottomEdge: true,
  });
  await capture('day-resizing');

  await page.mouse.up();
  await expect(page.getByTestId('timetable-draft')).toBeHidden();
  await capture('day-overlap');

  await tap(t('common.back'));
  await page.getByRole('button', { name: shortName }).scrollIntoViewIfNeeded();
  await capture('calendar-long-values');
});
