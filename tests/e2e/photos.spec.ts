import { expect, test } from '@playwright/test';

import { openApp, waitForApp } from './support/openApp';

const JPEG_START = [0xff, 0xd8];

/** An APP1 segment whose only EXIF data is a GPS directory with the latitude reference "N". */
const GPS_SEGMENT = Buffer.from(
  'ffe10034 457869660000 4d4d002a00000008 0001 8825000400000001 0000001a 00000000 0001 0001000200000002 4e000000 00000000'.replaceAll(
    ' ',
    '',
  ),
  'hex',
);

/** Returns a detailed 12-megapixel JPEG with location data, like one from a phone's camera. */
async function createCameraFile(page, hue = 0) {
  const dataUrl = await page.evaluate((baseHue) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const context = canvas.getContext('2d');
    for (let index = 0; index < 80 * 60; index++) {
      context.fillStyle = `hsl(${baseHue + ((index * 37) % 60)} 50% ${30 + ((index * index) % 41)}%)`;
      context.fillRect((index % 80) * 50, Math.floor(index / 80) * 50, 50, 50);
    }
    return canvas.toDataURL('image/jpeg', 1);
  }, hue);
  const content = Buffer.from(dataUrl.split(',')[1], 'base64').subarray(JPEG_START.length);
  const buffer = Buffer.concat([Buffer.from(JPEG_START), GPS_SEGMENT, content]);
  return { name: `${hue}.jpg`, mimeType: 'image/jpeg', buffer };
}

async function pickChartPhotos(page, files) {
  await page.getByLabel('Name', { exact: true }).fill('Sato Hana');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'New chart' }).click();
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(files);
  await expect(getThumbnail(page, files.length)).toBeVisible({ timeout: 60_000 });
}

function getThumbnail(page, photoCount) {
  return page.getByRole('button', { name: `Photo 1 of ${photoCount}`, exact: true });
}

async function readStoredPhoto(page) {
  const { bytes, ...size } = await getThumbnail(page, 1)
    .locator('img')
    .evaluate(async (image) => {
      const blob = await (await fetch(image.src)).blob();
      const { width, height } = await createImageBitmap(blob);
      return { width, height, bytes: [...new Uint8Array(await blob.arrayBuffer())] };
    });
  return { ...size, buffer: Buffer.from(bytes) };
}

test.beforeEach(({ page }) => openApp(page, { url: '/customer/edit' }));

test.describe('a picked photo', () => {
  test('becomes a small JPEG without location data', async ({ page }) => {
    const file = await createCameraFile(page);
    await pickChartPhotos(page, [file]);

    const { width, height, buffer } = await readStoredPhoto(page);

    expect(file.buffer.length).toBeGreaterThan(600_000);
    expect({ width, height }).toEqual({ width: 1600, height: 1200 });
    expect([...buffer.subarray(0, 2)]).toEqual(JPEG_START);
    expect(buffer.length).toBeLessThanOrEqual(300_000);
    expect(buffer.includes('Exif')).toBe(false);
  });

  test('survives a reload', async ({ page }) => {
    await pickChartPhotos(page, [await createCameraFile(page)]);
    const { buffer: expectedBuffer } = await readStoredPhoto(page);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('button', { name: 'New chart' })).toBeVisible();

    await page.reload();
    await waitForApp(page);

    expect((await readStoredPhoto(page)).buffer.equals(expectedBuffer)).toBe(true);
  });
});

test.describe('the photo viewer', () => {
  test.beforeEach(async ({ page }) => {
    await pickChartPhotos(page, [await createCameraFile(page), await createCameraFile(page, 180)]);
    await getThumbnail(page, 2).click();
    await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();
  });

  test('shows the next photo after a swipe', async ({ page }) => {
    await page.mouse.move(340, 420);
    await page.mouse.down();
    await page.mouse.move(40, 420, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeInViewport({ ratio: 0.99 });
  });

  test('zooms on a double tap', async ({ page }) => {
    const photo = page.getByRole('img', { name: 'Photo 1 of 2' });

    await page.mouse.dblclick(195, 420);

    await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(390 * 2.5, 0);
  });
});
