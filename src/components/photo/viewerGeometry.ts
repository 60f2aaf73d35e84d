import type { Size } from '@/domain/photo';

const MAX_SCALE = 5;
export const DOUBLE_TAP_SCALE = 2.5;

// A swipe counts as far as it would travel in this time after release.
const PROJECTION_SECONDS = 0.2;

interface Point {
  x: number;
  y: number;
}

/** A scale about the viewport's centre, followed by a translation. */
interface Transform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: Transform = { x: 0, y: 0, scale: 1 };

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Zooms to `scale`, from 1 to MAX_SCALE, keeping the image point under `focus` in position. */
export function zoomAtPoint(
  transform: Transform,
  scale: number,
  focus: Point,
  viewport: Size,
): Transform {
  'worklet';
  const clampedScale = clampValue(scale, 1, MAX_SCALE);
  const ratio = clampedScale / transform.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale: clampedScale,
    x: focusX - (focusX - transform.x) * ratio,
    y: focusY - (focusY - transform.y) * ratio,
  };
}

/** Limits the translation, so that no edge of `image` moves inside an axis that it fills. */
export function clampTranslation(
  { x, y, scale }: Transform,
  image: Size,
  viewport: Size,
): Transform {
  'worklet';
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * fitScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * fitScale * scale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Returns the page on which a horizontal swipe from `index` ends: at most one page away. */
export function getIndexAfterSwipe(
  { translationX, velocityX }: { translationX: number; velocityX: number },
  index: number,
  pageCount: number,
  pageWidth: number,
): number {
  'worklet';
  const distance = translationX + velocityX * PROJECTION_SECONDS;
  const step = Math.abs(distance) < pageWidth / 3 ? 0 : -Math.sign(distance);
  return clampValue(index + step, 0, pageCount - 1);
}
