import { useTranslation } from 'react-i18next';
import { QueryContent, StatRow } from '@/components/ui';
import { useAdvancedStats } from '@/hooks/pro/useStats';
import { useFormat } from '@/hooks/useFormat';
import { skeletons } from '../skeletons';
import { HeatmapCard } from './HeatmapCard';
import { StateMapCard } from './StateMapCard';
import { TopLists } from './TopLists';

export function ProStats() {
  const { t } = useTranslation('pro');
  const { formatDuration, formatNumber } = useFormat();
  const query = useAdvancedStats();
  return (
    <QueryContent compact query={query} skeleton={skeletons.proStats}>
      {(stats) => (
        <>
          <HeatmapCard startDate={stats.startDate} sessionCounts={stats.sessionCounts} />
          <StatRow
            stats={[
              { label: t('stats.perWeek'), value: formatNumber(stats.sessionsPerWeek, 1) },
              {
                label: t('stats.averageLength'),
                value:
                  stats.averageSessionSeconds === null
                    ? '–'
                    : formatDuration(stats.averageSessionSeconds),
              },
            ]}
          />
          <StateMapCard />
          <TopLists topParks={stats.topParks} topTricks={stats.topTricks} />
        </>
      )}
    </QueryContent>
  );
}
