import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RiderName } from '@/components/friends/RiderName';
import { Avatar, Card, LimitedText, Row, Stack, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants';
import { useMe } from '@/hooks/account/useMe';
import type { BadgeComparison } from '@/lib/api/badges';

interface RiderScoreProps {
  name: string;
  rider: { handle: string; isPro: boolean };
  count: number;
  isAhead: boolean;
}

function RiderScore({ name, rider, count, isAhead }: RiderScoreProps) {
  const navigation = useNavigation();
  const { t } = useTranslation('pro');
  return (
    <Touchable
      aria-label={t('compare.score', { name, count })}
      onPress={() => navigation.navigate('PublicProfile', { handle: rider.handle })}
      style={{ flex: 1, alignItems: 'center', gap: spacing.xs }}
    >
      <Avatar handle={rider.handle} size={56} />
      <Text variant="display" color={isAhead ? 'accentText' : 'text'}>
        {count}
      </Text>
      <Stack style={{ maxWidth: '100%' }}>
        <RiderName name={name} isPro={rider.isPro} variant="control" />
      </Stack>
    </Touchable>
  );
}

export function ComparisonScore({ comparison }: { comparison: BadgeComparison }) {
  const { t } = useTranslation('pro');
  const me = useMe();
  const { friend, items } = comparison;
  const viewerCount = items.filter((row) => row.viewerHasBadge).length;
  const friendCount = items.filter((row) => row.friendHasBadge).length;
  return (
    <Card>
      <LimitedText>
        <Row>
          <RiderScore
            name={t('compare.you')}
            rider={me}
            count={viewerCount}
            isAhead={viewerCount > friendCount}
          />
          <Text variant="label" color="textSecondary">
            {t('compare.versus')}
          </Text>
          <RiderScore
            name={friend.handle}
            rider={friend}
            count={friendCount}
            isAhead={friendCount > viewerCount}
          />
        </Row>
      </LimitedText>
    </Card>
  );
}
