import { z } from 'zod';

import type { Adapters } from '@/adapters/adapters';
import {
  addFailedAttempt,
  getLockoutSeconds,
  LOCKOUT_DURATION_MS,
  NO_ATTEMPTS,
  NO_PASSCODE,
  passcodeAttemptsSchema,
  type PasscodeAttempts,
  type PasscodeSettings,
} from '@/domain/passcode';
import { encodeUtf8 } from '@/domain/utf8';

import { defineStoredValue } from './storedValue';

const passcodeRecordSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  isBiometricsEnabled: z.boolean(),
});

type PasscodeRecord = z.infer<typeof passcodeRecordSchema>;

const storedAttempts = defineStoredValue('passcodeAttempts', passcodeAttemptsSchema, NO_ATTEMPTS);

async function readRecord({ secureStorage }: Adapters): Promise<PasscodeRecord | null> {
  const json = await secureStorage.getItem('passcode');
  return json === null ? null : passcodeRecordSchema.parse(JSON.parse(json));
}

async function writeRecord({ secureStorage }: Adapters, record: PasscodeRecord) {
  await secureStorage.setItem('passcode', JSON.stringify(record));
  return toSettings(record);
}

function toSettings(record: PasscodeRecord | null): PasscodeSettings {
  if (record === null) return NO_PASSCODE;
  return { isEnabled: true, isBiometricsEnabled: record.isBiometricsEnabled };
}

function hashPasscode({ cryptography }: Adapters, passcode: string, salt: string) {
  return cryptography.computeSha256(encodeUtf8(`${salt}:${passcode}`));
}

/** Rejects when secure storage is unavailable, which must not be taken for "no passcode". */
export async function readPasscodeSettings(adapters: Adapters): Promise<PasscodeSettings> {
  return toSettings(await readRecord(adapters));
}

export async function savePasscode(adapters: Adapters, passcode: string) {
  const salt = adapters.cryptography.createUuid();
  const hash = await hashPasscode(adapters, passcode, salt);
  const { isBiometricsEnabled } = await readPasscodeSettings(adapters);
  return writeRecord(adapters, { salt, hash, isBiometricsEnabled });
}

export async function removePasscode({ secureStorage }: Adapters): Promise<PasscodeSettings> {
  await secureStorage.removeItem('passcode');
  return NO_PASSCODE;
}

export async function setBiometricsEnabled(adapters: Adapters, isBiometricsEnabled: boolean) {
  const record = await readRecord(adapters);
  if (record === null) throw new Error('setBiometricsEnabled requires a stored passcode');
  return writeRecord(adapters, { ...record, isBiometricsEnabled });
}

export async function readAttempts({ keyValueStorage }: Adapters): Promise<PasscodeAttempts> {
  const attempts = await storedAttempts.read(keyValueStorage);
  const latestEnd = Date.now() + LOCKOUT_DURATION_MS;
  if (attempts.lockoutEndsAt <= latestEnd) return attempts;

  // The clock was set back, which would otherwise extend the lockout by the same amount.
  const limitedAttempts = { ...attempts, lockoutEndsAt: latestEnd };
  await storedAttempts.write(keyValueStorage, limitedAttempts);
  return limitedAttempts;
}

export async function resetAttempts(adapters: Adapters): Promise<void> {
  // Without failures there is no write, so a full disk does not prevent unlocking.
  const { failedCount } = await readAttempts(adapters);
  if (failedCount > 0) await storedAttempts.remove(adapters.keyValueStorage);
}

/** Counts a wrong `passcode` as a failed attempt. During a lockout no passcode is accepted. */
export async function verifyPasscode(adapters: Adapters, passcode: string): Promise<boolean> {
  const attempts = await readAttempts(adapters);
  if (getLockoutSeconds(attempts, Date.now()) > 0) return false;

  const record = await readRecord(adapters);
  if (record !== null && record.hash === (await hashPasscode(adapters, passcode, record.salt))) {
    await resetAttempts(adapters);
    return true;
  }
  await storedAttempts.write(adapters.keyValueStorage, addFailedAttempt(attempts, Date.now()));
  return false;
}
