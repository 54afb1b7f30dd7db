import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { Banner, SectionHeader } from '@/components/ui';
import type { Badge } from '@/lib/api/badges';
import { BadgeShelf } from './BadgeShelf';

interface RiderBadgeShowcaseProps {
  handle: string;
  badges: Badge[];
  /** Only friends can compare badges. */
  isFriend: boolean;
}

/** The showcase on a public profile. */
export function RiderBadgeShowcase({ handle, badges, isFriend }: RiderBadgeShowcaseProps) {
  const { t } = useTranslation('pro');
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t('badges.title')}
        actionLabel={isFriend ? t('badges.compare') : undefined}
        onAction={() => navigation.navigate('CompareBadges', { handle })}
      />
      {badges.length > 0 ? (
        <BadgeShelf badges={badges} />
      ) : (
        <Banner icon={Award} message={t('badges.showcaseNone')} />
      )}
    </>
  );
}
