import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/hooks/account/useMe';
import { getAuthSession } from '@/lib/auth/authSession';
import { useDependencies } from '@/lib/dependencies';
import {
  getSessionReminderTime,
  getStreakReminderTime,
  type ReminderId,
} from '@/lib/sessions/reminders';
import { isOutboxLoadedAtom, outboxAtom } from '@/lib/stores/outbox';
import { useActiveSession } from './useOutbox';
import { useReminderSettings } from './useReminderSettings';

/** Keeps reminder `id` scheduled at `timestampMs`, or cancelled while that is null. */
function useScheduledReminder(id: ReminderId, timestampMs: number | null, parkName?: string) {
  const { t } = useTranslation('sessions');
  const { reminders } = useDependencies();
  const { id: userId } = useMe();
  const { settings, isLoaded } = useReminderSettings();
  const isReady = useAtomValue(isOutboxLoadedAtom) && isLoaded;
  const dueTimeMs = settings[id] ? timestampMs : null;
  const title = t(`reminders.${id}.notificationTitle`);
  const body = t(`reminders.${id}.notificationBody`, { parkName });

  useEffect(() => {
    if (!isReady) return;
    let isCurrent = true;
    // Cancelling first also removes a displayed notification, which scheduling would leave.
    reminders.cancel(id).then(async () => {
      if (isCurrent && dueTimeMs !== null && dueTimeMs > Date.now()) {
        await reminders.schedule({ id, title, body, timestampMs: dueTimeMs });
      }
    });
    return () => {
      isCurrent = false;
      // Android also unmounts the app when its activity closes, and the reminder must outlast that.
      if (getAuthSession()?.userId !== userId) void reminders.cancel(id);
    };
  }, [reminders, id, userId, isReady, dueTimeMs, title, body]);
}

/** Schedules the reminders that apply and cancels the others. Mount it once. */
export function useReminderSync(): void {
  const me = useMe();
  const { sessions } = useAtomValue(outboxAtom);
  const activeSession = useActiveSession();
  useScheduledReminder('streakAtRisk', getStreakReminderTime(me, sessions));
  useScheduledReminder(
    'sessionRunning',
    activeSession ? getSessionReminderTime(activeSession) : null,
    activeSession?.park.name,
  );
}
