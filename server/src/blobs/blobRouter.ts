import { Router } from 'express';

import { authenticateRequest } from '../auth/sessions.js';
import { ApiError } from '../http/apiError.js';
import { readBody, readJsonBody, validateInput } from '../http/requestInput.js';
import type { ServerContext } from '../serverContext.js';
import { findBlobContent } from './blobRepository.js';
import { blobParamsSchema, type MissingBlobs, missingBlobsRequestSchema } from './blobSchemas.js';
import { findMissingHashes, storeBlob } from './blobService.js';

const MAX_LOOKUP_BYTES = 1024 ** 2;

export function createBlobRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/blobs/missing', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { body } = await readJsonBody(request, missingBlobsRequestSchema, MAX_LOOKUP_BYTES);
    const missingHashes = await findMissingHashes(context, userId, body.hashes);
    response.json({ missingHashes } satisfies MissingBlobs);
  });

  router.put('/blobs/:sha256', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { sha256 } = validateInput(blobParamsSchema, request.params);
    const content = await readBody(request, context.config.MAX_BLOB_BYTES);
    await storeBlob(context, { userId, sha256, content });
    response.status(204).end();
  });

  router.get('/blobs/:sha256', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { sha256 } = validateInput(blobParamsSchema, request.params);
    const content = await findBlobContent(context.database, userId, sha256);
    if (!content) throw new ApiError({ code: 'not_found', message: `No blob has hash ${sha256}` });
    response.type('application/octet-stream').send(content);
  });

  return router;
}
