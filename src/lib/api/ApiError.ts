export type ErrorParams = Record<string, unknown>;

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

  /** The same request may succeed later. */
  get isTransient(): boolean {
    return this.isNetworkError || this.status >= 500 || this.status === 408 || this.status === 429;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isNetworkError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.isNetworkError;
}
