import { useTranslation } from 'react-i18next';
import { StatsView } from '@/components/pro/StatsView';
import { ProStatsPreloader } from '@/components/pro/stats/ProStatsPreloader';
import { SessionLog } from '@/components/sessions/SessionLog';
import { Screen, SegmentedControl } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import type { TabScreenProps } from '@/navigation/types';

const VIEWS = ['sessions', 'stats'] as const;

export function LogScreen({ navigation, route }: TabScreenProps<'Log'>) {
  const { t } = useTranslation(['sessions', 'common']);
  const { isPro } = useMe();
  const { view = 'sessions', ...filters } = route.params ?? {};

  const controls = (
    <SegmentedControl
      label={t('log.view')}
      options={VIEWS.map((value) => ({ value, label: t(`log.views.${value}`) }))}
      value={view}
      onChange={(view) => navigation.setParams({ view })}
    />
  );
  return (
    <Screen header="large" title={t('common:tabs.log')} controls={controls}>
      {view === 'sessions' ? (
        <SessionLog filters={filters} onFiltersChange={navigation.setParams} />
      ) : (
        <StatsView />
      )}
      {view === 'stats' && isPro && <ProStatsPreloader />}
    </Screen>
  );
}
