import { useTranslation } from 'react-i18next';
import { UpgradeCard } from '@/components/pro/UpgradeCard';
import { StatRow } from '@/components/ui';
import { useCanOpenPacks } from '@/hooks/offline/useCanOpenPacks';
import { useFormat } from '@/hooks/useFormat';
import { getUsedBytes, type StoredPacks } from '@/lib/offline/packs/packRows';
import { PackBenefits } from './PackBenefits';

function StorageSummary({ stored }: { stored: StoredPacks }) {
  const { t } = useTranslation('offline');
  const { formatBytes, formatNumber } = useFormat();
  const countryCount = stored.installed.length;
  const parkCount = stored.installed.reduce((sum, pack) => sum + pack.parkCount, 0);
  return (
    <StatRow
      stats={[
        { label: t('summary.countries', { count: countryCount }), value: countryCount },
        { label: t('summary.parks', { count: parkCount }), value: formatNumber(parkCount) },
        { label: t('summary.storage'), value: formatBytes(getUsedBytes(stored)) },
      ]}
    />
  );
}

/** The top of the Offline Maps screen: what packs are for, or what the stored ones take. */
export function PacksOverview({ stored }: { stored: StoredPacks }) {
  const { t } = useTranslation('offline');
  const canOpenPacks = useCanOpenPacks();

  if (stored.installed.length === 0) return <PackBenefits />;
  return (
    <>
      {!canOpenPacks && (
        <UpgradeCard
          benefit="offlineMaps"
          title={t('lapsed.title')}
          message={t('lapsed.message')}
        />
      )}
      <StorageSummary stored={stored} />
    </>
  );
}
