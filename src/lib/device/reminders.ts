export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Must be in the future. */
  timestampMs: number;
}

/** Local notifications. */
export interface Reminders {
  /** Resolves to whether notifications are allowed. It prompts only while the system allows it. */
  requestPermission(): Promise<boolean>;
  /** Replaces any scheduled reminder with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  /** Removes the reminder, whether it is scheduled or already displayed. */
  cancel(id: string): Promise<void>;
}
