import { Stack, Text } from '@/components/ui';
import { useBadgeText } from '@/hooks/pro/useBadgeText';
import type { Badge } from '@/lib/api/badges';
import { BadgeEmblem, RARITY_COLORS } from './BadgeEmblem';

/** The top of a badge's sheet: its emblem, rarity and criteria. */
export function BadgeHeading({ badge, locked }: { badge: Badge; locked?: boolean }) {
  const { getCriteria, getRarity } = useBadgeText();
  return (
    <Stack align="center" gap="sm">
      <BadgeEmblem badge={badge} size={120} locked={locked} />
      <Text variant="label" color={RARITY_COLORS[badge.rarity]}>
        {getRarity(badge)}
      </Text>
      <Text variant="subheading" align="center">
        {getCriteria(badge)}
      </Text>
    </Stack>
  );
}
