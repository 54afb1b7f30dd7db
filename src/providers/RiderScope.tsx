import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Provider as JotaiProvider } from 'jotai';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { RetryBanner } from '@/components/shell/RetryBanner';
import { ScreenBannerContext, ToastHost } from '@/components/ui';
import { createPersistOptions } from '@/lib/query/persistence';
import { createQueryClient } from '@/lib/query/queryClient';

const retryBanner = <RetryBanner />;

/** The query cache and feature atoms of one rider. Key it by `userId`, so riders share nothing. */
export function RiderScope({ userId, children }: { userId?: string; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const isMountedRef = useRef(false);
  const [persistOptions] = useState(() =>
    userId ? createPersistOptions(userId, () => isMountedRef.current) : undefined,
  );

  // A late write must not restore the cache after a sign-out, or overwrite that of a later scope.
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const content = (
    <JotaiProvider>
      <ScreenBannerContext value={userId ? retryBanner : null}>{children}</ScreenBannerContext>
      <ToastHost />
    </JotaiProvider>
  );
  return persistOptions ? (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {content}
    </PersistQueryClientProvider>
  ) : (
    <QueryClientProvider client={queryClient}>{content}</QueryClientProvider>
  );
}
