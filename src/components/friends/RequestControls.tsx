import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Tag } from '@/components/ui';
import { useRelationship } from '@/hooks/friends/useRelationship';
import type { RiderListItem } from '@/lib/api/friends';

function RequestButtons({ rider }: { rider: RiderListItem }) {
  const { t } = useTranslation('friends');
  const { relationship, changeRelationship } = useRelationship(rider);
  const { handle } = rider;

  switch (relationship) {
    case 'none':
      return (
        <IconButton
          icon={UserPlus}
          variant="accent"
          label={t('actions.addLabel', { handle })}
          onPress={() => changeRelationship('sendRequest')}
        />
      );
    case 'request_sent':
      return (
        <Button
          size="small"
          variant="secondary"
          label={t('actions.cancel')}
          aria-label={t('actions.cancelLabel', { handle })}
          onPress={() => changeRelationship('cancelRequest')}
        />
      );
    case 'request_received':
      return (
        <>
          <IconButton
            icon={X}
            label={t('actions.declineLabel', { handle })}
            onPress={() => changeRelationship('declineRequest')}
          />
          <IconButton
            icon={Check}
            variant="accent"
            label={t('actions.acceptLabel', { handle })}
            onPress={() => changeRelationship('acceptRequest')}
          />
        </>
      );
    case 'friend':
      return <Tag icon={Check} color="success" label={t('actions.friends')} />;
    case 'self':
      return <Tag label={t('feed.you')} />;
  }
}

/** A list row's controls. The key keeps a pending change from following a recycled row. */
export function RequestControls({ rider }: { rider: RiderListItem }) {
  return <RequestButtons key={rider.id} rider={rider} />;
}
