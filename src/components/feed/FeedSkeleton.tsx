import { Card, Row, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { radius } from '@/constants';

function SkeletonCard({ contentHeight }: { contentHeight: number }) {
  return (
    <Card>
      <Stack gap="md">
        <Row gap="md">
          <Skeleton width={40} height={40} borderRadius={radius.pill} />
          <Stack flex gap="sm">
            <Skeleton width="55%" />
            <Skeleton width="80%" height={10} />
          </Stack>
          <Skeleton width={64} height={38} borderRadius={radius.pill} />
        </Row>
        <Skeleton height={contentHeight} borderRadius={radius.thumbnail} />
      </Stack>
    </Card>
  );
}

export function FeedSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonCard contentHeight={150} />
      <SkeletonCard contentHeight={56} />
      <SkeletonCard contentHeight={150} />
    </SkeletonGroup>
  );
}
