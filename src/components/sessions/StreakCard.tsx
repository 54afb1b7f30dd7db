import Flame from 'lucide-react-native/icons/flame';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Stack, Tag, Text } from '@/components/ui';
import { useStreak } from '@/hooks/sessions/useStreak';
import { StreakWeek } from './StreakWeek';

export function StreakCard() {
  const { t } = useTranslation('sessions');
  const streak = useStreak();
  const { freezesAvailable } = streak;
  const hasStreak = streak.length > 0;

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
              {hasStreak ? t('streak.length', { count: streak.length }) : t('streak.none')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`streak.hints.${streak.hint}`)}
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
