import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { RiderCard } from '@/components/friends/RiderCard';
import { Button, EmptyState, PagedList, Screen, SkeletonCards, Text } from '@/components/ui';
import { useUnblockRider } from '@/hooks/friends/useBlocking';
import { useBlockedRiders } from '@/hooks/friends/useRiders';
import type { RiderSummary } from '@/lib/api/friends';
import type { RootScreenProps } from '@/navigation/types';

function UnblockButton({ rider }: { rider: RiderSummary }) {
  const { t } = useTranslation('friends');
  const unblock = useUnblockRider(rider);
  return (
    <Button
      size="small"
      variant="secondary"
      label={t('blocked.unblock')}
      aria-label={t('blocked.unblockLabel', { handle: rider.handle })}
      loading={unblock.isPending}
      onPress={() => unblock.mutate()}
    />
  );
}

export function BlockedRidersScreen({ navigation }: RootScreenProps<'BlockedRiders'>) {
  const { t } = useTranslation(['friends', 'common']);
  const blockedRiders = useBlockedRiders();
  return (
    <Screen title={t('blocked.title')}>
      <PagedList
        query={blockedRiders}
        items={blockedRiders.items}
        keyExtractor={(rider) => rider.id}
        renderItem={({ item }) => (
          <RiderCard rider={item} isLink={false}>
            <UnblockButton key={item.id} rider={item} />
          </RiderCard>
        )}
        header={
          blockedRiders.items.length > 0 && <Text color="textSecondary">{t('blocked.intro')}</Text>
        }
        skeleton={<SkeletonCards count={3} thumbnailSize={40} />}
        empty={
          <EmptyState
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
            actionLabel={t('common:done')}
            onAction={() => navigation.goBack()}
            sky="ocean"
            terrain="bank"
            icon={ShieldCheck}
          />
        }
      />
    </Screen>
  );
}
