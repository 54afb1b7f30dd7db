import { Row, Skeleton, SkeletonGroup, SkeletonRows, Stack } from '@/components/ui';
import { radius } from '@/constants';
import { PODIUM_STEPS } from './Podium';

export function LeaderboardSkeleton({ hasPodium }: { hasPodium: boolean }) {
  return (
    <Stack gap="lg">
      {hasPodium && (
        <SkeletonGroup>
          <Row align="flex-end">
            {PODIUM_STEPS.map(({ rank, avatarSize, height }) => (
              <Stack key={rank} flex align="center" gap="md">
                <Skeleton width={avatarSize} height={avatarSize} borderRadius={radius.pill} />
                <Skeleton width="60%" />
                <Skeleton height={height} borderRadius={radius.card} />
              </Stack>
            ))}
          </Row>
        </SkeletonGroup>
      )}
      <SkeletonRows count={hasPodium ? 6 : 10} />
    </Stack>
  );
}
