import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

test.describe('a bottom sheet', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { url: '/other' });
    await page.getByRole('button', { name: /^Theme/ }).click();
    await expect(page.getByRole('radio', { name: 'Dark' })).toBeInViewport();
  });

  test('closes after a selection', async ({ page }) => {
    await page.getByRole('radio', { name: 'Dark' }).click();

    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('opens again after a tap on the backdrop closed it', async ({ page }) => {
    await page.getByRole('button', { name: 'Cancel' }).click({ position: { x: 200, y: 100 } });
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await page.getByRole('button', { name: /^Theme/ }).click();

    await expect(page.getByRole('radio', { name: 'Dark' })).toBeInViewport();
  });
});
