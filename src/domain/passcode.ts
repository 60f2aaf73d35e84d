import { z } from 'zod';

export const PASSCODE_LENGTH = 4;
export const MAX_FAILED_ATTEMPTS = 5;
export const LOCKOUT_DURATION_MS = 30_000;
const BACKGROUND_TIMEOUT_MS = 60_000;

export interface PasscodeSettings {
  isEnabled: boolean;
  isBiometricsEnabled: boolean;
}

export const NO_PASSCODE: PasscodeSettings = { isEnabled: false, isBiometricsEnabled: false };

export const passcodeAttemptsSchema = z.object({
  failedCount: z.number().int(),
  /** Milliseconds since the epoch; 0 before the first lockout. */
  lockoutEndsAt: z.number(),
});

export type PasscodeAttempts = z.infer<typeof passcodeAttemptsSchema>;

export const NO_ATTEMPTS: PasscodeAttempts = { failedCount: 0, lockoutEndsAt: 0 };

/** The fifth consecutive failure starts a lockout, and so does each failure after it. */
export function addFailedAttempt(attempts: PasscodeAttempts, nowMs: number): PasscodeAttempts {
  const failedCount = attempts.failedCount + 1;
  const lockoutEndsAt = failedCount >= MAX_FAILED_ATTEMPTS ? nowMs + LOCKOUT_DURATION_MS : 0;
  return { failedCount, lockoutEndsAt };
}

export function getLockoutSeconds(attempts: PasscodeAttempts, nowMs: number): number {
  return Math.max(0, Math.ceil((attempts.lockoutEndsAt - nowMs) / 1000));
}

/** A negative `elapsedMs` means that the clock was set back, so the true duration is unknown. */
export function isBackgroundTimeoutReached(elapsedMs: number): boolean {
  return elapsedMs < 0 || elapsedMs >= BACKGROUND_TIMEOUT_MS;
}
