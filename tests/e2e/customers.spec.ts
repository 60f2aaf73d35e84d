import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

async function scrollUntilVisible(page, locator) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(locator).toBeVisible({ timeout: 500 });
  }).toPass();
}

test('a search returns a list that was scrolled through its pages to the top', async ({ page }) => {
  await openApp(page, { url: '/customers', shop: 'sample' });
  const firstRow = page.getByRole('button', { name: 'あ' }).first();
  const firstName = await firstRow
    .getByText(/^\w+ \w+$/)
    .first()
    .textContent();
  await scrollUntilVisible(page, page.getByText(/^わたなべ/).first());

  await page.getByRole('searchbox').fill('a');

  await expect(page.getByText(firstName).first()).toBeInViewport();
});
