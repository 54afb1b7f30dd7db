import { BadgeEmblem } from '@/components/pro/BadgeEmblem';
import { Row, Stack, Text } from '@/components/ui';
import { useBadgeText } from '@/hooks/pro/useBadgeText';
import type { Badge } from '@/lib/api/badges';

export function BadgeActivity({ badge }: { badge: Badge }) {
  const { getName, getCriteria, getRarity } = useBadgeText();
  return (
    <Row gap="md">
      <BadgeEmblem badge={badge} size={56} />
      <Stack flex>
        <Text variant="bodyStrong">{getName(badge)}</Text>
        <Text variant="caption" color="textSecondary">
          {getCriteria(badge)} · {getRarity(badge)}
        </Text>
      </Stack>
    </Row>
  );
}
