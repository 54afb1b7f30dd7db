import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, QueryContent, SectionHeader } from '@/components/ui';
import { useBadgeCollection } from '@/hooks/pro/useBadges';
import { MAX_PINNED_BADGES } from '@/lib/api/badges';
import { BadgeShelf } from './BadgeShelf';
import { skeletons } from './skeletons';

/** The signed-in rider's showcase, as others see it, with a way to the Badges screen. */
export function BadgeShowcase() {
  const { t } = useTranslation(['pro', 'common']);
  const navigation = useNavigation();
  const collection = useBadgeCollection();
  const openBadges = () => navigation.navigate('Badges');

  const prompt = collection.data?.items.some(({ unlockedAt }) => unlockedAt)
    ? {
        icon: Pin,
        title: t('badges.showcaseUnpinned'),
        subtitle: t('badges.showcaseUnpinnedHint', { limit: MAX_PINNED_BADGES }),
      }
    : { icon: Award, title: t('badges.showcaseEmpty'), subtitle: t('badges.showcaseEmptyHint') };

  return (
    <>
      <SectionHeader
        title={t('badges.title')}
        actionLabel={t('common:seeAll')}
        onAction={openBadges}
      />
      <QueryContent compact query={collection} skeleton={skeletons.showcase}>
        {({ showcase }) =>
          showcase.length > 0 ? (
            <BadgeShelf badges={showcase} />
          ) : (
            <ListGroup>
              <ListRow {...prompt} onPress={openBadges} />
            </ListGroup>
          )
        }
      </QueryContent>
    </>
  );
}
