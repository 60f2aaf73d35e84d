import { Router } from 'express';

import { getClientNetwork } from '../http/clientNetwork.js';
import { readJsonBody } from '../http/requestInput.js';
import type { ServerContext } from '../serverContext.js';
import { insertFeatureRequest } from './featureRequestRepository.js';
import { type FeatureRequest, featureRequestSchema } from './featureRequestSchemas.js';

/** The sender's text goes only into the plain-text body, never into a header. */
async function mailOperator(
  { config, logger, mailer }: ServerContext,
  { message, contact }: FeatureRequest,
): Promise<void> {
  if (!config.OPERATOR_EMAIL) return;
  try {
    await mailer.sendMail({
      to: config.OPERATOR_EMAIL,
      subject: 'Najimi feature request',
      text: `${message}\n\nContact: ${contact || 'none given'}\n`,
    });
  } catch (err) {
    // The request is stored, so an error response would only make the sender duplicate it.
    logger.error({ err }, 'A stored feature request was not mailed to the operator');
  }
}

export function createFeatureRequestRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/feature-requests', async (request, response) => {
    const network = getClientNetwork(request.ip);
    const { body } = await readJsonBody(request, featureRequestSchema);
    await context.rateLimits.featureRequestsPerIp.consume(network);
    await insertFeatureRequest(context.database, body);
    await mailOperator(context, body);
    response.status(204).end();
  });

  return router;
}
