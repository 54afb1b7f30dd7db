import { useTranslation } from 'react-i18next';
import { StatsView } from '@/components/pro/StatsView';
import { SessionLog } from '@/components/sessions/SessionLog';
import { Screen, SegmentedControl } from '@/components/ui';
import type { TabScreenProps } from '@/navigation/types';

const VIEWS = ['sessions', 'stats'] as const;

export function LogScreen({ navigation, route }: TabScreenProps<'Log'>) {
  const { t } = useTranslation(['sessions', 'common']);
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
    </Screen>
  );
}
