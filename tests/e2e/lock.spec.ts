import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';
import { buildPasscodeEntries, enterPasscode } from './support/passcode';

/** react-native-web derives AppState from the document's visibility. */
function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('the lock covers an open sheet, which is still open after unlocking', async ({ page }) => {
  await openApp(page, { url: '/other', storage: await buildPasscodeEntries('1234') });
  await enterPasscode(page, '1234');
  await page.getByRole('button', { name: /^Theme/ }).click();
  const darkOption = page.getByRole('radio', { name: 'Dark' });
  await expect(darkOption).toBeInViewport();

  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(await page.evaluate(() => Date.now() + 90_000));
  await setVisibility(page, 'visible');
  await expect(darkOption).toHaveCount(0);

  // The keys are where the sheet is, so these clicks succeed only if the lock is in front.
  await enterPasscode(page, '7890');
  await enterPasscode(page, '1234');
  await expect(darkOption).toBeInViewport();
});
