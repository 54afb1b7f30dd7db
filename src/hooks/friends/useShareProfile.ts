import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useToast } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { getRiderUrl } from '@/lib/links';

/** Returns a function that opens the system share sheet with the link to `handle`'s profile. */
export function useShareProfile(handle: string): () => void {
  const { t } = useTranslation('friends');
  const showToast = useToast();
  const isOwn = useMe().handle === handle;

  return () => {
    const url = getRiderUrl(handle);
    const message = t(isOwn ? 'share.ownMessage' : 'share.otherMessage', { handle, url });
    Share.share({ message }).catch(() => showToast(t('share.failed'), 'error'));
  };
}
