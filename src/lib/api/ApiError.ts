import type { Schemas } from './types';

export type ErrorCode = Schemas['ErrorBody']['code'];
export type ErrorParams = Record<string, unknown>;

/** The API's error format, with any code: the transport has its own, and a newer server has more. */
export interface ErrorBody {
  code: string;
  message: string;
  params?: ErrorParams;
}

/** A failed request. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly params: ErrorParams;

  constructor(status: number, { code, message, params = {} }: ErrorBody) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.params = params;
  }

  /** No response arrived, or the server is down. */
  get isNetworkError(): boolean {
    return ['network_error', 'timeout', 'service_unavailable'].includes(this.code);
  }

  /** How long the server asked the client to wait, or 0. */
  get retryAfterMs(): number {
    return Number(this.params.retryAfterSeconds ?? 0) * 1000;
  }

  /** The same request may succeed later. */
  get isTransient(): boolean {
    return this.isNetworkError || this.status >= 500 || this.status === 408 || this.status === 429;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

export function isNetworkError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.isNetworkError;
}
