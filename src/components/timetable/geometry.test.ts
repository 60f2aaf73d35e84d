import { getDragMode, HOUR_HEIGHT, SLOT_HEIGHT } from './geometry';

describe('getDragMode', () => {
  it.each([
    [4, 'resizeStart'],
    [20, 'move'],
    [HOUR_HEIGHT - 10, 'resizeEnd'],
  ])('maps a touch %i from the top of a one-hour block to %s', (touchY, expectedMode) => {
    expect(getDragMode(touchY, HOUR_HEIGHT)).toBe(expectedMode);
  });

  it('moves a short block that is held at its top', () => {
    expect(getDragMode(2, SLOT_HEIGHT)).toBe('move');
  });
});
