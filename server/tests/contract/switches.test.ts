import { describe, expect, it as baseIt, vi } from 'vitest';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer.js';
import { createApiClient } from '../support/apiClient.js';

const it = baseIt.extend<{ server: InMemoryServer }>({
  server: async ({}, use) => {
    const server = new InMemoryServer();
    await server.listen();
    await use(server);
    vi.useRealTimers();
    await server.close();
  },
});

describe('the in-memory server', () => {
  it.for([
    { mode: 'refusing', status: 500 },
    { mode: 'unauthorized', status: 401 },
  ] as const)('returns $status in the mode $mode', async ({ mode, status }, { server }) => {
    server.mode = mode;

    expect((await createApiClient(server.url).requestCode()).status).toBe(status);
  });

  it('drops the connection in the mode unreachable', async ({ server }) => {
    server.mode = 'unreachable';

    await expect(createApiClient(server.url).requestCode()).rejects.toThrow('socket hang up');
  });

  it('answers only after slowDelayMs in the mode slow', async ({ server }) => {
    vi.useFakeTimers();
    server.mode = 'slow';
    const onResponse = vi.fn();
    const request = { method: 'GET', path: '/snapshots', headers: {}, body: new Uint8Array() };
    void server.handleRequest(request).then(onResponse);

    await vi.advanceTimersByTimeAsync(server.slowDelayMs - 1);
    expect(onResponse).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(onResponse).toHaveBeenCalledOnce();
  });

  it('lets an interceptor replace the response to the second request', async ({ server }) => {
    const client = createApiClient(server.url);
    server.interceptor = (_request, respond) =>
      server.requests.length === 2 ? { ...respond(), status: 502 } : respond();

    const responses = [await client.requestCode(), await client.requestCode()];

    expect(responses.map(({ status }) => status)).toEqual([204, 502]);
  });
});
