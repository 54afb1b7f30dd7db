import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Sheet, Touchable } from '@/components/ui';
import { spacing } from '@/constants';
import { useBadgeText } from '@/hooks/pro/useBadgeText';
import type { Badge } from '@/lib/api/badges';
import { BadgeEmblem } from './BadgeEmblem';
import { BadgeHeading } from './BadgeHeading';

/** Up to this many badges fit one row at full size. */
const MAX_LARGE_COUNT = 4;

/** A card of emblems, each of which opens its badge's description. */
export function BadgeShelf({ badges }: { badges: Badge[] }) {
  const { getName } = useBadgeText();
  const [openBadge, setOpenBadge] = useState<Badge>();
  const isCompact = badges.length > MAX_LARGE_COUNT;
  return (
    <Card style={[styles.card, !isCompact && styles.centered]}>
      {badges.map((badge) => (
        <Touchable
          key={badge.id}
          aria-label={getName(badge)}
          onPress={() => setOpenBadge(badge)}
          style={[styles.cell, { width: isCompact ? '20%' : '25%' }]}
        >
          <BadgeEmblem badge={badge} size={isCompact ? 54 : 66} />
        </Touchable>
      ))}
      {openBadge && (
        <Sheet visible title={getName(openBadge)} onClose={() => setOpenBadge(undefined)}>
          <BadgeHeading badge={openBadge} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  centered: { justifyContent: 'space-evenly' },
  cell: { alignItems: 'center' },
});
