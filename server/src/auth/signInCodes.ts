import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { ApiError } from '../http/apiError.js';
import type { ServerContext } from '../serverContext.js';
import { MINUTE_MS } from '../time.js';
import { CODE_LENGTH } from './authSchemas.js';
import { claimAttempt, consumeSignInCode, replaceSignInCode } from './signInCodeRepository.js';
import { composeSignInMail, type MailLanguage } from './signInMail.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;
const SALT_BYTES = 16;
const HASH_BYTES = 32;

const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

/** A fast hash of six digits is reversed in a second by whoever can read the table. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return deriveKey(code, salt, HASH_BYTES);
}

function createExpiredCodeError(): ApiError {
  return new ApiError({ code: 'expired_code', message: 'The address has no usable code' });
}

/** Never reads the users table, so neither the answer nor its timing reveals an account. */
export async function sendSignInCode(
  { database, mailer, rateLimits }: ServerContext,
  { email, network, language }: { email: string; network: string; language: MailLanguage },
): Promise<void> {
  await rateLimits.codeRequestsPerIp.consume(network);
  await rateLimits.codeRequestsPerEmail.consume(email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTES);
  await replaceSignInCode(database, {
    email,
    salt,
    codeHash: await hashCode(code, salt),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });

  try {
    await mailer.sendMail({
      to: email,
      ...composeSignInMail(language, code, CODE_LIFETIME_MINUTES),
    });
  } catch (cause) {
    const message = 'The SMTP server did not accept the mail';
    throw new ApiError({ code: 'mail_unavailable', message }, { cause });
  }
}

/** Resolves if `code` is the usable code of `email`, which it then invalidates. */
export async function redeemSignInCode(
  { database, rateLimits }: ServerContext,
  { email, network, code }: { email: string; network: string; code: string },
): Promise<void> {
  // An attempt counts as a failure until it succeeds, so that concurrent ones stay within the limit.
  await rateLimits.codeFailuresPerIp.consume(network);
  await rateLimits.codeFailuresPerEmail.consume(email);

  const storedCode = await claimAttempt(database, email, MAX_ATTEMPTS);
  if (!storedCode) throw createExpiredCodeError();
  if (!timingSafeEqual(await hashCode(code, storedCode.salt), storedCode.codeHash)) {
    throw new ApiError({ code: 'wrong_code', message: 'The code differs from the one last sent' });
  }
  if (!(await consumeSignInCode(database, storedCode))) throw createExpiredCodeError();

  await rateLimits.codeFailuresPerIp.refund(network);
  await rateLimits.codeFailuresPerEmail.refund(email);
}
