import { expect } from '@playwright/test';

import { savePasscode } from '@/services/passcode';

import { buildSecureEntries } from './secureItems';
import { createMemoryKeyValueStorage } from '../../../dev/fakes/memoryKeyValueStorage';
import { nodeCryptography } from '../../../dev/fakes/nodeCryptography';

/** Returns `storage` entries for openApp with which the app starts locked by `passcode`. */
export async function buildPasscodeEntries(passcode) {
  const secureStorage = createMemoryKeyValueStorage();
  await savePasscode({ secureStorage, cryptography: nodeCryptography }, passcode);
  return buildSecureEntries({ passcode: await secureStorage.getItem('passcode') });
}

/** Clicks each digit of `passcode` on the keypad, once the previous entry has been cleared. */
export async function enterPasscode(page, passcode) {
  await expect(page.getByTestId('otp-input-hidden')).toHaveValue('');
  for (const digit of passcode)
    await page.getByRole('button', { name: digit, exact: true }).click();
}
