import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Sheet, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/constants';
import { useParkFriends } from '@/hooks/friends/useRiders';
import { AvatarStack } from './AvatarStack';
import { RiderRow } from './RiderRow';

/** Park Detail's line of friends who rode there. Without any, it renders nothing. */
export function ParkFriendsSection({ parkId }: { parkId: string }) {
  const { t } = useTranslation('friends');
  const [isOpen, setIsOpen] = useState(false);
  const { items = [], totalCount = 0 } = useParkFriends(parkId).data ?? {};
  const handle = items[0]?.handle;
  if (!handle) return null;

  const summary =
    totalCount > 1
      ? t('park.rodeHereMany', { handle, count: totalCount - 1 })
      : t('park.rodeHere', { handle });
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Touchable aria-label={summary} onPress={() => setIsOpen(true)} style={styles.summary}>
        <AvatarStack handles={items.map((item) => item.handle)} size={30} outline="background" />
        <Text color="textSecondary" style={styles.text}>
          {summary}
        </Text>
      </Touchable>
      <Sheet visible={isOpen} onClose={closeSheet} title={t('park.title')}>
        {items.map((friend) => (
          <RiderRow key={friend.id} rider={friend} onOpen={closeSheet} />
        ))}
        {totalCount > items.length && (
          <Text color="textSecondary">{t('park.more', { count: totalCount - items.length })}</Text>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
