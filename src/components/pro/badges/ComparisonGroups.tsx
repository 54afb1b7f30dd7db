import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { LimitedText, ListGroup, Row, SectionHeader, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants';
import { useBadgeText } from '@/hooks/pro/useBadgeText';
import type { BadgeComparison } from '@/lib/api/badges';
import { BadgeEmblem } from '../BadgeEmblem';

const GROUPS = ['friend', 'viewer', 'both', 'neither'] as const;

type ComparisonRow = BadgeComparison['items'][number];

function getGroup({ viewerHasBadge, friendHasBadge }: ComparisonRow): (typeof GROUPS)[number] {
  if (viewerHasBadge) return friendHasBadge ? 'both' : 'viewer';
  return friendHasBadge ? 'friend' : 'neither';
}

/** The viewer's emblem is on the left and the friend's on the right, as in the score above. */
function SideBySideRow({ badge, viewerHasBadge, friendHasBadge }: ComparisonRow) {
  const { getName, getCriteria } = useBadgeText();
  return (
    <Row accessible style={{ paddingVertical: spacing.md }}>
      <BadgeEmblem badge={badge} size={48} locked={!viewerHasBadge} />
      <Stack flex>
        <LimitedText>
          <Text variant="bodyStrong" align="center">
            {getName(badge)}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {getCriteria(badge)}
          </Text>
        </LimitedText>
      </Stack>
      <BadgeEmblem badge={badge} size={48} locked={!friendHasBadge} />
    </Row>
  );
}

export function ComparisonGroups({ comparison }: { comparison: BadgeComparison }) {
  const { t } = useTranslation('pro');
  return GROUPS.map((group) => {
    const rows = comparison.items.filter((row) => getGroup(row) === group);
    const title = t(`compare.groups.${group}`, { handle: comparison.friend.handle });
    return (
      rows.length > 0 && (
        <Fragment key={group}>
          <SectionHeader title={`${title} · ${rows.length}`} />
          <ListGroup>
            {rows.map((row) => (
              <SideBySideRow key={row.badge.id} {...row} />
            ))}
          </ListGroup>
        </Fragment>
      )
    );
  });
}
