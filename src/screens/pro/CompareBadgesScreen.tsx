import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ComparisonGroups } from '@/components/pro/badges/ComparisonGroups';
import { ComparisonScore } from '@/components/pro/badges/ComparisonScore';
import { skeletons } from '@/components/pro/skeletons';
import { EmptyState, QueryContent, Screen } from '@/components/ui';
import { useBadgeComparison } from '@/hooks/pro/useBadges';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { RootScreenProps } from '@/navigation/types';

export function CompareBadgesScreen({ navigation, route }: RootScreenProps<'CompareBadges'>) {
  const { t } = useTranslation('pro');
  const { handle } = route.params;
  const query = useBadgeComparison(handle);
  return (
    <Screen scroll title={t('compare.title')} onRefresh={query.refetch}>
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          sky="ocean"
          icon={Users}
          title={t('compare.friendsOnlyTitle')}
          message={t('compare.friendsOnlyMessage', { handle })}
          actionLabel={t('compare.findFriends')}
          onAction={() => navigation.navigate('FindFriends')}
        />
      ) : (
        <QueryContent query={query} skeleton={skeletons.summaryAndList}>
          {(comparison) => (
            <>
              <ComparisonScore comparison={comparison} />
              <ComparisonGroups comparison={comparison} />
            </>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
