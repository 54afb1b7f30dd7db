import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { type ExportKind, useExport } from '@/hooks/settings/useExport';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { BusyRow } from './BusyRow';

const ICONS = { log: FileSpreadsheet, account: FileArchive };

export function ExportRow({ kind }: { kind: ExportKind }) {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const { isPro } = useMe();
  const { mutate, isPending } = useExport(kind);
  const isWindowed = kind === 'log' && !isPro;

  return (
    <BusyRow
      icon={ICONS[kind]}
      title={t(`export.${kind}.title`)}
      subtitle={isWindowed ? t('export.log.freeSubtitle') : t(`export.${kind}.subtitle`)}
      isBusy={isPending}
      onPress={() =>
        mutate(undefined, { onError: (error) => showToast(getErrorMessage(error), 'error') })
      }
    />
  );
}
