import { type AxiosAdapter, AxiosError } from 'axios';

/** A linear congruential generator of numbers in [0, 1), so that a failing run can be repeated. */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

export type Fault = 'dropRequest' | 'loseResponse';

/** Wraps `adapter`, failing each request for which `pickFault` returns a fault. */
export function createFaultyAdapter(
  adapter: AxiosAdapter,
  pickFault: (request: { method?: string; url?: string }) => Fault | undefined,
): AxiosAdapter {
  return async (config) => {
    const fault = pickFault(config);
    if (!fault) return adapter(config);
    if (fault === 'loseResponse') await Promise.allSettled([adapter(config)]);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
}
