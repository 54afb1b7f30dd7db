import { ApiError } from './ApiError';
import { REQUEST_TIMEOUT_MS } from './transport';

const RETRY_DELAYS_MS = [300, 900];

/**
 * Repeats `send` after a transient error, waiting at least as long as Retry-After asks. No attempt
 * starts later than one request timeout after the first, so the rider gets an answer promptly.
 */
export async function retryWithBackoff<Data>(send: () => Promise<Data>): Promise<Data> {
  const deadline = Date.now() + REQUEST_TIMEOUT_MS;
  for (const backoffMs of RETRY_DELAYS_MS) {
    try {
      return await send();
    } catch (error) {
      if (!(error instanceof ApiError && error.isTransient)) throw error;
      const delayMs = Math.max(backoffMs, error.retryAfterMs);
      if (Date.now() + delayMs >= deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return send();
}
