import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Card, Row, Stack, Text } from '@/components/ui';
import { durations } from '@/constants';
import { useBadgeText } from '@/hooks/pro/useBadgeText';
import type { Badge } from '@/lib/api/badges';
import { triggerHaptic } from '@/lib/haptics';
import { BadgeEmblem, RARITY_COLORS } from './BadgeEmblem';

/** Celebrates a badge that a session has just unlocked. */
export function UnlockedBadgeCard({ badge }: { badge: Badge }) {
  const { t } = useTranslation('pro');
  const { getName, getCriteria, getRarity } = useBadgeText();
  const color = RARITY_COLORS[badge.rarity];
  useEffect(() => triggerHaptic('success'), []);

  return (
    <Card accessible outline={color}>
      <Row gap="lg">
        <Animated.View entering={ZoomIn.delay(durations.medium).duration(durations.medium)}>
          <BadgeEmblem badge={badge} size={72} />
        </Animated.View>
        <Stack flex gap="xxs">
          <Text variant="label" color={color}>
            {t('badges.justUnlocked', { rarity: getRarity(badge) })}
          </Text>
          <Text variant="subheading">{getName(badge)}</Text>
          <Text variant="caption" color="textSecondary">
            {getCriteria(badge)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
