import { defineScene } from './defineScene';

const LONG_NAMES = {
  en: 'Maria de los Angeles Fernandez-Castellanos y Villanueva Ruiz',
  ja: '寿限無寿限無五劫の擦り切れ海砂利水魚の水行末雲来末風来末食う寝る処に住む処藪ら柑子の藪柑子パイポパイポパイポのシューリンガン'.slice(
    0,
    60,
  ),
};

async function scrollBy(page, distance) {
  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, distance);
}

defineScene(
  'customer list',
  { url: '/customers', shop: 'sample' },
  async ({ page, language, t, tap, capture }) => {
    const searchField = page.getByRole('searchbox');
    await page.getByRole('button', { name: t('followUp.title') }).waitFor();
    await capture('customer-list');
    await searchField.fill(language === 'en' ? 'beige' : 'べーじゅ');
    await page
      .getByText(t('customer.search.chartSource', { date: '' }))
      .first()
      .waitFor();
    await capture('customer-search');
    await searchField.fill('zzz');
    await page.getByText(t('customer.noResults.title')).waitFor();
    await capture('customer-search-no-results');
    await searchField.fill('');
    await tap('VIP', 'checkbox');
    await tap(t('customer.list.sortTitle'));
    await capture('customer-sort-sheet');
  },
);

defineScene(
  'customer detail',
  { url: '/customers', shop: 'sample' },
  async ({ page, language, t, tap, capture }) => {
    await page.getByRole('searchbox').fill(language === 'en' ? 'allergy' : 'アレルギー');
    await tap(t('customer.fields.alertNote'));
    await page.getByRole('radio', { name: t('customer.detail.tabs.history') }).waitFor();
    await capture('customer-detail');
    await tap(t('customer.detail.tabs.history'), 'radio');
    await capture('customer-history');
    await tap(t('customer.detail.tabs.profile'), 'radio');
    await scrollBy(page, 400);
    await capture('customer-profile');
    await page.getByRole('button', { name: t('common.edit'), exact: true }).click();
    await capture('customer-edit');
    await scrollBy(page, 750);
    await capture('customer-edit-custom-items');
    await tap(t('common.delete'));
    await capture('customer-delete-dialog');
  },
);

defineScene('new customer', { url: '/customers' }, async ({ page, language, t, tap, capture }) => {
  const getBirthdayInput = (part) =>
    page.getByLabel(
      t('common.labelWithValue', {
        label: t('customer.fields.birthday'),
        value: t(`customer.birthday.${part}`),
      }),
    );
  await page.getByText(t('customer.empty.title')).waitFor();
  await capture('customer-list-empty');
  await tap(t('common.add'));
  await page.getByLabel(t('customer.fields.name'), { exact: true }).fill(LONG_NAMES[language]);
  await page.getByLabel(t('customer.fields.email')).fill('maria');
  await getBirthdayInput('year').fill('30');
  await tap(t('common.save'));
  await scrollBy(page, 330);
  await capture('customer-edit-invalid');
  await page.getByLabel(t('customer.fields.email')).fill('');
  await tap('1955');
  await getBirthdayInput('month').fill('1');
  await getBirthdayInput('day').fill('14');
  await tap(t('common.save'));
  await page.getByText(t('customer.detail.noCharts.title')).waitFor();
  await capture('customer-detail-long-name');
  await tap(t('common.back'));
  await capture('customer-list-long-name');
  await tap(t('followUp.title'));
  await capture('follow-up-empty');
  await tap(t('followUp.tabs.birthdays'), 'radio');
  await capture('follow-up-long-name');
});

defineScene(
  'follow-up',
  { url: '/follow-up', shop: 'sample' },
  async ({ page, t, tap, capture }) => {
    await page.getByText(t('followUp.overdue.description')).waitFor();
    await capture('follow-up');
    await tap(t('followUp.tabs.birthdays'), 'radio');
    await capture('follow-up-birthdays');
  },
);

defineScene(
  'large spend',
  { url: '/customer/edit' },
  async ({ page, language, t, tap, capture }) => {
    await page.getByLabel(t('customer.fields.name'), { exact: true }).fill(LONG_NAMES[language]);
    await tap(t('common.save'));
    await page.getByText(t('customer.detail.noCharts.title')).waitFor();
    const customerUrl = page.url();
    await page.goto('/sale');
    await tap(t('sale.form.chooseCustomer'));
    await tap(LONG_NAMES[language]);
    await tap(t('sale.lines.add'));
    await tap(t('sale.lines.freeText'));
    await page
      .getByLabel(t('sale.lines.name'), { exact: true })
      .fill(LONG_NAMES[language].slice(0, 40));
    await page.getByLabel(t('sale.lines.unitPrice')).fill('9999999');
    await page.getByRole('button', { name: t('common.add'), exact: true }).click();
    await tap(t('sale.form.save', { total: '¥9,999,999' }));
    await page.getByText(t('sale.bookNextVisit')).waitFor();
    await page.goto(customerUrl);
    await tap(t('customer.detail.tabs.history'), 'radio');
    await capture('customer-large-spend');
  },
);
