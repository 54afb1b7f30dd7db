import type { Reminder, Reminders } from '@/lib/device/reminders';

/** Records reminders and never displays them, for the preview and for tests. */
export function createMemoryReminders({ isGranted = true } = {}) {
  const scheduled = new Map<string, Reminder>();
  const reminders: Reminders = {
    requestPermission: async () => isGranted,
    schedule: async (reminder) => void scheduled.set(reminder.id, reminder),
    cancel: async (id) => void scheduled.delete(id),
  };
  return { ...reminders, scheduled };
}
