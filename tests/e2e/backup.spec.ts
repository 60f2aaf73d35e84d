import { expect } from '@playwright/test';

import { test } from './support/backupServer';
import { openApp, waitForApp } from './support/openApp';

const EMAIL = 'owner@example.com';
const CUSTOMER_NAME = '𠮷田 "Hana"';

function tap(scope, name) {
  return scope.getByRole('button', { name }).click();
}

async function addCustomerWithPhoto(page) {
  await page.getByLabel('Name', { exact: true }).fill(CUSTOMER_NAME);
  await tap(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose from library');
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await tap(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}

async function signIn(page, backupServer) {
  await tap(page, 'Sign in');
  await page.getByLabel('Email', { exact: true }).fill(EMAIL);
  await tap(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('6-digit code').fill(backupServer.getLastCode(EMAIL));
  await expect(page.getByText('Delete account')).toBeVisible();
}

/** Backs up and returns the manifest, whose hashes cover every value of every row. */
async function createBackup(page) {
  const request = page.waitForRequest(
    (sent) => sent.method() === 'POST' && sent.url().endsWith('/snapshots'),
    { timeout: 0 },
  );
  await tap(page, 'Back up now');
  const { payload } = (await request).postDataJSON();
  await expect(page.getByText('Backup complete')).toBeVisible();
  return payload;
}

/** Returns the bytes of each file in the preview's photo storage. */
function readPhotoFiles(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('najimi-photos'));
    const files = await getResult(database.transaction('photos').objectStore('photos').getAll());
    return Promise.all(files.map(async (file) => new Uint8Array(await file.arrayBuffer()).join()));
  });
}

test('a backup through the real server restores identical rows and photos in a fresh profile', async ({
  page,
  browser,
  backupServer,
}) => {
  test.slow();
  const options = { isSubscriber: true, storage: backupServer.storage };
  await openApp(page, { ...options, url: '/customer/edit', shop: 'sample' });
  await addCustomerWithPhoto(page);
  await page.goto('/backup');
  await signIn(page, backupServer);
  const manifest = await createBackup(page);
  const photoFiles = await readPhotoFiles(page);

  const newPage = await browser.newPage();
  await openApp(newPage, { ...options, url: '/backup' });
  await signIn(newPage, backupServer);
  await tap(newPage, /^Restore, /);
  await tap(newPage.getByTestId('dialog'), 'Restore');
  await expect(newPage.getByText('Restore complete')).toBeVisible({ timeout: 120_000 });
  await newPage.reload();
  await waitForApp(newPage);

  expect(manifest.tables.find(({ name }) => name === 'charts').rowCount).toBeGreaterThan(500);
  expect(await createBackup(newPage)).toEqual(manifest);
  expect(photoFiles).toHaveLength(1);
  expect(await readPhotoFiles(newPage)).toEqual(photoFiles);
  await newPage.goto('/customers');
  await newPage.getByLabel(/^Search/).fill('𠮷田');
  await expect(newPage.getByText(CUSTOMER_NAME)).toBeVisible();
  await newPage.close();
});
