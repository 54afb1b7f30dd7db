import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { UpgradeCard } from '@/components/pro/UpgradeCard';
import { Banner, Text } from '@/components/ui';
import type { LeaderboardScope } from '@/lib/api/leaderboards';

/** With fewer riders than this, the footer suggests bringing more. */
const MIN_CONTESTED_RIDER_COUNT = 3;

interface LeaderboardFooterProps {
  scope: LeaderboardScope;
  lastShownRank: number;
  riderCount: number;
  isLimited: boolean;
}

export function LeaderboardFooter(props: LeaderboardFooterProps) {
  const { scope, lastShownRank, riderCount, isLimited } = props;
  const { t } = useTranslation('ranks');
  const navigation = useNavigation();

  if (isLimited) {
    const count = riderCount - lastShownRank;
    return (
      <UpgradeCard
        benefit="leaderboards"
        title={count > 0 ? t('upgrade.title', { count }) : t('upgrade.titleWithoutCount')}
        message={t('upgrade.message')}
      />
    );
  }
  if (lastShownRank < MIN_CONTESTED_RIDER_COUNT) {
    return (
      <Banner
        icon={UserPlus}
        message={t(scope === 'friends' ? 'fewFriends' : 'fewRiders')}
        actionLabel={t('findFriends')}
        onAction={() => navigation.navigate('FindFriends')}
      />
    );
  }
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {t('end')}
    </Text>
  );
}
