import { Router } from 'express';

import { authenticateRequest } from '../auth/sessions.js';
import { ApiError } from '../http/apiError.js';
import { readJsonBody, validateInput } from '../http/requestInput.js';
import type { ServerContext } from '../serverContext.js';
import { getMemberSource } from './jsonSource.js';
import { findSnapshotPayload, listSnapshots } from './snapshotRepository.js';
import {
  snapshotParamsSchema,
  snapshotRequestSchema,
  type SnapshotSummary,
} from './snapshotSchemas.js';
import { createSnapshot, removeSnapshot } from './snapshotService.js';

function createNotFoundError(snapshotId: string): ApiError {
  return new ApiError({ code: 'not_found', message: `No snapshot has id ${snapshotId}` });
}

export function createSnapshotRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/snapshots', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const limitBytes = context.config.MAX_SNAPSHOT_BYTES;
    const { body, text } = await readJsonBody(request, snapshotRequestSchema, limitBytes);
    const snapshot = await createSnapshot(context, {
      userId,
      schemaVersion: body.schemaVersion,
      payload: Buffer.from(getMemberSource(text, 'payload')),
      blobHashes: body.blobHashes ?? [],
    });
    response.status(201).json(snapshot);
  });

  router.get('/snapshots', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const summaries: SnapshotSummary[] = (await listSnapshots(context.database, userId)).map(
      ({ id, createdAt, schemaVersion, sizeBytes }) => ({
        id,
        createdAt: createdAt.toISOString(),
        schemaVersion,
        sizeBytes,
      }),
    );
    response.json(summaries);
  });

  router.get('/snapshots/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = validateInput(snapshotParamsSchema, request.params);
    const payload = await findSnapshotPayload(context.database, userId, id);
    if (!payload) throw createNotFoundError(id);
    response.type('application/json').send(payload);
  });

  router.delete('/snapshots/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = validateInput(snapshotParamsSchema, request.params);
    if (!(await removeSnapshot(context, userId, id))) throw createNotFoundError(id);
    response.status(204).end();
  });

  return router;
}
