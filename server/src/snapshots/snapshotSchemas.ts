import { z } from 'zod';

import { hashListSchema } from '../blobs/blobSchemas.js';
import {
  describeAuthenticatedRoute,
  describeJson,
  describeJsonBody,
} from '../http/routeDescription.js';

const schemaVersionSchema = z.int32().nonnegative();

const payloadSchema = z
  .unknown()
  .meta({ description: 'Any JSON value. The server stores its text and never interprets it.' });

export const snapshotParamsSchema = z.object({ id: z.uuid().toLowerCase() });

export const snapshotRequestSchema = z
  .object({
    schemaVersion: schemaVersionSchema,
    payload: payloadSchema.nonoptional('Expected a JSON value'),
    blobHashes: hashListSchema
      .optional()
      .meta({ description: 'The uploaded blobs to retain for as long as the snapshot exists.' }),
  })
  .meta({ id: 'SnapshotRequest' });

const createdSnapshotSchema = z
  .object({
    id: z.uuid(),
    createdAt: z.iso.datetime(),
    sizeBytes: z.int().meta({ description: 'The payload plus its distinct blobs.' }),
  })
  .meta({ id: 'CreatedSnapshot' });

const snapshotSummarySchema = z
  .object({ ...createdSnapshotSchema.shape, schemaVersion: schemaVersionSchema })
  .meta({ id: 'SnapshotSummary' });

export type CreatedSnapshot = z.infer<typeof createdSnapshotSchema>;
export type SnapshotSummary = z.infer<typeof snapshotSummarySchema>;

export const snapshotRoutes = [
  describeAuthenticatedRoute(
    {
      method: 'post',
      path: '/snapshots',
      operationId: 'createSnapshot',
      summary: 'Store a snapshot, and delete those that retention no longer keeps',
      request: { body: describeJsonBody(snapshotRequestSchema) },
      responses: { 201: describeJson('The new snapshot.', createdSnapshotSchema) },
    },
    ['missing_blobs', 'quota_exceeded'],
  ),
  describeAuthenticatedRoute({
    method: 'get',
    path: '/snapshots',
    operationId: 'listSnapshots',
    summary: "List the account's snapshots",
    responses: { 200: describeJson('Newest first.', z.array(snapshotSummarySchema)) },
  }),
  describeAuthenticatedRoute(
    {
      method: 'get',
      path: '/snapshots/{id}',
      operationId: 'getSnapshotPayload',
      summary: "Download a snapshot's payload",
      request: { params: snapshotParamsSchema },
      responses: { 200: describeJson('The payload as uploaded.', payloadSchema) },
    },
    ['not_found'],
  ),
  describeAuthenticatedRoute(
    {
      method: 'delete',
      path: '/snapshots/{id}',
      operationId: 'deleteSnapshot',
      summary: 'Delete a snapshot',
      request: { params: snapshotParamsSchema },
      responses: { 204: { description: 'Deleted.' } },
    },
    ['not_found'],
  ),
];
