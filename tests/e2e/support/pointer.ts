import { expect } from '@playwright/test';

export { HOUR_HEIGHT } from '@/components/timetable/geometry';

const MOVE_STEP_COUNT = 8;

/** Holds a timetable block until it lifts, then moves it. The mouse button stays down. */
export async function holdAndDrag(page, block, { deltaY, isBottomEdge = false }) {
  await block.hover();
  const { x, y, width, height } = await block.boundingBox();
  const startY = y + (isBottomEdge ? height - 5 : height / 2);
  await page.mouse.move(x + width / 2, startY);
  await page.mouse.down();
  await expect(page.getByTestId('timetable-draft')).toBeVisible();
  await page.mouse.move(x + width / 2, startY + deltaY, { steps: MOVE_STEP_COUNT });
}

export async function swipeHorizontally(page, element, deltaX) {
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2, { steps: MOVE_STEP_COUNT });
  await page.mouse.up();
}
