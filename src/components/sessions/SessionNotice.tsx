import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useOutbox, useOutboxSession } from '@/hooks/sessions/useOutbox';
import { translateErrorCode } from '@/lib/i18n/errorMessage';
import type { LoggedSession } from '@/lib/sessions/logRows';

/** Says that a session was refused, is waiting to sync, or was closed automatically. */
export function SessionNotice({ session }: { session: LoggedSession }) {
  const { t } = useTranslation(['sessions', 'common']);
  const navigation = useNavigation();
  const outbox = useOutbox();
  const outboxSession = useOutboxSession(session.id);

  if (outboxSession?.refusal) {
    const { code, params } = outboxSession.refusal;
    // Retrying a check-in that never ended would restart its timer.
    const canRetry = outboxSession.status !== 'active';
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        message={t('detail.refused', { reason: translateErrorCode(code, params) })}
        actionLabel={canRetry ? t('common:retry') : undefined}
        onAction={() => outbox.setSessionRefusal(outboxSession, null)}
      />
    );
  }
  if (outboxSession) return <Banner icon={CloudUpload} message={t('detail.waiting')} />;
  if (!session.isAutoClosed) return null;
  return (
    <Banner
      tone="warning"
      icon={TimerOff}
      message={t(session.isPrivate ? 'detail.autoClosedPrivate' : 'detail.autoClosed')}
      actionLabel={t('detail.setEnd')}
      onAction={() => navigation.navigate('EditSession', { sessionId: session.id })}
    />
  );
}
