import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import {
  ErrorState,
  ListGroup,
  ListRow,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { radius } from '@/constants';
import { useBadgeCollection } from '@/hooks/pro/useBadges';
import { MAX_PINNED_BADGES } from '@/lib/api/badges';
import { BadgeShelf } from './BadgeShelf';

/** The signed-in rider's showcase, as others see it, with a way to the Badges screen. */
export function BadgeShowcase() {
  const { t } = useTranslation(['pro', 'common']);
  const navigation = useNavigation();
  const { data, error, refetch } = useBadgeCollection();
  const openBadges = () => navigation.navigate('Badges');

  function renderContent() {
    if (!data) {
      return error ? (
        <ErrorState compact error={error} onRetry={refetch} />
      ) : (
        <SkeletonGroup>
          <Skeleton height={98} borderRadius={radius.card} />
        </SkeletonGroup>
      );
    }
    if (data.showcase.length > 0) return <BadgeShelf badges={data.showcase} />;

    const prompt = data.items.some(({ unlockedAt }) => unlockedAt)
      ? {
          icon: Pin,
          title: t('badges.showcaseUnpinned'),
          subtitle: t('badges.showcaseUnpinnedHint', { limit: MAX_PINNED_BADGES }),
        }
      : { icon: Award, title: t('badges.showcaseEmpty'), subtitle: t('badges.showcaseEmptyHint') };
    return (
      <ListGroup>
        <ListRow {...prompt} onPress={openBadges} />
      </ListGroup>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('badges.title')}
        actionLabel={t('common:seeAll')}
        onAction={openBadges}
      />
      {renderContent()}
    </>
  );
}
