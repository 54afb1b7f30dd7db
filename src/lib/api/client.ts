import type { AxiosRequestConfig } from 'axios';
import { getAuthSession } from '@/lib/auth/authSession';
import { sendAsUser } from './authorization';
import { retryWithBackoff } from './backoff';
import { sendRequest } from './transport';
import type { BodyOf, Method, PathOf, QueryOf, ResponseOf, RouteOf } from './types';

export { getApiUrl } from './transport';

const UPLOAD_TIMEOUT_MS = 120_000;

interface RequestOptions<R extends RouteOf<M>, M extends Method> {
  path?: PathOf<R, M>;
  query?: QueryOf<R, M>;
  body?: BodyOf<R, M>;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Required for a route that answers with binary data. */
  responseType?: 'arraybuffer';
  /** Whether a transient failure is retried with backoff. The default is true for writes. */
  retry?: boolean;
}

function formatPath(route: string, values: Record<string, unknown> = {}): string {
  return route.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(values[name])));
}

function dispatchRequest<Data>(request: AxiosRequestConfig, shouldRetry: boolean): Promise<Data> {
  const userId = getAuthSession()?.userId;
  const sendOnce = () =>
    userId ? sendAsUser<Data>(request, userId) : sendRequest<Data>(request, undefined);
  return shouldRetry ? retryWithBackoff(sendOnce) : sendOnce();
}

function createMethod<M extends Method>(method: M) {
  return <R extends RouteOf<M>>(route: R, options: RequestOptions<R, M> = {}) =>
    dispatchRequest<ResponseOf<R, M>>(
      {
        method,
        url: formatPath(route, options.path as Record<string, unknown>),
        params: options.query,
        data: options.body,
        signal: options.signal,
        timeout: options.timeoutMs,
        responseType: options.responseType,
      },
      options.retry ?? method !== 'get',
    );
}

/** Posts multipart data once; the outbox schedules any retry. */
function upload<R extends RouteOf<'post'>>(route: R, data: FormData, signal?: AbortSignal) {
  // Without this header, apisauce's JSON default would serialize the form.
  const headers = { 'Content-Type': 'multipart/form-data' };
  const request = { method: 'post', url: route, data, headers, signal, timeout: UPLOAD_TIMEOUT_MS };
  return dispatchRequest<ResponseOf<R, 'post'>>(request, false);
}

/** The typed API client. Each call resolves to the response body or throws an `ApiError`. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
  upload,
};
