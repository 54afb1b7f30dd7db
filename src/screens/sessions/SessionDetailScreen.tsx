import { useTranslation } from 'react-i18next';
import { SessionLoadingScreen } from '@/components/sessions/SessionLoadingScreen';
import { SessionOverview } from '@/components/sessions/SessionOverview';
import { useOutboxSession } from '@/hooks/sessions/useOutbox';
import { useSession } from '@/hooks/sessions/useSession';
import { hasErrorCode } from '@/lib/api/ApiError';
import { toLoggedSession } from '@/lib/sessions/logRows';
import type { RootScreenProps } from '@/navigation/types';

export function SessionDetailScreen({ route }: RootScreenProps<'SessionDetail'>) {
  const { sessionId } = route.params;
  const { t } = useTranslation('sessions');
  const queuedSession = useOutboxSession(sessionId);
  const query = useSession(sessionId, { enabled: !queuedSession });

  if (queuedSession) return <SessionOverview session={toLoggedSession(queuedSession)} />;
  // A cached copy may have been deleted, or have left the free history window, since it was read.
  const isUnavailable = hasErrorCode(query.error, 'not_found', 'pro_required');
  if (!query.data || isUnavailable) {
    return <SessionLoadingScreen title={t('detail.title')} query={query} />;
  }
  return <SessionOverview session={query.data} />;
}
