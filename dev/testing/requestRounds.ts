import { act } from '@testing-library/react-native';
import type { MemoryApi } from '../memory-api/core';

/** A round is complete after this many intervals without a request. React renders after each. */
const IDLE_INTERVAL_COUNT = 8;
const IDLE_INTERVAL_MS = 50;

/**
 * Makes `api` delay every response. Call it before rendering. The returned function answers the
 * pending requests together until none follows, and returns the URLs of each such round.
 */
export function delayResponses(api: MemoryApi): () => Promise<string[][]> {
  const { adapter } = api;
  const pendingRequests: { url: string; respond: () => void }[] = [];
  api.adapter = async (config) => {
    await new Promise<void>((respond) => pendingRequests.push({ url: config.url ?? '', respond }));
    return adapter(config);
  };

  async function waitUntilIdle(): Promise<void> {
    const requestCount = pendingRequests.length;
    for (let index = 0; index < IDLE_INTERVAL_COUNT; index++) {
      await act(() => new Promise<void>((resolve) => setTimeout(resolve, IDLE_INTERVAL_MS)));
    }
    if (pendingRequests.length > requestCount) await waitUntilIdle();
  }

  return async function answerInRounds() {
    const rounds: string[][] = [];
    await waitUntilIdle();
    while (pendingRequests.length > 0) {
      const requests = pendingRequests.splice(0);
      rounds.push(requests.map(({ url }) => url));
      for (const { respond } of requests) respond();
      await waitUntilIdle();
    }
    return rounds;
  };
}
