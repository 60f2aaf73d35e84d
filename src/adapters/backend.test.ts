import { FakeNetwork } from '@dev/fakes/FakeNetwork';
import { createErrorResponse } from '@dev/fakes/inMemoryHttp';
import { InMemoryServer } from '@dev/fakes/inMemoryServer';
import { nodeCryptography } from '@dev/fakes/nodeCryptography';
import { createServerAdapters, getOwnerAccount, OWNER_EMAIL } from '@tests/support/backup';

import { createBackend } from './backend';

let server;
let network;
let token;
let backend;

beforeEach(() => {
  jest.useFakeTimers();
  server = new InMemoryServer();
  network = new FakeNetwork();
  ({ token } = server.auth.createSession(OWNER_EMAIL));
  backend = createBackend({ ...createServerAdapters(server), network }, { token });
});

describe('Backend', () => {
  it('sends the token as a Bearer header', async () => {
    await backend.listSnapshots();

    expect(server.requests[0].headers.authorization).toBe(`Bearer ${token}`);
  });

  it('sends nothing while offline', async () => {
    network.isConnected = false;

    await expect(backend.listSnapshots()).rejects.toMatchObject({ code: 'offline' });
    expect(server.requests).toEqual([]);
  });

  it('waits for an answer that takes just under 15 s', async () => {
    Object.assign(server, { mode: 'slow', slowDelayMs: 14_999 });

    const result = backend.listSnapshots();
    await jest.advanceTimersByTimeAsync(14_999);

    expect(await result).toEqual([]);
  });

  it('times out after 15 s', async () => {
    server.mode = 'slow';

    const result = backend.listSnapshots().catch((error) => error);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toMatchObject({ code: 'timeout' });
  });

  it.each([
    ['internal_error', 'server'],
    ['unauthorized', 'unauthorized'],
    ['rate_limited', 'rateLimited'],
    ['quota_exceeded', 'quotaExceeded'],
  ])('maps the answer %s to the error %s', async (serverCode, code) => {
    server.interceptor = () => createErrorResponse(serverCode);

    await expect(backend.listSnapshots()).rejects.toMatchObject({ code });
  });

  it.each([200, 502])('reports an HTML page with status %d as a server error', async (status) => {
    server.interceptor = () => ({ status, headers: {}, body: Buffer.from('<html>') });

    await expect(backend.listSnapshots()).rejects.toMatchObject({ code: 'server' });
  });

  it('uploads only the bytes of a view on a larger buffer', async () => {
    const view = new Uint8Array([1, 2, 3, 4]).subarray(1, 3);
    const hash = await nodeCryptography.computeSha256(view);

    await backend.uploadBlob(hash, view);

    expect([...getOwnerAccount(server).blobs.get(hash)]).toEqual([2, 3]);
  });
});
