import { getCalendars } from 'expo-localization';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Text, TextButton } from '@/components/ui';
import { useIntensityColors } from '@/hooks/pro/useIntensityColors';
import type { AdvancedStats } from '@/lib/api/stats';
import { layOutDays } from '@/lib/pro/heatmap';
import { DaySheet } from './DaySheet';
import { Heatmap } from './Heatmap';
import { StatsCard } from './StatsCard';
import { Swatch } from './Swatch';

export function HeatmapCard({
  startDate,
  sessionCounts,
}: Pick<AdvancedStats, 'startDate' | 'sessionCounts'>) {
  const { t } = useTranslation('pro');
  const fills = useIntensityColors();
  const [selectedDate, setSelectedDate] = useState<string>();
  const days = useMemo(() => {
    // expo-localization numbers the weekdays from 1, which is Sunday.
    const firstWeekday = (getCalendars()[0].firstWeekday ?? 1) - 1;
    return layOutDays(startDate, sessionCounts, firstWeekday);
  }, [startDate, sessionCounts]);
  const rideDates = days.filter((day) => day.sessionCount > 0).map((day) => day.date);
  const totalCount = sessionCounts.reduce((total, count) => total + count, 0);

  return (
    <StatsCard
      title={t('heatmap.title')}
      action={
        totalCount > 0 && (
          <TextButton
            label={t('heatmap.browse')}
            onPress={() => setSelectedDate(rideDates.at(-1))}
          />
        )
      }
    >
      <Heatmap days={days} onSelect={setSelectedDate} />
      <Row wrap justify="space-between">
        <Text variant="caption" color="textSecondary">
          {t('sessionCount', { count: totalCount })}
        </Text>
        <Row aria-hidden gap="xs">
          <Text variant="caption" color="textSecondary">
            {t('heatmap.less')}
          </Text>
          {fills.map((fill) => (
            <Swatch key={fill} color={fill} />
          ))}
          <Text variant="caption" color="textSecondary">
            {t('heatmap.more')}
          </Text>
        </Row>
      </Row>
      {selectedDate && (
        <DaySheet date={selectedDate} rideDates={rideDates} onChangeDate={setSelectedDate} />
      )}
    </StatsCard>
  );
}
