import {
  clampTranslation,
  getIndexAfterSwipe,
  IDENTITY_TRANSFORM,
  zoomAtPoint,
} from './viewerGeometry';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

describe('zoomAtPoint', () => {
  it('keeps the point under the fingers in position', () => {
    expect(zoomAtPoint(IDENTITY_TRANSFORM, 2, { x: 300, y: 350 }, VIEWPORT)).toEqual({
      scale: 2,
      x: -100,
      y: 50,
    });
  });

  it.each([
    [0.5, 1],
    [9, 5],
  ])('limits the scale %d to %d', (scale, expectedScale) => {
    expect(zoomAtPoint(IDENTITY_TRANSFORM, scale, CENTER, VIEWPORT).scale).toBe(expectedScale);
  });
});

describe('clampTranslation', () => {
  const image = { width: 1600, height: 1200 };

  it("stops at the image's edge", () => {
    expect(clampTranslation({ scale: 2, x: 999, y: 0 }, image, VIEWPORT).x).toBe(200);
  });

  it('centres an axis that the image does not fill', () => {
    expect(clampTranslation({ scale: 2, x: 0, y: 50 }, image, VIEWPORT).y).toBe(0);
  });
});

describe('getIndexAfterSwipe', () => {
  it.each([
    ['a long drag to the left', -200, 0, 1, 2],
    ['a fast flick to the right', 30, 900, 1, 0],
    ['a short slow drag', -60, -50, 1, 1],
    ['a drag past the last page', -300, 0, 2, 2],
    ['a drag past the first page', 300, 0, 0, 0],
  ])('returns the page after %s', (_title, translationX, velocityX, index, expectedIndex) => {
    expect(getIndexAfterSwipe({ translationX, velocityX }, index, 3, 400)).toBe(expectedIndex);
  });
});
