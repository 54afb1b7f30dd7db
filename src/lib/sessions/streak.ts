import moment from 'moment';
import type { User } from '@/lib/api/account';

type StreakProgress = Pick<User, 'currentStreak' | 'lastSessionDate' | 'freezesAvailable'>;

export interface StreakStatus {
  length: number;
  freezesAvailable: number;
  hint: 'riddenToday' | 'queuedToday' | 'start' | 'needsFreeze' | 'atRisk';
}

function countMissedDays(lastSessionDate: string | null, date: string): number {
  return lastSessionDate ? moment.utc(date).diff(moment.utc(lastSessionDate), 'days') - 1 : 0;
}

/** The progress after a session on `date`. The server settles one that is not the latest. */
function addSessionDate(progress: StreakProgress, date: string): StreakProgress {
  const { currentStreak, lastSessionDate, freezesAvailable } = progress;
  if (lastSessionDate && date <= lastSessionDate) return progress;
  const missedDayCount = countMissedDays(lastSessionDate, date);
  const isContinued = missedDayCount <= freezesAvailable;
  return {
    currentStreak: isContinued ? currentStreak + 1 : 1,
    lastSessionDate: date,
    freezesAvailable: isContinued ? freezesAvailable - missedDayCount : freezesAvailable,
  };
}

/** The streak as of `today`. With no signal, `synced` may be days old and lack `queuedDates`. */
export function getStreakStatus(
  synced: StreakProgress,
  queuedDates: readonly string[],
  today: string,
): StreakStatus {
  const progress = [...queuedDates].sort().reduce(addSessionDate, synced);
  const { currentStreak: length, lastSessionDate, freezesAvailable } = progress;
  if (lastSessionDate && lastSessionDate >= today) {
    const isSynced = lastSessionDate === synced.lastSessionDate;
    return { length, freezesAvailable, hint: isSynced ? 'riddenToday' : 'queuedToday' };
  }

  const missedDayCount = countMissedDays(lastSessionDate, today);
  if (length === 0 || missedDayCount > freezesAvailable) {
    return { length: 0, freezesAvailable, hint: 'start' };
  }
  return { length, freezesAvailable, hint: missedDayCount > 0 ? 'needsFreeze' : 'atRisk' };
}
