import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { radius } from '@/constants';
import { hasErrorCode } from '@/lib/api/ApiError';

export function SessionSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={200} borderRadius={radius.card} />
      <Skeleton width="70%" height={32} />
      <Skeleton width="45%" />
      <Skeleton height={84} borderRadius={radius.card} />
      <Skeleton height={84} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

interface SessionLoadingScreenProps {
  title: string;
  query?: { error: unknown; refetch: () => unknown };
}

/** Stands in for a screen whose record is loading, failed to load, or needs Pro. */
export function SessionLoadingScreen({ title, query }: SessionLoadingScreenProps) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();

  function renderContent() {
    if (!query?.error) return <SessionSkeleton />;
    if (!hasErrorCode(query.error, 'pro_required')) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return (
      <EmptyState
        sky="night"
        icon={Lock}
        title={t('detail.locked.title')}
        message={t('detail.locked.message')}
        actionLabel={t('detail.locked.action')}
        onAction={() => navigation.navigate('Paywall', { benefit: 'history' })}
      />
    );
  }

  return (
    <Screen scroll title={title}>
      {renderContent()}
    </Screen>
  );
}
