import { useQueryClient } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, QueryContent, type Stat, StatRow, useRefreshControl } from '@/components/ui';
import { spacing } from '@/constants';
import { useInvalidateMe, useMe } from '@/hooks/account/useMe';
import { useOpenExplore } from '@/hooks/explore/useOpenExplore';
import { statsQueryKey, useBasicStats } from '@/hooks/pro/useStats';
import { useStreak } from '@/hooks/sessions/useStreak';
import { useFormat } from '@/hooks/useFormat';
import { skeletons } from './skeletons';
import { LockedStats } from './stats/LockedStats';
import { ProStats } from './stats/ProStats';
import { ProStatsPreloader } from './stats/ProStatsPreloader';
import { YearInReviewCard } from './stats/YearInReviewCard';

/** The Stats half of the Log tab. It scrolls, inside the screen margins. */
export function StatsView() {
  const { t } = useTranslation('pro');
  const { formatNumber } = useFormat();
  const { isPro, longestStreak } = useMe();
  const streak = useStreak();
  const invalidateMe = useInvalidateMe();
  const queryClient = useQueryClient();
  const openExplore = useOpenExplore();
  const stats = useBasicStats();
  const refreshControl = useRefreshControl(() =>
    Promise.all([queryClient.invalidateQueries({ queryKey: statsQueryKey }), invalidateMe()]),
  );
  const proStats: Stat[] = isPro
    ? [{ label: t('stats.longest'), value: Math.max(longestStreak, streak.length) }]
    : [];

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      <QueryContent query={stats} skeleton={skeletons.stats}>
        {({ totalSessions, parksVisited, reviewYears }) =>
          totalSessions === 0 ? (
            <EmptyState
              sky="ocean"
              terrain="pumpTrack"
              icon={ChartColumn}
              title={t('stats.emptyTitle')}
              message={t('stats.emptyMessage')}
              actionLabel={t('findPark')}
              onAction={() => openExplore()}
            />
          ) : (
            <>
              <StatRow
                stats={[
                  { label: t('stats.streak'), value: streak.length, color: 'streak' },
                  ...proStats,
                  { label: t('stats.sessions'), value: formatNumber(totalSessions) },
                  { label: t('stats.parks'), value: formatNumber(parksVisited) },
                ]}
              />
              {isPro ? <ProStats /> : <LockedStats />}
              <YearInReviewCard year={reviewYears[0]} />
            </>
          )
        }
      </QueryContent>
      {isPro && <ProStatsPreloader />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
  },
});
