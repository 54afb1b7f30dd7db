import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveSession, useOutboxSession } from '@/hooks/sessions/useOutbox';
import type { OutboxSession } from '@/lib/offline/outboxTypes';
import { isOutboxLoadedAtom, queuedSessionsAtom } from '@/lib/stores/outbox';
import { NoActiveSession } from './NoActiveSession';
import { SessionLoadingScreen } from './SessionLoadingScreen';

/**
 * Renders `children` with the session that was active when the screen opened. It keeps doing so
 * after the rider ends or discards it, so that the screen does not change while it closes.
 */
export function ActiveSessionGate({
  children,
}: {
  children: (session: OutboxSession) => ReactElement;
}) {
  const { t } = useTranslation('sessions');
  const isLoaded = useAtomValue(isOutboxLoadedAtom);
  const activeSession = useActiveSession();
  // The server may refuse a check-in before this screen has opened.
  const refusedCheckIn = useAtomValue(queuedSessionsAtom).find(({ status }) => status === 'active');
  const [sessionId, setSessionId] = useState(activeSession?.id);
  const session = useOutboxSession(sessionId ?? refusedCheckIn?.id);
  if (!sessionId && activeSession) setSessionId(activeSession.id);

  if (!isLoaded) return <SessionLoadingScreen title={t('detail.title')} />;
  if (!session || session.refusal || session.status === 'expired') {
    return <NoActiveSession refusal={session?.refusal} />;
  }
  return children(session);
}
