import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useDependencies } from '@/lib/dependencies';
import { type Databases, DatabasesContext } from '@/lib/offline/databases';
import { loadDeviceState } from '@/lib/startup';
import { useAppFonts } from '@/lib/theme';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until fonts, settings, the token and the databases have loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const dependencies = useDependencies();
  const areFontsReady = useAppFonts();
  const [result, setResult] = useState<PromiseSettledResult<Databases>>();
  const isSettled = areFontsReady && result !== undefined;

  useEffect(() => {
    loadDeviceState(dependencies).then(
      (value) => setResult({ status: 'fulfilled', value }),
      (reason: unknown) => setResult({ status: 'rejected', reason }),
    );
  }, [dependencies]);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (result.status === 'rejected') throw result.reason;
  return <DatabasesContext value={result.value}>{children}</DatabasesContext>;
}
