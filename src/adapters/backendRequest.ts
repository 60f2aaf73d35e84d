import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { AppError, type ErrorCode } from '@/domain/errors';
import { decodeUtf8 } from '@/domain/utf8';

import type { Adapters } from './adapters';
import type { components } from './api.generated';

type ServerErrorCode = components['schemas']['ErrorCode'];

const TIMEOUT_MS = 15_000;

const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
  401: 'unauthorized',
  404: 'notFound',
  429: 'rateLimited',
};

export type BackendAdapters = Pick<Adapters, 'apiUrl' | 'httpAdapter' | 'network'>;

export interface BackendOptions {
  token?: string;
  /** Aborts the request in flight and every later one. */
  signal?: AbortSignal;
}

/** An answer with a status other than 2xx. */
export class ResponseError extends AppError {
  constructor(
    status: number,
    readonly serverCode: ServerErrorCode | undefined,
  ) {
    super(
      serverCode === 'quota_exceeded'
        ? 'quotaExceeded'
        : (ERROR_CODES_BY_STATUS[status] ?? 'server'),
      `Backend answered with status ${status} and code ${serverCode}`,
    );
  }
}

/** Returns undefined for any other content, such as a proxy's error page. */
export function decodeJson(body: Uint8Array): unknown {
  try {
    return JSON.parse(decodeUtf8(body));
  } catch {
    return undefined;
  }
}

// axios's own timeout surfaces as a network error on Android, so the timer is kept here.
async function sendWithTimeout(
  config: AxiosRequestConfig,
  signal: AbortSignal | undefined,
): Promise<AxiosResponse<ArrayBuffer>> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, TIMEOUT_MS);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  try {
    return await axios.request<ArrayBuffer>({ ...config, signal: controller.signal });
  } catch (error) {
    if (signal?.aborted) throw error;
    const errorCode = controller.signal.aborted ? 'timeout' : 'unreachable';
    throw new AppError(errorCode, `${config.method} ${config.url} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Rejects with the reason why no request can be sent now, if there is one. */
export async function assertBackendAvailable({ apiUrl, network }: BackendAdapters): Promise<void> {
  if (await network.isOffline()) throw new AppError('offline', 'The device is offline');
  if (apiUrl === undefined) throw new AppError('serverNotConfigured', 'apiUrl is undefined');
}

/** Resolves to the body of a 2xx response, and rejects with an AppError unless it was aborted. */
export async function sendRequest(
  adapters: BackendAdapters,
  { token, signal }: BackendOptions,
  { headers, ...request }: Pick<AxiosRequestConfig, 'method' | 'url' | 'data' | 'headers'>,
): Promise<Uint8Array<ArrayBuffer>> {
  await assertBackendAvailable(adapters);
  const response = await sendWithTimeout(
    {
      ...request,
      baseURL: adapters.apiUrl,
      adapter: adapters.httpAdapter,
      headers: { ...headers, Authorization: token && `Bearer ${token}` },
      responseType: 'arraybuffer',
      validateStatus: null,
    },
    signal,
  );
  const body = new Uint8Array(response.data);
  if (response.status >= 200 && response.status < 300) return body;
  const errorBody = decodeJson(body) as Partial<components['schemas']['ErrorBody']> | undefined;
  throw new ResponseError(response.status, errorBody?.code);
}
