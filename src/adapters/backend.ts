import { AppError } from '@/domain/errors';
import type { Language } from '@/domain/preferences';

import type { components } from './api.generated';
import {
  decodeJson,
  ResponseError,
  sendRequest,
  type BackendAdapters,
  type BackendOptions,
} from './backendRequest';

type Schemas = components['schemas'];

export type SnapshotSummary = Schemas['SnapshotSummary'];

export type Verification =
  { status: 'verified'; session: Schemas['Session'] } | { status: 'wrongCode' | 'expiredCode' };

/** Returns the client of the backup server. It runs in the app and in Node. */
export function createBackend(adapters: BackendAdapters, options: BackendOptions = {}) {
  type Request = Parameters<typeof sendRequest>[2];
  const send = (request: Request) => sendRequest(adapters, options, request);

  async function fetchJson<Result>(request: Request): Promise<Result> {
    const result = decodeJson(await send(request));
    if (result === undefined) throw new AppError('server', `${request.url} did not return JSON`);
    return result as Result;
  }

  return {
    async requestCode(data: Schemas['CodeRequest'], language: Language): Promise<void> {
      await send({
        method: 'POST',
        url: '/auth/code',
        data,
        headers: { 'Accept-Language': language },
      });
    },

    async verifyCode(data: Schemas['VerifyRequest']): Promise<Verification> {
      try {
        const session = await fetchJson<Schemas['Session']>({
          method: 'POST',
          url: '/auth/verify',
          data,
        });
        return { status: 'verified', session };
      } catch (error) {
        const serverCode = error instanceof ResponseError ? error.serverCode : undefined;
        if (serverCode === 'wrong_code') return { status: 'wrongCode' };
        if (serverCode === 'expired_code') return { status: 'expiredCode' };
        throw error;
      }
    },

    async signOut(): Promise<void> {
      await send({ method: 'POST', url: '/auth/sign-out' });
    },

    async deleteAccount(): Promise<void> {
      await send({ method: 'DELETE', url: '/account' });
    },

    async findMissingBlobs(data: Schemas['MissingBlobsRequest']): Promise<string[]> {
      const result = await fetchJson<Schemas['MissingBlobs']>({
        method: 'POST',
        url: '/blobs/missing',
        data,
      });
      return result.missingHashes;
    },

    async uploadBlob(hash: string, bytes: Uint8Array): Promise<void> {
      await send({
        method: 'PUT',
        url: `/blobs/${hash}`,
        // axios would send the whole buffer behind a view, so the bytes get a buffer of their own.
        data: new Uint8Array(bytes).buffer,
        headers: { 'Content-Type': 'application/octet-stream' },
      });
    },

    downloadBlob: (hash: string) => send({ method: 'GET', url: `/blobs/${hash}` }),

    createSnapshot: (data: Schemas['SnapshotRequest']) =>
      fetchJson<Schemas['CreatedSnapshot']>({ method: 'POST', url: '/snapshots', data }),

    /** Newest first. */
    listSnapshots: () => fetchJson<SnapshotSummary[]>({ method: 'GET', url: '/snapshots' }),

    getSnapshotPayload: (id: string) =>
      fetchJson<unknown>({ method: 'GET', url: `/snapshots/${id}` }),

    async deleteSnapshot(id: string): Promise<void> {
      await send({ method: 'DELETE', url: `/snapshots/${id}` });
    },

    async sendFeatureRequest(data: Schemas['FeatureRequest']): Promise<void> {
      await send({ method: 'POST', url: '/feature-requests', data });
    },
  };
}

export type Backend = ReturnType<typeof createBackend>;
