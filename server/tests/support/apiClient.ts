import { once } from 'node:events';
import { type IncomingMessage, request as createRequest } from 'node:http';

import supertest from 'supertest';

import { computeSha256 } from '../../src/sha256.js';

export const EMAIL = 'owner@example.com';
export const OTHER_EMAIL = 'other@example.com';

export interface ApiServer {
  url: string;
  getLastCode(email: string): string;
}

export function createApiClient(url: string, headers: Record<string, string> = {}) {
  const agent = supertest.agent(url).set(headers);
  return {
    agent,
    requestCode: (email = EMAIL) => agent.post('/auth/code').send({ email }),
    verifyCode: (code: string, email = EMAIL) => agent.post('/auth/verify').send({ email, code }),
    signOut: () => agent.post('/auth/sign-out'),
    deleteAccount: () => agent.delete('/account'),
    createSnapshot: (fields: object = {}) =>
      agent.post('/snapshots').send({ schemaVersion: 1, payload: {}, ...fields }),
    listSnapshots: () => agent.get('/snapshots'),
    getPayload: (id: string) => agent.get(`/snapshots/${id}`),
    deleteSnapshot: (id: string) => agent.delete(`/snapshots/${id}`),
    findMissingBlobs: (hashes: string[]) => agent.post('/blobs/missing').send({ hashes }),
    uploadBlob: ({ hash, content }: TestBlob) =>
      agent.put(`/blobs/${hash}`).type('application/octet-stream').send(content),
    downloadBlob: (hash: string) => agent.get(`/blobs/${hash}`),
    sendFeatureRequest: (body: object) => agent.post('/feature-requests').send(body),
  };
}

export function createBearerClient(url: string, token: string) {
  return createApiClient(url, { Authorization: `Bearer ${token}` });
}

/** Requests a code and returns it. */
export async function obtainCode(server: ApiServer, email = EMAIL): Promise<string> {
  await createApiClient(server.url).requestCode(email).expect(204);
  return server.getLastCode(email);
}

export async function signIn(server: ApiServer, email = EMAIL) {
  const code = await obtainCode(server, email);
  const { body } = await createApiClient(server.url).verifyCode(code, email).expect(200);
  return { ...createBearerClient(server.url, body.token), token: body.token, userId: body.userId };
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

type TestBlob = ReturnType<typeof buildBlob>;

export function buildBlob(data: string | Buffer = 'blob content') {
  return { content: Buffer.from(data), hash: computeSha256(data) };
}

/** Sends the headers of a request and leaves its body to the caller. */
export function openRequest(url: string, method: string, headers: Record<string, string | number>) {
  const request = createRequest(url, { method, headers, agent: false });
  const response = once(request, 'response').then(([message]) => message as IncomingMessage);
  request.flushHeaders();
  return { request, response };
}

/** Returns how many of `responses` have each error code, or each status where there is none. */
export function countOutcomes(responses: supertest.Response[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { body, status } of responses) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function runConcurrently<Result>(count: number, run: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}
