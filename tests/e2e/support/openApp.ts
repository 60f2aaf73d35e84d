import { expect } from '@playwright/test';

/** Thursday, January 14, 2027 at 12:21 in Tokyo. */
const START_TIME = '2027-01-14T12:21:00+09:00';

export async function waitForApp(page) {
  await expect(
    page
      .getByRole('heading')
      .or(page.getByRole('tab'))
      .or(page.getByRole('button', { name: /^(Back|Close|戻る|閉じる)$/ }))
      .first(),
  ).toBeVisible({ timeout: 170_000 });
}

/**
 * Opens the preview on a fresh install. `shop` loads sample data of that size, and `storage` adds
 * entries to the app's key-value storage. A reload keeps the app's data.
 */
export async function openApp(
  page,
  { url = '/', shop, language = 'en', isSubscriber = false, storage = {} } = {},
) {
  const initialStorage = {
    preferences: JSON.stringify({ language }),
    ...(shop && { 'dev.pendingTask': JSON.stringify({ type: 'seed', language, size: shop }) }),
    ...(isSubscriber && { 'dev.billingState': 'subscribed' }),
    ...storage,
  };
  await page.clock.setSystemTime(new Date(START_TIME));
  await page.addInitScript((entries) => {
    if (sessionStorage.getItem('isInitialized')) return;
    sessionStorage.setItem('isInitialized', 'true');
    for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
  }, initialStorage);
  await page.goto(url);
  await waitForApp(page);
}
