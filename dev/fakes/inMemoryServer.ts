import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { z } from 'zod';

import type { components } from '@/adapters/api.generated';

import type { StorageLimits } from './InMemoryAccount';
import { InMemoryAuth } from './InMemoryAuth';
import {
  createEmptyResponse,
  createErrorResponse,
  type InMemoryRequest,
  type InMemoryResponse,
  parseJsonBody,
  RouteError,
} from './inMemoryHttp';

/** `refusing` answers 500, `unauthorized` answers 401, and `unreachable` drops the connection. */
type Mode = 'normal' | 'slow' | 'refusing' | 'unauthorized' | 'unreachable';

/** `respond` runs the route. Throwing drops the connection, before or after the route ran. */
type Interceptor = (
  request: InMemoryRequest,
  respond: () => InMemoryResponse,
) => InMemoryResponse | Promise<InMemoryResponse>;

const textSchema = z
  .string()
  .trim()
  .refine((text) => !text.includes('\0'));
const featureRequestSchema = z.object({
  message: textSchema.min(1).max(2000),
  contact: textSchema.max(254).optional(),
});

/**
 * The backup API without PostgreSQL, mail, rate limits or retention. Call `handleRequest` directly,
 * or `listen` to serve it over HTTP.
 */
export class InMemoryServer {
  mode: Mode = 'normal';
  /** The delay of the `slow` mode. The default exceeds the app's timeout. */
  slowDelayMs = 20_000;
  interceptor: Interceptor = (_request, respond) => respond();
  readonly limits: StorageLimits = {
    maxSnapshotBytes: 8 * 1024 ** 2,
    maxBlobBytes: 4 * 1024 ** 2,
    maxUserBytes: 20 * 1024 ** 3,
  };
  /** Every request received, including the one that the interceptor is handling. */
  readonly requests: InMemoryRequest[] = [];
  readonly featureRequests: components['schemas']['FeatureRequest'][] = [];
  readonly auth = new InMemoryAuth();

  private readonly delayTimers = new Set<ReturnType<typeof setTimeout>>();
  private readonly httpServer = createServer((request, response) => {
    this.serveHttpRequest(request, response).catch(() => response.destroy());
  });

  get url(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async listen(): Promise<void> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
  }

  async close(): Promise<void> {
    this.delayTimers.forEach((timer) => clearTimeout(timer));
    if (!this.httpServer.listening) return;
    this.httpServer.close().closeAllConnections();
    await once(this.httpServer, 'close');
  }

  getLastCode(email: string): string {
    const sent = this.auth.sentCodes.filter((entry) => entry.email === email.toLowerCase()).at(-1);
    if (!sent) throw new Error(`No code was sent to ${email}`);
    return sent.code;
  }

  /** Rejects where a real connection would fail. */
  async handleRequest(request: InMemoryRequest): Promise<InMemoryResponse> {
    if (this.mode === 'unreachable') throw new Error('The in-memory server is unreachable');
    this.requests.push(request);
    if (this.mode === 'refusing') return createErrorResponse('internal_error');
    if (this.mode === 'unauthorized') return createErrorResponse('unauthorized');
    if (this.mode === 'slow') {
      await new Promise((resolve) => this.delayTimers.add(setTimeout(resolve, this.slowDelayMs)));
    }
    return this.interceptor(request, () => {
      try {
        return this.routeRequest(request);
      } catch (error) {
        if (error instanceof RouteError) return error.response;
        throw error;
      }
    });
  }

  private routeRequest(request: InMemoryRequest): InMemoryResponse {
    const { auth, limits } = this;
    const [, path = request.path, id = ''] =
      /^(\/blobs\/|\/snapshots\/)([0-9a-f-]+)$/.exec(request.path) ?? [];
    switch (`${request.method} ${path}${id && ':id'}`) {
      case 'POST /auth/code':
        return auth.requestCode(request);
      case 'POST /auth/verify':
        return auth.verifyCode(request);
      case 'POST /auth/sign-out':
        return auth.signOut(request);
      case 'DELETE /account':
        return auth.deleteAccount(request);
      case 'POST /snapshots':
        return auth.authenticate(request).createSnapshot(request, limits);
      case 'GET /snapshots':
        return auth.authenticate(request).listSnapshots();
      case 'GET /snapshots/:id':
        return auth.authenticate(request).getSnapshotPayload(id);
      case 'DELETE /snapshots/:id':
        return auth.authenticate(request).deleteSnapshot(id);
      case 'POST /blobs/missing':
        return auth.authenticate(request).findMissingBlobs(request);
      case 'PUT /blobs/:id':
        return auth.authenticate(request).uploadBlob(request, id, limits);
      case 'GET /blobs/:id':
        return auth.authenticate(request).downloadBlob(id);
      case 'POST /feature-requests':
        this.featureRequests.push(parseJsonBody(request, featureRequestSchema));
        return createEmptyResponse();
      default:
        return createErrorResponse('not_found');
    }
  }

  private async serveHttpRequest(request: IncomingMessage, response: ServerResponse) {
    const { status, headers, body } = await this.handleRequest({
      method: request.method ?? 'GET',
      path: request.url ?? '/',
      headers: request.headers as InMemoryRequest['headers'],
      body: await buffer(request),
    });
    response.writeHead(status, headers).end(body);
  }
}
