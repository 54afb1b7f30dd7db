import Award from 'lucide-react-native/icons/award';
import Flame from 'lucide-react-native/icons/flame';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { ProfileActions } from '@/components/friends/ProfileActions';
import { ProfileHeader } from '@/components/friends/ProfileHeader';
import { ProfileMenu } from '@/components/friends/ProfileMenu';
import { ProfileSkeleton } from '@/components/friends/ProfileSkeleton';
import { RiderBadgeShowcase } from '@/components/pro/RiderBadgeShowcase';
import { EmptyState, ErrorState, ListGroup, ListRow, Screen } from '@/components/ui';
import { useRelationship } from '@/hooks/friends/useRelationship';
import { usePublicProfile } from '@/hooks/friends/useRiders';
import { useFormat } from '@/hooks/useFormat';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { PublicProfile } from '@/lib/api/friends';
import type { RootScreenProps } from '@/navigation/types';

interface LoadedProfileProps {
  profile: PublicProfile;
  onRefresh: () => Promise<unknown>;
}

function LoadedProfile({ profile, onRefresh }: LoadedProfileProps) {
  const { handle } = profile;
  const { t } = useTranslation('friends');
  const { formatNumber } = useFormat();
  const relationshipControl = useRelationship(profile);

  return (
    <Screen
      scroll
      title={t('profile.title')}
      onRefresh={onRefresh}
      action={<ProfileMenu rider={profile} {...relationshipControl} />}
      footer={<ProfileActions handle={handle} {...relationshipControl} />}
    >
      <ProfileHeader rider={profile} />
      <RiderBadgeShowcase
        handle={handle}
        badges={profile.showcase}
        isFriend={profile.relationship === 'friend'}
      />
      <ListGroup>
        <ListRow
          icon={Flame}
          title={t('profile.longestStreak')}
          value={t('profile.days', { count: profile.longestStreak })}
        />
        <ListRow
          icon={Award}
          title={t('profile.badgeCount')}
          value={formatNumber(profile.badgeCount)}
        />
      </ListGroup>
    </Screen>
  );
}

export function PublicProfileScreen({ navigation, route }: RootScreenProps<'PublicProfile'>) {
  const { t } = useTranslation('friends');
  const { data: profile, error, refetch } = usePublicProfile(route.params.handle);
  // A cached profile stays on screen offline, but not once the server says that it is gone.
  const isMissing = hasErrorCode(error, 'not_found');

  if (profile && !isMissing) {
    return <LoadedProfile key={profile.id} profile={profile} onRefresh={refetch} />;
  }
  return (
    <Screen scroll title={t('profile.title')}>
      {isMissing && (
        <EmptyState
          title={t('profile.missingTitle')}
          message={t('profile.missingMessage')}
          actionLabel={t('findFriends')}
          onAction={() => navigation.replace('FindFriends')}
          sky="night"
          terrain="stairs"
          icon={Search}
        />
      )}
      {error && !isMissing && <ErrorState error={error} onRetry={refetch} />}
      {!error && <ProfileSkeleton />}
    </Screen>
  );
}
