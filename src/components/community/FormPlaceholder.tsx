import { ErrorState, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { radius } from '@/constants';

interface FormPlaceholderProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Stands in for a form until the records that fill it have loaded. */
export function FormPlaceholder({ title, error, onRetry }: FormPlaceholderProps) {
  return (
    <Screen scroll title={title} header="close">
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <SkeletonGroup>
          <Skeleton height={80} borderRadius={radius.card} />
          <Skeleton width="35%" />
          <Skeleton height={72} borderRadius={radius.card} />
          <Skeleton width="45%" />
          <Skeleton height={120} borderRadius={radius.card} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
