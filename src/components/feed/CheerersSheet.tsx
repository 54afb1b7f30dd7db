import { useTranslation } from 'react-i18next';
import { RiderRow } from '@/components/friends/RiderRow';
import { Button, ErrorState, Sheet, SkeletonRows, Text } from '@/components/ui';
import { useCheerers } from '@/hooks/friends/useFeed';

interface CheerersSheetProps {
  activityId: string;
  onClose: () => void;
}

export function CheerersSheet({ activityId, onClose }: CheerersSheetProps) {
  const { t } = useTranslation('friends');
  const cheerers = useCheerers(activityId);
  return (
    <Sheet visible onClose={onClose} title={t('cheer.listTitle')}>
      {cheerers.isPending && <SkeletonRows count={3} />}
      {cheerers.items.map((rider) => (
        <RiderRow key={rider.id} rider={rider} onOpen={onClose} />
      ))}
      {cheerers.firstPage?.items.length === 0 && (
        <Text color="textSecondary">{t('cheer.listEmpty')}</Text>
      )}
      {cheerers.error && <ErrorState compact error={cheerers.error} onRetry={cheerers.refresh} />}
      {cheerers.hasNextPage && (
        <Button
          size="small"
          variant="secondary"
          label={t('cheer.showMore')}
          loading={cheerers.isFetchingNextPage}
          onPress={cheerers.loadMore}
        />
      )}
    </Sheet>
  );
}
