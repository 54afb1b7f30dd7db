import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps the query out of device storage. */
      persist?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The device's network state can be wrong, so a request is always attempted.
        networkMode: 'always',
        // A result from the park store counts as fresh, and must be replaced too.
        refetchOnReconnect: 'always',
        // A failed read shows the retry banner at once and keeps its cached data.
        retry: false,
        staleTime: 30_000,
        gcTime: 24 * 60 * 60 * 1000,
      },
      // The API client retries writes itself.
      mutations: { networkMode: 'always' },
    },
  });
}
