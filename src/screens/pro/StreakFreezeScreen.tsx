import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import Repeat from 'lucide-react-native/icons/repeat';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { FreezeBalance } from '@/components/pro/FreezeBalance';
import { skeletons } from '@/components/pro/skeletons';
import {
  Banner,
  Button,
  Icon,
  ListGroup,
  ListRow,
  QueryContent,
  Screen,
  SectionHeader,
} from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useOpenExplore } from '@/hooks/explore/useOpenExplore';
import { useFreezeStatus } from '@/hooks/pro/useStats';
import { useFormat } from '@/hooks/useFormat';
import type { RootScreenProps } from '@/navigation/types';

const RULES = [
  { key: 'automatic', icon: Zap },
  { key: 'wholeGap', icon: CalendarCheck },
  { key: 'monthly', icon: Repeat },
] as const;

function CoveredDates({ dates }: { dates: string[] }) {
  const { t } = useTranslation('pro');
  const { formatLocalDate } = useFormat();
  return (
    <>
      <SectionHeader title={t('freeze.coveredTitle')} />
      {dates.length > 0 ? (
        <ListGroup>
          {dates.map((date) => (
            <ListRow
              key={date}
              leading={<Icon icon={Snowflake} color="freeze" />}
              title={formatLocalDate(date, 'long')}
            />
          ))}
        </ListGroup>
      ) : (
        <Banner icon={Snowflake} message={t('freeze.noneCovered')} />
      )}
    </>
  );
}

export function StreakFreezeScreen({ navigation }: RootScreenProps<'StreakFreeze'>) {
  const { t } = useTranslation('pro');
  const { isPro } = useMe();
  const openExplore = useOpenExplore();
  const query = useFreezeStatus();
  const openPaywall = () => navigation.navigate('Paywall', { benefit: 'freeze' });

  return (
    <Screen
      scroll
      title={t('freeze.title')}
      onRefresh={query.refetch}
      footer={isPro ? undefined : <Button label={t('goPro')} onPress={openPaywall} />}
    >
      <QueryContent query={query} skeleton={skeletons.summaryAndList}>
        {(status) => (
          <>
            <FreezeBalance status={status} />
            {status.pendingDates.length > 0 && (
              <Banner
                tone="warning"
                icon={Flame}
                message={t('freeze.pending', { count: status.pendingDates.length })}
                actionLabel={t('findPark')}
                onAction={() => openExplore()}
              />
            )}
            <SectionHeader title={t('freeze.rulesTitle')} />
            <ListGroup>
              {RULES.map(({ key, icon }) => (
                <ListRow
                  key={key}
                  icon={icon}
                  title={t(`freeze.rules.${key}Title`)}
                  subtitle={t(`freeze.rules.${key}`, { total: status.freezesPerMonth })}
                />
              ))}
            </ListGroup>
            {(isPro || status.frozenDates.length > 0) && (
              <CoveredDates dates={status.frozenDates} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
