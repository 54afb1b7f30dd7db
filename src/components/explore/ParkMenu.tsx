import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Radio from 'lucide-react-native/icons/radio';
import ShareIcon from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import {
  ActionSheet,
  type HeroControlVariant,
  IconButton,
  type SheetAction,
  useToast,
} from '@/components/ui';
import { useFormatPlace } from '@/hooks/explore/useFormatPlace';
import type { ParkDetail } from '@/lib/api/parks';
import { getParkUrl } from '@/lib/links';

export function ParkMenu({ park, variant }: { park: ParkDetail; variant: HeroControlVariant }) {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const formatPlace = useFormatPlace();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const params = { parkId: park.id };

  function sharePark() {
    const message = t('detail.shareMessage', {
      name: park.name,
      place: formatPlace(park),
      url: getParkUrl(park.id),
    });
    Share.share({ message }).catch(() => showToast(t('detail.shareFailed'), 'error'));
  }

  const contributions: SheetAction[] = [
    {
      label: t('detail.review'),
      icon: Star,
      onPress: () => navigation.navigate('WriteReview', params),
    },
    {
      label: t('detail.reportConditions'),
      icon: Radio,
      onPress: () => navigation.navigate('ReportConditions', params),
    },
    {
      label: t('detail.addPhoto'),
      icon: Camera,
      onPress: () => navigation.navigate('ParkGallery', params),
    },
    {
      label: t('detail.suggestEdit'),
      icon: Pencil,
      onPress: () => navigation.navigate('SuggestEdit', params),
    },
  ];
  const problemReport: SheetAction = {
    label: t('detail.reportProblem'),
    icon: Flag,
    onPress: () => navigation.navigate('ReportProblem', { targetType: 'park', targetId: park.id }),
  };
  const actions: SheetAction[] = [
    { label: t('detail.share'), icon: ShareIcon, onPress: sharePark },
    ...(park.status === 'approved' ? contributions : []),
    problemReport,
  ];

  // Only its submitter and the moderators can open an unapproved park.
  if (park.status === 'pending' || park.status === 'rejected') {
    return null;
  }
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('detail.more')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={park.name}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
