import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, ListRow } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useShareProfile } from '@/hooks/friends/useShareProfile';

/** Ends a list of riders with the way to get more of them. */
export function ShareProfileRow() {
  const { t } = useTranslation('friends');
  const { handle } = useMe();
  const shareProfile = useShareProfile(handle);
  return (
    <ListGroup>
      <ListRow
        leading={<Icon icon={Share2} color="accentText" />}
        title={t('share.own')}
        subtitle={`@${handle}`}
        onPress={shareProfile}
      />
    </ListGroup>
  );
}
