import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { getLockoutSeconds, MAX_FAILED_ATTEMPTS } from '@/domain/passcode';
import { useAdapters } from '@/hooks/useAdapters';
import { readAttempts, verifyPasscode } from '@/services/passcode';

const COUNTDOWN_INTERVAL_MS = 500;

/** Checks entered passcodes and counts down a lockout. Errors are returned as `errorText`. */
export function usePasscodeVerification(onVerified: () => unknown) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  // Undefined until the stored attempts have been read.
  const [lockoutSeconds, setLockoutSeconds] = useState<number>();
  const [remainingCount, setRemainingCount] = useState(0);
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  const isLockedOut = (lockoutSeconds ?? 0) > 0;

  useEffect(() => {
    const readLockout = () =>
      void readAttempts(adapters).then(
        (attempts) => setLockoutSeconds(getLockoutSeconds(attempts, Date.now())),
        (error) => setErrorCode(getErrorCode(error)),
      );
    readLockout();
    if (!isLockedOut) return;
    const timer = setInterval(readLockout, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [adapters, isLockedOut]);

  /** Resolves to true when `passcode` was accepted. */
  async function submitPasscode(passcode: string): Promise<boolean> {
    setErrorCode(undefined);
    try {
      if (await verifyPasscode(adapters, passcode)) {
        await onVerified();
        return true;
      }
      const attempts = await readAttempts(adapters);
      setRemainingCount(MAX_FAILED_ATTEMPTS - attempts.failedCount);
      setLockoutSeconds(getLockoutSeconds(attempts, Date.now()));
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
    return false;
  }

  function getErrorText(): string | undefined {
    if (errorCode) return t(`errors.${errorCode}`);
    if (lockoutSeconds) return t('passcode.lockout', { seconds: lockoutSeconds });
    return remainingCount > 0 ? t('passcode.wrong', { count: remainingCount }) : undefined;
  }

  return { submitPasscode, errorText: getErrorText(), isLockedOut, isReady: lockoutSeconds === 0 };
}
