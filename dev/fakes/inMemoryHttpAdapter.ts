import type { AxiosAdapter } from 'axios';

import type { InMemoryServer } from './inMemoryServer';

/** Delivers axios's requests to `server` without a socket, so that they run under fake timers. */
export function createInMemoryHttpAdapter(server: InMemoryServer): AxiosAdapter {
  return async (config) => {
    const data = (config.data ?? '') as string | ArrayBuffer;
    const headerEntries = Object.entries(config.headers.toJSON(true));
    const abortion = new Promise<never>((_resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new Error('Request aborted')));
    });
    const { status, headers, body } = await Promise.race([
      abortion,
      server.handleRequest({
        method: String(config.method).toUpperCase(),
        path: String(config.url),
        headers: Object.fromEntries(
          headerEntries.map(([name, value]) => [name.toLowerCase(), String(value)]),
        ),
        body: typeof data === 'string' ? Buffer.from(data) : new Uint8Array(data),
      }),
    ]);
    return { status, statusText: '', headers, config, data: new Uint8Array(body).buffer };
  };
}
