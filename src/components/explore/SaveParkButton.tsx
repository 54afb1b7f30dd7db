import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { type HeroControlVariant, IconButton, useToast } from '@/components/ui';
import { useSetParkSaved } from '@/hooks/explore/useSavedParks';
import type { ParkDetail } from '@/lib/api/parks';
import { triggerHaptic } from '@/lib/haptics';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

export function SaveParkButton({
  park,
  variant,
}: {
  park: ParkDetail;
  variant: HeroControlVariant;
}) {
  const { t } = useTranslation('explore');
  const showToast = useToast();
  const setSaved = useSetParkSaved(park.id);

  function toggleSaved() {
    triggerHaptic('selection');
    setSaved.mutate(!park.saved, {
      onError: (error) => showToast(getErrorMessage(error), 'error'),
    });
  }

  return (
    <IconButton
      icon={Bookmark}
      label={park.saved ? t('detail.unsave') : t('detail.save')}
      variant={variant}
      filled={park.saved}
      onPress={toggleSaved}
    />
  );
}
