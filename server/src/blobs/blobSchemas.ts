import { z } from 'zod';

import {
  describeAuthenticatedRoute,
  describeJson,
  describeJsonBody,
} from '../http/routeDescription.js';

const MAX_HASHES_PER_LOOKUP = 10_000;
const SHA256_PATTERN = /^[0-9a-f]{64}$/;
const SHA256_FORMAT = '64 lowercase hexadecimal digits';

// z.array reports every invalid element, which takes seconds for the millions that fit in a body.
export const hashListSchema = z
  .custom<string[]>(
    (value) =>
      Array.isArray(value) &&
      value.every((hash) => typeof hash === 'string' && SHA256_PATTERN.test(hash)),
    `Expected an array of SHA-256 digests, each of ${SHA256_FORMAT}`,
  )
  .meta({ type: 'array', items: { type: 'string', pattern: SHA256_PATTERN.source } });

export const blobParamsSchema = z.object({
  sha256: z.string().regex(SHA256_PATTERN, `Expected ${SHA256_FORMAT}`),
});

export const missingBlobsRequestSchema = z
  .object({
    hashes: hashListSchema
      .refine(
        (hashes) => hashes.length <= MAX_HASHES_PER_LOOKUP,
        `Expected at most ${MAX_HASHES_PER_LOOKUP} hashes`,
      )
      .meta({ maxItems: MAX_HASHES_PER_LOOKUP }),
  })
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
