import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  DividedList,
  ListRow,
  QueryContent,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useDeleteSession, useDeletionPreview } from '@/hooks/sessions/useSession';
import { useFormat } from '@/hooks/useFormat';
import type { Schemas } from '@/lib/api/types';

const COUNT_NAMES = ['totalSessions', 'parksVisited', 'currentStreak', 'longestStreak'] as const;

function DeletionEffects({ before, after }: Schemas['DeletionPreview']) {
  const { t } = useTranslation('sessions');
  const { formatNumber } = useFormat();

  return (
    <DividedList>
      {COUNT_NAMES.filter((name) => before[name] !== after[name]).map((name) => (
        <ListRow
          key={name}
          title={t(`deletion.counts.${name}`)}
          trailing={
            <Text variant="bodyStrong" color="danger">
              {t('deletion.change', {
                before: formatNumber(before[name]),
                after: formatNumber(after[name]),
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
  const preview = useDeletionPreview(sessionId);
  const deletion = useDeleteSession(sessionId);
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.confirm')}
      loading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
      onClose={onClose}
    >
      <QueryContent compact query={preview} skeleton={<SkeletonRows count={2} />}>
        {(counts) => <DeletionEffects {...counts} />}
      </QueryContent>
    </ConfirmSheet>
  );
}
