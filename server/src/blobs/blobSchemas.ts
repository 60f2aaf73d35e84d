import { z } from 'zod';

import {
  describeAuthenticatedRoute,
  describeJson,
  describeJsonBody,
} from '../http/routeDescription.js';

const MAX_HASHES_PER_LOOKUP = 10_000;

const sha256Schema = z
  .string()
  .regex(/^[0-9a-f]{64}$/, 'Expected a SHA-256 digest as 64 lowercase hexadecimal digits');

export const hashListSchema = z.array(sha256Schema);

export const blobParamsSchema = z.object({ sha256: sha256Schema });

export const missingBlobsRequestSchema = z
  .object({ hashes: hashListSchema.max(MAX_HASHES_PER_LOOKUP) })
  .meta({ id: 'MissingBlobsRequest' });

const missingBlobsSchema = z.object({ missingHashes: hashListSchema }).meta({ id: 'MissingBlobs' });

export type MissingBlobs = z.infer<typeof missingBlobsSchema>;

const binaryContent = {
  'application/octet-stream': { schema: z.string().meta({ format: 'binary' }) },
};

export const blobRoutes = [
  describeAuthenticatedRoute({
    method: 'post',
    path: '/blobs/missing',
    operationId: 'findMissingBlobs',
    summary: 'Return the hashes that the account lacks, and postpone the cleanup of the others',
    request: { body: describeJsonBody(missingBlobsRequestSchema) },
    responses: { 200: describeJson('Distinct hashes, in request order.', missingBlobsSchema) },
  }),
  describeAuthenticatedRoute(
    {
      method: 'put',
      path: '/blobs/{sha256}',
      operationId: 'uploadBlob',
      summary: 'Store a blob under its hash',
      request: { params: blobParamsSchema, body: { required: true, content: binaryContent } },
      responses: { 204: { description: 'Stored, now or earlier.' } },
    },
    ['hash_mismatch', 'quota_exceeded'],
  ),
  describeAuthenticatedRoute(
    {
      method: 'get',
      path: '/blobs/{sha256}',
      operationId: 'downloadBlob',
      summary: 'Download a blob',
      request: { params: blobParamsSchema },
      responses: { 200: { description: 'The bytes as uploaded.', content: binaryContent } },
    },
    ['not_found'],
  ),
];
