import { expect } from '@playwright/test';

import { defineScene } from './defineScene';

const LONG_ITEM_NAME = 'Premium bridal package with a rehearsal';
const LONG_CUSTOMER_NAMES = {
  en: 'Alexandria Wolfeschlegelsteinhausen Montgomery-Featherstones',
  ja: '寿限無寿限無五劫の擦り切れ海砂利水魚の水行末'.repeat(3).slice(0, 60),
};

function waitForGraph(page, name) {
  return page.getByRole('group', { name }).waitFor();
}

defineScene('sales', { url: '/sales', shop: 'sample' }, async ({ page, t, tap, capture }) => {
  await waitForGraph(page, t('sale.graph.label.day'));
  await capture('sales-day');
  await tap(t('sale.period.units.month'), 'radio');
  await waitForGraph(page, t('sale.graph.label.month'));
  await capture('sales-month');
  await page.getByRole('checkbox').nth(3).click();
  await capture('sales-month-selected-bar');
  await tap(t('sale.period.units.year'), 'radio');
  await tap(t('sale.period.previous.year'));
  await waitForGraph(page, t('sale.graph.label.year'));
  await page.getByRole('checkbox').nth(1).waitFor();
  await capture('sales-year');
});

defineScene('breakdown', { url: '/sales', shop: 'sample' }, async ({ page, t, tap, capture }) => {
  await tap(t('sale.period.units.month'), 'radio');
  await tap(t('sale.breakdown.title'));
  for (const grouping of ['payMethod', 'item', 'customer']) {
    await tap(t(`sale.breakdown.groupings.${grouping}`), 'radio');
    await page.getByRole('dialog').getByText(t('sale.total')).waitFor();
    await capture(`sales-breakdown-${grouping}`);
  }
});

defineScene('saved sale', { url: '/sales', shop: 'sample' }, async ({ page, t, tap, capture }) => {
  await tap(/¥/);
  await page.getByRole('button', { name: t('sale.bookNextVisit') }).waitFor();
  await capture('sale-edit');
  await tap(t('receipt.title'));
  await capture('sale-receipt-sheet');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await tap(t('sale.lines.add'));
  await expect(page.getByRole('searchbox')).toBeInViewport();
  await capture('product-picker');
});

defineScene('shop details', { url: '/shop' }, ({ capture }) => capture('shop-details'));

defineScene('first sale', { url: '/sales' }, async ({ page, t, tap, capture }) => {
  await waitForGraph(page, t('sale.graph.label.day'));
  await capture('sales-empty');
  await tap(t('sale.add'));
  await tap(t('sale.form.save', { total: '¥0' }));
  await capture('sale-new-invalid');
  await tap(t('sale.lines.add'));
  await tap(t('sale.lines.freeText'));
  await page.getByLabel(t('sale.lines.name'), { exact: true }).fill(LONG_ITEM_NAME);
  await page.getByLabel(t('sale.lines.unitPrice')).fill('9999999');
  await page.getByLabel(t('sale.lines.quantity')).fill('11');
  await capture('sale-line-sheet');
  await page.getByRole('button', { name: t('common.add'), exact: true }).click();
  await page.getByLabel(t('sale.discount'), { exact: true }).fill('9999990');
  await capture('sale-new-large');
  await tap(t('sale.form.save', { total: '¥99,999,999' }));
  await page.getByRole('checkbox').waitFor();
  await capture('sales-day-large');
  await tap(/¥99,999,999/);
  await tap(t('receipt.title'));
  await page.getByText(t('receipt.missingShop')).waitFor();
  await capture('sale-receipt-without-shop');
});

defineScene(
  'long customer name',
  { url: '/sales' },
  async ({ page, language, t, tap, capture }) => {
    await tap(t('sale.add'));
    await tap(t('sale.walkIn'));
    await page.getByRole('searchbox').fill(LONG_CUSTOMER_NAMES[language]);
    await tap(LONG_CUSTOMER_NAMES[language]);
    await tap(t('sale.lines.add'));
    await capture('product-picker-empty');
    await tap(t('product.picker.create'));
    await page.getByLabel(t('product.fields.name'), { exact: true }).fill(LONG_ITEM_NAME);
    await page.getByLabel(t('product.fields.price')).fill('9999999');
    await capture('product-picker-new');
    await page.getByRole('button', { name: t('common.add'), exact: true }).click();
    await capture('sale-long-name');
    await tap(t('sale.form.save', { total: '¥9,999,999' }));
    await page.getByRole('checkbox').waitFor();
    await page.getByRole('button', { name: /¥9,999,999/ }).scrollIntoViewIfNeeded();
    await capture('sales-long-name');
    await tap(t('sale.breakdown.title'));
    await tap(t('sale.breakdown.groupings.customer'), 'radio');
    await capture('sales-breakdown-long-name');
  },
);
