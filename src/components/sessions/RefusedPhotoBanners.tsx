import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useOutbox, useOutboxPhotos } from '@/hooks/sessions/useOutbox';
import { translateErrorCode } from '@/lib/i18n/errorMessage';

/** Gives the reason for each photo that the server refused, until the rider dismisses it. */
export function RefusedPhotoBanners() {
  const { t } = useTranslation('sessions');
  const outbox = useOutbox();
  return useOutboxPhotos().map(
    ({ id, refusal }) =>
      refusal && (
        <Banner
          key={id}
          tone="danger"
          icon={ImageOff}
          message={t('photos.refused', {
            reason: translateErrorCode(refusal.code, refusal.params),
          })}
          actionLabel={t('dismiss')}
          onAction={() => outbox.removePhoto(id)}
        />
      ),
  );
}
