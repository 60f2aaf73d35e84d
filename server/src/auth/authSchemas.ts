import { z } from 'zod';

import {
  describeAuthenticatedRoute,
  describeJson,
  describeJsonBody,
  describePublicRoute,
} from '../http/routeDescription.js';

export const CODE_LENGTH = 6;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email())
  .meta({ format: 'email', description: 'Letter case and surrounding spaces are ignored.' });

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const verifyRequestSchema = z
  .object({ email: emailSchema, code: z.string().regex(new RegExp(`^[0-9]{${CODE_LENGTH}}$`)) })
  .meta({ id: 'VerifyRequest' });

const sessionSchema = z.object({ token: z.string(), userId: z.uuid() }).meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;

export const authRoutes = [
  describePublicRoute(
    {
      method: 'post',
      path: '/auth/code',
      operationId: 'requestCode',
      summary: 'Mail a sign-in code, replacing any earlier one',
      request: {
        headers: z.object({
          'Accept-Language': z
            .string()
            .optional()
            .meta({ description: 'Language of the mail: `ja`, or `en` by default.' }),
        }),
        body: describeJsonBody(codeRequestSchema),
      },
      responses: { 204: { description: 'Sent, whether or not the address has an account.' } },
    },
    ['rate_limited', 'mail_unavailable'],
  ),
  describePublicRoute(
    {
      method: 'post',
      path: '/auth/verify',
      operationId: 'verifyCode',
      summary: 'Exchange a code for a token, creating the account on first use',
      request: { body: describeJsonBody(verifyRequestSchema) },
      responses: { 200: describeJson('The new session.', sessionSchema) },
    },
    ['wrong_code', 'expired_code', 'rate_limited'],
  ),
  describeAuthenticatedRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke the token of this request',
    responses: { 204: { description: 'Revoked.' } },
  }),
  describeAuthenticatedRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account with its tokens, snapshots and blobs',
    responses: { 204: { description: 'Deleted.' } },
  }),
];
