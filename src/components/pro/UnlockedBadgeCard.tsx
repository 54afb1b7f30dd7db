import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Confetti, PopIn, Row, Stack, Text, useIsLargeText } from '@/components/ui';
import { useBadgeText } from '@/hooks/pro/useBadgeText';
import type { Badge } from '@/lib/api/badges';
import { triggerHaptic } from '@/lib/haptics';
import { BadgeEmblem, RARITY_COLORS } from './BadgeEmblem';

const EMBLEM_SIZE = 72;

/** Celebrates a badge that a session has just unlocked, `delayMs` after it mounts. */
export function UnlockedBadgeCard({ badge, delayMs }: { badge: Badge; delayMs: number }) {
  const { t } = useTranslation('pro');
  const { getName, getCriteria, getRarity } = useBadgeText();
  const isLargeText = useIsLargeText();
  const color = RARITY_COLORS[badge.rarity];
  useEffect(() => {
    const timer = setTimeout(() => triggerHaptic('success'), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);

  return (
    <Card accessible outline={color}>
      <Row wrap gap="lg">
        <View>
          <BadgeEmblem locked badge={badge} size={EMBLEM_SIZE} />
          <Confetti color={color} radius={80} delayMs={delayMs} />
          <PopIn delayMs={delayMs} style={StyleSheet.absoluteFill}>
            <BadgeEmblem badge={badge} size={EMBLEM_SIZE} />
          </PopIn>
        </View>
        <Stack flex gap="xxs" style={isLargeText && { minWidth: '100%' }}>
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
