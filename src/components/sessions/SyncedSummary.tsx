import Flame from 'lucide-react-native/icons/flame';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ParkQuestionCard } from '@/components/community/ParkQuestionCard';
import { UnlockedBadgeCard } from '@/components/pro/UnlockedBadgeCard';
import { Banner, Card, StatRow } from '@/components/ui';
import { durations } from '@/constants';
import { useFormat } from '@/hooks/useFormat';
import type { SessionSummary } from '@/lib/api/sessions';
import { triggerHaptic } from '@/lib/haptics';
import { getDurationSeconds } from '@/lib/sessions/time';
import { ReminderPrompt } from './ReminderPrompt';
import { StreakCount } from './StreakCount';
import { StreakWeek } from './StreakWeek';
import { SummaryHero } from './SummaryHero';

function useStreakMessage(summary: SessionSummary): string {
  const { t } = useTranslation('sessions');
  const { formatLocalDate } = useFormat();
  const { previousStreak, currentStreak, frozenDates, freezesAvailable } = summary;

  if (frozenDates.length > 0) {
    const [first, last] = [frozenDates[0], frozenDates.at(-1)].map((date = '') =>
      formatLocalDate(date, 'weekdayName'),
    );
    return t('summary.frozen', { count: frozenDates.length, first, last, freezesAvailable });
  }
  if (currentStreak === previousStreak) return t('summary.unchanged');
  if (currentStreak <= 1) return t('summary.started');
  return t('summary.extended', { previousStreak });
}

/** What the session changed, as the server computed it. */
export function SyncedSummary({ summary }: { summary: SessionSummary }) {
  const { t } = useTranslation('sessions');
  const { formatDuration, formatNumber } = useFormat();
  const { session, previousStreak, currentStreak } = summary;

  useEffect(() => triggerHaptic('success'), []);

  return (
    <>
      <SummaryHero
        icon={Flame}
        color="streak"
        count={<StreakCount previousCount={previousStreak} count={currentStreak} />}
        title={t('summary.dayStreak', { count: currentStreak })}
        message={useStreakMessage(summary)}
      />
      <Card>
        <StreakWeek />
      </Card>
      <StatRow
        stats={[
          { label: t('rideTime'), value: formatDuration(getDurationSeconds(session)) },
          { label: t('summary.sessions'), value: formatNumber(summary.totalSessions) },
          { label: t('summary.parks'), value: formatNumber(summary.parksVisited) },
        ]}
      />
      {summary.badges.map((badge, index) => (
        <UnlockedBadgeCard
          key={badge.id}
          badge={badge}
          delayMs={durations.celebration + index * durations.medium}
        />
      ))}
      {summary.isFirstVisit && (
        <Banner
          icon={MapPinPlus}
          message={t('summary.firstVisit', { parkName: session.park.name })}
        />
      )}
      <ReminderPrompt />
      <ParkQuestionCard parkId={session.park.id} />
    </>
  );
}
