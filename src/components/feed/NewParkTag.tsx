import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useLocation } from '@/hooks/useLocation';
import type { FeedPark } from '@/lib/api/feed';
import { getDistanceMeters } from '@/lib/geo/distance';

/** Marks a park that the rider has not ridden, with its distance when the position is known. */
export function NewParkTag({ park }: { park: FeedPark }) {
  const { t } = useTranslation('friends');
  const { formatDistance } = useFormat();
  const { position } = useLocation();
  const distance = position && formatDistance(getDistanceMeters(position, park));
  const label = distance ? `${t('feed.newToYou')} · ${distance}` : t('feed.newToYou');
  return <Tag color="accentText" label={label} />;
}
