import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui';
import { usePackDownloads } from '@/hooks/offline/usePackDownloads';
import type { LabelledPackRow } from '@/hooks/offline/usePackRows';
import { useFormat } from '@/hooks/useFormat';

export function DeletePackSheet({ row, onClose }: { row: LabelledPackRow; onClose: () => void }) {
  const { t } = useTranslation('offline');
  const { formatBytes } = useFormat();
  const { remove } = usePackDownloads();
  const deletion = useMutation({ mutationFn: () => remove(row.country), onSuccess: onClose });
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('delete.title', { country: row.label })}
      message={t('delete.message', { size: formatBytes(row.bytes) })}
      confirmLabel={t('delete.confirm')}
      loading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
