import Flame from 'lucide-react-native/icons/flame';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Stack, Tag, Text } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useStreakCalendar } from '@/hooks/sessions/useStreakCalendar';
import { addDays } from '@/lib/sessions/time';
import { StreakWeek } from './StreakWeek';

export function StreakCard() {
  const { t } = useTranslation('sessions');
  const { currentStreak, lastSessionDate, freezesAvailable } = useMe();
  const { today, queuedDates } = useStreakCalendar();
  const hasStreak = currentStreak > 0;

  function getHint() {
    const lastDate = lastSessionDate ?? '';
    if (lastDate >= today) return 'riddenToday';
    if (queuedDates.includes(today)) return 'queuedToday';
    if (!hasStreak) return 'start';
    return lastDate < addDays(today, -1) ? 'needsFreeze' : 'atRisk';
  }

  return (
    <Card>
      <Stack gap="md">
        <Row gap="md">
          <Icon
            icon={Flame}
            size={28}
            color={hasStreak ? 'streak' : 'textSecondary'}
            filled={hasStreak}
          />
          <Stack flex>
            <Text role="heading" variant="heading">
              {hasStreak ? t('streak.length', { count: currentStreak }) : t('streak.none')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`streak.hints.${getHint()}`)}
            </Text>
          </Stack>
          {freezesAvailable > 0 && (
            <Stack
              accessible
              role="img"
              aria-label={t('streak.freezes', { count: freezesAvailable })}
            >
              <Tag icon={Snowflake} color="freeze" label={String(freezesAvailable)} />
            </Stack>
          )}
        </Row>
        <StreakWeek />
      </Stack>
    </Card>
  );
}
