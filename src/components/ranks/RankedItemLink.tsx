import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui';
import type { LeaderboardCategory, LeaderboardItem } from '@/lib/api/leaderboards';

interface RankedItemLinkProps {
  item: LeaderboardItem;
  category: LeaderboardCategory;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Names `item` for screen readers and opens its rider's profile, unless it is anonymous. */
export function RankedItemLink({ item, category, ...props }: RankedItemLinkProps) {
  const { t } = useTranslation('ranks');
  const navigation = useNavigation();
  const handle = item.rider?.handle;
  const label = t('itemLabel', {
    rank: item.rank,
    name: handle ?? t('anonymous'),
    value: t(`values.${category}`, { count: item.value }),
  });
  if (!handle) return <View accessible role="group" aria-label={label} {...props} />;
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('PublicProfile', { handle })}
      {...props}
    />
  );
}
