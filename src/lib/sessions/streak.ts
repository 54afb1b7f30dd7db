import moment from 'moment';
import type { User } from '@/lib/api/account';

type StreakProgress = Pick<User, 'currentStreak' | 'lastSessionDate' | 'freezesAvailable'>;

interface StreakStatus {
  length: number;
  hint: 'riddenToday' | 'queuedToday' | 'start' | 'needsFreeze' | 'atRisk';
}

/** The streak as of `today`. With no signal, `progress` may be days old and lack `queuedDates`. */
export function getStreakStatus(
  { currentStreak, lastSessionDate, freezesAvailable }: StreakProgress,
  queuedDates: readonly string[],
  today: string,
): StreakStatus {
  if (lastSessionDate && lastSessionDate >= today)
    return { length: currentStreak, hint: 'riddenToday' };
  if (queuedDates.includes(today)) return { length: currentStreak, hint: 'queuedToday' };

  const lastDate = [lastSessionDate ?? '', ...queuedDates].sort().at(-1);
  const missedDayCount = moment.utc(today).diff(moment.utc(lastDate || today), 'days') - 1;
  if (currentStreak === 0 || missedDayCount > freezesAvailable) return { length: 0, hint: 'start' };
  return { length: currentStreak, hint: missedDayCount > 0 ? 'needsFreeze' : 'atRisk' };
}
