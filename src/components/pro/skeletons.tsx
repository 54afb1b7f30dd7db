import { Card, Row, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { radius, spacing } from '@/constants';
import { createRange } from '@/lib/createRange';

const THREE_COLUMNS = createRange(3);

function Figures({ size, borderRadius }: { size: number; borderRadius: number }) {
  return (
    <Card>
      <Row justify="space-around">
        {THREE_COLUMNS.map((column) => (
          <Stack key={column} gap="sm" align="center">
            <Skeleton width={size} height={size} borderRadius={borderRadius} />
            <Skeleton width={52} height={10} />
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

/** A card with a title above a block of `height`. */
function Panel({ height }: { height: number }) {
  return (
    <Card style={{ gap: spacing.lg }}>
      <Skeleton width="45%" height={18} />
      <Skeleton height={height} borderRadius={radius.thumbnail} />
    </Card>
  );
}

function TileRow() {
  return (
    <Row>
      {THREE_COLUMNS.map((column) => (
        <Card key={column} style={{ flex: 1, alignItems: 'center', gap: spacing.md }}>
          <Skeleton width={60} height={60} borderRadius={radius.pill} />
          <Skeleton width="90%" height={12} />
          <Skeleton width="60%" height={10} />
        </Card>
      ))}
    </Row>
  );
}

const numerals = <Figures size={38} borderRadius={radius.tag} />;
const emblems = <Figures size={52} borderRadius={radius.pill} />;
const proStats = (
  <>
    <Panel height={156} />
    {numerals}
    <Panel height={220} />
  </>
);

export const skeletons = {
  showcase: <SkeletonGroup>{emblems}</SkeletonGroup>,
  badges: (
    <SkeletonGroup>
      <Panel height={28} />
      <TileRow />
      <TileRow />
      <TileRow />
    </SkeletonGroup>
  ),
  stats: (
    <SkeletonGroup>
      {numerals}
      {proStats}
    </SkeletonGroup>
  ),
  proStats: <SkeletonGroup>{proStats}</SkeletonGroup>,
  summaryAndList: (
    <SkeletonGroup>
      <Panel height={120} />
      <Panel height={180} />
    </SkeletonGroup>
  ),
  stateMap: (
    <SkeletonGroup>
      <Skeleton height={300} borderRadius={radius.thumbnail} />
    </SkeletonGroup>
  ),
  plans: (
    <SkeletonGroup>
      <Row gap="md">
        <Stack flex>
          <Panel height={42} />
        </Stack>
        <Stack flex>
          <Panel height={42} />
        </Stack>
      </Row>
    </SkeletonGroup>
  ),
  review: (
    <SkeletonGroup>
      <Panel height={340} />
    </SkeletonGroup>
  ),
};
