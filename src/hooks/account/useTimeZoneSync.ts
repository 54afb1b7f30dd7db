import { useEffect } from 'react';
import { subscribeToResume } from '@/lib/connection';
import { getDeviceTimeZone } from '@/lib/format/deviceLocale';
import { useUpdatePreferences } from './useUpdatePreferences';

/** Sends the device's time zone when it differs from the server's, at start and on each resume. */
export function useTimeZoneSync(serverTimeZone: string | undefined): void {
  const { mutate } = useUpdatePreferences();

  useEffect(() => {
    if (!serverTimeZone) return;
    function syncTimeZone(): void {
      const timeZone = getDeviceTimeZone();
      if (timeZone && timeZone !== serverTimeZone) mutate({ timeZone });
    }
    syncTimeZone();
    return subscribeToResume(syncTimeZone);
  }, [serverTimeZone, mutate]);
}
