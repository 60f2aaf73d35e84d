import { type Request, Router } from 'express';

import { getClientNetwork } from '../http/clientNetwork.js';
import { readJsonBody } from '../http/requestInput.js';
import type { ServerContext } from '../serverContext.js';
import { deleteAccount } from '../users/deleteAccount.js';
import { codeRequestSchema, verifyRequestSchema } from './authSchemas.js';
import { deleteSession } from './sessionRepository.js';
import { authenticateRequest, createSession } from './sessions.js';
import { redeemSignInCode, sendSignInCode } from './signInCodes.js';
import { MAIL_LANGUAGES, type MailLanguage } from './signInMail.js';

function getMailLanguage(request: Request): MailLanguage {
  const acceptedLanguage = request.acceptsLanguages(...MAIL_LANGUAGES);
  return MAIL_LANGUAGES.find((language) => language === acceptedLanguage) ?? 'en';
}

export function createAuthRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/code', async (request, response) => {
    const network = getClientNetwork(request.ip);
    const { body } = await readJsonBody(request, codeRequestSchema);
    await sendSignInCode(context, { ...body, network, language: getMailLanguage(request) });
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const network = getClientNetwork(request.ip);
    const { body } = await readJsonBody(request, verifyRequestSchema);
    await redeemSignInCode(context, { ...body, network });
    response.json(await createSession(context, body.email));
  });

  router.post('/auth/sign-out', async (request, response) => {
    const { tokenHash } = await authenticateRequest(context, request);
    await deleteSession(context.database, tokenHash);
    response.status(204).end();
  });

  router.delete('/account', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await deleteAccount(context.database, userId);
    response.status(204).end();
  });

  return router;
}
