import type { LinkingOptions } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { Linking } from 'react-native';
import { REDIRECT_PATH } from '@/lib/auth/signIn';
import { LINK_PREFIX } from '@/lib/links';
import { linkConfig } from './linkConfig';
import type { RootStackParamList } from './types';

export type AppLinking = LinkingOptions<RootStackParamList>;

/** Delivers each link once. One that arrives before sign-in is held until the tabs open. */
export function useLinking(): AppLinking {
  // Undefined until the URL that launched the app has been delivered or superseded.
  const pendingUrl = useRef<string | null>(undefined);
  const openUrl = useRef<(url: string) => void>(undefined);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(LINK_PREFIX + REDIRECT_PATH)) return;
      if (openUrl.current) openUrl.current(url);
      else pendingUrl.current = url;
    });
    return () => subscription.remove();
  }, []);

  return useMemo(
    () => ({
      prefixes: [LINK_PREFIX],
      config: linkConfig,
      getInitialURL() {
        const url = pendingUrl.current === undefined ? Linking.getInitialURL() : pendingUrl.current;
        pendingUrl.current = null;
        return url;
      },
      subscribe(listener) {
        openUrl.current = listener;
        return () => {
          openUrl.current = undefined;
        };
      },
    }),
    [],
  );
}
