import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Share2 from 'lucide-react-native/icons/share-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, ConfirmSheet, IconButton, type SheetAction } from '@/components/ui';
import { useBlockRider } from '@/hooks/friends/useBlocking';
import type { RelationshipControl } from '@/hooks/friends/useRelationship';
import { useShareProfile } from '@/hooks/friends/useShareProfile';
import type { RiderSummary } from '@/lib/api/friends';

interface ProfileMenuProps extends RelationshipControl {
  rider: RiderSummary;
}

/** Share, unfriend, report and block. On the viewer's own profile it only shares. */
export function ProfileMenu({ rider, relationship, changeRelationship }: ProfileMenuProps) {
  const { handle } = rider;
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const shareProfile = useShareProfile(handle);
  const block = useBlockRider(rider);
  const [openSheet, setOpenSheet] = useState<'menu' | 'unfriend' | 'block' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  if (relationship === 'self') {
    return <IconButton icon={Share2} label={t('share.own')} onPress={shareProfile} />;
  }

  const unfriendAction = {
    label: t('unfriend.action'),
    icon: UserMinus,
    onPress: () => setOpenSheet('unfriend'),
  };
  const actions: SheetAction[] = [
    { label: t('share.other'), icon: Share2, onPress: shareProfile },
    ...(relationship === 'friend' ? [unfriendAction] : []),
    {
      label: t('profile.report'),
      icon: Flag,
      onPress: () =>
        navigation.navigate('ReportProblem', { targetType: 'user', targetId: rider.id }),
    },
    {
      label: t('block.action'),
      icon: Ban,
      destructive: true,
      onPress: () => setOpenSheet('block'),
    },
  ];

  function confirmUnfriend() {
    closeSheet();
    changeRelationship('removeFriend');
  }

  function confirmBlock() {
    block.mutate(undefined, {
      onSuccess() {
        closeSheet();
        navigation.goBack();
      },
    });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('profile.more')} onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        title={handle}
        actions={actions}
      />
      <ConfirmSheet
        visible={openSheet === 'unfriend'}
        onClose={closeSheet}
        title={t('unfriend.title', { handle })}
        message={t('unfriend.message')}
        confirmLabel={t('unfriend.action')}
        destructive
        onConfirm={confirmUnfriend}
      />
      <ConfirmSheet
        visible={openSheet === 'block'}
        onClose={closeSheet}
        title={t('block.title', { handle })}
        message={t('block.message')}
        confirmLabel={t('block.action')}
        destructive
        loading={block.isPending}
        error={block.error}
        onConfirm={confirmBlock}
      />
    </>
  );
}
