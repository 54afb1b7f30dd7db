import moment from 'moment';
import type { User } from '@/lib/api/account';
import { getDeviceTimeZone } from '@/lib/format/deviceLocale';
import { getTimestampMs } from '@/lib/format/wallClock';
import type { OutboxSession } from '@/lib/offline/outboxTypes';
import { addDays, getLocalDate, getToday } from './time';

export const REMINDER_IDS = ['streakAtRisk', 'sessionRunning'] as const;

export type ReminderId = (typeof REMINDER_IDS)[number];

export type ReminderSettings = Record<ReminderId, boolean>;

const STREAK_REMINDER_HOUR = 18;
const SESSION_REMINDER_DELAY_MS = 3 * 60 * 60 * 1000;

/** The evening of the next date that needs a session, or null if there is no streak to keep. */
export function getStreakReminderTime(
  { currentStreak, lastSessionDate }: Pick<User, 'currentStreak' | 'lastSessionDate'>,
  outboxSessions: readonly OutboxSession[],
): number | null {
  const riddenDates = outboxSessions
    .filter(({ status, refusal }) => status !== 'discarded' && !refusal)
    .map(({ startedAt, park }) => getLocalDate(startedAt, park.timeZone));
  if (currentStreak > 0 && lastSessionDate) riddenDates.push(lastSessionDate);
  if (riddenDates.length === 0) return null;

  const today = getToday();
  const dueDate = riddenDates.some((date) => date >= today) ? addDays(today, 1) : today;
  return getTimestampMs(moment.utc(dueDate).hour(STREAK_REMINDER_HOUR), getDeviceTimeZone());
}

export function getSessionReminderTime({ startedAt }: OutboxSession): number {
  return Date.parse(startedAt) + SESSION_REMINDER_DELAY_MS;
}
