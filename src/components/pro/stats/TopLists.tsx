import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import type { AdvancedStats } from '@/lib/api/stats';
import { BarRow } from './BarRow';
import { StatsCard } from './StatsCard';

interface RankedItem {
  /** Only a park has an id. */
  id?: string;
  name: string;
  sessionCount: number;
}

function RankedList({ items }: { items: RankedItem[] }) {
  const { t } = useTranslation('pro');
  const navigation = useNavigation();
  const highestCount = Math.max(...items.map((item) => item.sessionCount));

  function openItem({ id, name }: RankedItem) {
    if (id) navigation.navigate('ParkDetail', { parkId: id });
    else navigation.navigate('Tabs', { screen: 'Log', params: { view: 'sessions', trick: name } });
  }

  return (
    <View>
      {items.map((item) => (
        <BarRow
          key={item.id ?? item.name}
          title={item.name}
          value={t('sessionCount', { count: item.sessionCount })}
          progress={item.sessionCount / highestCount}
          onPress={() => openItem(item)}
        />
      ))}
    </View>
  );
}

export function TopLists({ topParks, topTricks }: Pick<AdvancedStats, 'topParks' | 'topTricks'>) {
  const { t } = useTranslation('pro');
  if (topParks.length === 0) return null;
  return (
    <>
      <StatsCard title={t('stats.topParks')}>
        <RankedList items={topParks} />
      </StatsCard>
      <StatsCard title={t('stats.topTricks')}>
        {topTricks.length > 0 ? (
          <RankedList items={topTricks} />
        ) : (
          <Text color="textSecondary">{t('stats.noTricks')}</Text>
        )}
      </StatsCard>
    </>
  );
}
