import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Download from 'lucide-react-native/icons/download';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useQueueCounts } from '@/hooks/community/useModeration';
import { useSavedParks } from '@/hooks/explore/useSavedParks';
import { useShareProfile } from '@/hooks/friends/useShareProfile';
import { usePackStorageBytes } from '@/hooks/offline/usePacks';
import { useBasicStats } from '@/hooks/pro/useStats';
import { useFormat } from '@/hooks/useFormat';
import { StreakFreezeRow } from './StreakFreezeRow';

export function ProfileLinks() {
  const { t } = useTranslation('account');
  const { navigate } = useNavigation();
  const { handle, isPro, isModerator } = useMe();
  const shareProfile = useShareProfile(handle);
  const queueCounts = useQueueCounts().data;
  const waitingCount = queueCounts && queueCounts.parks + queueCounts.edits + queueCounts.flags;
  const { formatBytes, formatNumber } = useFormat();
  const savedParks = useSavedParks();
  const savedCount = formatNumber(savedParks.items.length) + (savedParks.hasNextPage ? '+' : '');
  const packBytes = usePackStorageBytes();
  const reviewYear = useBasicStats().data?.reviewYears[0];
  const proNote = isPro ? undefined : t('profile.withPro');

  return (
    <>
      <ListGroup>
        <StreakFreezeRow />
        <ListRow
          icon={Bookmark}
          title={t('profile.savedParks')}
          value={savedParks.items.length > 0 ? savedCount : undefined}
          onPress={() => navigate('SavedParks')}
        />
        <ListRow
          icon={Download}
          title={t('profile.offlineMaps')}
          value={packBytes > 0 ? formatBytes(packBytes) : proNote}
          onPress={() => navigate('OfflineMaps')}
        />
        <ListRow
          icon={Sparkles}
          title={t('profile.yearInReview')}
          value={proNote ?? reviewYear?.toString()}
          onPress={() => navigate('YearInReview')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow icon={UserPen} title={t('edit.title')} onPress={() => navigate('EditProfile')} />
        <ListRow icon={Share2} title={t('profile.share')} trailing={null} onPress={shareProfile} />
        <ListRow
          icon={MapPinPlus}
          title={t('profile.submissions')}
          onPress={() => navigate('MySubmissions')}
        />
        {isModerator && (
          <ListRow
            icon={ShieldCheck}
            title={t('profile.moderation')}
            value={waitingCount ? t('profile.waiting', { count: waitingCount }) : undefined}
            onPress={() => navigate('Moderation')}
          />
        )}
      </ListGroup>
    </>
  );
}
