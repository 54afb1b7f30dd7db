import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { emitResume, setOffline } from '@/lib/connection';
import { useDependencies } from '@/lib/dependencies';

/** Reports network and foreground changes to the query cache and to resume listeners. */
export function useConnectionMonitor(): void {
  const { network } = useDependencies();

  useEffect(
    () =>
      network.subscribe((isConnected) => {
        setOffline(!isConnected);
        onlineManager.setOnline(isConnected);
        if (isConnected) emitResume();
      }),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') emitResume();
    });
    return () => subscription.remove();
  }, []);
}
