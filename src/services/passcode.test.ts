import { createTestAdapters } from '@tests/support/createTestContext';

import {
  readAttempts,
  readPasscodeSettings,
  savePasscode,
  setBiometricsEnabled,
  verifyPasscode,
} from './passcode';

let adapters;

async function failAttempts(attemptCount) {
  for (let index = 0; index < attemptCount; index++) await verifyPasscode(adapters, '0000');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 14, 12, 0) });
  adapters = createTestAdapters();
  await savePasscode(adapters, '1234');
});

describe('savePasscode', () => {
  const readRecord = async () => JSON.parse(await adapters.secureStorage.getItem('passcode'));

  it('stores a different hash for the same passcode each time', async () => {
    const { hash: firstHash } = await readRecord();

    await savePasscode(adapters, '1234');

    expect((await readRecord()).hash).not.toBe(firstHash);
  });

  it('writes nothing to key-value storage', async () => {
    const setItem = jest.spyOn(adapters.keyValueStorage, 'setItem');

    await savePasscode(adapters, '5678');

    expect(setItem).not.toHaveBeenCalled();
  });

  it('invalidates the previous passcode', async () => {
    await savePasscode(adapters, '5678');

    expect(await verifyPasscode(adapters, '1234')).toBe(false);
  });

  it('keeps the biometrics setting', async () => {
    await setBiometricsEnabled(adapters, true);

    await savePasscode(adapters, '5678');

    expect((await readPasscodeSettings(adapters)).isBiometricsEnabled).toBe(true);
  });
});

describe('verifyPasscode', () => {
  it('accepts the passcode after four failures', async () => {
    await failAttempts(4);

    expect(await verifyPasscode(adapters, '1234')).toBe(true);
  });

  it.each([
    [29_999, false],
    [30_000, true],
  ])('resolves, %i ms after five failures, to %s', async (elapsedMs, isAccepted) => {
    await failAttempts(5);

    jest.advanceTimersByTime(elapsedMs);

    expect(await verifyPasscode(adapters, '1234')).toBe(isAccepted);
  });

  it('starts another lockout on the sixth failure', async () => {
    await failAttempts(5);
    jest.advanceTimersByTime(30_000);

    await failAttempts(1);

    expect(await verifyPasscode(adapters, '1234')).toBe(false);
  });

  it('resets the failure count on success', async () => {
    await failAttempts(4);

    await verifyPasscode(adapters, '1234');

    expect((await readAttempts(adapters)).failedCount).toBe(0);
  });

  it('limits a lockout to 30 s after the clock is set back', async () => {
    await failAttempts(5);
    jest.setSystemTime(new Date(2026, 0, 1));
    expect(await verifyPasscode(adapters, '1234')).toBe(false);

    jest.advanceTimersByTime(30_000);

    expect(await verifyPasscode(adapters, '1234')).toBe(true);
  });
});
