import { tap } from './actions';

/** Taps each digit of `passcode` on the keypad. */
export async function enterPasscode(passcode) {
  for (const digit of passcode) await tap(digit);
}

export async function enterWrongPasscodes(attemptCount) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    await enterPasscode('0000');
  }
}
