import type { MonthTotal, RideSession } from '@/lib/api/sessions';
import type { OutboxSession, Refusal } from '@/lib/offline/outboxTypes';
import { getAutoCloseTimeMs } from './limits';
import { getLocalDate } from './time';

/** A session as Log and its detail screen show it, whether or not the server has it yet. */
export interface LoggedSession extends RideSession {
  isQueued?: boolean;
  refusal?: Refusal | null;
}

export type LogRow =
  | { kind: 'queueHeader'; key: string }
  | { kind: 'monthHeader'; key: string; total: MonthTotal }
  | { kind: 'session'; key: string; session: LoggedSession };

export function toLoggedSession(session: OutboxSession): LoggedSession {
  const { id, park, startedAt, endedAt, status, details, refusal } = session;
  const isOverLimit = endedAt !== null && Date.parse(endedAt) > getAutoCloseTimeMs(session);
  return {
    ...details,
    id,
    park,
    state: 'completed',
    startedAt,
    endedAt,
    localDate: getLocalDate(startedAt, park.timeZone),
    isAutoClosed: status === 'expired' || isOverLimit,
    photoIds: [],
    isQueued: true,
    refusal,
  };
}

/** Lists the sessions that are still on the device, then the server's under a header a month. */
export function createLogRows(
  queuedSessions: readonly OutboxSession[],
  items: readonly { session: RideSession; monthTotal?: MonthTotal }[],
): LogRow[] {
  const rows: LogRow[] = [];
  if (queuedSessions.length > 0) rows.push({ kind: 'queueHeader', key: 'queue' });
  for (const session of queuedSessions) {
    rows.push({ kind: 'session', key: session.id, session: toLoggedSession(session) });
  }

  // After a lost response, or an automatic close, the server lists a session that is still queued.
  const queuedIds = new Set(queuedSessions.map(({ id }) => id));
  let currentMonth: string | undefined;
  for (const { session, monthTotal } of items) {
    if (queuedIds.has(session.id)) continue;
    if (monthTotal && monthTotal.month !== currentMonth) {
      currentMonth = monthTotal.month;
      rows.push({ kind: 'monthHeader', key: currentMonth, total: monthTotal });
    }
    rows.push({ kind: 'session', key: session.id, session });
  }
  return rows;
}
