import moment from 'moment';
import { addDays } from '@/lib/sessions/time';

const MAX_LEVEL = 3;

export const CELL_SIZE = 14;
export const CELL_STEP = 17;

export interface HeatmapDay {
  date: string;
  sessionCount: number;
  /** From 0, for no session, to 3. */
  level: number;
  /** The top left corner of the day's cell. */
  x: number;
  y: number;
}

/** One column a week, oldest first. `firstWeekday` is the top row: 0 is Sunday. */
export function layOutDays(
  startDate: string,
  sessionCounts: number[],
  firstWeekday: number,
): HeatmapDay[] {
  const firstRow = (moment.utc(startDate).day() - firstWeekday + 7) % 7;
  // The rider's busiest days get the top level, even at one session a day.
  const levelOffset = MAX_LEVEL - Math.min(Math.max(...sessionCounts), MAX_LEVEL);
  return sessionCounts.map((sessionCount, index) => ({
    date: addDays(startDate, index),
    sessionCount,
    level: sessionCount > 0 ? Math.min(sessionCount + levelOffset, MAX_LEVEL) : 0,
    x: Math.floor((firstRow + index) / 7) * CELL_STEP,
    y: ((firstRow + index) % 7) * CELL_STEP,
  }));
}

/** The day nearest to a touch, if within `maxDistance`: a cell is smaller than a fingertip. */
export function findNearestDay(
  days: HeatmapDay[],
  point: { x: number; y: number },
  maxDistance: number,
): HeatmapDay | undefined {
  const getDistance = ({ x, y }: HeatmapDay) =>
    Math.hypot(x + CELL_SIZE / 2 - point.x, y + CELL_SIZE / 2 - point.y);
  return days
    .filter((day) => getDistance(day) <= maxDistance)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
