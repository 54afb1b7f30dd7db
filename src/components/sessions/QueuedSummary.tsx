import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Card, StatRow } from '@/components/ui';
import { useSessionPhotos } from '@/hooks/photos/useSessionPhotos';
import { useConnection } from '@/hooks/useConnection';
import { useFormat } from '@/hooks/useFormat';
import { translateErrorCode } from '@/lib/i18n/errorMessage';
import type { OutboxSession } from '@/lib/offline/outboxTypes';
import { toLoggedSession } from '@/lib/sessions/logRows';
import { getDurationSeconds } from '@/lib/sessions/time';
import { SessionCard } from './SessionCard';
import { StreakWeek } from './StreakWeek';
import { SummaryHero } from './SummaryHero';

/** The summary of a session that the server has not accepted: what the device itself knows. */
export function QueuedSummary({ session }: { session: OutboxSession }) {
  const { t } = useTranslation('sessions');
  const { formatDuration } = useFormat();
  const { isOffline } = useConnection();
  const photos = useSessionPhotos(session.id);
  const { refusal } = session;

  return (
    <>
      {refusal ? (
        <SummaryHero
          icon={CircleAlert}
          color="danger"
          title={t('summary.refused.title')}
          message={t('summary.refused.message', {
            reason: translateErrorCode(refusal.code, refusal.params),
          })}
        />
      ) : (
        <SummaryHero
          icon={CircleCheck}
          color="success"
          title={t('summary.saved')}
          message={t(isOffline ? 'summary.offline' : 'summary.syncing')}
        />
      )}
      <Card>
        <StreakWeek />
      </Card>
      <StatRow
        stats={[
          { label: t('rideTime'), value: formatDuration(getDurationSeconds(session)) },
          { label: t('tricks.title'), value: session.details.trickTags.length },
          { label: t('photos.title'), value: photos.length },
        ]}
      />
      <SessionCard session={toLoggedSession(session)} isLink={false} />
    </>
  );
}
