import { randomBytes } from 'node:crypto';

import type { Request } from 'express';

import { runInTransaction } from '../db/database.js';
import { ApiError } from '../http/apiError.js';
import type { ServerContext } from '../serverContext.js';
import { computeSha256 } from '../sha256.js';
import { DAY_MS } from '../time.js';
import { upsertUser } from '../users/userRepository.js';
import type { Session } from './authSchemas.js';
import { findActiveSession, insertSession } from './sessionRepository.js';

const TOKEN_BYTES = 32;

/** Issues a token for `email`, creating the account on its first sign-in. */
export function createSession(
  context: Pick<ServerContext, 'config' | 'database'>,
  email: string,
): Promise<Session> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const expiresAt = new Date(Date.now() + context.config.TOKEN_LIFETIME_DAYS * DAY_MS);
  return runInTransaction(context.database, async (transaction) => {
    const userId = await upsertUser(transaction, email);
    await insertSession(transaction, { tokenHash: computeSha256(token), userId, expiresAt });
    return { token, userId };
  });
}

/** Returns the session of the request's Bearer token. Routes call it before they read a body. */
export async function authenticateRequest(context: ServerContext, request: Request) {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  const session = token && (await findActiveSession(context.database, computeSha256(token)));
  if (!session) {
    const message = 'The Bearer token is missing, unknown or expired';
    throw new ApiError({ code: 'unauthorized', message });
  }
  return session;
}
