import { expect } from '@playwright/test';

/** Clicks each digit of `passcode` on the keypad, once the previous entry has been cleared. */
export async function enterPasscode(page, passcode) {
  await expect(page.getByTestId('otp-input-hidden')).toHaveValue('');
  for (const digit of passcode)
    await page.getByRole('button', { name: digit, exact: true }).click();
}
