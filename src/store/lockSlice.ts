import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isBackgroundTimeoutReached, NO_PASSCODE, type PasscodeSettings } from '@/domain/passcode';

interface LockState {
  passcode: PasscodeSettings;
  isLocked: boolean;
  /** Milliseconds since the epoch; null in the foreground and without a passcode. */
  backgroundedAt: number | null;
}

export function createLockState(passcode: PasscodeSettings): LockState {
  return { passcode, isLocked: passcode.isEnabled, backgroundedAt: null };
}

export const lockSlice = createSlice({
  name: 'lock',
  initialState: createLockState(NO_PASSCODE),
  reducers: {
    replacePasscodeSettings(state, action: PayloadAction<PasscodeSettings>) {
      state.passcode = action.payload;
    },
    enterBackground(state, { payload: nowMs }: PayloadAction<number>) {
      if (state.passcode.isEnabled) state.backgroundedAt ??= nowMs;
    },
    enterForeground(state, { payload: nowMs }: PayloadAction<number>) {
      if (state.backgroundedAt === null) return;
      state.isLocked ||= isBackgroundTimeoutReached(nowMs - state.backgroundedAt);
      state.backgroundedAt = null;
    },
    unlockApp(state) {
      state.isLocked = false;
    },
  },
  selectors: {
    selectPasscodeSettings: (state) => state.passcode,
    selectIsLocked: (state) => state.isLocked,
    /** True in the background too: the first frame after a return precedes the decision to lock. */
    selectIsContentHidden: (state) => state.isLocked || state.backgroundedAt !== null,
  },
});

export const { replacePasscodeSettings, enterBackground, enterForeground, unlockApp } =
  lockSlice.actions;

export const { selectPasscodeSettings, selectIsLocked, selectIsContentHidden } =
  lockSlice.selectors;
