import { createHash, randomUUID } from 'node:crypto';

import { z } from 'zod';

import type { components } from '@/adapters/api.generated';

import {
  createEmptyResponse,
  createJsonResponse,
  type InMemoryRequest,
  type InMemoryResponse,
  parseJsonBody,
  RouteError,
} from './inMemoryHttp';

export interface StorageLimits {
  maxSnapshotBytes: number;
  maxBlobBytes: number;
  maxUserBytes: number;
}

interface StoredSnapshot {
  summary: components['schemas']['SnapshotSummary'];
  payload: Uint8Array;
}

const hashListSchema = z.array(z.string().regex(/^[0-9a-f]{64}$/));
const missingBlobsRequestSchema = z.object({ hashes: hashListSchema.max(10_000) });
const snapshotRequestSchema = z.object({
  schemaVersion: z.int32().nonnegative(),
  payload: z.unknown().nonoptional(),
  blobHashes: hashListSchema.default([]),
});

function assertBodySize(request: InMemoryRequest, limitBytes: number) {
  if (request.body.length > limitBytes) throw new RouteError('too_large', { limitBytes });
}

function createDownloadResponse(contentType: string, body?: Uint8Array): InMemoryResponse {
  if (!body) throw new RouteError('not_found');
  return { status: 200, headers: { 'content-type': contentType }, body: new Uint8Array(body) };
}

/** One user's snapshot and blob routes in the in-memory server. It deletes nothing by age. */
export class InMemoryAccount {
  readonly userId = randomUUID();
  readonly blobs = new Map<string, Uint8Array>();
  readonly snapshots = new Map<string, StoredSnapshot>();

  constructor(readonly email: string) {}

  findMissingBlobs(request: InMemoryRequest) {
    const { hashes } = parseJsonBody(request, missingBlobsRequestSchema);
    return createJsonResponse(200, { missingHashes: this.filterMissingHashes(hashes) });
  }

  uploadBlob(request: InMemoryRequest, hash: string, limits: StorageLimits) {
    assertBodySize(request, limits.maxBlobBytes);
    if (createHash('sha256').update(request.body).digest('hex') !== hash) {
      throw new RouteError('hash_mismatch');
    }
    if (!this.blobs.has(hash)) {
      this.assertQuota(request.body.length, limits.maxUserBytes);
      this.blobs.set(hash, new Uint8Array(request.body));
    }
    return createEmptyResponse();
  }

  downloadBlob(hash: string) {
    return createDownloadResponse('application/octet-stream', this.blobs.get(hash));
  }

  createSnapshot(request: InMemoryRequest, limits: StorageLimits) {
    assertBodySize(request, limits.maxSnapshotBytes);
    const body = parseJsonBody(request, snapshotRequestSchema);
    const missingHashes = this.filterMissingHashes(body.blobHashes);
    if (missingHashes.length > 0) throw new RouteError('missing_blobs', { missingHashes });

    const payload = Buffer.from(JSON.stringify(body.payload));
    this.assertQuota(payload.length, limits.maxUserBytes);
    const sizeBytes = [...new Set(body.blobHashes)].reduce(
      (sum, hash) => sum + (this.blobs.get(hash)?.length ?? 0),
      payload.length,
    );
    const created = { id: randomUUID(), createdAt: new Date().toISOString(), sizeBytes };
    const summary = { ...created, schemaVersion: body.schemaVersion };
    this.snapshots.set(created.id, { summary, payload });
    return createJsonResponse(201, created);
  }

  listSnapshots() {
    const summaries = [...this.snapshots.values()].map((snapshot) => snapshot.summary);
    return createJsonResponse(200, summaries.reverse());
  }

  getSnapshotPayload(id: string) {
    return createDownloadResponse('application/json', this.snapshots.get(id)?.payload);
  }

  deleteSnapshot(id: string) {
    if (!this.snapshots.delete(id)) throw new RouteError('not_found');
    return createEmptyResponse();
  }

  private filterMissingHashes(hashes: string[]) {
    return [...new Set(hashes)].filter((hash) => !this.blobs.has(hash));
  }

  private assertQuota(addedBytes: number, limitBytes: number) {
    const payloads = [...this.snapshots.values()].map((snapshot) => snapshot.payload);
    const usedBytes = [...this.blobs.values(), ...payloads].reduce(
      (sum, bytes) => sum + bytes.length,
      0,
    );
    if (usedBytes + addedBytes > limitBytes) throw new RouteError('quota_exceeded', { limitBytes });
  }
}
