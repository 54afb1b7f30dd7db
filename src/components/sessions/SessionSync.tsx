import { useLog, useTrickHistories } from '@/hooks/sessions/useLog';
import { useOutboxSync } from '@/hooks/sessions/useOutboxSync';
import { useReminderSync } from '@/hooks/sessions/useReminderSync';
import { useStreakCalendar } from '@/hooks/sessions/useStreakCalendar';

/** The background work of sessions. It is a component, so that it re-renders nothing else. */
export function SessionSync() {
  useOutboxSync();
  useReminderSync();
  // These stay cached for a park with no signal, even if the rider has not opened Log.
  useLog();
  useStreakCalendar();
  useTrickHistories();
  return null;
}
