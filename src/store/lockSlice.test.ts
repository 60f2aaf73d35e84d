import {
  createLockState,
  enterBackground,
  enterForeground,
  lockSlice,
  unlockApp,
} from './lockSlice';

const LAUNCH_STATE = createLockState({ isEnabled: true, isBiometricsEnabled: false });

function isLockedAfter(actions) {
  return actions.reduce(lockSlice.reducer, LAUNCH_STATE).isLocked;
}

describe('lockSlice', () => {
  it.each([
    [59_999, false],
    [60_000, true],
    [-1, true],
  ])('after %i ms in the background has isLocked %s', (elapsedMs, isLocked) => {
    const actions = [unlockApp(), enterBackground(100_000), enterForeground(100_000 + elapsedMs)];

    expect(isLockedAfter(actions)).toBe(isLocked);
  });

  it('stays locked after a short time in the background', () => {
    expect(isLockedAfter([enterBackground(0), enterForeground(1000)])).toBe(true);
  });

  it('measures from the first of two background events', () => {
    const actions = [unlockApp(), enterBackground(0), enterBackground(50_000)];

    expect(isLockedAfter([...actions, enterForeground(60_000)])).toBe(true);
  });

  it('does not add up separate times in the background', () => {
    const actions = [unlockApp(), enterBackground(0), enterForeground(40_000)];

    expect(isLockedAfter([...actions, enterBackground(41_000), enterForeground(81_000)])).toBe(
      false,
    );
  });
});
