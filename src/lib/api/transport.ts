import { type ApiErrorResponse, create } from 'apisauce';
import type { AxiosAdapter, AxiosRequestConfig } from 'axios';
import { setOffline } from '@/lib/connection';
import { ApiError, type ErrorBody } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiConfig {
  baseUrl: string;
  /** Carries the requests. The default is XMLHttpRequest, which can upload a file by its URI. */
  adapter?: AxiosAdapter;
}

const http = create({
  baseURL: undefined,
  timeout: REQUEST_TIMEOUT_MS,
  // Lists are sent as repeated keys: surface=wood&surface=metal.
  paramsSerializer: { indexes: null },
});

export function configureTransport({ baseUrl, adapter }: ApiConfig): void {
  http.setBaseURL(baseUrl);
  http.axiosInstance.defaults.adapter = adapter ?? 'xhr';
}

export function getApiUrl(path: string): string {
  return http.axiosInstance.getUri({ url: path });
}

/** Sends one request, with no retry, and records whether the server was reachable. */
export async function sendRequest<Data>(
  request: AxiosRequestConfig,
  token: string | undefined,
): Promise<Data> {
  const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  const response = await http.any<Data, ErrorBody>({ ...request, headers });
  if (response.status === 200 && response.headers?.['content-type']?.startsWith('text/html')) {
    setOffline(true);
    throw new ApiError(0, { code: 'network_error', message: 'A captive portal answered.' });
  }
  if (response.ok) {
    setOffline(false);
    return response.data as Data;
  }
  const error = createApiError(response);
  if (!request.signal?.aborted) setOffline(error.isNetworkError);
  throw error;
}

function createApiError(response: ApiErrorResponse<ErrorBody>): ApiError {
  const status = response.status ?? 0;
  const retryAfterSeconds = Number(response.headers?.['retry-after']);
  const retryParams = retryAfterSeconds > 0 ? { retryAfterSeconds } : {};
  const body = readErrorBody(response);
  if (body?.code) {
    return new ApiError(status, { ...body, params: { ...retryParams, ...body.params } });
  }
  return new ApiError(status, {
    code: getTransportErrorCode(response),
    message: `${response.problem}: ${response.originalError?.message}`,
    params: retryParams,
  });
}

/** A binary route's refusal is JSON too, and arrives undecoded. */
function readErrorBody({ data, headers }: ApiErrorResponse<ErrorBody>): ErrorBody | undefined {
  const isUndecoded =
    data instanceof ArrayBuffer && headers?.['content-type'] === 'application/json';
  return isUndecoded ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** Names a failure whose body is not in the API's error format. */
function getTransportErrorCode({ problem, status }: ApiErrorResponse<ErrorBody>): string {
  if (problem === 'TIMEOUT_ERROR') return 'timeout';
  if (!status) return 'network_error';
  return problem === 'SERVER_ERROR' ? 'service_unavailable' : 'unknown';
}
