import { Row, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { radius } from '@/constants';

export function ProfileSkeleton() {
  return (
    <SkeletonGroup>
      <Row gap="md">
        <Skeleton width={88} height={88} borderRadius={radius.pill} />
        <Stack flex gap="md">
          <Skeleton width="60%" height={24} />
          <Skeleton width="40%" />
        </Stack>
      </Row>
      <Skeleton height={88} borderRadius={radius.card} />
      <Skeleton width="25%" />
      <Skeleton height={100} borderRadius={radius.card} />
      <Skeleton height={110} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}
