import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  DividedList,
  ErrorState,
  ListRow,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useDeleteSession, useDeletionPreview } from '@/hooks/sessions/useSession';
import { useFormat } from '@/hooks/useFormat';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

const COUNT_NAMES = ['totalSessions', 'parksVisited', 'currentStreak', 'longestStreak'] as const;

function DeletionEffects({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('sessions');
  const { formatNumber } = useFormat();
  const { data, error, refetch } = useDeletionPreview(sessionId);
  if (!data)
    return error ? (
      <ErrorState compact error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows count={2} />
    );

  return (
    <DividedList>
      {COUNT_NAMES.filter((name) => data.before[name] !== data.after[name]).map((name) => (
        <ListRow
          key={name}
          title={t(`deletion.counts.${name}`)}
          trailing={
            <Text variant="bodyStrong" color="danger">
              {t('deletion.change', {
                before: formatNumber(data.before[name]),
                after: formatNumber(data.after[name]),
              })}
            </Text>
          }
        />
      ))}
    </DividedList>
  );
}

interface DeleteSessionSheetProps {
  sessionId: string;
  onDeleted: () => void;
  onClose: () => void;
}

/** Confirms deleting a synced session, and says which counts and streaks will change. */
export function DeleteSessionSheet({ sessionId, onDeleted, onClose }: DeleteSessionSheetProps) {
  const { t } = useTranslation('sessions');
  const deletion = useDeleteSession(sessionId);
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.confirm')}
      loading={deletion.isPending}
      error={deletion.error ? getErrorMessage(deletion.error) : undefined}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
      onClose={onClose}
    >
      <DeletionEffects sessionId={sessionId} />
    </ConfirmSheet>
  );
}
