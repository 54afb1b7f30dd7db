import { useAtom } from 'jotai';
import { useState } from 'react';
import { useMe } from '@/hooks/account/useMe';
import { useDependencies } from '@/lib/dependencies';
import type { ReminderSettings } from '@/lib/sessions/reminders';
import { createStoredAtom } from '@/lib/stores/createStoredAtom';

const settingsByUserAtom = createStoredAtom<Record<string, ReminderSettings>>(
  'rollcall.reminders',
  {},
);

export const REMINDERS_OFF: ReminderSettings = { streakAtRisk: false, sessionRunning: false };

export function useReminderSettings() {
  const { id: userId } = useMe();
  const { reminders } = useDependencies();
  const [settingsByUser, setSettingsByUser] = useAtom(settingsByUserAtom);
  const [isPermissionRefused, setIsPermissionRefused] = useState(false);
  const settings = settingsByUser?.[userId] ?? REMINDERS_OFF;

  /** Turning a reminder on asks for permission first, and changes nothing if that is refused. */
  async function updateSettings(changes: Partial<ReminderSettings>): Promise<boolean> {
    const isAllowed =
      !Object.values(changes).includes(true) || (await reminders.requestPermission());
    setIsPermissionRefused(!isAllowed);
    if (isAllowed) {
      await setSettingsByUser({ ...settingsByUser, [userId]: { ...settings, ...changes } });
    }
    return isAllowed;
  }

  function deleteSettings(): Promise<void> {
    const { [userId]: _deleted, ...otherSettings } = settingsByUser ?? {};
    return setSettingsByUser(otherSettings);
  }

  return {
    settings,
    isLoaded: settingsByUser !== undefined,
    hasAnswered: settingsByUser?.[userId] !== undefined,
    isPermissionRefused,
    updateSettings,
    deleteSettings,
  };
}
