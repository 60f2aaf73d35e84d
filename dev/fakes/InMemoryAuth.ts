import { randomInt, randomUUID } from 'node:crypto';

import { z } from 'zod';

import { InMemoryAccount } from './InMemoryAccount';
import {
  createEmptyResponse,
  createJsonResponse,
  type InMemoryRequest,
  parseJsonBody,
  RouteError,
} from './inMemoryHttp';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_CODE_ATTEMPTS = 5;

const codeRequestSchema = z.object({
  email: z.string().trim().toLowerCase().max(254).pipe(z.email()),
});
const verifyRequestSchema = codeRequestSchema.extend({ code: z.string().regex(/^[0-9]{6}$/) });

function getToken(request: InMemoryRequest): string {
  return request.headers.authorization?.replace(/^Bearer /, '') ?? '';
}

/** The sign-in and account routes of the in-memory server. */
export class InMemoryAuth {
  readonly sentCodes: { email: string; code: string }[] = [];
  private readonly pendingCodes = new Map<
    string,
    { code: string; expiresAt: number; attemptCount: number }
  >();
  private readonly accountsByEmail = new Map<string, InMemoryAccount>();
  private readonly accountsByToken = new Map<string, InMemoryAccount>();

  requestCode(request: InMemoryRequest) {
    const { email } = parseJsonBody(request, codeRequestSchema);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const expiresAt = Date.now() + CODE_LIFETIME_MS;
    this.pendingCodes.set(email, { code, expiresAt, attemptCount: 0 });
    this.sentCodes.push({ email, code });
    return createEmptyResponse();
  }

  verifyCode(request: InMemoryRequest) {
    const { email, code } = parseJsonBody(request, verifyRequestSchema);
    const pending = this.pendingCodes.get(email);
    if (!pending || pending.expiresAt <= Date.now() || pending.attemptCount >= MAX_CODE_ATTEMPTS) {
      throw new RouteError('expired_code');
    }
    pending.attemptCount += 1;
    if (pending.code !== code) throw new RouteError('wrong_code');
    this.pendingCodes.delete(email);
    return createJsonResponse(200, this.createSession(email));
  }

  createSession(email: string) {
    const account = this.accountsByEmail.get(email) ?? new InMemoryAccount(email);
    const token = randomUUID();
    this.accountsByEmail.set(email, account);
    this.accountsByToken.set(token, account);
    return { token, userId: account.userId };
  }

  findAccount(email: string) {
    return this.accountsByEmail.get(email);
  }

  authenticate(request: InMemoryRequest): InMemoryAccount {
    const account = this.accountsByToken.get(getToken(request));
    if (!account || this.findAccount(account.email) !== account) {
      throw new RouteError('unauthorized');
    }
    return account;
  }

  signOut(request: InMemoryRequest) {
    this.authenticate(request);
    this.accountsByToken.delete(getToken(request));
    return createEmptyResponse();
  }

  deleteAccount(request: InMemoryRequest) {
    const { email } = this.authenticate(request);
    this.accountsByEmail.delete(email);
    this.pendingCodes.delete(email);
    return createEmptyResponse();
  }
}
