import { formatDate } from '@/i18n/formatDate';

import { defineScene } from './defineScene';

const LONG_NAMES = {
  en: 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh Smith',
  ja: '寿限無寿限無五劫の擦り切れ海砂利水魚の水行末雲来末風来末食う寝る処に住む処藪ら柑子の藪柑子パイポパイポのシューリンガン助',
};
const SEARCH_TEXTS = { en: 'Sato', ja: '佐藤' };

async function pickFirstRecentCustomer({ page, t }) {
  const lastVisitText = t('reservation.customer.lastVisit', { date: '' });
  await page.getByRole('dialog').getByText(lastVisitText).first().click();
  await page
    .getByRole('button', { name: t('reservation.items.remove', { name: '' }) })
    .first()
    .waitFor();
}

defineScene('new reservation', { url: '/reservation?start=840', shop: 'sample' }, async (scene) => {
  const { page, language, t, tap, capture } = scene;
  await page.getByText(t('reservation.picker.recent')).waitFor();
  await capture('reservation-picker');

  await page.getByRole('searchbox').fill(SEARCH_TEXTS[language]);
  await page
    .getByRole('button', { name: t('reservation.picker.showMore') })
    .waitFor({ state: 'hidden' });
  await capture('reservation-picker-search');

  await tap(t('common.clear'));
  await page.getByText(t('reservation.picker.recent')).waitFor();
  await pickFirstRecentCustomer(scene);
  await capture('reservation-new');

  await tap(t('repeat.title'));
  await capture('reservation-repeat-never');

  await tap(t('repeat.frequencies.week'), 'radio');
  await page.getByLabel(t('repeat.count')).fill('12');
  await capture('reservation-repeat-sheet');

  await tap(t('common.done'));
  await page.getByLabel(t('reservation.fields.memo')).scrollIntoViewIfNeeded();
  await capture('reservation-repeat');

  await tap(t('common.save'));
  await page.getByText(t('repeat.savedDates', { count: 12 })).waitFor();
  await capture('reservation-saved');
});

defineScene('stored reservation', { shop: 'sample' }, async ({ page, t, tap, capture }) => {
  await page.getByText(t('common.status.booked'), { exact: true }).first().click();
  await page.getByRole('button', { name: t('reservation.markCompleted') }).waitFor();
  await capture('reservation-booked');

  await tap(t('common.delete'));
  await capture('reservation-delete');

  await tap(t('reservation.dismissDialog'));
  await tap(t('common.close'));
  await page.getByText(t('common.status.completed'), { exact: true }).first().click();
  await tap(t('common.status.noshow'), 'radio');
  await capture('reservation-sale-removal');
});

defineScene(
  'first reservation',
  { url: '/reservation' },
  async ({ page, language, t, tap, capture }) => {
    await page.getByText(t('reservation.picker.emptyTitle')).waitFor();
    await capture('reservation-picker-empty');

    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('common.close') })
      .click();
    await tap(t('common.save'));
    await capture('reservation-error');

    await tap(t('reservation.customer.chooseHint'));
    await page.getByRole('searchbox').fill(LONG_NAMES[language]);
    await capture('reservation-picker-long-name');

    await tap(t('reservation.picker.addDetails'));
    await page.getByLabel(t('reservation.picker.phone')).fill('090-0000-1234');
    await capture('reservation-new-customer');

    await tap(t('reservation.picker.confirm'));
    await tap(t('reservation.items.addFirst'));
    await tap(t('product.picker.create'));
    await page
      .getByLabel(t('product.fields.name'), { exact: true })
      .fill(LONG_NAMES[language].slice(0, 40));
    await page.getByLabel(t('product.fields.price')).fill('9999999');
    await page.getByRole('button', { name: t('common.add'), exact: true }).click();
    await capture('reservation-long-values');
  },
);

defineScene(
  'blocked time',
  { url: '/blocked-time?start=780', shop: 'sample' },
  async ({ t, tap, capture }) => {
    await tap(t('reservation.blockedTime.suggestions.lunch'));
    await capture('blocked-time');

    await tap(t('reservation.blockedTime.suggestions.dayOff'));
    await tap(t('repeat.title'));
    await tap(t('repeat.frequencies.month'), 'radio');
    await tap(t('repeat.endTypes.date'), 'radio');
    await capture('blocked-time-repeat-sheet');

    await tap(t('common.done'));
    await capture('blocked-time-all-day');
  },
);

defineScene('moved occurrence', { url: '/day?date=2027-01-21' }, async (scene) => {
  const { page, language, t, tap, capture } = scene;
  const name = SEARCH_TEXTS[language];
  await tap(t('timetable.addAt', { time: '10:00' }));
  await page.getByRole('searchbox').fill(name);
  await tap(t('reservation.picker.add', { name }));
  await tap(t('repeat.title'));
  await tap(t('repeat.frequencies.week'), 'radio');
  await tap(t('common.done'));
  await tap(t('common.save'));

  await tap(t('timetable.addAt', { time: '12:00' }));
  await page.getByRole('dialog').getByRole('button', { name }).click();
  const date = formatDate('2027-01-21', 'weekdayMonthDay', language);
  await page.getByText(t('reservation.customer.alreadyBooked', { date, time: '10:00' })).waitFor();
  await capture('reservation-already-booked');
  await tap(t('common.close'));
  await tap(t('common.discard.confirm'));

  await tap(name);
  await tap(t('reservation.fields.date'));
  await page.locator('input[type=date]').fill('2027-01-22');
  await tap(t('common.done'));
  await page.getByLabel(t('reservation.fields.memo')).scrollIntoViewIfNeeded();
  await capture('reservation-moved');

  await tap(t('common.save'));
  await capture('reservation-scope');
});
