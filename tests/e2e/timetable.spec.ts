import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';
import { holdAndDrag, HOUR_HEIGHT, swipeHorizontally } from './support/pointer';

/** Books a new customer for one hour on the open day. */
async function addReservation(page, name, time) {
  await page.getByRole('button', { name: `Add a reservation at ${time}` }).click();
  await page.getByLabel('Search or type a new name').fill(name);
  await page.getByRole('button', { name: `Add “${name}”` }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(findBlock(page, name)).toBeVisible();
}

function findBlock(page, name) {
  return page.getByTestId('timetable-block').getByRole('button', { name });
}

test.describe('the day timetable', () => {
  test.beforeEach(({ page }) => openApp(page, { url: '/day?date=2027-01-15' }));

  test('moves a held block to the nearest quarter hour, and back with Undo', async ({ page }) => {
    await addReservation(page, 'Sato Hana', '10:00');
    const block = findBlock(page, 'Sato Hana');

    await holdAndDrag(page, block, { deltaY: 1.2 * HOUR_HEIGHT });
    await page.mouse.up();
    await expect(block).toHaveAccessibleName(/11:15–12:15/);
    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(block).toHaveAccessibleName(/10:00–11:00/);
  });

  test('warns when a dragged bottom edge reaches into the next reservation', async ({ page }) => {
    await addReservation(page, 'Sato Hana', '10:00');
    await addReservation(page, 'Suzuki Ken', '11:00');
    const block = findBlock(page, 'Sato Hana');

    await holdAndDrag(page, block, { deltaY: HOUR_HEIGHT / 2, isBottomEdge: true });
    await page.mouse.up();

    await expect(block).toHaveAccessibleName(/10:00–11:30/);
    await expect(page.getByText('Overlaps Suzuki Ken, 11:00–12:00')).toBeVisible();
  });

  test('scrolls while a block is held at the bottom of the screen', async ({ page }) => {
    await addReservation(page, 'Sato Hana', '10:00');
    const block = findBlock(page, 'Sato Hana');
    const { y, height } = await block.boundingBox();

    await holdAndDrag(page, block, { deltaY: page.viewportSize().height - 4 - y - height / 2 });

    await expect(page.getByTestId('timetable-draft')).toContainText('23:00–24:00');
  });

  test('starts a new reservation at the tapped quarter hour', async ({ page }) => {
    const hourButton = page.getByRole('button', { name: 'Add a reservation at 11:00' });
    // The day opens scrolled to 09:00, which takes 06:00 out of view.
    await expect(page.getByRole('button', { name: /at 06:00/ })).not.toBeInViewport();
    const { y } = await hourButton.boundingBox();

    await page.mouse.click(200, y + 0.7 * HOUR_HEIGHT);

    await expect(page).toHaveURL(/reservation\?date=2027-01-15&start=690/);
  });

  test('shows the next day after a swipe that starts on a block', async ({ page }) => {
    await addReservation(page, 'Sato Hana', '10:00');

    await swipeHorizontally(page, findBlock(page, 'Sato Hana'), -170);

    await expect(page.getByRole('heading', { name: 'Sat, Jan 16' })).toBeVisible();
    await expect(page).toHaveURL(/day\?date=2027-01-16/);
  });
});

test('a swipe on the month grid shows the next month without opening a day', async ({ page }) => {
  await openApp(page);

  await swipeHorizontally(page, page.getByRole('button', { name: /^Fri, Jan 15/ }), -200);

  await expect(page.getByRole('button', { name: /^Mon, Feb 1,/ })).toBeInViewport({ ratio: 1 });
  await expect(page).toHaveURL('/');
});
